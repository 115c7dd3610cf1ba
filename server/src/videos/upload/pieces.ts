import {
  mergeRanges,
  missingRanges,
  type ByteRange,
} from '@voicemail/contract';

interface Part {
  startByte: number;
  endByte: number;
}

/** Bytes `[start, end)`, counted from the start of `part`'s own object. */
export interface Piece<Of extends Part> {
  part: Of;
  start: number;
  end: number;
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

/** The file that the parts make, in order. An earlier part wins an overlap. */
export function layOutPieces<Of extends Part>(
  earliestFirst: readonly Of[]
): Piece<Of>[] {
  const pieces: Piece<Of>[] = [];
  let covered: ByteRange[] = [];
  for (const part of earliestFirst) {
    const { startByte, endByte } = part;
    for (const [from, to] of newRanges(covered, [startByte, endByte])) {
      pieces.push({ part, start: from - startByte, end: to - startByte });
    }
    covered = mergeRanges([...covered, [startByte, endByte]]);
  }
  const place = ({ part, start }: Piece<Of>): number => part.startByte + start;
  return pieces.sort((left, right) => place(left) - place(right));
}
