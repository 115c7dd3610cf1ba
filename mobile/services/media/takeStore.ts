import type { ClipRecords } from './clipRecords';
import type { ClipFiles, ClipSource, Locks, Take } from './clipTypes';

export interface TakeChanges<Draft> {
  durationSec?: number | null;
  /** A cached image file on phones, which is moved in; a data URL on the web. */
  thumbnailUri?: string | null;
  draft?: Draft;
}

export interface TakeStore<Draft = unknown> {
  /** The new take is held, as by `holdTake`, until `release` is called. */
  beginTake(start: {
    mimeType: string;
    draft: Draft;
  }): Promise<Take<Draft> & { release(): void }>;
  /** Phones move the one file in. The web appends each chunk, in call order. */
  addToTake(id: string, source: ClipSource): Promise<void>;
  /** Also measures the clip. Throws once the take is sent or discarded. */
  updateTake(id: string, changes: TakeChanges<Draft>): Promise<Take<Draft>>;
  /** Oldest first, without those that a recorder in any tab holds. */
  listTakes(): Promise<Take<Draft>[]>;
  /** Resolves with the function that lets the take be offered again. */
  holdTake(id: string): Promise<() => void>;
  /** Does nothing to a take that has been sent. */
  discardTake(id: string): Promise<void>;
}

export class TakeGoneError extends Error {
  constructor() {
    super('That video has already been sent or discarded.');
    this.name = 'TakeGoneError';
  }
}

interface TakeStoreParts {
  records: ClipRecords;
  files: ClipFiles;
  locks: Locks;
  newId(): string;
}

export function createTakeStore<Draft>(
  parts: TakeStoreParts
): TakeStore<Draft> {
  const { records, files, locks, newId } = parts;
  const lockOf = (id: string): string => `take/${id}`;
  const holdTake = (id: string): Promise<() => void> =>
    locks.acquire(lockOf(id));

  // Files go first: a crash then leaves an empty take, which listing clears.
  async function discardTake(id: string): Promise<void> {
    if ((await records.change(id, record => record))?.item) return;
    await files.remove(id);
    await records.change(id, record => (record?.item ? record : undefined));
  }

  return {
    holdTake,
    discardTake,
    addToTake: files.add,

    async beginTake({ mimeType, draft }) {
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
      const release = await holdTake(id);
      await records.change(id, () => ({ take }));
      return { ...take, release };
    },

    async updateTake(id, { durationSec, thumbnailUri, draft }) {
      if (!(await records.change(id, record => record))?.take) {
        throw new TakeGoneError();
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
      if (!changed?.take) throw new TakeGoneError();
      return changed.take as Take<Draft>;
    },

    async listTakes() {
      const takes: Take[] = [];
      for (const { take } of (await records.load()).records) {
        if (!take || (await locks.isHeld(lockOf(take.id)))) continue;
        const sizeBytes = await files.measure(take.id);
        if (sizeBytes === 0) await discardTake(take.id);
        else takes.push({ ...take, clip: { ...take.clip, sizeBytes } });
      }
      return takes.sort((a, b) => a.startedAt - b.startedAt) as Take<Draft>[];
    },
  };
}
