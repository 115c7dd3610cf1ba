import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openForWriting, requireFreeSpace, syncPath } from '../files';
import type { ObjectBody } from './types';

const MIB = 1024 * 1024;
const SYNC_EVERY_BYTES = 8 * MIB;

/** Syncs beside the writing, so that the sync after the last byte is short. */
export async function writeDurably(
  path: string,
  body: ObjectBody
): Promise<number> {
  await requireFreeSpace(dirname(path));
  const file = await openForWriting(path, {
    highWaterMark: 2 * MIB,
    flush: true,
  });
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
