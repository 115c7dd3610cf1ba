import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { lockFile } from './files';

/** Working space on the data folder's disk. What a crash leaves goes at the next start. */
export interface Scratch {
  /** A path that nothing uses yet. */
  newPath(): string;
  /** Lends an empty folder, and removes it afterwards. */
  withFolder<Result>(use: (folder: string) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Processes that share a data folder each take the first free slot. */
export async function openScratch(dataDir: string, slot = 0): Promise<Scratch> {
  const root = join(dataDir, 'scratch', String(slot));
  await mkdir(root, { recursive: true });
  const lock = await lockFile(`${root}.lock`);
  if (!lock) return openScratch(dataDir, slot + 1);
  await rm(root, { recursive: true });
  await mkdir(root);

  const newPath = (): string => join(root, randomUUID());
  return {
    newPath,
    async withFolder(use) {
      const folder = newPath();
      await mkdir(folder);
      try {
        return await use(folder);
      } finally {
        await rm(folder, { recursive: true, force: true });
      }
    },
    close: lock.release,
  };
}
