import { missingRanges, Refusal } from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../platform';
import { videos, type VideoRow } from './tables';

export interface Claim {
  kind: NonNullable<VideoRow['claimKind']>;
  id: string;
}

export function noSuchVideo(): Refusal {
  return new Refusal('not_found', 'That video was not found.');
}

export function isSettled({ status }: VideoRow): boolean {
  return status === 'ready' || status === 'failed';
}

export function hasEveryByte({
  received,
  sizeBytes,
  isKeyless,
}: VideoRow): boolean {
  return !isKeyless && missingRanges(received, sizeBytes).length === 0;
}

export async function findVideo(
  db: Database,
  id: string
): Promise<VideoRow | undefined> {
  const [video] = await db.select().from(videos).where(eq(videos.id, id));
  return video;
}

/** For work that outlasts a request: an id can be canceled and declared again. */
export async function findByStorageKey(
  db: Database,
  storageKey: string
): Promise<VideoRow | undefined> {
  const [video] = await db
    .select()
    .from(videos)
    .where(eq(videos.storageKey, storageKey));
  return video;
}

export async function requireOwnVideo(
  db: Database,
  userId: string,
  id: string
): Promise<VideoRow> {
  const video = await findVideo(db, id);
  if (video?.ownerUserId !== userId) throw noSuchVideo();
  return video;
}

export async function lockOwnVideo(
  tx: Transaction,
  userId: string,
  id: string
): Promise<VideoRow> {
  const [video] = await tx
    .select()
    .from(videos)
    .where(and(eq(videos.id, id), eq(videos.ownerUserId, userId)))
    .for('no key update');
  if (!video) throw noSuchVideo();
  return video;
}

export async function changeVideo(
  tx: Transaction,
  video: VideoRow,
  changes: Partial<VideoRow>
): Promise<VideoRow> {
  await tx.update(videos).set(changes).where(eq(videos.id, video.id));
  return { ...video, ...changes };
}

/** Gives a locked video to one message or greeting, for good. */
export async function claimVideo(
  tx: Transaction,
  video: VideoRow,
  { kind, id }: Claim
): Promise<void> {
  const isFree = video.claimId === null;
  if (!isFree && (video.claimId !== id || video.claimKind !== kind)) {
    throw new Refusal('already_sent');
  }
  await changeVideo(tx, video, { claimKind: kind, claimId: id });
}
