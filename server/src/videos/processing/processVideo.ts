import { Refusal } from '@voicemail/contract';
import { publish } from '../../live';
import type { Platform } from '../../platform';
import { storeCopy } from '../files';
import {
  changeVideo,
  outcomeTopic,
  hasEveryByte,
  type VideoHooks,
} from '../records';
import type { VideoRow } from '../tables';
import { forgetOriginal, openOriginal } from '../upload/original';
import { prepareForNextClip } from './ffmpeg/header';
import { convertClip, copyClip } from './ffmpeg/playableCopy';
import {
  queueCheck,
  queueProcessing,
  QUEUES,
  workOnQueue,
  type Task,
} from './queues';

/**
 * The server's path from an upload's last byte to its delivered message. It runs
 * on the copy queue, and once more on the other if the picture must be converted.
 */
async function processVideo(task: Task): Promise<void> {
  const { platform, video, measured } = task;

  const original = await openOriginal(task);
  const made = measured
    ? await convertClip(task, original, measured)
    : await copyClip(task, original);
  if (made.kind === 'measured') {
    return queueProcessing(platform, platform.db, video, made);
  }

  const { picture, sound } = made.trackSeconds;
  await settleVideo(task, {
    status: 'ready',
    playable: await storeCopy(task, made),
    durationMs: Math.round(Math.max(picture, sound) * 1000),
  });
}

function settleVideo(
  { platform, hooks, commit }: Task,
  outcome: Partial<VideoRow>
): Promise<void> {
  return commit(async (tx, latest) => {
    const lastActiveAt = platform.clock.now();
    const video = await changeVideo(tx, latest, { ...outcome, lastActiveAt });
    // The waiting send becomes a message or a greeting, unless the video failed.
    await hooks.onSettled(tx, video);
    const { id: videoId, ownerUserId, storageKey } = video;
    await platform.bus.publish(tx, outcomeTopic(storageKey));
    await publish(platform, tx, ownerUserId, { type: 'video', videoId });
    // The original stays until `checkVideo` has passed the copy.
    if (video.playable) await queueCheck(platform, tx, video);
    else await forgetOriginal(tx, video);
  });
}

function failVideo(task: Task, err: Error): Promise<void> {
  const isRefusal = err instanceof Refusal;
  if (!isRefusal) task.platform.log.error({ err }, 'Gave up on a video');
  const { code, message } = isRefusal ? err : new Refusal('processing_failed');
  return settleVideo(task, { status: 'failed', failure: { code, message } });
}

export function startProcessing(platform: Platform, hooks: VideoHooks): void {
  prepareForNextClip(platform.config);
  for (const queue of [QUEUES.copy, QUEUES.convert]) {
    workOnQueue(platform, queue, {
      hooks,
      // A restore may have lost parts since the job was queued.
      isNeeded: video => video.status === 'uploading' && hasEveryByte(video),
      run: processVideo,
      giveUp: failVideo,
    });
  }
}
