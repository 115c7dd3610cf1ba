import { getTableName, sql } from 'drizzle-orm';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { currentFormatVersion, readMigrations } from '../database/format';
import { keepTextOutOfStatistics } from '../database/statistics';
import type { Database } from '../database/types';
import { OperatorError } from '../errors';
import { installation } from '../tables';
import { listTables } from './dumpTables';
import { inBulk } from './inBulk';
import { tableFile, type Manifest, type OnProgress } from './layout';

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
  path: string,
  onLoaded: (count: number) => void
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
    onLoaded(count);
  }
  return count;
}

/** Leaves empty tables of the backup's format, and gives the statements that migrate them. */
async function stepBackToFormat(
  tx: Database,
  formatVersion: number
): Promise<string[]> {
  const tables = sql.join(
    (await listTables(tx)).map(table => sql.identifier(table)),
    sql`, `
  );
  await tx.execute(sql`LOCK TABLE ${tables}`);
  // Under the lock, so that no one can sign in after this check.
  await requireEmptyDatabase(tx);
  const migrations = readMigrations();
  if (formatVersion === migrations.length) {
    await tx.delete(installation);
    return [];
  }
  await tx.execute(sql`DROP TABLE ${tables}`);
  await runAll(tx, migrations.slice(0, formatVersion).flat());
  return migrations.slice(formatVersion).flat();
}

async function runAll(tx: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

/** An older backup's rows go through the same migrations as a database would. */
export async function loadTables(
  tx: Database,
  folder: string,
  { formatVersion, tables, sequences }: Manifest,
  onProgress: OnProgress
): Promise<void> {
  const migration = await stepBackToFormat(tx, formatVersion);
  await inBulk(tx, async () => {
    for (const [table, expected] of Object.entries(tables)) {
      const path = join(folder, tableFile(table));
      const count = await loadTable(tx, table, path, soFar =>
        onProgress(`Loaded ${soFar} of ${expected} rows of ${table}`)
      );
      if (count === expected) continue;
      throw new OperatorError(
        `The backup is damaged: ${table} should have ${expected} rows, and has ${count}.`
      );
    }
    onProgress('Building the indexes');
  });
  for (const { name, value } of sequences) {
    await tx.execute(
      sql`SELECT setval(quote_ident(${name})::regclass, ${value}::text::bigint)`
    );
  }
  await runAll(tx, migration);
  await tx.update(installation).set({ formatVersion: currentFormatVersion() });

  await keepTextOutOfStatistics(tx);
  // Or the first requests would be planned for empty tables.
  for (const table of await listTables(tx)) {
    await tx.execute(sql`ANALYZE ${sql.identifier(table)}`);
  }
}
