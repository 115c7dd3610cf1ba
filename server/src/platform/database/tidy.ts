import { setImmediate as letRequestsIn } from 'node:timers/promises';
import type { EmbeddedClient } from './embeddedClient';

/** Autovacuum's own threshold: a tenth of the rows has changed. */
const STALE_TABLES = `
  SELECT relid::regclass::text AS name FROM pg_stat_user_tables
  JOIN pg_class ON pg_class.oid = relid
  WHERE n_mod_since_analyze > greatest(reltuples / 10, 0)`;

/**
 * What autovacuum and the checkpointer would do. Every request waits meanwhile,
 * and analyzing all the tables of a large database takes seconds.
 */
export async function tidyEmbedded(client: EmbeddedClient): Promise<void> {
  await client.exec('SELECT pg_stat_force_next_flush()');
  const { rows } = await client.query<{ name: string }>(STALE_TABLES);
  const analyses = rows.map(({ name }) => `ANALYZE ${name}`);
  for (const statement of ['VACUUM', ...analyses, 'CHECKPOINT']) {
    await client.exec(statement);
    await letRequestsIn();
  }
}
