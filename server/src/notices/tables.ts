import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { threads } from '../threads/tables';

/** The message that a user was last mailed about. No mail follows until it is seen. */
export const threadMails = pgTable(
  'thread_mails',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index('thread_mails_by_user').on(table.userId),
  ]
);
