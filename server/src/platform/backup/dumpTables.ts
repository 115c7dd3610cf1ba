import { sql } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../database/types';
import { tablePath, type Manifest } from './layout';

export async function listTables(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`
  );
  return rows.map(row => row.name);
}

async function dumpTable(
  tx: Database,
  table: string,
  path: string
): Promise<number> {
  let count = 0;
  await mkdir(dirname(path), { recursive: true });
  await tx.execute(
    sql`DECLARE dump CURSOR FOR SELECT to_json(whole_row)::text AS line FROM ${sql.identifier(table)} whole_row`
  );
  await pipeline(async function* () {
    for (;;) {
      const { rows } = await tx.execute<{ line: string }>(
        sql`FETCH 500 FROM dump`
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(row => `${row.line}\n`).join('');
    }
  }, createWriteStream(path));
  await tx.execute(sql`CLOSE dump`);
  return count;
}

/** Every table, and the unfinished jobs, as of one instant. */
export function dumpTables(
  db: Database,
  folder: string
): Promise<Pick<Manifest, 'tables' | 'sequences' | 'jobs'>> {
  return db.transaction(
    async tx => {
      const tables: Manifest['tables'] = {};
      for (const table of await listTables(tx)) {
        tables[table] = await dumpTable(tx, table, tablePath(folder, table));
      }
      const sequences = await tx.execute<Manifest['sequences'][number]>(
        sql`SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
            WHERE schemaname = 'public' AND last_value IS NOT NULL`
      );
      const jobs = await tx.execute<Manifest['jobs'][number]>(
        sql`SELECT name AS queue, data FROM pgboss.job
            WHERE state IN ('created', 'retry', 'active') ORDER BY created_on`
      );
      return { tables, sequences: sequences.rows, jobs: jobs.rows };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
}
