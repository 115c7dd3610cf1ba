import { Refusal, repliesLeft, type Message } from '@voicemail/contract';
import type { sendMessageBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { publish } from '../live';
import { claimVideo } from '../videos';
import { videos, type VideoRow } from '../videos/tables';
import {
  UNREAD_COLUMN,
  checkRoomForOpenThread,
  lockConversation,
  type Conversation,
} from './parties';
import { kindOf, presentMessage } from './present';
import { messages, threads } from './tables';

export type NewMessage = z.output<typeof sendMessageBody>;

export async function findSentMessage(
  { platform, tx, ...viewer }: Acting,
  threadId: string,
  { id }: NewMessage
): Promise<Message | undefined> {
  const [found] = await tx
    .select({ message: messages, video: videos })
    .from(messages)
    .leftJoin(videos, eq(videos.id, messages.videoId))
    .where(eq(messages.id, id));
  if (!found) return undefined;
  const { senderUserId, threadId: foundIn } = found.message;
  if (senderUserId !== viewer.userId || foundIn !== threadId) {
    throw new Refusal('invalid', 'id: That message id is already in use.');
  }
  return presentMessage(platform, found, viewer);
}

/** Refuses the reply, or gives the step that adds it to its thread. */
export async function judgeReply(
  acting: Acting,
  threadId: string,
  message: NewMessage,
  video: VideoRow | null
): Promise<() => Promise<Message>> {
  const { platform, tx, userId } = acting;
  const conversation = await lockConversation(platform, tx, threadId, userId);
  const { thread, side, parties, standing } = conversation;
  if (!parties.caller || !parties.holder) {
    throw new Refusal('not_accepting', 'The other account has been deleted.');
  }
  if (!standing?.running) throw new Refusal('not_accepting');
  if (side === 'holder') {
    const left = repliesLeft(standing.plan, thread.holderReplyCount);
    if (left === 0) throw new Refusal('reply_cap');
  } else if (thread.status === 'closed') {
    await checkRoomForOpenThread(tx, userId, thread.companyId);
  }
  return () => appendMessage(acting, conversation, message, video);
}

export async function appendMessage(
  { platform, tx, userId, signInId }: Acting,
  { thread, side, parties }: Conversation,
  { id, text = null }: NewMessage,
  video: VideoRow | null
): Promise<Message> {
  const now = platform.clock.now();
  const message = {
    id,
    threadId: thread.id,
    seq: thread.lastSeq + 1,
    senderUserId: userId,
    videoId: video?.id ?? null,
    text,
    // Two nodes' clocks may differ, but a thread's times never run backward.
    createdAt: now > thread.lastMessageAt ? now : thread.lastMessageAt,
  };
  if (video) await claimVideo(tx, video, { kind: 'message', id });
  await tx.insert(messages).values(message);
  await tx
    .update(threads)
    .set({
      lastSeq: message.seq,
      lastMessageAt: message.createdAt,
      ...(side === 'caller'
        ? { status: 'open', [UNREAD_COLUMN.holder]: true }
        : {
            holderReplyCount: thread.holderReplyCount + 1,
            [UNREAD_COLUMN.caller]: true,
          }),
    })
    .where(eq(threads.id, thread.id));

  for (const toldSide of ['caller', 'holder'] as const) {
    const party = parties[toldSide];
    if (!party) continue;
    await publish(platform, tx, party.userId, {
      type: 'message',
      threadId: thread.id,
      messageId: id,
      side: toldSide,
      isOwn: toldSide === side,
      senderName: parties[side]?.name ?? '',
      kind: kindOf(message),
    });
  }
  return presentMessage(platform, { message, video }, { userId, signInId });
}
