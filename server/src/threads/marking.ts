import {
  Refusal,
  type Thread,
  type UpdateThreadBody,
} from '@voicemail/contract';
import { and, eq, gt, ne } from 'drizzle-orm';
import { tryLockAccount } from '../accounts';
import { companies } from '../companies/tables';
import { publish } from '../live';
import type { Platform, Transaction, Viewer } from '../platform';
import { setBlocked } from './blocks';
import {
  COLUMNS,
  OTHER_SIDE,
  checkRoomForOpenThread,
  lockConversation,
  requireOwnThread,
  type Conversation,
} from './parties';
import { presentThread } from './present';
import { messages, threads, type ThreadRow } from './tables';

/** Closes or reopens a thread, marks it read or unread, or blocks the other party. */
export function markThread(
  platform: Platform,
  viewer: Viewer,
  threadId: string,
  marks: UpdateThreadBody
): Promise<Thread> {
  const { userId } = viewer;
  return platform.db.transaction(async tx => {
    if (marks.status === 'open' || marks.blocked !== undefined) {
      await lockPair(tx, await requireOwnThread(tx, threadId, userId), userId);
    }
    const conversation = await lockConversation(platform, tx, threadId, userId);
    if (marks.blocked !== undefined) {
      await setBlocked(platform, tx, conversation, marks.blocked);
    }
    const { thread, side, parties } = conversation;
    const own = COLUMNS[side];
    const status = await decideStatus(tx, conversation, marks);
    const unread = await decideUnread(tx, conversation, userId, marks);
    const seen = decideSeen(conversation, marks);

    const showsToBoth = status !== thread.status || seen !== thread[own.seen];
    if (showsToBoth || unread !== thread[own.unread]) {
      await tx
        .update(threads)
        .set({ status, [own.unread]: unread, [own.seen]: seen })
        .where(eq(threads.id, threadId));
      await publish(platform, tx, userId, { type: 'thread', threadId });
    }
    const other = parties[OTHER_SIDE[side]];
    if (showsToBoth && other) {
      await publish(platform, tx, other.userId, { type: 'thread', threadId });
    }
    return presentThread(platform, tx, viewer, threadId);
  });
}

/** Meanwhile the two start no thread, and neither is erased. */
async function lockPair(
  tx: Transaction,
  thread: ThreadRow,
  userId: string
): Promise<void> {
  await tryLockAccount(tx, thread.callerUserId ?? userId);
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, thread.companyId))
    .for('key share');
}

function decideSeen(
  { thread, side }: Conversation,
  { read, upToSeq = thread.lastSeq }: UpdateThreadBody
): number {
  const seen = thread[COLUMNS[side].seen];
  return read ? Math.max(seen, Math.min(upToSeq, thread.lastSeq)) : seen;
}

async function decideStatus(
  tx: Transaction,
  { thread, side }: Conversation,
  { status }: UpdateThreadBody
): Promise<Thread['status']> {
  if (status === undefined) return thread.status;
  if (side !== 'holder') {
    throw new Refusal(
      'forbidden',
      'Only the business can close or reopen a conversation.'
    );
  }
  if (status === 'open' && thread.status === 'closed' && thread.callerUserId) {
    await checkRoomForOpenThread(
      tx,
      thread.callerUserId,
      thread.companyId,
      side
    );
  }
  return status;
}

/** A message that came after `upToSeq` has not been seen, and stays unread. */
async function decideUnread(
  tx: Transaction,
  { thread, side }: Conversation,
  userId: string,
  { read, upToSeq = thread.lastSeq }: UpdateThreadBody
): Promise<boolean> {
  const wasUnread = thread[COLUMNS[side].unread];
  if (read === undefined) return wasUnread;
  if (!read) return true;
  if (!wasUnread || upToSeq >= thread.lastSeq) return false;
  const unseen = await tx
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, thread.id),
        gt(messages.seq, upToSeq),
        ne(messages.senderUserId, userId)
      )
    )
    // Without an order, the planner scans every thread's messages for the first.
    .orderBy(messages.seq)
    .limit(1);
  return unseen.length > 0;
}
