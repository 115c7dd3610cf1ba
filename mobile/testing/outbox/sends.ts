import type { SendTarget } from '@voicemail/contract';
import { newSend } from '../../services/outbox/reducer';
import type { Send } from '../../services/outbox/types';

export const COMPANY = {
  id: 'company',
  slug: 'ridgeline-roofing',
  name: 'Ridgeline Roofing',
  logoUrl: null,
};

export const NEW_THREAD: SendTarget = {
  kind: 'thread',
  company: COMPANY,
  greetingId: null,
  categoryName: 'Leak',
};

export const replyTo = (threadId: string) =>
  ({ kind: 'reply', threadId }) as const;

let count = 0;

/** A queued 100-byte video, later than every send made before it. */
export function videoSend(
  target: SendTarget = NEW_THREAD,
  changes: Partial<Send> = {}
): Send {
  const id = `send-${++count}`;
  const clip = {
    id,
    mimeType: 'video/mp4',
    sizeBytes: 100,
    durationSec: 2,
    thumbnail: null,
  };
  const content = { id, createdAt: count, videoId: `video-${count}`, clip };
  return { ...newSend({ ...content, target, text: 'Attic' }), ...changes };
}
