import { Readable } from 'node:stream';
import type { Storage, StoredObject } from '../storage/types';

const OBJECTS_AT_ONCE = 8;

/** Several at once, since a small file's time goes on waiting for a sync or for S3. */
export function eachObject(
  storage: Storage,
  visit: (object: StoredObject) => Promise<unknown>
): Promise<void> {
  return Readable.from(storage.list('')).forEach(
    async (object: StoredObject) => void (await visit(object)),
    { concurrency: OBJECTS_AT_ONCE }
  );
}
