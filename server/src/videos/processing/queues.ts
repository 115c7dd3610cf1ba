import { availableParallelism } from 'node:os';
import { Refusal } from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { tryLockAccount } from '../../accounts/acting';
import {
  MissingObject,
  type Database,
  type Platform,
  type Transaction,
} from '../../platform';
import { tidyFiles } from '../files';
import { findByStorageKey, untilOutcome, type VideoHooks } from '../records';
import { videos, type VideoRow } from '../tables';
import { FfmpegFault } from './ffmpeg/errors';
import type { MeasuredClip } from './ffmpeg/playableCopy';
import type { Workspace } from './ffmpeg/run';

/** x264 keeps about four cores busy. A second slot lets another account pass. */
const HEAVY_SLOTS = Math.max(2, Math.floor(availableParallelism() / 4));

// Three queues, so that a copy waits for no conversion, and neither for a check.
// Slots are on each node, and one account has one of them at most.
export const QUEUES = {
  copy: { name: 'copy-video', slots: 4, isLowPriority: false },
  convert: { name: 'convert-video', slots: HEAVY_SLOTS, isLowPriority: true },
  check: { name: 'check-video', slots: HEAVY_SLOTS, isLowPriority: true },
};

/** A job gives up once its ffmpeg has failed, or its file been lost, this often on one node. */
const MOST_FAULTS = 5;

interface VideoJob {
  storageKey: string;
  /** Set once the picture is known to need converting. */
  measured?: MeasuredClip;
}

/** One attempt at a job. */
export interface Task extends VideoJob, Workspace {
  platform: Platform;
  hooks: VideoHooks;
  video: VideoRow;
  /** Does nothing if the video was erased, or the step was done, meanwhile. */
  commit(
    work: (tx: Transaction, latest: VideoRow) => Promise<void>
  ): Promise<void>;
}

interface Step {
  hooks: VideoHooks;
  /** False once another attempt, perhaps on another node, has done it. */
  isNeeded(video: VideoRow): boolean;
  run(task: Task): Promise<void>;
  giveUp(task: Task, error: Error): Promise<void>;
}

/** Not the account's id, which would stay in finished jobs after its erasure. */
function groupOf({ signer }: Platform, { ownerUserId }: VideoRow): string {
  return signer.sign(`jobs ${ownerUserId}`);
}

/** Accounts take turns: everyone's first video goes before anyone's second. */
export async function queueProcessing(
  platform: Platform,
  db: Database,
  video: VideoRow,
  measured?: MeasuredClip
): Promise<void> {
  const { storageKey, ownerUserId } = video;
  const { name } = measured ? QUEUES.convert : QUEUES.copy;
  const turn = await db.$count(
    videos,
    and(eq(videos.ownerUserId, ownerUserId), eq(videos.status, 'uploading'))
  );
  const options = { group: { id: groupOf(platform, video) }, priority: -turn };
  await platform.jobs.enqueue(db, name, { storageKey, measured }, options);
}

/** Queues one check of a video, however often it is asked. */
export function queueCheck(
  platform: Platform,
  db: Database,
  video: VideoRow,
  { isBacklog = false } = {}
): Promise<void> {
  const job: VideoJob = { storageKey: video.storageKey };
  return platform.jobs.enqueue(db, QUEUES.check.name, job, {
    id: video.storageKey,
    group: { id: isBacklog ? 'backlog' : groupOf(platform, video) },
    priority: isBacklog ? -1 : 0,
  });
}

/** Runs a step for each job of a queue. pg-boss repeats a job that throws. */
export function workOnQueue(
  platform: Platform,
  { name, slots, isLowPriority }: typeof QUEUES.copy,
  { hooks, isNeeded, run, giveUp }: Step
): void {
  const { config, db, jobs, scratch } = platform;
  const faults = new Map<string, number>();

  /** Anything else, such as an outage, is waited out however long it lasts. */
  function isFinal(error: unknown, { storageKey }: VideoJob): error is Error {
    if (error instanceof FfmpegFault || error instanceof MissingObject) {
      faults.set(storageKey, (faults.get(storageKey) ?? 0) + 1);
      return (faults.get(storageKey) ?? 0) >= MOST_FAULTS;
    }
    return error instanceof Refusal;
  }

  async function runJob(job: VideoJob, signal: AbortSignal): Promise<void> {
    const findIfNeeded = async (tx = db): Promise<VideoRow | undefined> => {
      const video = await findByStorageKey(tx, job.storageKey);
      return video && isNeeded(video) ? video : undefined;
    };
    const video = await findIfNeeded();
    if (!video) return;
    const commit: Task['commit'] = work =>
      db.transaction(async tx => {
        await tryLockAccount(tx, video.ownerUserId);
        const latest = await findIfNeeded(tx);
        if (latest) await work(tx, latest);
      });
    await scratch.withFolder(async folder => {
      const workspace = { ...config, folder, signal, isLowPriority };
      const task = { ...job, ...workspace, platform, hooks, video, commit };
      try {
        await run(task);
      } catch (error) {
        if (isFinal(error, job)) await giveUp(task, error);
        else if (await findIfNeeded()) throw error;
      }
    });
  }

  const limits = { concurrency: slots, groupConcurrency: 1 };
  jobs.work<VideoJob>(name, limits, async (job, { signal }) => {
    await untilOutcome(platform, job.storageKey, ended =>
      runJob(job, AbortSignal.any([signal, ended]))
    );
    faults.delete(job.storageKey);
    // Part of the job, so that it is done again after a crash.
    await tidyFiles(platform, job.storageKey);
  });
}
