import { LIMITS, type SendPurpose } from '@voicemail/contract';
import { randomUUID } from 'expo-crypto';
import { createSignal } from '../../utils/signal';
import { clipFiles, openClipPlayback, readClipFacts } from '../clips/clipFiles';
import type { ClipFacts, ClipSource } from '../clips/clipTypes';
import type { HeadStart } from '../outbox/headStart';
import { type Draft, DraftGoneError, Records } from '../outbox/records';
import { deviceLocks } from '../storage/locks';
import { openRecordTable } from '../storage/recordTable';
import { type Destination, purposeKey } from './destinations';
import { adoptStrayClip } from './strayClip';

/** Less than this is a file header with no picture after it. */
const LEAST_CLIP_BYTES = 4096;

export interface DraftDetails {
  destination: Destination;
  note: string;
  /** False while filming, and so also after a crash or a closed tab. */
  isFinished: boolean;
  /** The microphone gave nothing from start to end. */
  isSilent?: boolean;
}

export type RecorderDraft = Draft<DraftDetails>;

/** Why there is no draft, in words for the user. */
export class DraftFailure extends Error {}

export const DISK_FULL_WORDS =
  'This device is out of storage. Free up some space, then try again.';

export function describeDraftFailure(error: unknown): string {
  if (error instanceof DraftFailure || error instanceof DraftGoneError) {
    return error.message;
  }
  const { name = '', message = '' } = (error ?? {}) as Partial<Error>;
  return /quota|space|ENOSPC|SQLITE_FULL/i.test(name + message)
    ? DISK_FULL_WORDS
    : `The video could not be saved on this device. ${message}`.trim();
}

/** Emitted when this tab holds a draft, lets go of one or discards one. */
export const draftsChanged = createSignal();

// A tab of the last release that is still open knows the lock by this name.
const lockOf = (id: string): string => `take/${id}`;

/** One account's drafts, on this device's disk. */
export class Drafts {
  private readonly records;

  constructor(
    accountKey: string,
    private readonly headStart: Pick<
      HeadStart,
      'draftChanged' | 'draftDiscarded'
    >
  ) {
    this.records = new Records(openRecordTable(accountKey));
  }

  /** No tab is offered the draft until the function that this gives is called. */
  hold(id: string): Promise<() => void> {
    return new Promise((grant, fail) => {
      const holding = deviceLocks.request(lockOf(id), () => {
        draftsChanged.emit();
        return new Promise<void>(release => grant(release));
      });
      holding.then(draftsChanged.emit, fail);
    });
  }

  /** The new draft is empty, and held. */
  async begin(
    mimeType: string,
    details: DraftDetails
  ): Promise<{ id: string; release: () => void }> {
    const id = randomUUID();
    const release = await this.hold(id);
    const clip = {
      id,
      mimeType,
      sizeBytes: 0,
      durationSec: null,
      thumbnail: null,
    };
    await this.records.change(id, () => ({
      draft: { id, startedAt: Date.now(), clip, details },
    }));
    return { id, release };
  }

  /** Phones move the one file in. The web appends each chunk, in call order. */
  async add(id: string, source: ClipSource): Promise<void> {
    await clipFiles.add(id, source);
    this.headStart.draftChanged(id);
  }

  /** Also measures the clip. Throws once the draft is sent or discarded. */
  async update(
    id: string,
    details: Partial<DraftDetails> = {},
    facts?: ClipFacts
  ): Promise<RecorderDraft> {
    if (!(await this.records.read(id)).draft) throw new DraftGoneError();
    const clipChanges = {
      sizeBytes: await clipFiles.measure(id),
      ...(facts && { durationSec: facts.durationSec }),
      ...(facts?.thumbnailUri && {
        thumbnail: await clipFiles.keepThumbnail(id, facts.thumbnailUri),
      }),
    };
    const { draft } = await this.records.change(id, record => {
      const before = record.draft as RecorderDraft | undefined;
      if (!before) return record;
      const clip = { ...before.clip, ...clipChanges };
      return {
        draft: { ...before, clip, details: { ...before.details, ...details } },
      };
    });
    if (!draft) throw new DraftGoneError();
    this.headStart.draftChanged(id);
    return draft as RecorderDraft;
  }

  /** Ends a recording. Null, and the draft is gone, when nothing was filmed. */
  async finish(
    id: string,
    filmed?: { seconds: number; isSilent: boolean }
  ): Promise<RecorderDraft | null> {
    const { clip } = await this.update(id);
    if (clip.sizeBytes < LEAST_CLIP_BYTES) {
      await this.discard(id);
      return null;
    }
    const playback = await openClipPlayback(clip);
    const facts = await readClipFacts(playback.uri).finally(playback.release);
    // Firefox gives a WebM's length as what it has read of it so far.
    const stated = clip.mimeType === 'video/webm' ? null : facts.durationSec;
    const seconds = stated ?? filmed?.seconds ?? null;
    return this.update(
      id,
      { isFinished: true, isSilent: filmed?.isSilent },
      // A recorder that stops at 5:00 writes a little more. The server trims it.
      {
        ...facts,
        durationSec: seconds && Math.min(seconds, LIMITS.clipSeconds),
      }
    );
  }

  /** Does nothing to a draft that has been sent. */
  async discard(id: string): Promise<void> {
    if ((await this.records.read(id)).send) return;
    // Files go first: a crash then leaves an empty draft, which listing clears.
    await clipFiles.remove(id);
    let discarded: Draft | undefined;
    await this.records.change(id, record => {
      discarded = record.draft;
      return record.send ? record : {};
    });
    if (discarded) this.headStart.draftDiscarded(discarded);
    draftsChanged.emit();
  }

  /** Oldest first, without those that a Recorder in any tab holds. */
  async list(): Promise<RecorderDraft[]> {
    await adoptStrayClip(
      // Another account's clip must stay theirs.
      async id => Boolean((await this.records.read(id)).draft),
      (id, uri) => this.add(id, uri)
    ).catch(() => {});
    const found: RecorderDraft[] = [];
    for (const draft of (await this.records.load()).drafts as RecorderDraft[]) {
      const { held = [] } = await deviceLocks.query();
      if (held.some(({ name }) => name === lockOf(draft.id))) continue;
      const sizeBytes = await clipFiles.measure(draft.id);
      const leastBytes = draft.details.isFinished ? 1 : LEAST_CLIP_BYTES;
      if (sizeBytes < leastBytes) await this.discard(draft.id);
      else found.push({ ...draft, clip: { ...draft.clip, sizeBytes } });
    }
    return found.sort((a, b) => a.startedAt - b.startedAt);
  }

  async find(purpose: SendPurpose): Promise<RecorderDraft | undefined> {
    return (await this.list()).find(
      ({ details }) =>
        purposeKey(details.destination.purpose) === purposeKey(purpose)
    );
  }
}
