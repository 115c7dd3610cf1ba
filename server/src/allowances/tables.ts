import {
  bigint,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

/** Counted by identity, so that deleting an account doesn't start a new day. */
export const dailyUse = pgTable(
  'daily_use',
  {
    identityKey: text().notNull(),
    kind: text().notNull(),
    /** A day runs for 24 hours from its first use. */
    startedAt: timestamp({ withTimezone: true }).notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.identityKey, table.kind] })]
);
