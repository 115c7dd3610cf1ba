import { createWriteStream } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { StorageOutage } from '../errors';
import { syncPath } from '../files';
import type { ObjectBody } from './types';

const MIB = 1024 * 1024;
const SYNC_EVERY_BYTES = 8 * MIB;

/** Uploads leave this much free, so that the embedded database can still write. */
export const RESERVED_BYTES = 128 * MIB;

export async function requireFreeSpace(folder: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < RESERVED_BYTES) {
    throw new StorageOutage('The disk is full.');
  }
}

/** Syncs beside the writing, so that the sync after the last byte is short. */
export async function writeDurably(
  path: string,
  body: ObjectBody
): Promise<number> {
  await requireFreeSpace(dirname(path));
  const file = createWriteStream(path, { highWaterMark: 2 * MIB, flush: true });
  let syncedBytes = 0;
  let syncing: Promise<unknown> | null = null;

  const syncSoFar = (): void => {
    syncedBytes = file.bytesWritten;
    syncing = Promise.all([syncPath(path), requireFreeSpace(dirname(path))])
      .catch((error: Error) => file.destroy(error))
      .finally(() => (syncing = null));
  };

  await pipeline(async function* () {
    for await (const chunk of body) {
      yield chunk;
      const unsynced = file.bytesWritten - syncedBytes;
      if (!syncing && unsynced >= SYNC_EVERY_BYTES) syncSoFar();
    }
    await syncing;
  }, file);
  return file.bytesWritten;
}
