import { LIMITS } from '@voicemail/contract';
import type { RecorderPurpose } from '../../constants/routes';
import { createSignal } from '../../utils/signal';
import {
  abandonedDraftId,
  findStrayFootage,
  releaseCameraFolder,
} from './camera/strayFootage';
import { openClipPlayback } from '../clips/clipFiles';
import { readClipFacts } from './clipFacts';
import { openDraftStore } from './deviceDrafts';
import { createProcessLocks, withLock } from '../storage/processLocks';
import type {
  HeldDraft,
  RecorderStore,
  RecorderDraft,
  DraftDetails,
} from './types';

/** Less than this is a file header with no picture after it. */
const LEAST_FOOTAGE_BYTES = 4096;

const turns = createProcessLocks();

/** Emitted when this tab lets go of a take, or discards one. */
export const draftsChanged = createSignal();

export function openRecorderStore(accountKey: string): RecorderStore {
  return openDraftStore<DraftDetails>(accountKey);
}

function announcing(release: () => void): () => void {
  return () => {
    release();
    // A lock comes free a moment after it is let go.
    setTimeout(draftsChanged.emit, 100);
  };
}

/** Holds a new take while `fill` gives it a video, and after. */
export async function withNewDraft(
  store: RecorderStore,
  mimeType: string,
  draft: DraftDetails,
  fill: (id: string) => Promise<Omit<HeldDraft, 'release'>>
): Promise<HeldDraft> {
  const begun = await store.beginDraft({ mimeType, draft });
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
export async function finishFilmedDraft(
  store: RecorderStore,
  id: string,
  filmedSeconds?: number
): Promise<RecorderDraft | null> {
  const { clip, draft } = await store.updateDraft(id, {});
  if (clip.sizeBytes < LEAST_FOOTAGE_BYTES) {
    await store.discardDraft(id);
    return null;
  }
  const playback = await openClipPlayback(clip);
  const facts = await readClipFacts(playback.uri).finally(playback.release);
  const seconds = facts.durationSec ?? filmedSeconds;
  return store.updateDraft(id, {
    // A recorder that stops at 5:00 writes a little more. The server trims it.
    durationSec:
      seconds === undefined ? null : Math.min(seconds, LIMITS.clipSeconds),
    thumbnailUri: facts.thumbnailUri,
    draft: { ...draft, isFinished: true },
  });
}

/** A phone that killed the app mid-recording may have left a playable file. */
async function adoptAbandonedFootage(store: RecorderStore): Promise<void> {
  const id = abandonedDraftId();
  if (!id) return;
  // Throws for another account's take, whose footage must stay theirs.
  await store.updateDraft(id, {});
  const footage = await findStrayFootage(id);
  if (footage) await store.addToDraft(id, footage);
  releaseCameraFolder(id);
}

/** Oldest first, without those that a recorder in any tab has open. */
export async function listUnsentDrafts(
  store: RecorderStore
): Promise<RecorderDraft[]> {
  // One at a time: a second mover would delete the file that the first put in.
  await withLock(turns, 'adoption', () => adoptAbandonedFootage(store)).catch(
    () => {}
  );
  const unsent: RecorderDraft[] = [];
  for (const take of await store.listDrafts()) {
    if (take.draft.isFinished || take.clip.sizeBytes >= LEAST_FOOTAGE_BYTES) {
      unsent.push(take);
    } else await store.discardDraft(take.id);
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
export async function resumeDraft(
  store: RecorderStore,
  key: string
): Promise<HeldDraft | null> {
  const found = (await listUnsentDrafts(store)).find(
    ({ draft }) => purposeKey(draft.destination.purpose) === key
  );
  if (!found) return null;
  const release = announcing(await store.holdDraft(found.id));
  const take = await (
    found.draft.isFinished
      ? store.updateDraft(found.id, {})
      : finishFilmedDraft(store, found.id)
  ).catch(() => null);
  if (take) return { take, origin: 'resumed', release };
  release();
  return null;
}

export async function discardDraft(
  store: RecorderStore,
  id: string
): Promise<void> {
  await store.discardDraft(id);
  draftsChanged.emit();
}
