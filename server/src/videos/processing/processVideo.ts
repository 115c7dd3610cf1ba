import { Refusal } from '@voicemail/contract';
import { publish } from '../../live';
import type { Platform, Transaction } from '../../platform';
import { announceStatus, type VideoHooks } from '../hooks';
import { storeCopy } from '../files';
import { changeVideo, hasEveryByte } from '../records';
import type { VideoRow } from '../tables';
import { forgetOriginal, openOriginal } from '../upload/original';
import { convertClip, copyClip, prepareForNextClip } from './ffmpeg';
import {
  commitStep,
  queueCheck,
  queueInTurn,
  QUEUES,
  workOnQueue,
  type Task,
} from './queues';

/**
 * The server's path from an upload's last byte to its delivered message. It runs
 * on the copy queue, and once more on the other if the picture must be converted.
 */
async function processVideo(task: Task, isConversion: boolean): Promise<void> {
  const { platform, hooks, video, workspace, clip } = task;

  const original = await openOriginal(platform, video, workspace);
  const made = isConversion
    ? await convertClip(workspace, original, clip)
    : await copyClip(workspace, original);
  if (made.kind === 'measured') {
    return queueInTurn(platform, platform.db, QUEUES.convert, video, made);
  }

  const playable = await storeCopy(platform, video, made);
  const { picture, sound } = made.trackSeconds;
  await commitStep(task, isUnprocessed, async (tx, latest) => {
    const ready = await changeVideo(tx, latest, {
      status: 'ready',
      playable,
      durationMs: Math.round(Math.max(picture, sound) * 1000),
      lastActiveAt: platform.clock.now(),
    });
    // The waiting send becomes a message or a greeting.
    await hooks.onSettled(tx, ready);
    await tellOwner(platform, tx, ready);
    // The original stays until `checkVideo` has passed the copy.
    await queueCheck(platform, tx, ready);
  });
}

async function failVideo(task: Task, error: Error): Promise<void> {
  const { platform, hooks } = task;
  const isRefusal = error instanceof Refusal;
  if (!isRefusal) platform.log.error({ err: error }, 'Gave up on a video');
  const { code, message } = isRefusal
    ? error
    : new Refusal('processing_failed');
  await commitStep(task, isUnprocessed, async (tx, latest) => {
    const failed = await changeVideo(tx, latest, {
      status: 'failed',
      failure: { code, message },
      lastActiveAt: platform.clock.now(),
    });
    await forgetOriginal(tx, failed);
    await hooks.onSettled(tx, failed);
    await tellOwner(platform, tx, failed);
  });
}

/** A restore may have lost parts since the job was queued. */
function isUnprocessed(video: VideoRow): boolean {
  return video.status === 'uploading' && hasEveryByte(video);
}

async function tellOwner(
  platform: Platform,
  tx: Transaction,
  { id, ownerUserId, storageKey }: VideoRow
): Promise<void> {
  await announceStatus(platform, tx, storageKey);
  await publish(platform, tx, ownerUserId, { type: 'video', videoId: id });
}

/** Call in the transaction that records a video's last missing byte. */
export function queueProcessing(
  platform: Platform,
  tx: Transaction,
  video: VideoRow
): Promise<void> {
  return queueInTurn(platform, tx, QUEUES.copy, video);
}

export function startProcessing(platform: Platform, hooks: VideoHooks): void {
  prepareForNextClip(platform.config);
  for (const queue of [QUEUES.copy, QUEUES.convert]) {
    workOnQueue(platform, hooks, queue, {
      isNeeded: isUnprocessed,
      run: task => processVideo(task, queue === QUEUES.convert),
      giveUp: failVideo,
    });
  }
}
