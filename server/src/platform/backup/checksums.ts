import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PRIVATE_FILE } from './layout';

/** In the form that `sha256sum -c` checks. */
export const CHECKSUMS_FILE = 'SHA256SUMS';

/** By path within the backup. */
export type Checksums = Map<string, string>;

export async function checksumOfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex');
}

export function writeChecksums(
  folder: string,
  checksums: Checksums
): Promise<void> {
  return pipeline(
    function* () {
      for (const [path, sha256] of checksums) yield `${sha256}  ${path}\n`;
    },
    createWriteStream(join(folder, CHECKSUMS_FILE), PRIVATE_FILE)
  );
}

export async function readChecksums(folder: string): Promise<Checksums> {
  const checksums: Checksums = new Map();
  const file = await open(join(folder, CHECKSUMS_FILE));
  for await (const line of file.readLines()) {
    const [sha256, path] = line.split('  ');
    if (sha256 && path) checksums.set(path, sha256);
  }
  return checksums;
}
