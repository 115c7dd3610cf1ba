import { createHash, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { eq, gt, inArray } from 'drizzle-orm';
import type { Database, Platform } from '../platform';
import { openForWriting } from '../platform/files';
import type { PlayableFiles } from './processing/ffmpeg/playableCopy';
import { fileSource, type Source } from './processing/ffmpeg/run';
import type { Task } from './processing/queues';
import { findByStorageKey } from './records';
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

interface VideoFile {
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
export function filesOf(video: VideoRow, copy = video.playable): VideoFile[] {
  if (!copy) return [];
  const { id, videoBytes, posterBytes, filmstrip, checksums } = copy;
  const file = (key: string, size: number): VideoFile => {
    return { videoId: video.id, key, size, sha256: checksums?.[basename(key)] };
  };
  return [
    file(mediaKey(video.storageKey, id, 'mp4'), videoBytes),
    file(mediaKey(video.storageKey, id, 'jpg'), posterBytes),
    ...(filmstrip
      ? [file(mediaKey(video.storageKey, filmstrip.id, 'jpg'), filmstrip.bytes)]
      : []),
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

/** Gives its size. */
export async function storeMedia(
  { platform, video }: Task,
  fileId: string,
  extension: MediaExtension,
  path: string
): Promise<number> {
  const key = mediaKey(video.storageKey, fileId, extension);
  const { size } = await stat(path);
  await platform.storage.putFile(key, path);
  return size;
}

export async function storeCopy(
  task: Task,
  { videoPath, posterPath, width, height, trackSeconds }: PlayableFiles
): Promise<PlayableCopy> {
  // Each attempt has files of its own, so a stale worker can't overwrite the winner's.
  const id = randomUUID();
  const [videoBytes, posterBytes] = await Promise.all([
    storeMedia(task, id, 'mp4', videoPath),
    storeMedia(task, id, 'jpg', posterPath),
  ]);
  return { id, width, height, videoBytes, posterBytes, trackSeconds };
}

/** Opens a stored copy for ffmpeg: in place on a disk, or else downloaded. */
export async function openCopy(task: Task, copyId: string): Promise<Source> {
  const { platform, video, folder, signal } = task;
  const key = mediaKey(video.storageKey, copyId, 'mp4');
  const localPath = platform.storage.localPath(key);
  if (localPath) return fileSource(localPath);
  const path = join(folder, 'stored.mp4');
  const bytes = await platform.storage.read(key);
  await pipeline(bytes, await openForWriting(path), { signal });
  return fileSource(path);
}

/** They let a backup tell that a file has changed since it was checked. */
export async function addChecksums(
  { platform, video }: Task,
  copy: PlayableCopy
): Promise<PlayableCopy> {
  const checksums: Record<string, string> = {};
  for (const { key } of filesOf(video, copy)) {
    const hash = createHash('sha256');
    await pipeline(await platform.storage.read(key), hash);
    checksums[basename(key)] = hash.digest('hex');
  }
  return { ...copy, checksums };
}

/**
 * Once a video is checked, failed or erased, removes every file that its rows don't
 * name. Harmless at any time, so whoever may have left a file calls it last.
 */
export async function tidyFiles(
  { db, storage }: Platform,
  storageKey: string
): Promise<void> {
  const video = await findByStorageKey(db, storageKey);
  // Until then, a job may be about to name a file that it has just stored.
  if (video && video.status !== 'failed' && !video.checkedAt) return;
  const keepsOriginal =
    video && (await db.$count(uploadParts, eq(uploadParts.videoId, video.id)));
  if (!keepsOriginal) await storage.removePrefix(partsPrefix(storageKey));

  if (!video?.playable) return storage.removePrefix(mediaPrefix(storageKey));
  const named = new Set(mediaFilesOf(video).map(file => file.key));
  for await (const { key } of storage.list(mediaPrefix(storageKey))) {
    if (!named.has(key)) await storage.remove(key);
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
