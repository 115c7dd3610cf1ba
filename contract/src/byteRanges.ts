/** `[start, end)` */
export type ByteRange = [start: number, end: number];

/** Sorted, with ranges that touch or overlap joined. */
export function mergeRanges(ranges: readonly ByteRange[]): ByteRange[] {
  const merged: ByteRange[] = [];
  for (const [start, end] of [...ranges].sort(([a], [b]) => a - b)) {
    if (end <= start) continue;
    const last = merged[merged.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

export function missingRanges(
  received: readonly ByteRange[],
  sizeBytes: number
): ByteRange[] {
  const missing: ByteRange[] = [];
  let covered = 0;
  for (const [start, end] of mergeRanges(received)) {
    if (start > covered) missing.push([covered, start]);
    covered = end;
  }
  if (covered < sizeBytes) missing.push([covered, sizeBytes]);
  return missing;
}

/** The stretches of `range` that `received` lacks, in order. */
export function newRanges(
  received: readonly ByteRange[],
  [start, end]: ByteRange
): ByteRange[] {
  return missingRanges([[0, start], ...received], end)
    .filter(([from]) => from < end)
    .map(([from, to]) => [from, Math.min(to, end)]);
}

export function bytesInRanges(ranges: readonly ByteRange[]): number {
  return mergeRanges(ranges).reduce((sum, [from, to]) => sum + to - from, 0);
}

/** A sealed clip's checksum is the SHA-256 of the SHA-256 of each block of this size. */
export const CHECKSUM_BLOCK_BYTES = 8 * 1024 * 1024;

export function splitRange([start, end]: ByteRange, most: number): ByteRange[] {
  const pieces: ByteRange[] = [];
  for (let at = start; at < end; at += most) {
    pieces.push([at, Math.min(end, at + most)]);
  }
  return pieces;
}
