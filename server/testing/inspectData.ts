import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import type { Database } from '../src/platform';
import type { TestServer } from './startTestServer';

/** A running server may remove a file between the listing and the reading. */
function readIfThere(path: string): string {
  try {
    return readFileSync(path, 'latin1');
  } catch (error: any) {
    if (error.code === 'ENOENT') return '';
    throw error;
  }
}

/** Lets the jobs that are due end first, as they would have by the next upkeep. */
export async function runNextUpkeep({ platform, runSweeps }: TestServer) {
  const due = sql`SELECT FROM pgboss.job WHERE state <= 'active' AND start_after <= now()`;
  await vi.waitUntil(
    async () => (await platform.db.execute(due)).rows.length === 0,
    60_000
  );
  await runSweeps();
}

/** Each file under `folder` that holds one of the texts, in any case. */
export function findTraces(folder: string, texts: string[]): string[] {
  const escaped = texts.map(text => text.replace(/\W/g, '\\$&'));
  const pattern = RegExp(escaped.join('|'), 'i');
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .flatMap(({ parentPath, name }) => {
      const path = join(parentPath, name);
      const found = pattern.exec(readIfThere(path));
      return found ? [`${path}: ${found[0]}`] : [];
    });
}

export async function readStatistics(db: Database): Promise<string> {
  const { rows } = await db.execute(
    sql`SELECT s::text FROM pg_stats s WHERE schemaname IN ('public', 'pgboss')`
  );
  return JSON.stringify(rows);
}

export async function describeSchema(db: Database) {
  const { rows } = await db.execute(
    sql`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' UNION ALL
        SELECT pg_get_constraintdef(oid) FROM pg_constraint
        WHERE connamespace = 'public'::regnamespace UNION ALL
        SELECT concat_ws(' ', table_name, column_name, data_type, collation_name)
        FROM information_schema.columns WHERE table_schema = 'public' ORDER BY 1`
  );
  return rows;
}
