import {
  Refusal,
  refuseAnotherOpenThread,
  type Role,
} from '@voicemail/contract';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import type { Database, Platform, Transaction } from '../platform';
import { standingAt, type Standing } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { messages, threads, type ThreadRow } from './tables';

export const UNREAD_COLUMN = {
  caller: 'unreadForCaller',
  holder: 'unreadForHolder',
} as const;

/** A thread with the two people in it. A deleted party is null. */
export interface Conversation {
  thread: ThreadRow;
  /** Which of them is asking. */
  side: Role;
  parties: Record<Role, { userId: string; name: string } | null>;
  standing: Standing | null;
}

export function unknownThreadRefusal(): Refusal {
  return new Refusal('not_found', 'That conversation was not found.');
}

/** Permission comes from this alone, never from the role. Needs `companies`. */
export function isPartyTo(threadId: string, userId: string): SQL | undefined {
  return and(
    eq(threads.id, threadId),
    or(eq(threads.callerUserId, userId), eq(companies.ownerUserId, userId))
  );
}

export function sideOf(thread: ThreadRow, userId: string): Role {
  return thread.callerUserId === userId ? 'caller' : 'holder';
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
  { clock }: Platform,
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
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .leftJoin(subscriptions, eq(subscriptions.companyId, companies.id))
    .leftJoin(users, eq(users.id, threads.callerUserId))
    .where(isPartyTo(threadId, userId));
  if (!found) throw unknownThreadRefusal();
  const { thread, caller, ownerUserId, companyName, subscription } = found;
  return {
    thread,
    side: sideOf(thread, userId),
    parties: {
      caller,
      holder: ownerUserId ? { userId: ownerUserId, name: companyName } : null,
    },
    standing: subscription && standingAt(subscription, clock.now()),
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
