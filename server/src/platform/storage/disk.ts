import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode, MissingObject } from '../errors';
import { makeDurableFolder, requireFreeSpace, syncPath } from '../files';
import type { Scratch } from '../scratch';
import { checkedKey, checkedPrefix, isKey } from './keys';
import type { Storage, StoredObject } from './types';
import { writeDurably } from './writeDurably';

const READ_CHUNK_BYTES = 512 * 1024;

function nullIfMissing(error: unknown): null {
  if (errorCode(error) === 'ENOENT') return null;
  throw error;
}

export async function openDiskStorage(
  root: string,
  scratch: Scratch
): Promise<Storage> {
  await makeDurableFolder(root);
  const pathOf = (key: string): string => join(root, checkedKey(key));

  async function moveIntoPlace(source: string, key: string): Promise<void> {
    const folder = dirname(pathOf(key));
    await makeDurableFolder(folder);
    await rename(source, pathOf(key));
    await syncPath(folder);
  }

  async function* list(prefix: string): AsyncIterable<StoredObject> {
    const folder = checkedPrefix(prefix);
    const names = await readdir(join(root, folder)).catch(nullIfMissing);
    for (const key of (names ?? []).map(name => folder + name)) {
      if (!isKey(key)) continue;
      const found = await stat(pathOf(key)).catch(nullIfMissing);
      if (found?.isDirectory()) yield* list(key);
      else if (found) yield { key, size: found.size };
    }
  }

  return {
    async put(key, body) {
      const draft = scratch.newPath();
      try {
        const size = await writeDurably(draft, body);
        await moveIntoPlace(draft, key);
        return size;
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
    },
    async putFile(key, scratchPath) {
      await syncPath(scratchPath);
      await moveIntoPlace(scratchPath, key);
    },
    async read(key, range) {
      const file = await open(pathOf(key)).catch(nullIfMissing);
      if (!file) throw new MissingObject(key);
      return file.createReadStream({
        start: range?.[0],
        end: range && range[1] - 1,
        highWaterMark: READ_CHUNK_BYTES,
      });
    },
    localPath: pathOf,
    list,
    remove: key => rm(pathOf(key), { force: true }),
    removePrefix: prefix =>
      rm(join(root, checkedPrefix(prefix)), {
        recursive: true,
        force: true,
        maxRetries: 3,
      }),
    check: () => requireFreeSpace(root),
  };
}
