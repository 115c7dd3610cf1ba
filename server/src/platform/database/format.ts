import { readMigrationFiles } from 'drizzle-orm/migrator';
import { randomBytes } from 'node:crypto';
import { MIGRATIONS_DIR } from '../../paths';
import { errorCode, OperatorError } from '../errors';
import { installation } from '../tables';
import type { Connection, Database } from './types';

const UNDEFINED_TABLE = '42P01';

type Installation = typeof installation.$inferSelect;

/** Each migration makes a new format, so nobody has a number to forget. */
export function currentFormatVersion(): number {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).length;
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
