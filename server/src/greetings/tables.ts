import {
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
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
    /** Erased videos, so that a repeat of their replacement changes nothing. */
    pastVideoIds: uuid().array().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [unique('greetings_category').on(table.companyId, table.categoryKey)]
);

/** A caller may still be filming for a category when it is deleted. */
export const deletedCategories = pgTable(
  'deleted_categories',
  {
    greetingId: uuid().primaryKey(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    categoryName: text().notNull(),
  },
  table => [index('deleted_categories_by_owner').on(table.ownerUserId)]
);

export type GreetingRow = typeof greetings.$inferSelect;
