import { readMigrationFiles } from 'drizzle-orm/migrator';
import { randomBytes } from 'node:crypto';
import { MIGRATIONS_DIR } from '../../paths';
import { errorCode, OperatorError } from '../errors';
import { installation } from '../tables';
import { keepTextOutOfStatistics } from './statistics';
import type { Connection, Database } from './types';

const UNDEFINED_TABLE = '42P01';

type Installation = typeof installation.$inferSelect;

/** Each one's statements. */
export function readMigrations(): string[][] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(
    migration => migration.sql
  );
}

/** Each migration makes a new format, so nobody has a number to forget. */
export function currentFormatVersion(): number {
  return readMigrations().length;
}

export function refuseNewerFormat(what: string, formatVersion: number): void {
  const known = currentFormatVersion();
  if (formatVersion <= known) return;
  throw new OperatorError(
    `${what} has format ${formatVersion}, from a newer version of voicemail. This one reads up to format ${known}. Upgrade voicemail; nothing was changed.`
  );
}

async function readInstallation(db: Database): Promise<Installation | null> {
  try {
    return (await db.select().from(installation))[0] ?? null;
  } catch (error) {
    if (errorCode(error) === UNDEFINED_TABLE) return null;
    throw error;
  }
}

/** Brings the database to this version's format, making its secret on first start. */
export function prepareDatabase(connection: Connection): Promise<void> {
  return connection.upgrade(async migrate => {
    const found = await readInstallation(connection.db);
    if (found) refuseNewerFormat('The database', found.formatVersion);
    await migrate();
    await keepTextOutOfStatistics(connection.db);
    // Format 1 left deleted rows' bytes in the free space of its pages.
    if (found?.formatVersion === 1) await connection.rewriteFiles?.();
    const row = {
      id: 1,
      formatVersion: currentFormatVersion(),
      signingSecret: found?.signingSecret ?? randomBytes(32).toString('hex'),
    };
    await connection.db
      .insert(installation)
      .values(row)
      .onConflictDoUpdate({ target: installation.id, set: row });
  });
}
