import { tryLock } from 'fs-native-extensions';
import type { WriteStream } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  statfs,
  type CreateWriteStreamOptions,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DiskFull } from './errors';

/** Uploads leave this much free, so that the embedded database can still write. */
export const RESERVED_BYTES = 128 * 1024 * 1024;

export async function requireFreeSpace(
  folder: string,
  bytes = RESERVED_BYTES
): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < bytes) {
    throw new DiskFull('The disk of DATA_DIR is full.');
  }
}

/** A stream that opens its own file can create it after a failed write was cleaned up. */
export async function openForWriting(
  path: string,
  options?: CreateWriteStreamOptions
): Promise<WriteStream> {
  return (await open(path, 'w', 0o600)).createWriteStream(options);
}

export interface FileLock {
  release(): Promise<void>;
}

/** Null if another holder has it. The kernel frees it however its holder ends. */
export async function lockFile(path: string): Promise<FileLock | null> {
  const file = await open(path, 'a');
  if (tryLock(file.fd)) return { release: () => file.close() };
  await file.close();
  return null;
}

/** Flushes a file's bytes, or a folder's list of names, to the disk. */
export async function syncPath(path: string): Promise<void> {
  const file = await open(path, 'r');
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

export async function syncTree(root: string): Promise<void> {
  const names = await readdir(root, { recursive: true });
  const paths = [root, ...names.map(name => join(root, name))].values();
  const drain = async (): Promise<void> => {
    for (const path of paths) await syncPath(path);
  };
  await Promise.all([drain(), drain(), drain(), drain()]);
}

/** Only the server's own user may enter the folder. */
export async function makeDurableFolder(path: string): Promise<void> {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (firstMade === undefined) return;
  for (let made = path; made.length >= firstMade.length; made = dirname(made)) {
    await syncPath(dirname(made));
  }
}
