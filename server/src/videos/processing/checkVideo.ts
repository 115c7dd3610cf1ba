import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@voicemail/contract';
import { and, desc, eq, isNull, lte } from 'drizzle-orm';
import { publish } from '../../live';
import { MissingObject, type Platform } from '../../platform';
import { requireFreeSpace } from '../../platform/files';
import { queueTidying } from '../erasing';
import type { VideoHooks } from '../hooks';
import { addChecksums, openCopy, storeCopy, storeFilmstrip } from '../files';
import { MEDIA_URL_LIFE_MS } from '../playback/signedUrls';
import { changeVideo } from '../records';
import { videos, type PlayableCopy, type VideoRow } from '../tables';
import { forgetOriginal, openOriginal } from '../upload/original';
import {
  checkCopy,
  convertClip,
  copyClip,
  fileSource,
  prepareForNextClip,
  type CheckResult,
  type PlayableFiles,
  type Source,
  type Workspace,
} from './ffmpeg';
import {
  commitStep,
  queueCheck,
  QUEUES,
  workOnQueue,
  type Task,
} from './queues';

/** Starting a program holds up this process, just when both sides are fetching the message. */
const AFTER_DELIVERY_MS = 250;
const SWEEP_EVERY_MS = 5 * 60_000;
const BACKLOG_AT_ONCE = 100;
/** Until their URLs expire, old copies lie beside the new. Uploads need room too. */
const BACKLOG_FREE_BYTES = 512 * 1024 * 1024;

/** A copy that has been checked. With no `files`, it is the one being served. */
interface Candidate extends CheckResult {
  files?: PlayableFiles;
}

/**
 * Checks a delivered copy, and repairs it if it fails. Only a copy that passes
 * lets the original go.
 */
async function checkVideo(task: Task): Promise<void> {
  const { platform, video, workspace } = task;
  const served = video.playable;
  if (!served) return;
  await sleep(AFTER_DELIVERY_MS);
  prepareForNextClip(platform.config);

  const stored = await openCopy(platform, video, served, workspace);
  const { trackSeconds } = served;
  let best: Candidate = trackSeconds
    ? await checkCopy(workspace, stored, { ...served, trackSeconds })
    : await remakeOldCopy(workspace, stored);
  if (best.problem) {
    const { problem } = best;
    platform.log.warn({ videoId: video.id, problem }, 'Repairing a video');
    const repaired = await repair(task, stored);
    if (repaired?.decodes) best = repaired;
  }

  const copy = best.files
    ? await storeCopy(platform, video, best.files)
    : served;
  const filmstrip = best.filmstrip
    ? await storeFilmstrip(platform, video, best.filmstrip)
    : undefined;
  const playable = await addChecksums(platform, video, { ...copy, filmstrip });
  await finishCheck(task, playable, best.problem);
}

async function checkFiles(
  workspace: Workspace,
  files: PlayableFiles
): Promise<Candidate> {
  const result = await checkCopy(workspace, fileSource(files.videoPath), files);
  return { ...result, files };
}

/** The first release left user data in its copies, and erased their originals. */
async function remakeOldCopy(
  workspace: Workspace,
  stored: Source
): Promise<Candidate> {
  await requireFreeSpace(workspace.folder, BACKLOG_FREE_BYTES);
  const made = await copyClip(workspace, stored);
  return checkFiles(
    workspace,
    made.kind === 'playable' ? made : await convertClip(workspace, stored, made)
  );
}

/** Null if nothing can be made of the original. Where that is gone, the stored copy stands in. */
async function repair(task: Task, stored: Source): Promise<Candidate | null> {
  const folder = join(task.workspace.folder, 'repair');
  const workspace = { ...task.workspace, folder };
  await mkdir(folder);
  try {
    const original = await openOriginal(
      task.platform,
      task.video,
      workspace
    ).catch((error: unknown) => {
      if (error instanceof MissingObject) return stored;
      throw error;
    });
    const files = await convertClip(workspace, original, undefined, 'careful');
    return await checkFiles(workspace, files);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

async function finishCheck(
  task: Task,
  playable: PlayableCopy | null,
  problem: string | null
): Promise<void> {
  const { platform, hooks, video } = task;
  const { id: videoId, ownerUserId } = video;
  await commitStep(task, isUnchecked, async (tx, latest) => {
    const now = platform.clock.now();
    const isRepaired = playable?.id !== latest.playable?.id;
    const urlsExpire = new Date(now.getTime() + MEDIA_URL_LIFE_MS);
    const checked = await changeVideo(tx, latest, {
      playable,
      checkedAt: now,
      replaced: isRepaired ? latest.playable : null,
      replacedUntil: isRepaired && !problem ? urlsExpire : null,
    });
    if (problem) {
      platform.log.error(
        { videoId, problem },
        'No clean copy of a video could be made, so its original is kept'
      );
    } else {
      await forgetOriginal(tx, checked);
    }
    if (isRepaired || playable?.filmstrip) {
      await publish(platform, tx, ownerUserId, { type: 'video', videoId });
      await hooks.onChanged(tx, checked);
    }
  });
}

function isUnchecked({ status, checkedAt }: VideoRow): boolean {
  return status === 'ready' && checkedAt === null;
}

/** Finds the videos of an earlier release, and those of a restored backup. */
async function queueBacklog(platform: Platform): Promise<void> {
  const { db } = platform;
  const unchecked = await db
    .select()
    .from(videos)
    .where(and(eq(videos.status, 'ready'), isNull(videos.checkedAt)))
    .orderBy(desc(videos.declaredSeq))
    .limit(BACKLOG_AT_ONCE);
  for (const video of unchecked) {
    await queueCheck(platform, db, video, { isBacklog: true });
  }
}

function eraseReplacedCopies(platform: Platform): Promise<void> {
  return platform.db.transaction(async tx => {
    const expired = await tx
      .update(videos)
      .set({ replaced: null, replacedUntil: null })
      .where(lte(videos.replacedUntil, platform.clock.now()))
      .returning({ storageKey: videos.storageKey });
    if (expired.length === 0) return;
    await queueTidying(
      platform,
      tx,
      expired.map(video => video.storageKey)
    );
  });
}

export function startChecking(platform: Platform, hooks: VideoHooks): void {
  const { sweeps } = platform;
  workOnQueue(platform, hooks, QUEUES.check, {
    isNeeded: isUnchecked,
    run: checkVideo,
    giveUp: (task, error) =>
      finishCheck(task, task.video.playable, error.message),
  });
  sweeps.catchUp('unchecked videos', () => queueBacklog(platform));
  sweeps.add('unchecked videos', SWEEP_EVERY_MS, () => queueBacklog(platform));
  sweeps.add('replaced copies', SWEEP_EVERY_MS, () =>
    eraseReplacedCopies(platform)
  );
}
