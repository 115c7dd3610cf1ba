import { keysUnder, openClipDatabase } from '../storage/browserDatabase';
import {
  ClipUnreadableError,
  type ClipFacts,
  type ClipFiles,
  type ClipPlayback,
  type LocalClip,
} from './clipTypes';

const THUMBNAIL_SIDE = 240;
/** A hidden tab, or a phone that is saving power, may never load the video. */
const PATIENCE_MS = 5000;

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

export async function freeDiskBytes(): Promise<number> {
  // An insecure origin has no storage manager.
  const estimate = await navigator.storage?.estimate();
  return (estimate?.quota ?? Infinity) - (estimate?.usage ?? 0);
}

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

function nextEvent(video: HTMLVideoElement, name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, () => resolve(), { once: true });
    video.addEventListener('error', reject, { once: true });
    setTimeout(reject, PATIENCE_MS);
  });
}

function seek(video: HTMLVideoElement, seconds: number): Promise<void> {
  video.currentTime = seconds;
  return nextEvent(video, 'seeked');
}

function drawFrame(video: HTMLVideoElement): string | null {
  const { videoWidth, videoHeight } = video;
  // A browser that can't decode the picture still plays the sound.
  if (videoWidth === 0) return null;
  const scale = THUMBNAIL_SIDE / Math.min(videoWidth, videoHeight);
  const canvas = document.createElement('canvas');
  canvas.width = videoWidth * scale;
  canvas.height = videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.7);
}

/** Never rejects: a clip can be sent without either fact. */
export async function readClipFacts(uri: string): Promise<ClipFacts> {
  const facts: ClipFacts = { durationSec: null, thumbnailUri: null };
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, src: uri });
  try {
    await nextEvent(video, 'loadedmetadata');
    // A browser's own recording states no length until it is read to the end.
    if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
    const { duration } = video;
    if (duration > 0 && duration < Infinity) facts.durationSec = duration;
    await seek(video, Math.min(0.5, video.duration / 2));
    facts.thumbnailUri = drawFrame(video);
  } catch {
    // The server measures every clip and makes its poster in any case.
  }
  video.removeAttribute('src');
  video.load();
  return facts;
}
