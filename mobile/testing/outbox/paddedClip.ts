import { appendFile, copyFile, stat, truncate } from 'node:fs/promises';
import { generateClip, type ClipOptions } from '../../../testing/clips';

/** Writes a real clip, grown to `sizeBytes` by an MP4 box that players skip. */
export async function writePaddedClip(
  path: string,
  sizeBytes: number,
  options?: ClipOptions
) {
  await copyFile(await generateClip(options), path);
  const header = Buffer.from('\0\0\0\0free');
  header.writeUInt32BE(sizeBytes - (await stat(path)).size);
  await appendFile(path, header);
  await truncate(path, sizeBytes);
  return path;
}
