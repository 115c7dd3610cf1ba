import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@voicemail/contract';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { publish } from '../../live';
import { MissingObject, type Platform } from '../../platform';
import { requireFreeSpace } from '../../platform/files';
import { addChecksums, openCopy, storeCopy, storeMedia } from '../files';
import { MEDIA_URL_LIFE_MS } from '../playback/present';
import { changeVideo, type VideoHooks } from '../records';
import { videos, type PlayableCopy } from '../tables';
import { forgetOriginal, openOriginal } from '../upload/original';
import { checkCopy, FILMSTRIP, type CheckResult } from './ffmpeg/check';
import { prepareForNextClip } from './ffmpeg/header';
import {
  convertClip,
  copyClip,
  type PlayableFiles,
} from './ffmpeg/playableCopy';
import { fileSource, type Source } from './ffmpeg/run';
import { queueCheck, QUEUES, workOnQueue, type Task } from './queues';

/** Starting a program holds up this process, just when both sides are fetching the message. */
const AFTER_DELIVERY_MS = 250;
const BACKLOG_EVERY_MS = 5 * 60_000;
const BACKLOG_AT_ONCE = 100;
/** Until their URLs expire, old copies lie beside the new. Uploads need room too. */
const BACKLOG_FREE_BYTES = 512 * 1024 * 1024;

/** A copy that has been checked. With no `files`, it is the one being served. */
type Candidate = CheckResult & { files?: PlayableFiles };

/** Checks a delivered copy, and repairs it if it fails. Only one that passes lets the original go. */
async function checkVideo(task: Task): Promise<void> {
  const { platform, video } = task;
  const served = video.playable;
  if (!served) return;
  await sleep(AFTER_DELIVERY_MS);
  prepareForNextClip(task);

  const stored = await openCopy(task, served.id);
  const { trackSeconds } = served;
  let best: Candidate = trackSeconds
    ? await checkCopy(task, stored, { ...served, trackSeconds })
    : await remakeOldCopy(task, stored);
  if (best.problem) {
    const { problem } = best;
    platform.log.warn({ videoId: video.id, problem }, 'Repairing a video');
    const folder = join(task.folder, 'repair');
    const repaired = await repair({ ...task, folder }, stored);
    if (repaired?.decodes) best = repaired;
  }

  const copy = best.files ? await storeCopy(task, best.files) : { ...served };
  if (best.filmstripPath) {
    const id = randomUUID();
    const bytes = await storeMedia(task, id, 'jpg', best.filmstripPath);
    copy.filmstrip = { id, bytes, ...FILMSTRIP };
  }
  await finishCheck(task, await addChecksums(task, copy), best.problem);
}

async function checkNew(task: Task, files: PlayableFiles): Promise<Candidate> {
  const result = await checkCopy(task, fileSource(files.videoPath), files);
  return { ...result, files };
}

/** The first release left user data in its copies, and erased their originals. */
async function remakeOldCopy(task: Task, stored: Source): Promise<Candidate> {
  await requireFreeSpace(task.folder, BACKLOG_FREE_BYTES);
  const made = await copyClip(task, stored);
  if (made.kind === 'playable') return checkNew(task, made);
  return checkNew(task, await convertClip(task, stored, made));
}

/** Null if nothing can be made of the original. Where that is gone, the stored copy stands in. */
async function repair(task: Task, stored: Source): Promise<Candidate | null> {
  await mkdir(task.folder);
  try {
    const original = await openOriginal(task).catch((error: unknown) => {
      if (error instanceof MissingObject) return stored;
      throw error;
    });
    const files = await convertClip(task, original, undefined, 'careful');
    return await checkNew(task, files);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function finishCheck(
  { platform, hooks, commit }: Task,
  playable: PlayableCopy | null,
  problem: string | null
): Promise<void> {
  return commit(async (tx, latest) => {
    const { id: videoId, ownerUserId } = latest;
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

export function startChecking(platform: Platform, hooks: VideoHooks): void {
  const { db, sweeps } = platform;
  workOnQueue(platform, QUEUES.check, {
    hooks,
    isNeeded: ({ status, checkedAt }) => status === 'ready' && !checkedAt,
    run: checkVideo,
    giveUp: (task, error) =>
      finishCheck(task, task.video.playable, error.message),
  });

  /** Finds the videos of an earlier release, and those of a restored backup. */
  async function queueBacklog(): Promise<void> {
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
  sweeps.catchUp('unchecked videos', queueBacklog);
  sweeps.add('unchecked videos', BACKLOG_EVERY_MS, queueBacklog);
}
