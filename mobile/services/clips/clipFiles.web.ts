import { keysUnder, openClipDatabase } from '../storage/browserDatabase';
import {
  ClipUnreadableError,
  type ClipFiles,
  type ClipPlayback,
  type LocalClip,
} from './clipTypes';

/** Joins the stored chunks by reference: no bytes are read or copied. */
export async function readClipBlob(clipId: string, type = ''): Promise<Blob> {
  const database = await openClipDatabase();
  return new Blob(await database.getAll('chunks', keysUnder(clipId)), { type });
}

export const clipFiles: ClipFiles = {
  async add(clipId, source) {
    if (typeof source === 'string') throw new TypeError('Expected a Blob.');
    const database = await openClipDatabase();
    const { store, done } = database.transaction('chunks', 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([
      store
        .count(keysUnder(clipId))
        .then(index => store.add(source, [clipId, index])),
      done,
    ]);
  },
  async measure(clipId) {
    return (await readClipBlob(clipId)).size;
  },
  // A small data URL, which lives in the clip's record.
  keepThumbnail: async (_clipId, uri) => uri,
  async remove(clipId) {
    await (await openClipDatabase()).delete('chunks', keysUnder(clipId));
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
