import { randomUUID } from 'node:crypto';
import { LIMITS, Refusal, refuseDeclaredClip } from '@voicemail/contract';
import type { declareVideoBody } from '@voicemail/contract/shapes';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../../accounts';
import { spendAllowance } from '../../allowances';
import { requireFreeSpace } from '../../platform/files';
import { eraseVideos } from '../erasing';
import { queueProcessing } from '../processing/queues';
import {
  changeVideo,
  findVideo,
  hasEveryByte,
  isSettled,
  noSuchVideo,
} from '../records';
import { videos, type VideoRow } from '../tables';
import { sealMismatch } from './original';

function idInUse(): Refusal {
  return new Refusal('invalid', 'id: That id is already in use.');
}

/**
 * Creates the video, or gives the one that has that id. A sealed video is
 * declared twice: with no size while it is filmed, and with size and key at Send.
 */
export async function declareVideo(
  acting: Acting,
  { id, durationSec, sizeBytes, seal }: z.output<typeof declareVideoBody>
): Promise<VideoRow> {
  const { platform, tx, userId } = acting;
  const now = platform.clock.now();
  const known = await findVideo(tx, id);
  if (known && known.ownerUserId !== userId) throw idInUse();
  if (!known && seal) throw noSuchVideo();
  if (known && isSettled(known)) return known;
  if (known && !(known.isKeyless && sizeBytes !== undefined)) {
    return changeVideo(tx, known, { lastActiveAt: now });
  }

  if (sizeBytes !== undefined) {
    const refusal = refuseDeclaredClip({ durationSec, sizeBytes });
    if (refusal) throw refusal;
    if (known && !seal) {
      throw new Refusal(
        'invalid',
        'seal: That upload is sealed. Give its key.'
      );
    }
    if (known?.received.some(([, end]) => end > sizeBytes))
      throw sealMismatch();
  }
  await requireFreeSpace(platform.config.dataDir);
  const declared = {
    sizeBytes: sizeBytes ?? 0,
    isKeyless: sizeBytes === undefined,
    seal: seal ?? null,
    durationMs: durationSec === null ? null : Math.round(durationSec * 1000),
    lastActiveAt: now,
  };
  await growUpload(acting, id, known?.sizeBytes ?? 0, declared.sizeBytes);

  if (known) {
    const video = await changeVideo(tx, known, declared);
    if (hasEveryByte(video)) await queueProcessing(platform, tx, video);
    return video;
  }
  const [video] = await tx
    .insert(videos)
    .values({
      ...declared,
      id,
      ownerUserId: userId,
      storageKey: randomUUID(),
      status: 'queued',
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!video) throw idInUse();
  return video;
}

/**
 * Counts an upload's new size toward the day's limit and the limits on
 * unfinished uploads. Keyless ones give way, oldest first: nobody has sent them.
 */
export async function growUpload(
  acting: Acting,
  id: string,
  bytesBefore: number,
  bytesAfter: number
): Promise<void> {
  const { platform, tx, userId } = acting;
  await spendAllowance(acting, 'uploadBytes', bytesAfter - bytesBefore);
  // A failed video has no files and can't be finished, so it takes no room.
  const { sizeBytes: bytes, isKeyless } = videos;
  const others = await tx
    .select({ id: videos.id, bytes, isKeyless })
    .from(videos)
    .where(
      and(
        eq(videos.ownerUserId, userId),
        isNull(videos.claimId),
        ne(videos.status, 'failed'),
        ne(videos.id, id)
      )
    )
    .orderBy(videos.declaredSeq);
  let count = others.length + 1;
  let total = others.reduce((sum, other) => sum + other.bytes, bytesAfter);
  const keyless = others.filter(other => other.isKeyless);
  while (
    count > LIMITS.unfinishedUploads ||
    total > LIMITS.unfinishedUploadBytes
  ) {
    const oldest = keyless.shift();
    if (!oldest) throw new Refusal('upload_limit');
    await eraseVideos(platform, tx, [oldest.id]);
    count -= 1;
    total -= oldest.bytes;
  }
}
