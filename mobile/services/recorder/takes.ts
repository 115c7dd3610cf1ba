import { LIMITS } from '@voicemail/contract';
import type { RecorderPurpose } from '../../constants/routes';
import { createSignal } from '../../utils/signal';
import {
  abandonedTakeId,
  findStrayFootage,
  releaseCameraFolder,
} from '../media/camera/strayFootage';
import { openClipPlayback } from '../media/clipFiles';
import { readClipFacts } from '../media/clipFacts';
import { openClipStore } from '../media/clipStore';
import { createProcessLocks, withLock } from '../media/processLocks';
import type { HeldTake, RecorderStore, RecorderTake, TakeDraft } from './types';

/** Less than this is a file header with no picture after it. */
const LEAST_FOOTAGE_BYTES = 4096;

const turns = createProcessLocks();

/** Emitted when this tab lets go of a take, or discards one. */
export const takesChanged = createSignal();

export function openRecorderStore(accountKey: string): RecorderStore {
  return openClipStore<TakeDraft>(accountKey);
}

function announcing(release: () => void): () => void {
  return () => {
    release();
    // A lock comes free a moment after it is let go.
    setTimeout(takesChanged.emit, 100);
  };
}

/** Holds a new take while `fill` gives it a video, and after. */
export async function withNewTake(
  store: RecorderStore,
  mimeType: string,
  draft: TakeDraft,
  fill: (id: string) => Promise<Omit<HeldTake, 'release'>>
): Promise<HeldTake> {
  const begun = await store.beginTake({ mimeType, draft });
  const release = announcing(begun.release);
  try {
    return { ...(await fill(begun.id)), release };
  } catch (error) {
    // Footage that was stored is offered later. An empty take clears itself.
    release();
    throw error;
  }
}

/** Null, and the take is gone, when nothing was filmed. */
export async function finishFilmedTake(
  store: RecorderStore,
  id: string,
  filmedSeconds?: number
): Promise<RecorderTake | null> {
  const { clip, draft } = await store.updateTake(id, {});
  if (clip.sizeBytes < LEAST_FOOTAGE_BYTES) {
    await store.discardTake(id);
    return null;
  }
  const playback = await openClipPlayback(clip);
  const facts = await readClipFacts(playback.uri).finally(playback.release);
  const seconds = facts.durationSec ?? filmedSeconds;
  return store.updateTake(id, {
    // A recorder that stops at 5:00 writes a little more. The server trims it.
    durationSec:
      seconds === undefined ? null : Math.min(seconds, LIMITS.clipSeconds),
    thumbnailUri: facts.thumbnailUri,
    draft: { ...draft, isFinished: true },
  });
}

/** A phone that killed the app mid-recording may have left a playable file. */
async function adoptAbandonedFootage(store: RecorderStore): Promise<void> {
  const id = abandonedTakeId();
  if (!id) return;
  // Throws for another account's take, whose footage must stay theirs.
  await store.updateTake(id, {});
  const footage = await findStrayFootage(id);
  if (footage) await store.addToTake(id, footage);
  releaseCameraFolder(id);
}

/** Oldest first, without those that a recorder in any tab has open. */
export async function listUnsentTakes(
  store: RecorderStore
): Promise<RecorderTake[]> {
  // One at a time: a second mover would delete the file that the first put in.
  await withLock(turns, 'adoption', () => adoptAbandonedFootage(store)).catch(
    () => {}
  );
  const unsent: RecorderTake[] = [];
  for (const take of await store.listTakes()) {
    if (take.draft.isFinished || take.clip.sizeBytes >= LEAST_FOOTAGE_BYTES) {
      unsent.push(take);
    } else await store.discardTake(take.id);
  }
  return unsent;
}

/** Equal for two ways of opening the Recorder that mean the same video. */
export function purposeKey(purpose: RecorderPurpose): string {
  switch (purpose.purpose) {
    case 'thread':
      return `thread/${purpose.slug.toLowerCase()}/${purpose.greetingId ?? ''}`;
    case 'reply':
      return `reply/${purpose.threadId}`;
    case 'greeting':
      return `greeting/${purpose.categoryName ?? ''}`;
    case 'replacement':
      return `replacement/${purpose.greetingId}`;
  }
}

/** The unsent take that was made for this purpose, if there is one. */
export async function resumeTake(
  store: RecorderStore,
  key: string
): Promise<HeldTake | null> {
  const found = (await listUnsentTakes(store)).find(
    ({ draft }) => purposeKey(draft.destination.purpose) === key
  );
  if (!found) return null;
  const release = announcing(await store.holdTake(found.id));
  const take = await (
    found.draft.isFinished
      ? store.updateTake(found.id, {})
      : finishFilmedTake(store, found.id)
  ).catch(() => null);
  if (take) return { take, origin: 'resumed', release };
  release();
  return null;
}

export async function discardTake(
  store: RecorderStore,
  id: string
): Promise<void> {
  await store.discardTake(id);
  takesChanged.emit();
}
