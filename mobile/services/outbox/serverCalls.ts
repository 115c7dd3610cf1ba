import { isRefusal } from '../../utils/failures';
import { isWaiting, type Api } from '../api';
import type { SendResult, Send } from './types';

/** Null while the send waits for its video. Repeating it is harmless. */
export async function postSend(
  api: Api,
  { id, target, text, clip, videoId }: Send
): Promise<SendResult | null> {
  if (target.kind === 'thread') {
    const thread = await api.startThread({
      id,
      companyId: target.company.id,
      greetingId: target.greetingId,
      message: { id, videoId, text },
    });
    return isWaiting(thread) ? null : { kind: 'thread', thread };
  }
  if (target.kind === 'reply') {
    const message = await api.sendMessage(target.threadId, {
      id,
      text,
      ...(clip && { videoId }),
    });
    return isWaiting(message) ? null : { kind: 'message', message };
  }
  const greeting = await (target.kind === 'greeting'
    ? api.createGreeting({
        id,
        videoId,
        categoryName: target.categoryName,
        prompt: target.prompt,
      })
    : api.updateGreeting(target.greetingId, { videoId }));
  return isWaiting(greeting) ? null : { kind: 'greeting', greeting };
}

/** Makes sure that the server won't carry out a send, or learns that it has. */
export async function withdrawSend(
  api: Api,
  { id, target, clip, videoId, announced }: Send
): Promise<'withdrawn' | 'delivered'> {
  if (!announced) return 'withdrawn';
  try {
    if (clip) await api.deleteVideo(videoId);
    else if (target.kind === 'reply') {
      // A text never waits on the server: it arrived or it didn't.
      const { items } = await api.listMessages(target.threadId);
      if (items.some(message => message.id === id)) return 'delivered';
    }
  } catch (error) {
    if (isRefusal(error, 'already_sent')) return 'delivered';
    if (!isRefusal(error, 'not_found')) throw error;
  }
  return 'withdrawn';
}

export async function isVideoErased(
  api: Api,
  videoId: string
): Promise<boolean> {
  try {
    await api.getVideo(videoId);
    return false;
  } catch (error) {
    if (isRefusal(error, 'not_found')) return true;
    throw error;
  }
}
