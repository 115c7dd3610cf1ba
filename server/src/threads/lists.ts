import {
  categoryKey,
  type Message,
  type Page,
  type Thread,
} from '@voicemail/contract';
import {
  idShape,
  instantShape,
  type messagesQuery,
  type threadsQuery,
} from '@voicemail/contract/shapes';
import { and, desc, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import type { Database, Platform, Viewer } from '../platform';
import { ROWS_PER_PAGE_QUERY, readCursor, toPage } from '../platform/pages';
import { videos } from '../videos/tables';
import { requireOwnThread } from './parties';
import { NEWEST_FIRST, presentMessage, presentThreads } from './present';
import { messages, threads } from './tables';

const threadPosition = z.tuple([
  instantShape.refine(instant => !instant.startsWith('0000')),
  idShape,
]);
const messagePosition = z.int32().positive();

export async function listThreads(
  platform: Platform,
  viewer: Viewer,
  { status, category, companyId, cursor }: z.output<typeof threadsQuery>
): Promise<Page<Thread>> {
  const { db } = platform;
  const after = readCursor(cursor, threadPosition);
  const whose = companyId
    ? and(
        eq(threads.callerUserId, viewer.userId),
        eq(threads.companyId, companyId)
      )
    : await threadsOfRole(db, viewer.userId);
  // The page is chosen first, so that nothing is joined to the other rows.
  const pageIds = db
    .select({ id: threads.id })
    .from(threads)
    .where(
      and(
        whose,
        status ? eq(threads.status, status) : undefined,
        category ? eq(threads.categoryKey, categoryKey(category)) : undefined,
        after &&
          sql`(${threads.lastMessageAt}, ${threads.id}) < (${after[0]}, ${after[1]})`
      )
    )
    .orderBy(...NEWEST_FIRST)
    .limit(ROWS_PER_PAGE_QUERY);
  return toPage(
    await presentThreads(platform, db, viewer, inArray(threads.id, pageIds)),
    thread => thread,
    thread => [thread.lastMessageAt, thread.id]
  );
}

async function threadsOfRole(db: Database, userId: string): Promise<SQL> {
  const [asker] = await db
    .select({ role: users.role, companyId: companies.id })
    .from(users)
    .leftJoin(companies, eq(companies.ownerUserId, users.id))
    .where(eq(users.id, userId));
  if (asker?.role !== 'holder') return eq(threads.callerUserId, userId);
  return asker.companyId ? eq(threads.companyId, asker.companyId) : sql`false`;
}

/** The newest page first, and each page in time order. */
export async function listMessages(
  platform: Platform,
  viewer: Viewer,
  threadId: string,
  { cursor, beforeSeq }: z.output<typeof messagesQuery>
): Promise<Page<Message>> {
  const before = readCursor(cursor, messagePosition) ?? beforeSeq;
  await requireOwnThread(platform.db, threadId, viewer.userId);
  const rows = await platform.db
    .select({ message: messages, video: videos })
    .from(messages)
    .leftJoin(videos, eq(videos.id, messages.videoId))
    .where(
      and(
        eq(messages.threadId, threadId),
        before ? lt(messages.seq, before) : undefined
      )
    )
    .orderBy(desc(messages.seq))
    .limit(ROWS_PER_PAGE_QUERY);
  const { items, nextCursor } = toPage(
    rows,
    row => presentMessage(platform, row, viewer),
    row => row.message.seq
  );
  return { items: items.reverse(), nextCursor };
}
