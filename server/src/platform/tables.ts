import { integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One row. Every version reads it before anything else, so it never changes shape. */
export const installation = pgTable('installation', {
  id: integer().primaryKey(),
  formatVersion: integer().notNull(),
  signingSecret: text().notNull(),
});
