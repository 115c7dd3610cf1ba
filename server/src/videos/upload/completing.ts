import { setTimeout as sleep } from 'node:timers/promises';
import { bytesInRanges, Refusal } from '@voicemail/contract';
import type { Platform } from '../../platform';
import { watchingForEnd } from '../endings';
import { findByStorageKey, isSettled, noSuchVideo } from '../records';
import type { VideoRow } from '../tables';

const LONGEST_WAIT_MS = 10_000;

/** Gives the video once it is ready or failed, or as it stands after the wait. */
export async function awaitOutcome(
  platform: Platform,
  video: VideoRow
): Promise<VideoRow> {
  const { storageKey, sizeBytes, received } = video;
  const missing = sizeBytes - bytesInRanges(received);
  if (missing > 0) {
    throw new Refusal(
      'upload_incomplete',
      `${missing} of the video's ${sizeBytes} bytes have not arrived yet.`
    );
  }
  if (isSettled(video)) return video;

  const reread = async (): Promise<VideoRow> => {
    const latest = await findByStorageKey(platform.db, storageKey);
    if (!latest) throw noSuchVideo();
    return latest;
  };
  return watchingForEnd(platform, storageKey, async ended => {
    // It may have ended before the watch began.
    const latest = await reread();
    if (isSettled(latest)) return latest;
    await sleep(LONGEST_WAIT_MS, null, { signal: ended }).catch(() => null);
    return reread();
  });
}
