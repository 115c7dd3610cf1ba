import {
  DELETED_ACCOUNT_NAME,
  refuseAnotherOpenThread,
  repliesLeft,
  type Message,
  type Thread,
} from '@voicemail/contract';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { logoUrlOf } from '../companies';
import { companies } from '../companies/tables';
import type { Database, Platform, Viewer } from '../platform';
import { standingAt } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { durationSecOf, posterUrlOf, presentVideo } from '../videos';
import { videos, type VideoRow } from '../videos/tables';
import {
  COLUMNS,
  OTHER_SIDE,
  areBothReachable,
  isAccepting,
  isPartyTo,
  sideOf,
  unknownThreadRefusal,
} from './parties';
import { messages, threads, type MessageRow } from './tables';

export const NEWEST_FIRST = [desc(threads.lastMessageAt), desc(threads.id)];

export function kindOf(message: Pick<MessageRow, 'videoId'>): Message['kind'] {
  return message.videoId ? 'video' : 'text';
}

export function presentMessage(
  platform: Platform,
  { message, video }: { message: MessageRow; video: VideoRow | null },
  viewer: Viewer
): Message {
  return {
    id: message.id,
    threadId: message.threadId,
    seq: message.seq,
    senderUserId: message.senderUserId,
    kind: kindOf(message),
    text: message.text,
    video: video && presentVideo(platform, video, viewer),
    createdAt: message.createdAt.toISOString(),
  };
}

/** The matching threads, newest first, as the viewer sees them: one query. */
export async function presentThreads(
  platform: Platform,
  db: Database,
  viewer: Viewer,
  which: SQL | undefined
): Promise<Thread[]> {
  const ofThread = eq(messages.threadId, threads.id);
  const newestVideoId = db
    .select({ id: messages.videoId })
    .from(messages)
    .where(and(ofThread, isNotNull(messages.videoId)))
    .orderBy(desc(messages.seq))
    .limit(1);
  const openOfPair = sql<number>`(select count(*)::int from threads as sibling
    where sibling.caller_user_id = ${threads.callerUserId}
      and sibling.company_id = ${threads.companyId} and sibling.status = 'open')`;
  const rows = await db
    .select({
      thread: threads,
      company: {
        id: companies.id,
        slug: companies.slug,
        name: companies.name,
        logoId: companies.logoId,
        ownerUserId: companies.ownerUserId,
      },
      subscription: subscriptions,
      caller: { displayName: users.displayName, phone: users.phone },
      last: {
        id: messages.id,
        senderUserId: messages.senderUserId,
        videoId: messages.videoId,
        text: messages.text,
      },
      video: {
        id: videos.id,
        playable: videos.playable,
        durationMs: videos.durationMs,
        lastActiveAt: videos.lastActiveAt,
      },
      bothReachable: areBothReachable(platform.config),
      openOfPair,
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .leftJoin(subscriptions, eq(subscriptions.companyId, companies.id))
    .leftJoin(users, eq(users.id, threads.callerUserId))
    .leftJoin(messages, and(ofThread, eq(messages.seq, threads.lastSeq)))
    .leftJoin(videos, eq(videos.id, sql`${newestVideoId}`))
    .where(which)
    .orderBy(...NEWEST_FIRST);

  const now = platform.clock.now();
  return rows.map(row => {
    const { thread, company, subscription, caller, last, video } = row;
    const side = sideOf(thread, viewer.userId);
    const standing = subscription && standingAt(subscription, now);
    return {
      id: thread.id,
      side,
      status: thread.status,
      greetingId: thread.greetingId,
      categoryName: thread.categoryName,
      unread: thread[COLUMNS[side].unread],
      blocked: thread[COLUMNS[side].block] !== null,
      otherPartyDeleted: !caller || !company.ownerUserId,
      seenUpToSeq: thread[COLUMNS[OTHER_SIDE[side]].seen],
      repliesLeft:
        standing && repliesLeft(standing.plan, thread.holderReplyCount),
      accepting: isAccepting(row, standing, side),
      atOpenLimit:
        thread.status === 'closed' &&
        refuseAnotherOpenThread(row.openOfPair) !== null,
      lastMessageAt: thread.lastMessageAt.toISOString(),
      lastSeq: thread.lastSeq,
      lastMessage: last && {
        id: last.id,
        kind: kindOf(last),
        text: last.text,
        isOwn: last.senderUserId === viewer.userId,
      },
      posterUrl: video && posterUrlOf(platform, video, viewer),
      videoDurationSec: video && durationSecOf(video),
      company: {
        id: company.id,
        slug: company.slug,
        name: company.name,
        logoUrl: logoUrlOf(company),
      },
      caller: caller ?? { displayName: DELETED_ACCOUNT_NAME, phone: null },
    };
  });
}

export async function presentThread(
  platform: Platform,
  db: Database,
  viewer: Viewer,
  threadId: string
): Promise<Thread> {
  const which = isPartyTo(threadId, viewer.userId);
  const [thread] = await presentThreads(platform, db, viewer, which);
  if (!thread) throw unknownThreadRefusal();
  return thread;
}
