import {
  categoryKey,
  searchTerms,
  type Message,
  type Page,
  type Thread,
} from '@voicemail/contract';
import {
  idShape,
  type messagesQuery,
  type threadsQuery,
} from '@voicemail/contract/shapes';
import { and, desc, eq, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import type { Database, Platform, Viewer } from '../platform';
import { ROWS_PER_PAGE_QUERY, readCursor, toPage } from '../platform/pages';
import { videos } from '../videos/tables';
import { hasParty, needsReplyFrom, requireOwnThread } from './parties';
import { NEWEST_FIRST, presentMessage, presentThreads } from './present';
import { searchPageIds } from './search';
import { messages, threads } from './tables';
import { isFarAhead, redateFromWrongClock } from './times';

const threadPosition = z.tuple([
  z.iso.datetime({ precision: 3 }).refine(at => !at.startsWith('0000')),
  idShape,
]);
const messagePosition = z.int32().positive();

type ThreadsQuery = z.output<typeof threadsQuery>;

export async function listThreads(
  platform: Platform,
  viewer: Viewer,
  query: ThreadsQuery
): Promise<Page<Thread>> {
  const page = await readThreads(platform, viewer, query);
  const [newest] = page.items;
  const wasMisdated =
    newest &&
    isFarAhead(platform, new Date(newest.lastMessageAt)) &&
    (await platform.db.transaction(tx => redateFromWrongClock(platform, tx)));
  return wasMisdated ? readThreads(platform, viewer, query) : page;
}

async function readThreads(
  platform: Platform,
  viewer: Viewer,
  { status, category, companyId, needsReply, q = '', cursor }: ThreadsQuery
): Promise<Page<Thread>> {
  const { db } = platform;
  const after = readCursor(cursor, threadPosition);
  const inboxId = companyId ? undefined : await findInbox(db, viewer.userId);
  if (inboxId === null) return { items: [], nextCursor: null };
  const listed = and(
    inboxId
      ? eq(threads.companyId, inboxId)
      : eq(threads.callerUserId, viewer.userId),
    companyId ? eq(threads.companyId, companyId) : undefined,
    status ? eq(threads.status, status) : undefined,
    category ? eq(threads.categoryKey, categoryKey(category)) : undefined,
    needsReply === 'true'
      ? needsReplyFrom(inboxId ? 'holder' : 'caller')
      : undefined,
    after &&
      sql`(${threads.lastMessageAt}, ${threads.id}) < (${after[0]}, ${after[1]})`
  );
  const terms = searchTerms(q);
  // The page is chosen first, so that nothing is joined to the other rows.
  const pageIds =
    terms.length > 0
      ? await searchPageIds(db, listed, terms, inboxId)
      : db
          .select({ id: threads.id })
          .from(threads)
          .where(listed)
          .orderBy(...NEWEST_FIRST)
          .limit(ROWS_PER_PAGE_QUERY);
  return toPage(
    await presentThreads(platform, db, viewer, inArray(threads.id, pageIds)),
    thread => thread,
    thread => [thread.lastMessageAt, thread.id]
  );
}

/** The company whose threads a holder lists: null before there is one, and undefined for a caller. */
async function findInbox(
  db: Database,
  userId: string
): Promise<string | null | undefined> {
  const [holder] = await db
    .select({ companyId: companies.id })
    .from(users)
    .leftJoin(companies, eq(companies.ownerUserId, users.id))
    .where(and(eq(users.id, userId), eq(users.role, 'holder')));
  return holder?.companyId;
}

/** Of the threads that a device has kept, those that are gone or have lost their other party. */
export async function findErasedThreads(
  db: Database,
  userId: string,
  threadIds: string[]
): Promise<string[]> {
  const whole = await db
    .select({ id: threads.id })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(
      and(
        inArray(threads.id, threadIds),
        hasParty(userId),
        isNotNull(threads.callerUserId),
        isNotNull(companies.ownerUserId)
      )
    );
  const wholeIds = new Set(whole.map(({ id }) => id));
  return threadIds.filter(id => !wholeIds.has(id));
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
