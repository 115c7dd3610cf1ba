import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Connection, Database } from './types';

/** The embedded database has one connection, so the upkeep takes a tenth of its time. */
const REST_PER_MS_OF_WORK = 9;

const ERASURES_SO_FAR = `
  SELECT pg_postmaster_start_time() || ' ' || pg_stat_get_tuples_deleted('users'::regclass)`;

const VACUUM_OWN_TABLES = `
  SELECT format('VACUUM (TRUNCATE false, INDEX_CLEANUP on) %s', oid::regclass)
  FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace`;

/** And those whose transaction ids are getting old, which only a vacuum renews. */
const VACUUM_CHANGED_TABLES = `
  SELECT format('VACUUM %s', oid::regclass) FROM pg_class
  WHERE relkind = 'r' AND (age(relfrozenxid) > 200000000
    OR pg_stat_get_dead_tuples(oid) + pg_stat_get_ins_since_vacuum(oid) > 0)`;

/** Autovacuum's own threshold: a tenth of the rows has changed. */
const ANALYZE_STALE_TABLES = `
  SELECT format('ANALYZE %s', relid::regclass) FROM pg_stat_user_tables
  JOIN pg_class ON pg_class.oid = relid
  WHERE relkind = 'r' AND n_mod_since_analyze > greatest(reltuples / 10, 0)`;

/** A b-tree keeps copies of some keys as signposts, after their rows have gone. */
const REINDEX_NAMES = `
  SELECT format('REINDEX INDEX %s', indexrelid::regclass) FROM pg_index
  JOIN pg_class ON pg_class.oid = indexrelid JOIN pg_am ON pg_am.oid = relam
  WHERE indrelid IN ('users'::regclass, 'companies'::regclass)
    AND amname = 'btree' AND 0 <> ANY (indcollation)`;

/** Live events name their sender, and stay in a file until its 32 pages are full. */
const FILL_EVENTS_FILE = Array<string>(40).fill(
  `SELECT pg_notify('filler', repeat(' ', 7900))`
);

/** Format 1 left used log files in line to be written over. */
const SPARE_LOG_FILES = `
  SELECT name FROM pg_ls_waldir() WHERE name > pg_walfile_name(pg_current_wal_lsn())`;

async function ask(db: Database, query: string): Promise<string[]> {
  const { rows } = await db.execute<Record<string, string>>(sql.raw(query));
  return rows.flatMap(row => Object.values(row));
}

/** With no rests. A new table's first vacuum reads all of it, which is best done before users come. */
export async function vacuumOwnTables(db: Database): Promise<void> {
  for (const statement of await ask(db, VACUUM_OWN_TABLES)) {
    await db.execute(sql.raw(statement));
  }
}

/** Tells `work` whether an account may have been erased since it last ran to its end. */
function watchingErasures(
  db: Database,
  work: (hasErased: boolean, stopping: AbortSignal) => Promise<void>
): Connection['upkeep'] {
  let dealtWith: string | undefined;
  return async stopping => {
    await ask(db, 'SELECT pg_stat_force_next_flush()');
    const [erasures] = await ask(db, ERASURES_SO_FAR);
    await work(erasures !== dealtWith, stopping);
    dealtWith = erasures;
  };
}

/**
 * What autovacuum and the checkpointer would do. After an erasure it also leaves
 * no trace in the files: `wipeFreeSpace` clears what the vacuum frees, and the log is replaced.
 */
export function embeddedUpkeep(db: Database): Connection['upkeep'] {
  return watchingErasures(db, async (hasErased, signal) => {
    async function runGently(statements: string[]): Promise<void> {
      for (const statement of statements) {
        const began = performance.now();
        await db.execute(sql.raw(statement));
        const restMs = (performance.now() - began) * REST_PER_MS_OF_WORK;
        await sleep(restMs, null, { signal });
      }
    }

    // A crash loses the counts of changes, so they can't be relied on for this.
    if (hasErased) await runGently(await ask(db, VACUUM_OWN_TABLES));
    await runGently(await ask(db, VACUUM_CHANGED_TABLES));
    await runGently(await ask(db, ANALYZE_STALE_TABLES));
    await runGently(['CHECKPOINT']);
    if (!hasErased) return;

    await runGently(await ask(db, REINDEX_NAMES));
    await runGently(FILL_EVENTS_FILE);
    for (let isLogStale = true; isLogStale;) {
      isLogStale = (await ask(db, SPARE_LOG_FILES)).length > 0;
      await runGently(['SELECT pg_switch_wal()', 'CHECKPOINT']);
    }
  });
}

/** Autovacuum leaves a large table's few erased rows in place for a long time. */
export function postgresUpkeep(db: Database): Connection['upkeep'] {
  return watchingErasures(db, async hasErased => {
    if (hasErased) await vacuumOwnTables(db);
  });
}
