import { availableParallelism } from 'node:os';
import { Refusal } from '@voicemail/contract';
import { MissingObject, type Platform, type Transaction } from '../../platform';
import {
  convertClip,
  copyClip,
  FfmpegFault,
  prepareForNextClip,
  type ClipToConvert,
  type PlayableFiles,
} from './ffmpeg';
import { watchingForEnd } from '../endings';
import { tidyFiles } from '../files';
import type { VideoHooks } from '../hooks';
import { openOriginal } from '../upload/original';
import { findByStorageKey, isSettled } from '../records';
import {
  countBreakdown,
  settleAsFailed,
  settleAsReady,
  type Settling,
} from './outcome';

// Two queues, so that a copy never waits behind a conversion.
const COPY_QUEUE = 'copy-video';
const CONVERT_QUEUE = 'convert-video';
const COPIES_AT_ONCE = 4;
/** x264 keeps about four cores busy. A second slot lets a short clip pass a long one. */
const CONVERSIONS_AT_ONCE = Math.max(2, Math.floor(availableParallelism() / 4));

interface VideoJob {
  storageKey: string;
  toConvert?: ClipToConvert;
}

export function queueProcessing(
  { jobs }: Platform,
  tx: Transaction,
  storageKey: string
): Promise<void> {
  return jobs.enqueue(tx, COPY_QUEUE, { storageKey } satisfies VideoJob);
}

async function makePlayable(
  settling: Settling,
  { storageKey, toConvert }: VideoJob,
  folder: string,
  signal: AbortSignal
): Promise<void> {
  const { platform, video } = settling;
  const workspace = { ...platform.config, folder, signal };
  let result: PlayableFiles | ClipToConvert;
  try {
    const source = await openOriginal(platform, video, workspace);
    result = await (toConvert
      ? convertClip(workspace, source, toConvert)
      : copyClip(workspace, source));
  } catch (error) {
    if (error instanceof Refusal) return settleAsFailed(settling, error);
    if (error instanceof FfmpegFault || error instanceof MissingObject) {
      return countBreakdown(settling, error);
    }
    // An outage is waited out, however long it lasts.
    throw error;
  }
  if (result.kind === 'playable') return settleAsReady(settling, result);
  const next: VideoJob = { storageKey, toConvert: result };
  await platform.jobs.enqueue(platform.db, CONVERT_QUEUE, next);
}

async function runVideoJob(
  platform: Platform,
  hooks: VideoHooks,
  job: VideoJob,
  jobSignal: AbortSignal
): Promise<void> {
  await watchingForEnd(platform, job.storageKey, async ended => {
    const video = await findByStorageKey(platform.db, job.storageKey);
    if (!video || isSettled(video)) return;
    const signal = AbortSignal.any([jobSignal, ended]);
    try {
      await platform.scratch.withFolder(folder =>
        makePlayable({ platform, hooks, video }, job, folder, signal)
      );
    } catch (error) {
      if (!ended.aborted) throw error;
    }
  });
  // Part of the job, so that it is done again after a crash.
  await tidyFiles(platform, job.storageKey);
  prepareForNextClip(platform.config);
}

export function startProcessing(platform: Platform, hooks: VideoHooks): void {
  prepareForNextClip(platform.config);
  const queues = [
    [COPY_QUEUE, COPIES_AT_ONCE],
    [CONVERT_QUEUE, CONVERSIONS_AT_ONCE],
  ] as const;
  for (const [queue, concurrency] of queues) {
    platform.jobs.work<VideoJob>(queue, { concurrency }, (job, { signal }) =>
      runVideoJob(platform, hooks, job, signal)
    );
  }
}
