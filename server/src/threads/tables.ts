import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import { videos } from '../videos/tables';

const SIDES = ['caller', 'holder'] as const;

/** The blocked party is known by identity, so a block outlives their account. */
export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey(),
    blockerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockerSide: text({ enum: SIDES }).notNull(),
    blockedKey: text().notNull(),
  },
  table => [
    unique('blocks_between').on(
      table.blockerUserId,
      table.blockerSide,
      table.blockedKey
    ),
  ]
);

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
    lastSender: text({ enum: SIDES }).notNull().default('caller'),
    /** The last `seq` that each has had on screen. It never goes down. */
    seenByCaller: integer().notNull().default(0),
    seenByHolder: integer().notNull().default(0),
    /** The block that each has put on the other, on all of their threads. */
    blockByCaller: uuid().references(() => blocks.id, { onDelete: 'set null' }),
    blockByHolder: uuid().references(() => blocks.id, { onDelete: 'set null' }),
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
      index('threads_by_time').on(lastMessageAt),
      index('threads_open')
        .on(callerUserId, companyId)
        .where(sql`${table.status} = 'open'`),
      index('threads_needing_reply')
        .on(companyId, lastMessageAt, id)
        .where(
          sql`${table.status} = 'open' and ${table.lastSender} = 'caller'`
        ),
      index('threads_blocked_by_caller')
        .on(table.blockByCaller)
        .where(sql`${table.blockByCaller} is not null`),
      index('threads_blocked_by_holder')
        .on(table.blockByHolder)
        .where(sql`${table.blockByHolder} is not null`),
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

/**
 * What search reads: a row for each text that a thread is found by. Its migration
 * splits it into 16 partitions, since a vacuum can't pause inside an index.
 */
export const threadTexts = pgTable(
  'thread_texts',
  {
    /** No foreign key, whose cascade would visit the partitions once for each thread. */
    threadId: uuid().notNull(),
    /** A message's `seq`, or one of `TEXT_SLOTS`. */
    slot: integer().notNull(),
    text: text().notNull(),
    grams: integer().array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.threadId, table.slot] }),
    index('thread_texts_by_grams')
      .using('gin', table.grams)
      .with({ fastupdate: false }),
  ]
);

export type ThreadRow = typeof threads.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
