import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MissingObject } from '../errors';
import { checkedKey, checkedPrefix } from './keys';
import type { Storage } from './types';

/** Keeps nothing past the process: for quick tests. */
export function createMemoryStorage(): Storage {
  const objects = new Map<string, Buffer>();
  const under = (prefix: string): [string, Buffer][] =>
    [...objects].filter(([key]) => key.startsWith(checkedPrefix(prefix)));

  return {
    async put(key, body) {
      const bytes = await buffer(Readable.from(body));
      objects.set(checkedKey(key), bytes);
      return bytes.length;
    },
    async putFile(key, scratchPath) {
      objects.set(checkedKey(key), await readFile(scratchPath));
    },
    async read(key, range) {
      const bytes = objects.get(checkedKey(key));
      if (!bytes) throw new MissingObject(key);
      return Readable.from([bytes.subarray(range?.[0], range?.[1])], {
        objectMode: false,
      });
    },
    localPath: () => null,
    async *list(prefix) {
      for (const [key, bytes] of under(prefix)) {
        yield { key, size: bytes.length };
      }
    },
    async remove(key) {
      objects.delete(checkedKey(key));
    },
    async removePrefix(prefix) {
      for (const [key] of under(prefix)) objects.delete(key);
    },
    async check() {},
  };
}
