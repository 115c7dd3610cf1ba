import { getTableName, sql } from 'drizzle-orm';
import { open } from 'node:fs/promises';
import type { Database } from '../database/types';
import { OperatorError } from '../errors';
import { installation } from '../tables';
import { listTables } from './dumpTables';
import { inBulk } from './inBulk';
import { tablePath, type Manifest } from './layout';

const BATCH_CHARACTERS = 1_000_000;

export async function requireEmptyDatabase(db: Database): Promise<void> {
  for (const table of await listTables(db)) {
    if (table === getTableName(installation)) continue;
    const { rows } = await db.execute(
      sql`SELECT 1 FROM ${sql.identifier(table)} LIMIT 1`
    );
    if (rows.length === 0) continue;
    throw new OperatorError(
      `The database already holds ${table}, and restore never overwrites. Point DATA_DIR or DATABASE_URL at an empty one.`
    );
  }
}

async function* readBatches(path: string): AsyncIterable<string[]> {
  let lines: string[] = [];
  let characters = 0;
  for await (const line of (await open(path)).readLines()) {
    lines.push(line);
    characters += line.length;
    if (characters < BATCH_CHARACTERS) continue;
    yield lines;
    [lines, characters] = [[], 0];
  }
  yield lines;
}

async function loadTable(
  tx: Database,
  table: string,
  path: string
): Promise<number> {
  const { rows } = await tx.execute<{ name: string }>(
    sql`SELECT column_name AS name FROM information_schema.columns
        WHERE table_schema = 'public' AND table_name = ${table} AND is_generated = 'NEVER'`
  );
  const target = sql.identifier(table);
  const columns = sql.join(
    rows.map(column => sql.identifier(column.name)),
    sql`, `
  );
  let count = 0;
  for await (const lines of readBatches(path)) {
    await tx.execute(
      sql`INSERT INTO ${target} (${columns}) OVERRIDING SYSTEM VALUE
          SELECT ${columns} FROM json_populate_recordset(NULL::${target}, ${`[${lines.join()}]`}::text::json)`
    );
    count += lines.length;
  }
  return count;
}

export async function loadTables(
  tx: Database,
  folder: string,
  { tables, sequences }: Manifest
): Promise<void> {
  await inBulk(tx, async () => {
    // Lifting the keys locked the tables, so no one can sign in after this check.
    await requireEmptyDatabase(tx);
    await tx.delete(installation);
    for (const [table, expected] of Object.entries(tables)) {
      const count = await loadTable(tx, table, tablePath(folder, table));
      if (count === expected) continue;
      throw new OperatorError(
        `The backup is damaged: ${table} should have ${expected} rows, and has ${count}.`
      );
    }
  });
  // Or the first requests would be planned for empty tables.
  for (const table of Object.keys(tables)) {
    await tx.execute(sql`ANALYZE ${sql.identifier(table)}`);
  }
  for (const { name, value } of sequences) {
    await tx.execute(
      sql`SELECT setval(quote_ident(${name})::regclass, ${value}::text::bigint)`
    );
  }
}
