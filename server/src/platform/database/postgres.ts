import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import { OperatorError } from '../errors';
import type { Logger } from '../log';
import type { Connection, Database } from './types';
import { postgresUpkeep } from './upkeep';

/** Drizzle's own version never returns a connection whose BEGIN failed, so outages would drain the pool. */
function poolDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const db: Database = drizzle(pool, options);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const lent: Database = drizzle(client, options);
      return await lent.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgres(
  connectionString: string,
  log: Logger
): Promise<Connection> {
  const options = { connectionString, connectionTimeoutMillis: 10_000 };
  const pool = new pg.Pool({
    ...options,
    max: 10,
    keepAlive: true,
    // Frees the locks of a node that vanished in the middle of a transaction.
    // As a startup parameter, PgBouncer would refuse it.
    onConnect: client =>
      client.query(`SET idle_in_transaction_session_timeout = '60s'`),
  });
  pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
  // A lent connection's query reports its loss. Unheard, the event would end the process.
  pool.on('connect', client => client.on('error', () => {}));

  await pool.query('SELECT 1').catch(async (error: Error) => {
    await pool.end();
    throw new OperatorError(`DATABASE_URL did not connect: ${error.message}`);
  });

  const db = poolDatabase(pool);
  return {
    db,
    upkeep: postgresUpkeep(db),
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
