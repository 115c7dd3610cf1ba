import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { videos } from '../videos/tables';
import type { Send } from './send';

/** Calls answered with 202. Each goes when its video settles or is erased. */
export const waitingSends = pgTable(
  'waiting_sends',
  {
    videoId: uuid()
      .primaryKey()
      .references(() => videos.id, { onDelete: 'cascade' }),
    senderUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** Equal for two calls when one repeats the other. */
    key: text().notNull(),
    send: jsonb().$type<Send>().notNull(),
  },
  table => [index('waiting_sends_by_key').on(table.senderUserId, table.key)]
);
