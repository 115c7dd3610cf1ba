import { randomUUID } from 'node:crypto';
import { LIMITS, Refusal, refuseDeclaredClip } from '@voicemail/contract';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Acting } from '../../accounts/acting';
import { changeVideo, findVideo, isSettled } from '../records';
import { videos, type VideoRow } from '../tables';

interface Declaration {
  id: string;
  durationSec: number | null;
  sizeBytes: number;
}

function idInUse(): Refusal {
  return new Refusal('invalid', 'id: That id is already in use.');
}

/** A failed video has no files and can't be finished, so it takes no room. */
async function checkRoom(
  { tx, userId }: Acting,
  sizeBytes: number
): Promise<void> {
  const unfinished = await tx
    .select({ sizeBytes: videos.sizeBytes })
    .from(videos)
    .where(
      and(
        eq(videos.ownerUserId, userId),
        isNull(videos.claimId),
        ne(videos.status, 'failed')
      )
    );
  const bytes = unfinished.reduce((sum, row) => sum + row.sizeBytes, sizeBytes);
  if (
    unfinished.length >= LIMITS.unfinishedUploads ||
    bytes > LIMITS.unfinishedUploadBytes
  ) {
    throw new Refusal('upload_limit');
  }
}

export async function declareVideo(
  acting: Acting,
  declaration: Declaration
): Promise<VideoRow> {
  const { platform, tx, userId } = acting;
  const { id, durationSec, sizeBytes } = declaration;
  const now = platform.clock.now();

  const known = await findVideo(tx, id);
  if (known) {
    if (known.ownerUserId !== userId) throw idInUse();
    return isSettled(known)
      ? known
      : changeVideo(tx, known, { lastActiveAt: now });
  }

  const refusal = refuseDeclaredClip(declaration);
  if (refusal) throw refusal;
  await checkRoom(acting, sizeBytes);
  const [video] = await tx
    .insert(videos)
    .values({
      id,
      ownerUserId: userId,
      storageKey: randomUUID(),
      status: 'queued',
      sizeBytes,
      durationMs: durationSec === null ? null : Math.round(durationSec * 1000),
      createdAt: now,
      lastActiveAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!video) throw idInUse();
  return video;
}
