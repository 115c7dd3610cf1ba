import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { ConstructorOptions } from 'pg-boss';

/** What both drivers return from `execute`. */
interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** A transaction fits wherever a `Database` is asked for. */
export type Database = PgDatabase<RowsResult>;

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface Connection {
  db: Database;
  /** How pg-boss reaches the same database. */
  bossOptions: ConstructorOptions;
  /** Runs `work` while no other process does, passing it the means to migrate. */
  upgrade<Result>(
    work: (migrate: () => Promise<void>) => Promise<Result>
  ): Promise<Result>;
  /** Housekeeping, which also clears what it can of erased accounts' traces. */
  upkeep(stopping: AbortSignal): Promise<void>;
  /** Copies every table afresh, where the files are ours to look after. */
  rewriteFiles?(): Promise<void>;
  close(): Promise<void>;
}
