import type { RefusalCode } from '@voicemail/contract';
import { describeFailure, isRefusal } from '../../utils/failures';
import { ClipUnreadableError } from '../clips/clipTypes';
import { mayHaveVideo } from './queue';
import type { AttemptEvent } from './reducer';
import type { OutboxPorts, Send } from './types';

/** Refusals that say nothing against the send itself. */
const PASSING_REFUSALS: readonly RefusalCode[] = [
  'rate_limited',
  'upload_incomplete',
];

/** Refusals after which the same video id can never succeed. */
const DEAD_ENDS: readonly RefusalCode[] = [
  'upload_limit',
  'not_a_video',
  'processing_failed',
  'video_too_long',
  'video_too_large',
];

/** The server no longer has the send's video. */
export class VideoErasedError extends Error {}

export function isDeadEnd(error: unknown): boolean {
  return isRefusal(error) && DEAD_ENDS.includes(error.code);
}

/** What an error that ended an attempt means for the send, as it stood before the attempt. */
export function classifyError(
  error: unknown,
  send: Send,
  { clock, device, newId }: Pick<OutboxPorts, 'clock' | 'device' | 'newId'>
): AttemptEvent {
  const now = clock.now();
  if (isRefusal(error, 'unauthorized') || !device.isOnline()) {
    return { type: 'paused' };
  }
  // A video that is lost in its first attempt counts as a failure, or this could loop.
  const wasErased = error instanceof VideoErasedError && mayHaveVideo(send);
  if (wasErased || (send.sealKey && isDeadEnd(error))) {
    return { type: 'videoLost', nextVideoId: newId() };
  }
  if (error instanceof ClipUnreadableError) {
    const { message } = error;
    return { type: 'refused', refusal: { code: 'clip_unreadable', message } };
  }
  const isFinal =
    isRefusal(error) &&
    !PASSING_REFUSALS.includes(error.code) &&
    send.state.status !== 'canceling';
  if (!isFinal) return { type: 'broke', now, reason: describeFailure(error) };
  const { code, message, retryAfterSeconds } = error;
  const liftsAt = retryAfterSeconds && now + retryAfterSeconds * 1000;
  return { type: 'refused', refusal: { code, message, liftsAt } };
}
