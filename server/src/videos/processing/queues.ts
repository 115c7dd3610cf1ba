import { availableParallelism } from 'node:os';
import { Refusal } from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { tryLockAccount } from '../../accounts/acting';
import {
  MissingObject,
  type Database,
  type JobContext,
  type Platform,
  type Transaction,
} from '../../platform';
import { withStatusSignal, type VideoHooks } from '../hooks';
import { tidyFiles } from '../files';
import { findByStorageKey } from '../records';
import { videos, type VideoRow } from '../tables';
import { FfmpegFault, type MeasuredClip, type Workspace } from './ffmpeg';

export interface Queue {
  name: string;
  /** On each node. One account has one of them at most. */
  slots: number;
  isLowPriority: boolean;
}

/** x264 keeps about four cores busy. A second slot lets another account pass. */
const HEAVY_SLOTS = Math.max(2, Math.floor(availableParallelism() / 4));

// Three queues, so that a copy waits for no conversion, and neither for a check.
export const QUEUES = {
  copy: { name: 'copy-video', slots: 4, isLowPriority: false },
  convert: { name: 'convert-video', slots: HEAVY_SLOTS, isLowPriority: true },
  check: { name: 'check-video', slots: HEAVY_SLOTS, isLowPriority: true },
} satisfies Record<string, Queue>;

/** From this attempt on, a job whose ffmpeg fails or whose file is lost gives up. */
const LAST_ATTEMPT = 5;

interface VideoJob {
  storageKey: string;
  /** Saves a conversion from measuring again. */
  clip?: MeasuredClip;
}

/** One attempt at a job. */
export interface Task extends Pick<VideoJob, 'clip'> {
  platform: Platform;
  hooks: VideoHooks;
  video: VideoRow;
  workspace: Workspace;
}

export interface Step {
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
export async function queueInTurn(
  platform: Platform,
  db: Database,
  queue: Queue,
  video: VideoRow,
  clip?: MeasuredClip
): Promise<void> {
  const { storageKey, ownerUserId } = video;
  const job: VideoJob = { storageKey, clip };
  const turn = await db.$count(
    videos,
    and(eq(videos.ownerUserId, ownerUserId), eq(videos.status, 'uploading'))
  );
  await platform.jobs.enqueue(db, queue.name, job, {
    group: { id: groupOf(platform, video) },
    priority: -turn,
  });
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

/** Does nothing if the video was erased, or the step was done, meanwhile. */
export function commitStep(
  { platform, video }: Task,
  isNeeded: Step['isNeeded'],
  commit: (tx: Transaction, latest: VideoRow) => Promise<void>
): Promise<void> {
  return platform.db.transaction(async tx => {
    await tryLockAccount(tx, video.ownerUserId);
    const latest = await findByStorageKey(tx, video.storageKey);
    if (latest && isNeeded(latest)) await commit(tx, latest);
  });
}

/** Anything else, such as an outage, is waited out however long it lasts. */
function isFinal(error: unknown, attempt: number): error is Error {
  const isFault =
    error instanceof FfmpegFault || error instanceof MissingObject;
  return error instanceof Refusal || (isFault && attempt >= LAST_ATTEMPT);
}

/** Runs a step for each job of a queue. pg-boss repeats a job that throws. */
export function workOnQueue(
  platform: Platform,
  hooks: VideoHooks,
  { name, slots, isLowPriority }: Queue,
  step: Step
): void {
  const { config, db, jobs, scratch } = platform;

  async function runJob(
    { storageKey, clip }: VideoJob,
    { attempt, signal }: JobContext
  ): Promise<void> {
    const findIfNeeded = async (): Promise<VideoRow | undefined> => {
      const video = await findByStorageKey(db, storageKey);
      return video && step.isNeeded(video) ? video : undefined;
    };
    const video = await findIfNeeded();
    if (!video) return;
    await scratch.withFolder(async folder => {
      const workspace = { ...config, folder, signal, isLowPriority };
      const task = { platform, hooks, video, workspace, clip };
      try {
        await step.run(task);
      } catch (error) {
        if (isFinal(error, attempt)) await step.giveUp(task, error);
        else if (await findIfNeeded()) throw error;
      }
    });
  }

  const limits = { concurrency: slots, groupConcurrency: 1 };
  jobs.work<VideoJob>(name, limits, async (job, { attempt, signal }) => {
    await withStatusSignal(platform, job.storageKey, changed =>
      runJob(job, { attempt, signal: AbortSignal.any([signal, changed]) })
    );
    // Part of the job, so that it is done again after a crash.
    await tidyFiles(platform, job.storageKey);
  });
}
