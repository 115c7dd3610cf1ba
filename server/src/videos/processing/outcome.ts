import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { Refusal } from '@voicemail/contract';
import { eq, sql } from 'drizzle-orm';
import { tryLockAccount } from '../../accounts/acting';
import { publish } from '../../live';
import type { Platform } from '../../platform';
import type { PlayableFiles } from './ffmpeg';
import { announceEnd } from '../endings';
import { mediaKey, type MediaExtension } from '../files';
import type { VideoHooks } from '../hooks';
import { changeVideo, findByStorageKey, isSettled } from '../records';
import { uploadParts, videos, type VideoRow } from '../tables';

const MOST_BREAKDOWNS = 5;

/** One video on its way to being ready or failed. */
export interface Settling {
  platform: Platform;
  hooks: VideoHooks;
  video: VideoRow;
}

/** Does nothing if the video was erased, or settled by another node, meanwhile. */
async function settle(
  { platform, hooks, video: { ownerUserId, storageKey } }: Settling,
  outcome: Partial<VideoRow>
): Promise<void> {
  await platform.db.transaction(async tx => {
    await tryLockAccount(tx, ownerUserId);
    const before = await findByStorageKey(tx, storageKey);
    if (!before || isSettled(before)) return;
    const video = await changeVideo(tx, before, {
      ...outcome,
      lastActiveAt: platform.clock.now(),
    });
    await tx.delete(uploadParts).where(eq(uploadParts.videoId, video.id));
    await hooks.onSettled(tx, video);
    await announceEnd(platform, tx, storageKey);
    await publish(platform, tx, ownerUserId, {
      type: 'video',
      videoId: video.id,
    });
  });
}

export async function settleAsReady(
  settling: Settling,
  { videoPath, posterPath, width, height, seconds }: PlayableFiles
): Promise<void> {
  // Each try has files of its own, so a stale worker can't overwrite the winner's.
  const id = randomUUID();
  const store = async (
    extension: MediaExtension,
    path: string
  ): Promise<number> => {
    const { size } = await stat(path);
    const key = mediaKey(settling.video.storageKey, id, extension);
    await settling.platform.storage.putFile(key, path);
    return size;
  };
  const [videoBytes, posterBytes] = await Promise.all([
    store('mp4', videoPath),
    store('jpg', posterPath),
  ]);
  await settle(settling, {
    status: 'ready',
    durationMs: Math.round(seconds * 1000),
    playable: { id, width, height, videoBytes, posterBytes },
  });
}

export function settleAsFailed(
  settling: Settling,
  { code, message }: Refusal
): Promise<void> {
  return settle(settling, { status: 'failed', failure: { code, message } });
}

/** Rethrows, so that the job runs again, until the same thing has happened too often. */
export async function countBreakdown(
  settling: Settling,
  error: Error
): Promise<void> {
  const { platform, video } = settling;
  if (video.breakdowns + 1 >= MOST_BREAKDOWNS) {
    platform.log.error({ err: error }, 'Gave up on a video');
    return settleAsFailed(settling, new Refusal('processing_failed'));
  }
  await platform.db
    .update(videos)
    .set({ breakdowns: sql`${videos.breakdowns} + 1` })
    .where(eq(videos.storageKey, video.storageKey));
  throw error;
}
