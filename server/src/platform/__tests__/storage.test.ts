import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { clusterEnv, testCluster } from '../../../testing/backing';
import { makeTempFolder } from '../../../testing/checkout';
import { readConfig } from '../config';
import { MissingObject } from '../errors';
import { openScratch, type Scratch } from '../scratch';
import { openDiskStorage } from '../storage/disk';
import { createMemoryStorage } from '../storage/memory';
import { openS3Storage } from '../storage/s3';
import type { Storage } from '../storage/types';

type Open = (folder: string, scratch: Scratch) => Promise<Storage>;

const cluster = testCluster();
const drivers: Record<string, Open> = {
  memory: async () => createMemoryStorage(),
  disk: (folder, scratch) => openDiskStorage(join(folder, 'objects'), scratch),
};
if (cluster) {
  drivers.S3 = async (folder, scratch) =>
    openS3Storage(readConfig(await clusterEnv(cluster, folder)).s3!, scratch);
}

describe.each(Object.entries(drivers))('%s storage', (_name, open) => {
  const folder = makeTempFolder();
  let scratch: Scratch;
  let storage: Storage;

  async function keysUnder(prefix: string) {
    const keys: string[] = [];
    for await (const { key } of storage.list(prefix)) keys.push(key);
    return keys.sort();
  }

  beforeAll(async () => {
    scratch = await openScratch(folder);
    storage = await open(folder, scratch);
  });
  afterAll(async () => {
    await scratch.close();
    await rm(folder, { recursive: true });
  });

  it('gives back any range of what it was given', async () => {
    const bytes = randomBytes(5000);
    await storage.put('ranges/clip', [bytes.subarray(0, 7), bytes.subarray(7)]);
    await fc.assert(
      fc.asyncProperty(fc.nat(4999), fc.nat(4999), async (a, b) => {
        const [start, end] = [Math.min(a, b), Math.max(a, b) + 1];
        const read = await storage.read('ranges/clip', [start, end]);
        expect(await buffer(read)).toEqual(bytes.subarray(start, end));
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it.each([0, 20])('stores a stream of %i MiB of unknown length', async mib => {
    const chunks = Array.from({ length: mib }, () => randomBytes(1 << 20));
    const key = `streams/${mib}`;
    expect(await storage.put(key, chunks)).toBe(mib << 20);
    const stored = await buffer(await storage.read(key));
    expect(stored.equals(Buffer.concat(chunks))).toBe(true);
  });

  it('keeps nothing of a body that throws', async () => {
    async function* broken() {
      yield randomBytes(100);
      throw new Error('Cut off');
    }
    await expect(storage.put('broken/part', broken())).rejects.toThrow(
      'Cut off'
    );
    await expect(storage.read('broken/part')).rejects.toThrow(MissingObject);
    expect(await readdir(dirname(scratch.newPath()))).toEqual([]);
  });

  it('takes a scratch file', async () => {
    await scratch.withFolder(async work => {
      await writeFile(join(work, 'poster'), 'picture');
      await storage.putFile('files/poster.jpg', join(work, 'poster'));
    });
    const stored = await buffer(await storage.read('files/poster.jpg'));
    expect(stored.toString()).toBe('picture');
  });

  it('removes by key and by whole folder, and again without complaint', async () => {
    for (const key of ['set/1/a', 'set/1/b/c', 'set/10/a', 'set/2/a']) {
      await storage.put(key, [Buffer.from(key)]);
    }
    for (let round = 0; round < 2; round++) {
      await storage.removePrefix('set/1');
      await storage.remove('set/2/a');
    }
    expect(await keysUnder('set/')).toEqual(['set/10/a']);
  });

  it('refuses a key that could leave its folder', async () => {
    for (const key of ['../up', '/root', 'a/../b', 'a b', '']) {
      await expect(storage.put(key, [])).rejects.toThrow('Not a storage key');
    }
  });

  it.runIf(cluster)('lists past one page', async () => {
    const keys = Array.from({ length: 1005 }, () => `many/${randomUUID()}`);
    for (const key of keys) await storage.put(key, [Buffer.from('x')]);
    expect(await keysUnder('many/')).toEqual(keys.sort());
  });
});
