import { missingRanges, Refusal } from '@voicemail/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Platform, Transaction } from '../platform';
import { videos, type VideoRow } from './tables';

/** What videos need from the features that use them. */
export interface VideoHooks {
  /** Runs in the transaction that makes the video ready or failed, with its owner's account locked. */
  onSettled(tx: Transaction, video: VideoRow): Promise<void>;
  /** Runs in the transaction that gives a ready video new URLs or a filmstrip. */
  onChanged(tx: Transaction, video: VideoRow): Promise<void>;
  /** Asked on every media request by anyone but the video's owner. */
  mayWatch(viewerId: string, video: VideoRow): Promise<boolean>;
}

type Found = Promise<VideoRow | undefined>;

export function noSuchVideo(): Refusal {
  return new Refusal('not_found', 'That video was not found.');
}

export function isSettled({ status }: VideoRow): boolean {
  return status === 'ready' || status === 'failed';
}

export function hasEveryByte(video: VideoRow): boolean {
  const { received, sizeBytes, isKeyless } = video;
  return !isKeyless && missingRanges(received, sizeBytes).length === 0;
}

async function findWhere(db: Database, condition: SQL): Found {
  return (await db.select().from(videos).where(condition))[0];
}

export function findVideo(db: Database, id: string): Found {
  return findWhere(db, eq(videos.id, id));
}

/** For work that outlasts a request: an id can be canceled and declared again. */
export function findByStorageKey(db: Database, storageKey: string): Found {
  return findWhere(db, eq(videos.storageKey, storageKey));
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
  { kind, id }: { kind: NonNullable<VideoRow['claimKind']>; id: string }
): Promise<void> {
  const isFree = video.claimId === null;
  if (!isFree && (video.claimId !== id || video.claimKind !== kind)) {
    throw new Refusal('already_sent');
  }
  await changeVideo(tx, video, { claimKind: kind, claimId: id });
}

/** Published when a video becomes ready, fails or is erased. */
export function outcomeTopic(storageKey: string): string {
  return `video-status:${storageKey}`;
}

/** Lends a signal that fires when any node publishes the video's outcome. */
export async function untilOutcome<Result>(
  { bus }: Platform,
  storageKey: string,
  work: (ended: AbortSignal) => Promise<Result>
): Promise<Result> {
  const end = new AbortController();
  const unsubscribe = bus.subscribe(outcomeTopic(storageKey), () =>
    end.abort()
  );
  return work(end.signal).finally(unsubscribe);
}
