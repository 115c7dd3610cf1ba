import { LIMITS, Refusal } from '@voicemail/contract';
import { and, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { tryLockAccount, type Acting } from '../accounts/acting';
import type { Platform, Transaction } from '../platform';
import { addDays } from '../platform/dates';
import { sweepStrayParts, tidyFiles } from './files';
import { outcomeTopic, lockOwnVideo } from './records';
import { videos } from './tables';

const ERASE_QUEUE = 'erase-video-files';
const IDLE_KEYLESS_DAYS = 1;
const HOUR_MS = 60 * 60_000;

/** The rows go with `tx`, and a job removes the files. */
async function eraseWhere(
  platform: Platform,
  tx: Transaction,
  condition: SQL | undefined
): Promise<void> {
  const erased = await tx
    .delete(videos)
    .where(condition)
    .returning({ storageKey: videos.storageKey, checkedAt: videos.checkedAt });
  // That stops their open parts, their processing and their check.
  for (const { storageKey, checkedAt } of erased) {
    if (!checkedAt) await platform.bus.publish(tx, outcomeTopic(storageKey));
  }
  await queueTidying(platform, tx, erased);
}

async function queueTidying(
  { jobs }: Platform,
  tx: Transaction,
  changed: { storageKey: string }[]
): Promise<void> {
  const storageKeys = changed.map(video => video.storageKey);
  if (changed.length > 0) await jobs.enqueue(tx, ERASE_QUEUE, { storageKeys });
}

export function eraseVideos(
  platform: Platform,
  tx: Transaction,
  ids: string[]
): Promise<void> {
  return eraseWhere(platform, tx, inArray(videos.id, ids));
}

export function eraseVideosOf(
  platform: Platform,
  tx: Transaction,
  userId: string
): Promise<void> {
  return eraseWhere(platform, tx, eq(videos.ownerUserId, userId));
}

export async function cancelVideo(
  { platform, tx, userId }: Acting,
  id: string
): Promise<void> {
  const video = await lockOwnVideo(tx, userId, id);
  if (video.claimId !== null) throw new Refusal('already_sent');
  await eraseVideos(platform, tx, [id]);
}

async function sweepIdleUploads(platform: Platform): Promise<void> {
  const idleFor = (days: number): SQL =>
    lte(videos.lastActiveAt, addDays(platform.clock.now(), -days));
  const isIdle = and(
    isNull(videos.claimId),
    or(
      idleFor(LIMITS.idleUploadDays),
      and(eq(videos.isKeyless, true), idleFor(IDLE_KEYLESS_DAYS))
    )
  );
  const owners = await platform.db
    .selectDistinct({ id: videos.ownerUserId })
    .from(videos)
    .where(isIdle);
  for (const { id } of owners) {
    await platform.db.transaction(async tx => {
      await tryLockAccount(tx, id);
      await eraseWhere(platform, tx, and(isIdle, eq(videos.ownerUserId, id)));
    });
  }
}

/** The copies that repairs replaced, once their URLs have expired. */
function sweepReplacedCopies(platform: Platform): Promise<void> {
  return platform.db.transaction(async tx => {
    const expired = await tx
      .update(videos)
      .set({ replaced: null, replacedUntil: null })
      .where(lte(videos.replacedUntil, platform.clock.now()))
      .returning({ storageKey: videos.storageKey });
    await queueTidying(platform, tx, expired);
  });
}

export function startErasing(platform: Platform): void {
  const { jobs, sweeps } = platform;
  jobs.work<{ storageKeys: string[] }>(
    ERASE_QUEUE,
    { concurrency: 1 },
    async ({ storageKeys }, { signal }) => {
      for (const storageKey of storageKeys) {
        signal.throwIfAborted();
        await tidyFiles(platform, storageKey);
      }
    }
  );
  sweeps.add('idle uploads', HOUR_MS, () => sweepIdleUploads(platform));
  sweeps.add('stray parts', HOUR_MS, () => sweepStrayParts(platform));
  sweeps.add('replaced copies', HOUR_MS / 12, () =>
    sweepReplacedCopies(platform)
  );
}
