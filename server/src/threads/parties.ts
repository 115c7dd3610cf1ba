import {
  Refusal,
  refuseAnotherOpenThread,
  type Role,
} from '@voicemail/contract';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { isReachable, isSuspended } from '../companies/reach';
import { companies } from '../companies/tables';
import type { Config, Database, Platform, Transaction } from '../platform';
import { standingAt, type Standing } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { messages, threads, type ThreadRow } from './tables';

/** Each side's own columns of a thread. */
export const COLUMNS = {
  caller: {
    unread: 'unreadForCaller',
    seen: 'seenByCaller',
    block: 'blockByCaller',
  },
  holder: {
    unread: 'unreadForHolder',
    seen: 'seenByHolder',
    block: 'blockByHolder',
  },
} as const;

export const OTHER_SIDE = { caller: 'holder', holder: 'caller' } as const;

export interface Party {
  userId: string;
  name: string;
}

/** A thread with the two people in it. A deleted party is null. */
export interface Conversation {
  thread: ThreadRow;
  /** Which of them is asking. */
  side: Role;
  parties: Record<Role, Party | null>;
  standing: Standing | null;
  accepting: boolean;
}

export function unknownThreadRefusal(): Refusal {
  return new Refusal('not_found', 'That conversation was not found.');
}

/** Permission comes from this alone, never from the role. Needs `companies`. */
export function hasParty(userId: string): SQL | undefined {
  return or(
    eq(threads.callerUserId, userId),
    eq(companies.ownerUserId, userId)
  );
}

export function isPartyTo(threadId: string, userId: string): SQL | undefined {
  return and(eq(threads.id, threadId), hasParty(userId));
}

export function sideOf(thread: ThreadRow, userId: string): Role {
  return thread.callerUserId === userId ? 'caller' : 'holder';
}

/** With no parameter, so that the planner sees that the partial index fits. */
export function needsReplyFrom(side: Role): SQL {
  return side === 'holder'
    ? sql`${threads.status} = 'open' and ${threads.lastSender} = 'caller'`
    : sql`${threads.status} = 'open' and ${threads.lastSender} = 'holder'`;
}

/** Both parties exist, and neither is suspended or a stray test user. Needs `companies`. */
export function areBothReachable(config: Config): SQL<boolean> {
  return sql`(${threads.callerUserId} is not null
    and ${companies.ownerUserId} is not null
    and not ${isSuspended(threads.callerUserId)}
    and ${isReachable(config)})`;
}

/** Whether the thread takes a message from this side, limits aside. */
export function isAccepting(
  { thread, bothReachable }: { thread: ThreadRow; bothReachable: boolean },
  standing: Standing | null,
  side: Role
): boolean {
  const isBlocked = thread[COLUMNS[OTHER_SIDE[side]].block] !== null;
  return bothReachable && !isBlocked && Boolean(standing?.running);
}

/** The thread's row, as someone who is a party to it may read it. */
export async function requireOwnThread(
  db: Database,
  threadId: string,
  userId: string
): Promise<ThreadRow> {
  const [found] = await db
    .select({ thread: threads })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(isPartyTo(threadId, userId));
  if (!found) throw unknownThreadRefusal();
  return found.thread;
}

export async function lockConversation(
  { clock, config }: Platform,
  tx: Transaction,
  threadId: string,
  userId: string
): Promise<Conversation> {
  // Locked first: a join would be stale after waiting for a party's erasure.
  await tx
    .select({ id: threads.id })
    .from(threads)
    .where(eq(threads.id, threadId))
    .for('no key update');
  const [found] = await tx
    .select({
      thread: threads,
      caller: { userId: users.id, name: users.displayName },
      ownerUserId: companies.ownerUserId,
      companyName: companies.name,
      subscription: subscriptions,
      bothReachable: areBothReachable(config),
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .leftJoin(subscriptions, eq(subscriptions.companyId, companies.id))
    .leftJoin(users, eq(users.id, threads.callerUserId))
    .where(isPartyTo(threadId, userId));
  if (!found) throw unknownThreadRefusal();
  const { thread, caller, ownerUserId, companyName, subscription } = found;
  const side = sideOf(thread, userId);
  const standing = subscription && standingAt(subscription, clock.now());
  return {
    thread,
    side,
    parties: {
      caller,
      holder: ownerUserId ? { userId: ownerUserId, name: companyName } : null,
    },
    standing,
    accepting: isAccepting(found, standing, side),
  };
}

/** The count holds only while the caller's account is locked. */
export async function checkRoomForOpenThread(
  tx: Transaction,
  callerUserId: string,
  companyId: string,
  asker: Role = 'caller'
): Promise<void> {
  const openThreads = await tx.$count(
    threads,
    and(
      eq(threads.callerUserId, callerUserId),
      eq(threads.companyId, companyId),
      eq(threads.status, 'open')
    )
  );
  const overLimit = refuseAnotherOpenThread(openThreads);
  if (!overLimit) return;
  throw asker === 'caller'
    ? overLimit
    : new Refusal(
        overLimit.code,
        `This customer already has ${openThreads} open conversations with you. Close one first.`
      );
}

/** Whether the video is in a message of one of the viewer's threads. */
export async function isVideoSentTo(
  { db }: Platform,
  viewerId: string,
  videoId: string
): Promise<boolean> {
  const [found] = await db
    .select({ caller: threads.callerUserId, holder: companies.ownerUserId })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(eq(messages.videoId, videoId));
  return found?.caller === viewerId || found?.holder === viewerId;
}
