import { Refusal, repliesLeft, type Message } from '@voicemail/contract';
import type { sendMessageBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { checkAllowance } from '../allowances';
import { publish } from '../live';
import { queueMail } from '../platform/mail';
import { claimVideo } from '../videos';
import { videos, type VideoRow } from '../videos/tables';
import {
  COLUMNS,
  OTHER_SIDE,
  checkRoomForOpenThread,
  lockConversation,
  type Conversation,
} from './parties';
import { kindOf, presentMessage } from './present';
import { indexMessage } from './searchIndex';
import { messages, threads } from './tables';
import { dateNextMessage } from './times';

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
export async function checkReply(
  acting: Acting,
  threadId: string,
  message: NewMessage,
  video: VideoRow | null
): Promise<() => Promise<Message>> {
  const { platform, tx, userId } = acting;
  const conversation = await lockConversation(platform, tx, threadId, userId);
  const { thread, side, parties, standing, accepting } = conversation;
  if (!parties.caller || !parties.holder) {
    throw new Refusal('not_accepting', 'The other account has been deleted.');
  }
  if (!standing || !accepting) throw new Refusal('not_accepting');
  if (side === 'holder') {
    const left = repliesLeft(standing.plan, thread.holderReplyCount);
    if (left === 0) throw new Refusal('reply_cap');
    return () => appendMessage(acting, conversation, message, video);
  }
  if (thread.status === 'closed') {
    await checkRoomForOpenThread(tx, userId, thread.companyId);
  }
  const countMessage = await checkAllowance(acting, 'messages');
  return async () => {
    await countMessage();
    return appendMessage(acting, conversation, message, video);
  };
}

export async function appendMessage(
  { platform, tx, userId, signInId }: Acting,
  { thread, side, parties }: Conversation,
  { id, text = null }: NewMessage,
  video: VideoRow | null
): Promise<Message> {
  const message = {
    id,
    threadId: thread.id,
    seq: thread.lastSeq + 1,
    senderUserId: userId,
    videoId: video?.id ?? null,
    text,
    createdAt: await dateNextMessage(platform, tx, thread),
  };
  if (video) await claimVideo(tx, video, { kind: 'message', id });
  await tx.insert(messages).values(message);
  await indexMessage(tx, thread, message);
  await queueMail(platform, tx, id);
  await tx
    .update(threads)
    .set({
      lastSeq: message.seq,
      lastMessageAt: message.createdAt,
      lastSender: side,
      [COLUMNS[OTHER_SIDE[side]].unread]: true,
      ...(side === 'caller'
        ? { status: 'open' }
        : { holderReplyCount: thread.holderReplyCount + 1 }),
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
