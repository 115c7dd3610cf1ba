import {
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from '../companies/tables';
import { videos } from '../videos/tables';

export const greetings = pgTable(
  'greetings',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    position: integer().notNull(),
    categoryName: text(),
    /** An unnamed greeting holds the key of "General". */
    categoryKey: text().notNull(),
    prompt: text(),
    videoId: uuid()
      .notNull()
      .unique('greetings_video')
      .references(() => videos.id),
    /** Erased takes, so that a repeat of their replacement changes nothing. */
    pastVideoIds: uuid().array().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [unique('greetings_category').on(table.companyId, table.categoryKey)]
);

export type GreetingRow = typeof greetings.$inferSelect;
