import type { ClipRecords } from '../outbox/records';
import type { ClipFiles, ClipSource, Locks, Draft } from '../clips/clipTypes';

export interface DraftChanges<Details> {
  durationSec?: number | null;
  /** A cached image file on phones, which is moved in; a data URL on the web. */
  thumbnailUri?: string | null;
  draft?: Details;
}

export interface DraftStore<Details = unknown> {
  /** The new take is held, as by `holdTake`, until `release` is called. */
  beginDraft(start: {
    mimeType: string;
    draft: Details;
  }): Promise<Draft<Details> & { release(): void }>;
  /** Phones move the one file in. The web appends each chunk, in call order. */
  addToDraft(id: string, source: ClipSource): Promise<void>;
  /** Also measures the clip. Throws once the take is sent or discarded. */
  updateDraft(
    id: string,
    changes: DraftChanges<Details>
  ): Promise<Draft<Details>>;
  /** Oldest first, without those that a recorder in any tab holds. */
  listDrafts(): Promise<Draft<Details>[]>;
  /** Resolves with the function that lets the take be offered again. */
  holdDraft(id: string): Promise<() => void>;
  /** Does nothing to a take that has been sent. */
  discardDraft(id: string): Promise<void>;
}

export class DraftGoneError extends Error {
  constructor() {
    super('That video has already been sent or discarded.');
    this.name = 'TakeGoneError';
  }
}

interface DraftStoreParts {
  records: ClipRecords;
  files: ClipFiles;
  locks: Locks;
  newId(): string;
}

export function createDraftStore<Details>(
  parts: DraftStoreParts
): DraftStore<Details> {
  const { records, files, locks, newId } = parts;
  const lockOf = (id: string): string => `take/${id}`;
  const holdDraft = (id: string): Promise<() => void> =>
    locks.acquire(lockOf(id));

  // Files go first: a crash then leaves an empty take, which listing clears.
  async function discardDraft(id: string): Promise<void> {
    if ((await records.change(id, record => record))?.item) return;
    await files.remove(id);
    await records.change(id, record => (record?.item ? record : undefined));
  }

  return {
    holdDraft,
    discardDraft,
    addToDraft: files.add,

    async beginDraft({ mimeType, draft }) {
      const id = newId();
      const take = {
        id,
        startedAt: Date.now(),
        clip: {
          id,
          mimeType,
          sizeBytes: 0,
          durationSec: null,
          thumbnail: null,
        },
        draft,
      };
      const release = await holdDraft(id);
      await records.change(id, () => ({ take }));
      return { ...take, release };
    },

    async updateDraft(id, { durationSec, thumbnailUri, draft }) {
      if (!(await records.change(id, record => record))?.take) {
        throw new DraftGoneError();
      }
      const clipChanges = {
        sizeBytes: await files.measure(id),
        ...(durationSec !== undefined && { durationSec }),
        ...(thumbnailUri && {
          thumbnail: await files.keepThumbnail(id, thumbnailUri),
        }),
      };
      const changed = await records.change(id, record => {
        if (!record?.take) return record;
        const { take } = record;
        const clip = { ...take.clip, ...clipChanges };
        return { take: { ...take, clip, draft: draft ?? take.draft } };
      });
      if (!changed?.take) throw new DraftGoneError();
      return changed.take as Draft<Details>;
    },

    async listDrafts() {
      const drafts: Draft[] = [];
      for (const { take } of (await records.load()).records) {
        if (!take || (await locks.isHeld(lockOf(take.id)))) continue;
        const sizeBytes = await files.measure(take.id);
        if (sizeBytes === 0) await discardDraft(take.id);
        else drafts.push({ ...take, clip: { ...take.clip, sizeBytes } });
      }
      return drafts.sort(
        (a, b) => a.startedAt - b.startedAt
      ) as Draft<Details>[];
    },
  };
}
