import { sql } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Database } from '../database/types';
import {
  PRIVATE_FILE,
  PRIVATE_FOLDER,
  tableFile,
  type Manifest,
  type OnProgress,
} from './layout';

export async function listTables(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`SELECT relname AS name FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
        ORDER BY 1`
  );
  return rows.map(row => row.name);
}

async function dumpTable(
  tx: Database,
  table: string,
  path: string,
  onProgress: OnProgress
): Promise<number> {
  let count = 0;
  await mkdir(dirname(path), PRIVATE_FOLDER);
  await tx.execute(
    sql`DECLARE dump CURSOR FOR SELECT to_json(whole_row)::text AS line FROM ${sql.identifier(table)} whole_row`
  );
  await pipeline(
    async function* () {
      for (;;) {
        const { rows } = await tx.execute<{ line: string }>(
          sql`FETCH 500 FROM dump`
        );
        if (rows.length === 0) return;
        count += rows.length;
        onProgress(`Copied ${count} rows of ${table}`);
        yield rows.map(row => `${row.line}\n`).join('');
      }
    },
    createWriteStream(path, PRIVATE_FILE)
  );
  await tx.execute(sql`CLOSE dump`);
  return count;
}

/** Every table, and the unfinished jobs. */
export async function dumpTables(
  tx: Database,
  folder: string,
  onProgress: OnProgress
): Promise<Pick<Manifest, 'tables' | 'sequences' | 'jobs'>> {
  const tables: Manifest['tables'] = {};
  for (const table of await listTables(tx)) {
    const path = join(folder, tableFile(table));
    tables[table] = await dumpTable(tx, table, path, onProgress);
  }
  const sequences = await tx.execute<Manifest['sequences'][number]>(
    sql`SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
        WHERE schemaname = 'public' AND last_value IS NOT NULL`
  );
  const jobs = await tx.execute<Manifest['jobs'][number]>(
    sql`SELECT name AS queue, data, json_strip_nulls(json_build_object(
          'priority', priority, 'singletonKey', singleton_key,
          'group', CASE WHEN group_id IS NOT NULL THEN json_build_object('id', group_id) END,
          'startAfter', to_char(start_after AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"'),
          'retryLimit', retry_limit, 'retryDelay', retry_delay,
          'retryBackoff', retry_backoff, 'retryDelayMax', retry_delay_max
        )) AS options
        FROM pgboss.job
        WHERE state IN ('created', 'retry', 'active') ORDER BY created_on`
  );
  return { tables, sequences: sequences.rows, jobs: jobs.rows };
}
