import { keysUnder, openClipDatabase } from '../storage/browserDatabase';
import {
  ClipUnreadableError,
  type ClipFiles,
  type ClipPlayback,
  type LocalClip,
} from './clipTypes';

/** The chunks last read. A clip only grows, so only later ones are fetched again. */
let latest: { clipId: string; chunks: Blob[] } | undefined;

/** Joins the stored chunks by reference. */
export async function readClipBlob(clipId: string, type = ''): Promise<Blob> {
  const { store } = (await openClipDatabase()).transaction('chunks');
  const count = await store.count(keysUnder(clipId));
  const known = latest?.clipId === clipId ? latest.chunks.slice(0, count) : [];
  const added = await store.getAll(
    IDBKeyRange.bound([clipId, known.length], [clipId, []])
  );
  const chunks = [...known, ...added.map(chunk => new Blob([chunk]))];
  latest = { clipId, chunks };
  return new Blob(chunks, { type });
}

async function appendChunk(
  clipId: string,
  chunk: Blob | ArrayBuffer
): Promise<void> {
  const database = await openClipDatabase();
  const { store, done } = database.transaction('chunks', 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([
    store
      .count(keysUnder(clipId))
      .then(index => store.add(chunk, [clipId, index])),
    done,
  ]);
}

export const clipFiles: ClipFiles = {
  async add(clipId, source) {
    if (typeof source === 'string') throw new TypeError('Expected a Blob.');
    // Safari's private tabs refuse Blobs. Elsewhere they keep a clip out of memory.
    await appendChunk(clipId, source).catch(async (error: Error) => {
      if (error.name === 'QuotaExceededError') throw error;
      await appendChunk(clipId, await source.arrayBuffer());
    });
  },
  async measure(clipId) {
    return (await readClipBlob(clipId)).size;
  },
  // A small data URL, which lives in the clip's record.
  keepThumbnail: async (_clipId, uri) => uri,
  async remove(clipId) {
    await (await openClipDatabase()).delete('chunks', keysUnder(clipId));
    latest = undefined;
  },
};

export function clipThumbnailUri(clip: LocalClip | null): string | null {
  return clip?.thumbnail ?? null;
}

export async function openClipPlayback(
  clip: Pick<LocalClip, 'id' | 'mimeType'>
): Promise<ClipPlayback> {
  const blob = await readClipBlob(clip.id, clip.mimeType);
  if (blob.size === 0) throw new ClipUnreadableError();
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
