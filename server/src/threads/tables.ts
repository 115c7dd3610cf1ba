import { sql } from 'drizzle-orm';
import {
  boolean,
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

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Null once the caller's account is deleted. */
    callerUserId: uuid().references(() => users.id),
    /** With the name, a record of the choice: the greeting may be gone. */
    greetingId: uuid(),
    categoryName: text(),
    categoryKey: text(),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    holderReplyCount: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: timestamp({ withTimezone: true }).notNull(),
    unreadForCaller: boolean().notNull().default(false),
    unreadForHolder: boolean().notNull().default(false),
  },
  table => {
    const { companyId, callerUserId, lastMessageAt, id } = table;
    return [
      index('threads_by_company').on(companyId, lastMessageAt, id),
      index('threads_by_status').on(companyId, table.status, lastMessageAt, id),
      index('threads_by_category').on(
        companyId,
        table.categoryKey,
        lastMessageAt,
        id
      ),
      index('threads_by_caller').on(callerUserId, lastMessageAt, id),
      index('threads_by_parties').on(
        callerUserId,
        companyId,
        lastMessageAt,
        id
      ),
      index('threads_unread_for_holder')
        .on(companyId)
        .where(sql`${table.unreadForHolder}`),
      index('threads_unread_for_caller')
        .on(callerUserId)
        .where(sql`${table.unreadForCaller}`),
    ];
  }
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    seq: integer().notNull(),
    senderUserId: uuid()
      .notNull()
      .references(() => users.id),
    videoId: uuid()
      .unique('messages_video')
      .references(() => videos.id),
    text: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    unique('messages_in_order').on(table.threadId, table.seq),
    index('messages_with_video')
      .on(table.threadId, table.seq)
      .where(sql`${table.videoId} is not null`),
    index('messages_by_sender').on(table.senderUserId),
  ]
);

export type ThreadRow = typeof threads.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
