import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import { OperatorError } from '../errors';
import type { Logger } from '../log';
import type { Connection } from './types';

export async function openPostgres(
  connectionString: string,
  log: Logger
): Promise<Connection> {
  const options = { connectionString, connectionTimeoutMillis: 10_000 };
  const pool = new pg.Pool({ ...options, max: 10, keepAlive: true });
  pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
  // A lent connection's query reports its loss. Unheard, the event would end the process.
  pool.on('connect', client => client.on('error', () => {}));

  await pool.query('SELECT 1').catch(async (error: Error) => {
    await pool.end();
    throw new OperatorError(`DATABASE_URL did not connect: ${error.message}`);
  });

  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    bossOptions: { ...options, max: 4 },
    async upgrade(work) {
      const client = await pool.connect();
      try {
        await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
        return await work(() =>
          migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR })
        );
      } finally {
        // Closing the connection frees its lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
