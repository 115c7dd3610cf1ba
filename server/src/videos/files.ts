import type { Platform } from '../platform';
import { findByStorageKey, isSettled } from './records';

export const MEDIA_EXTENSIONS = ['mp4', 'jpg'] as const;
export type MediaExtension = (typeof MEDIA_EXTENSIONS)[number];

const UPLOADS = 'uploads/';

const partsPrefix = (storageKey: string): string => `${UPLOADS}${storageKey}/`;
const mediaPrefix = (storageKey: string): string => `videos/${storageKey}/`;

export function partKey(storageKey: string, partId: string): string {
  return partsPrefix(storageKey) + partId;
}

export function mediaKey(
  storageKey: string,
  copyId: string,
  extension: MediaExtension
): string {
  return `${mediaPrefix(storageKey)}${copyId}.${extension}`;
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
