import {
  Refusal,
  type Thread,
  type UpdateThreadBody,
} from '@voicemail/contract';
import { and, eq, gt, ne } from 'drizzle-orm';
import { tryLockAccount } from '../accounts';
import { publish } from '../live';
import type { Platform, Transaction, Viewer } from '../platform';
import {
  UNREAD_COLUMN,
  checkRoomForOpenThread,
  lockConversation,
  requireOwnThread,
  type Conversation,
} from './parties';
import { presentThread } from './present';
import { messages, threads } from './tables';

/** Closes or reopens a thread, or marks it read or unread for the asker. */
export function markThread(
  platform: Platform,
  viewer: Viewer,
  threadId: string,
  marks: UpdateThreadBody
): Promise<Thread> {
  return platform.db.transaction(async tx => {
    if (marks.status === 'open') {
      // The limit that reopening must respect is the caller's.
      const { callerUserId } = await requireOwnThread(
        tx,
        threadId,
        viewer.userId
      );
      if (callerUserId) await tryLockAccount(tx, callerUserId);
    }
    const conversation = await lockConversation(
      platform,
      tx,
      threadId,
      viewer.userId
    );
    const { thread, side, parties } = conversation;
    const status = await decideStatus(tx, conversation, marks);
    const unread = await decideUnread(tx, conversation, viewer.userId, marks);

    const isNewStatus = status !== thread.status;
    if (isNewStatus || unread !== thread[UNREAD_COLUMN[side]]) {
      await tx
        .update(threads)
        .set({ status, [UNREAD_COLUMN[side]]: unread })
        .where(eq(threads.id, threadId));
      await publish(platform, tx, viewer.userId, { type: 'thread', threadId });
    }
    if (isNewStatus && parties.caller) {
      const callerId = parties.caller.userId;
      await publish(platform, tx, callerId, { type: 'thread', threadId });
    }
    return presentThread(platform, tx, viewer, threadId);
  });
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
  const wasUnread = thread[UNREAD_COLUMN[side]];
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
