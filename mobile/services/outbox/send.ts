import type { RefusalCode } from '@voicemail/contract';
import { isRefusal, Unreachable } from '../../utils/failures';
import { isVideoErased, postSend } from './serverCalls';
import type { SendResult, Send } from './types';
import { ClipUpload, type UploadJob } from '../upload/upload';
import { sleep, unlessAborted } from './waiting';

/** `complete` holds each call for 10 s, unless the server is shutting down. */
const LEAST_POLL_MS = 1_000;

/** Just after a cut, the link or a pooled connection may still be dead. */
const SECOND_CHANCE_MS = 250;

/** How a send that names an erased video is refused. */
const UNKNOWN_VIDEO: readonly RefusalCode[] = ['not_found', 'invalid'];

/** Refusals after which the same video id can never succeed. */
const DEAD_ENDS: readonly RefusalCode[] = [
  'upload_limit',
  'not_a_video',
  'processing_failed',
  'video_too_long',
  'video_too_large',
];

export interface Attempt extends UploadJob {
  item: Send;
  /** Whether an earlier attempt may have reached the server. */
  isRepeat: boolean;
}

async function carry(attempt: Attempt): Promise<SendResult> {
  const { item, ports, signal, isRepeat } = attempt;
  const { api, clock } = ports;
  const { clip, videoId } = item;
  const post = (): Promise<SendResult | null> =>
    unlessAborted(signal, () => postSend(api, item));
  const postAgainIfResuming = async (
    error: unknown
  ): Promise<SendResult | null> => {
    const isResuming = item.confirmedBytes > 0 && item.failures === 0;
    if (!isResuming || isRefusal(error)) throw error;
    await sleep(clock, SECOND_CHANCE_MS);
    return post();
  };

  // A repeat first asks how the send stands, since it may have been delivered.
  let delivery =
    isRepeat || !clip ? await post().catch(postAgainIfResuming) : null;
  if (delivery) return delivery;
  if (!clip) throw new Unreachable();

  const { durationSec, sizeBytes } = clip;
  const video = await unlessAborted(signal, () =>
    isRepeat
      ? api.resumeVideo(videoId)
      : api.declareVideo({ id: videoId, durationSec, sizeBytes })
  );
  if (!isRepeat) delivery = await post();
  if (delivery) {
    // It went under an earlier video id, so this one would only sit there.
    await api.deleteVideo(videoId).catch(() => undefined);
    return delivery;
  }

  await new ClipUpload(attempt, clip, video).run();
  for (;;) {
    const askedAt = clock.now();
    const { status } = await unlessAborted(signal, () =>
      api.completeVideo(videoId)
    );
    if (status !== 'uploading') delivery = await post();
    if (delivery) return delivery;
    await sleep(clock, askedAt + LEAST_POLL_MS - clock.now());
  }
}

/** Takes a send as far as it will go. Throws whatever stopped it. */
export async function attemptSend(
  attempt: Attempt,
  mayAskAgain = attempt.isRepeat
): Promise<SendResult | 'videoErased'> {
  const { item, ports, signal, isRepeat } = attempt;
  try {
    return await carry(attempt);
  } catch (error) {
    if (!item.clip || !isRefusal(error)) throw error;
    if (DEAD_ENDS.includes(error.code)) {
      // With that video gone, a Retry starts a fresh upload.
      await ports.api.deleteVideo(item.videoId).catch(() => undefined);
    }
    if (!UNKNOWN_VIDEO.includes(error.code)) throw error;
    const erased = await unlessAborted(signal, () =>
      isVideoErased(ports.api, item.videoId)
    );
    // An earlier attempt's declaration may have arrived just after the refusal.
    if (!erased && mayAskAgain) return attemptSend(attempt, false);
    if (!erased) throw error;
    if (isRepeat) return 'videoErased';
    // Lost within one attempt: count a failure, so that it can't loop.
    throw new Unreachable(error.message);
  }
}
