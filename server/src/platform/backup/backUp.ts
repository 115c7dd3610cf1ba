import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { currentFormatVersion } from '../database/format';
import { MissingObject, OperatorError } from '../errors';
import { makeDurableFolder, syncPath, syncTree } from '../files';
import type { Platform } from '../open';
import type { Storage } from '../storage/types';
import { dumpTables } from './dumpTables';
import { eachObject } from './eachObject';
import { manifestPath, objectsPath, type Manifest } from './layout';

/** A folder that follows the storage. An object never changes, so each is copied once. */
class ObjectMirror {
  readonly sizes = new Map<string, number>();

  constructor(
    private readonly storage: Storage,
    private readonly root: string
  ) {}

  /** Resolves with the keys that the storage has now. */
  async copyNew(): Promise<Set<string>> {
    const listed = new Set<string>();
    await eachObject(this.storage, async ({ key, size }) => {
      listed.add(key);
      if (!this.sizes.has(key)) await this.copy(key, size);
    });
    return listed;
  }

  async keepOnly(keys: Set<string>): Promise<void> {
    for (const key of this.sizes.keys()) {
      if (keys.has(key)) continue;
      await rm(join(this.root, key));
      this.sizes.delete(key);
    }
  }

  private async copy(key: string, size: number): Promise<void> {
    const path = join(this.root, key);
    try {
      await mkdir(dirname(path), { recursive: true });
      await pipeline(await this.storage.read(key), createWriteStream(path));
      this.sizes.set(key, size);
    } catch (error) {
      if (!(error instanceof MissingObject)) throw error;
    }
  }
}

/**
 * Files are copied both before and after the tables, because a running server
 * swaps an upload's parts for its playable copy: whichever of the two the
 * tables speak of, one of the passes has seen it.
 */
export async function backUp(
  { db, storage, clock }: Platform,
  folder: string
): Promise<Manifest> {
  await makeDurableFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  const createdAt = clock.now().toISOString();
  await mkdir(objectsPath(folder));
  const mirror = new ObjectMirror(storage, objectsPath(folder));

  await mirror.copyNew();
  // The first pass may take hours. What was erased meanwhile stays erased.
  await mirror.keepOnly(await mirror.copyNew());
  const dump = await dumpTables(db, folder);
  await mirror.copyNew();
  await syncTree(folder);

  const sizes = [...mirror.sizes.values()];
  const manifest: Manifest = {
    formatVersion: currentFormatVersion(),
    createdAt,
    ...dump,
    objects: {
      count: sizes.length,
      bytes: sizes.reduce((sum, size) => sum + size, 0),
    },
  };
  await writeFile(manifestPath(folder), JSON.stringify(manifest, null, 2), {
    flush: true,
  });
  await syncPath(folder);
  return manifest;
}
