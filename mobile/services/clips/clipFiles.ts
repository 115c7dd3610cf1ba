import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import {
  ClipUnreadableError,
  type ClipFacts,
  type ClipFiles,
  type ClipPlayback,
  type LocalClip,
} from './clipTypes';

const VIDEO_NAME = 'video';
const THUMBNAIL_NAME = 'thumbnail.jpg';

/** Worked out afresh each time, since iOS moves the documents on an update. */
export function clipFolder(clipId: string): Directory {
  return new Directory(Paths.document, 'clips', clipId);
}

export function findVideoFile(clipId: string): File | undefined {
  const folder = clipFolder(clipId);
  if (!folder.exists) return undefined;
  return folder
    .list()
    .filter(entry => entry instanceof File)
    .find(file => file.name.startsWith(VIDEO_NAME));
}

function moveIntoFolder(clipId: string, file: File, name: string): void {
  const folder = clipFolder(clipId);
  folder.create({ intermediates: true, idempotent: true });
  const destination = new File(folder, name);
  if (destination.exists) destination.delete();
  file.move(destination);
}

export const clipFiles: ClipFiles = {
  async add(clipId, source) {
    if (typeof source !== 'string') throw new TypeError('Expected a file URI.');
    const file = new File(source);
    // iOS players go by the extension.
    moveIntoFolder(clipId, file, VIDEO_NAME + (file.extension || '.mp4'));
  },
  async measure(clipId) {
    return findVideoFile(clipId)?.size ?? 0;
  },
  async keepThumbnail(clipId, uri) {
    moveIntoFolder(clipId, new File(uri), THUMBNAIL_NAME);
    return THUMBNAIL_NAME;
  },
  async remove(clipId) {
    const folder = clipFolder(clipId);
    if (folder.exists) folder.delete();
  },
};

export async function freeDiskBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}

export function clipThumbnailUri(clip: LocalClip | null): string | null {
  return clip?.thumbnail
    ? new File(clipFolder(clip.id), clip.thumbnail).uri
    : null;
}

export async function openClipPlayback(
  clip: Pick<LocalClip, 'id' | 'mimeType'>
): Promise<ClipPlayback> {
  const file = findVideoFile(clip.id);
  if (!file) throw new ClipUnreadableError();
  return { uri: file.uri, release: () => {} };
}

/** Never rejects: a clip can be sent without either fact. */
export async function readClipFacts(uri: string): Promise<ClipFacts> {
  const frameAt = (time: number): Promise<{ uri: string }> =>
    getThumbnailAsync(uri, { time, quality: 0.6 });
  // The first frame is often dark, but a very short clip has no other.
  const frame = await frameAt(500)
    .catch(() => frameAt(0))
    .catch(() => null);
  return { durationSec: null, thumbnailUri: frame?.uri ?? null };
}
