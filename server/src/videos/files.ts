import { basename } from 'node:path';
import { gt, inArray } from 'drizzle-orm';
import type { Database, Platform } from '../platform';
import { findByStorageKey, isSettled } from './records';
import {
  uploadParts,
  videos,
  type PlayableCopy,
  type VideoRow,
} from './tables';

export const MEDIA_EXTENSIONS = ['mp4', 'jpg'] as const;
export type MediaExtension = (typeof MEDIA_EXTENSIONS)[number];

const UPLOADS = 'uploads/';
const VIDEOS_AT_ONCE = 500;

export interface VideoFile {
  videoId: string;
  key: string;
  size: number;
  sha256?: string;
}

const partsPrefix = (storageKey: string): string => `${UPLOADS}${storageKey}/`;
const mediaPrefix = (storageKey: string): string => `videos/${storageKey}/`;

export function partKey(storageKey: string, partId: string): string {
  return partsPrefix(storageKey) + partId;
}

export function mediaKey(
  storageKey: string,
  fileId: string,
  extension: MediaExtension
): string {
  return `${mediaPrefix(storageKey)}${fileId}.${extension}`;
}

/** A copy, its poster and its filmstrip. */
export function filesOf(
  video: VideoRow,
  copy: PlayableCopy | null = video.playable
): VideoFile[] {
  if (!copy) return [];
  const file = (
    id: string,
    extension: MediaExtension,
    size: number
  ): VideoFile => {
    const key = mediaKey(video.storageKey, id, extension);
    const sha256 = copy.checksums?.[basename(key)];
    return { videoId: video.id, key, size, sha256 };
  };
  const { id, videoBytes, posterBytes, filmstrip } = copy;
  return [
    file(id, 'mp4', videoBytes),
    file(id, 'jpg', posterBytes),
    ...(filmstrip ? [file(filmstrip.id, 'jpg', filmstrip.bytes)] : []),
  ];
}

/** Those of the playable copy, and of the one that it replaced. */
export function mediaFilesOf(video: VideoRow): VideoFile[] {
  return [...filesOf(video), ...filesOf(video, video.replaced)];
}

/**
 * Every file that a video's rows name: its media, and the parts of an upload or
 * of an original that is still kept. A file is stored before a row names it.
 */
export async function* listVideoFiles(db: Database): AsyncIterable<VideoFile> {
  for (let lastId: string | undefined; ;) {
    const page: VideoRow[] = await db
      .select()
      .from(videos)
      .where(lastId ? gt(videos.id, lastId) : undefined)
      .orderBy(videos.id)
      .limit(VIDEOS_AT_ONCE);
    lastId = page.at(-1)?.id;
    if (!lastId) return;
    yield* page.flatMap(mediaFilesOf);

    const storageKeys = new Map(page.map(row => [row.id, row.storageKey]));
    const parts = await db
      .select()
      .from(uploadParts)
      .where(inArray(uploadParts.videoId, [...storageKeys.keys()]));
    yield* parts.map(({ id, videoId, startByte, endByte }) => ({
      videoId,
      key: partKey(storageKeys.get(videoId) ?? '', id),
      size: endByte - startByte,
    }));
  }
}

/**
 * Once a video is settled or erased, removes every file that its row doesn't
 * name. Harmless at any time, so whoever may have left a file calls it last.
 */
export async function tidyFiles(
  { db, storage }: Platform,
  storageKey: string
): Promise<void> {
  const video = await findByStorageKey(db, storageKey);
  if (video && !isSettled(video)) return;
  await storage.removePrefix(partsPrefix(storageKey));

  const copyId = video?.playable?.id;
  if (!copyId) return storage.removePrefix(mediaPrefix(storageKey));
  for await (const { key } of storage.list(mediaPrefix(storageKey))) {
    if (!key.includes(copyId)) await storage.remove(key);
  }
}

/** Finds parts that were stored late, by a server that died before it noticed. */
export async function sweepStrayParts(platform: Platform): Promise<void> {
  const storageKeys = new Set<string>();
  for await (const { key } of platform.storage.list(UPLOADS)) {
    const [, storageKey] = /\/([0-9a-f-]{36})\//.exec(key) ?? [];
    if (storageKey) storageKeys.add(storageKey);
  }
  for (const storageKey of storageKeys) await tidyFiles(platform, storageKey);
}
