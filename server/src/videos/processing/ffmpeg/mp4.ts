import { open } from 'node:fs/promises';
import type { Source } from './run';

// Reads the little that ffprobe doesn't report of an MP4 file (ISO 14496-12).

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MOST_BOXES = 256;
const LARGEST_MOVIE_BYTES = 32 * 1024 * 1024;

export interface TrackHeader {
  id: number;
  isEnabled: boolean;
  volume: number;
}

/** Where one frame lies in its file. */
export interface Sample {
  position: number;
  size: number;
  isKeyframe: boolean;
}

async function readBytes(
  source: Source,
  position: number,
  length: number
): Promise<Buffer> {
  const bytes = Buffer.alloc(length);
  let filled = 0;
  let toSkip = position;
  for (const { path, start, end } of source) {
    const wanted = Math.min(length - filled, end - start - toSkip);
    if (wanted > 0) {
      const file = await open(path);
      const { bytesRead } = await file
        .read(bytes, filled, wanted, start + toSkip)
        .finally(() => file.close());
      filled += bytesRead;
    }
    toSkip = Math.max(0, toSkip - (end - start));
  }
  return bytes.subarray(0, filled);
}

/** The contents of the `moov` box, which are empty if there is none. */
export async function readMovie(source: Source): Promise<Buffer> {
  for (let at = 0, count = 0; count < MOST_BOXES; count++) {
    const head = await readBytes(source, at, LARGE_HEADER_BYTES);
    if (head.length < LARGE_HEADER_BYTES) break;
    const isLarge = head.readUInt32BE() === 1;
    const headBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
    // A size of 0 runs to the end of the file.
    const size = isLarge
      ? Number(head.readBigUInt64BE(HEADER_BYTES))
      : head.readUInt32BE() || Infinity;
    if (size < headBytes) break;
    if (head.toString('latin1', 4, 8) === 'moov') {
      const length = Math.min(size - headBytes, LARGEST_MOVIE_BYTES);
      return readBytes(source, at + headBytes, length);
    }
    at += size;
    if (!Number.isSafeInteger(at)) break;
  }
  return Buffer.alloc(0);
}

/** The contents of each box at a path such as "trak/tkhd". */
function findBoxes(parent: Buffer, path: string): Buffer[] {
  const [type, ...rest] = path.split('/');
  const found: Buffer[] = [];
  for (let at = 0, count = 0; count < MOST_BOXES; count++) {
    const size =
      at + HEADER_BYTES > parent.length ? 0 : parent.readUInt32BE(at);
    if (size < HEADER_BYTES) break;
    if (parent.toString('latin1', at + 4, at + 8) === type) {
      found.push(parent.subarray(at + HEADER_BYTES, at + size));
    }
    at += size;
  }
  return rest.length > 0
    ? found.flatMap(box => findBoxes(box, rest.join('/')))
    : found;
}

export function readTrackHeaders(movie: Buffer): TrackHeader[] {
  return findBoxes(movie, 'trak/tkhd').flatMap(box => {
    // Version 1 has 64-bit times.
    const [idAt, volumeAt] = box[0] === 1 ? [20, 48] : [12, 36];
    if (box.length < volumeAt + 2) return [];
    return {
      id: box.readUInt32BE(idAt),
      isEnabled: (box.readUInt32BE() & 1) === 1,
      volume: box.readUInt16BE(volumeAt),
    };
  });
}

/**
 * Where a trim ends a fragmented file, which ffmpeg doesn't heed. If the movie
 * box holds samples itself, its edits may cover only those, and prove no trim.
 */
export function readTrimEnd(movie: Buffer): number | null {
  const [header] = findBoxes(movie, 'mvhd');
  const [sizes] = findBoxes(movie, 'trak/mdia/minf/stbl/stsz');
  if (!header || header.length < 24 || sizes?.length !== 12) return null;
  if (sizes.readUInt32BE(8) > 0) return null;
  const ticksPerSecond = header.readUInt32BE(header[0] === 1 ? 20 : 12);
  const ends = findBoxes(movie, 'trak/edts/elst').map(edits => {
    const editBytes = edits[0] === 1 ? 20 : 12;
    const lengths: number[] = [];
    for (let at = 8; at + editBytes <= edits.length; at += editBytes) {
      lengths.push(
        edits[0] === 1
          ? Number(edits.readBigUInt64BE(at))
          : edits.readUInt32BE(at)
      );
    }
    // A last edit of no length runs to the end.
    return lengths.at(-1)
      ? lengths.reduce((sum, ticks) => sum + ticks)
      : Infinity;
  });
  const seconds = Math.max(...ends) / ticksPerSecond;
  return Number.isFinite(seconds) ? seconds : null;
}

/** The H.264 track of a file that ffmpeg has just written, and so is trusted. */
export function readPictureTrack(
  movie: Buffer
): { avcC: Buffer; samples: Sample[] } | null {
  const [tables] = findBoxes(movie, 'trak/mdia/minf/stbl');
  const table = (type: string): Buffer | undefined =>
    tables && findBoxes(tables, type)[0];
  const [stsd, stsz, stsc, co64] = ['stsd', 'stsz', 'stsc', 'co64'].map(table);
  const offsets = co64 ?? table('stco');
  if (!stsd || !stsz || !stsc || !offsets) return null;
  // Both boxes start with fields of a fixed size.
  const [entry] = findBoxes(stsd.subarray(8), 'avc1');
  const [avcC] = entry ? findBoxes(entry.subarray(78), 'avcC') : [];
  if (!avcC) return null;

  // Numbered from 1. With no such table, every frame is one.
  const stss = table('stss');
  const keyframes = new Set<number>();
  for (let at = 8; stss && at < stss.length; at += 4) {
    keyframes.add(stss.readUInt32BE(at));
  }

  const samples: Sample[] = [];
  for (let chunk = 0, run = 8; chunk < offsets.readUInt32BE(4); chunk++) {
    // A run of chunks that hold equally many samples names its first, from 1.
    const nextRun = run + 12;
    if (nextRun < stsc.length && stsc.readUInt32BE(nextRun) === chunk + 1) {
      run = nextRun;
    }
    let position = co64
      ? Number(co64.readBigUInt64BE(8 + 8 * chunk))
      : offsets.readUInt32BE(8 + 4 * chunk);
    for (let left = stsc.readUInt32BE(run + 4); left > 0; left--) {
      const size =
        stsz.readUInt32BE(4) || stsz.readUInt32BE(12 + 4 * samples.length);
      const isKeyframe = !stss || keyframes.has(samples.length + 1);
      samples.push({ position, size, isKeyframe });
      position += size;
    }
  }
  return { avcC, samples };
}
