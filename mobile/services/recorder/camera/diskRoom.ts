import { freeDiskBytes } from './freeDiskBytes';

/** Left free by a recording, for the parts of its upload. */
export const DISK_RESERVE_BYTES = 30_000_000;
const SHORTEST_USEFUL_CLIP_BYTES = 10_000_000;

export async function isDiskFull(): Promise<boolean> {
  const free = await freeDiskBytes();
  return free < DISK_RESERVE_BYTES + SHORTEST_USEFUL_CLIP_BYTES;
}
