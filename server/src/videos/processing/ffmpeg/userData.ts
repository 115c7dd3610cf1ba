import { open } from 'node:fs/promises';
import { readMovie, readPictureTrack, type Sample } from './mp4';
import { fileSource } from './run';

// Cameras write coordinates and serial numbers into H.264's SEI messages. ffmpeg's
// filter_units can only drop them all, with the recovery points that seeking needs.

const NAL = { slice: 1, idrSlice: 5, sei: 6, sps: 7 };
/** Slices, parameter sets, delimiters and filler. */
const PLAIN_NAL_TYPES = new Set([1, 5, 7, 8, 9, 10, 11, 12]);
const SEI = { filler: 3, recoveryPoint: 6 };
const RECOVERY_POINT_BYTES = 8;
const STOP_BIT = 0x80;
const MOST_NALS_IN_A_FRAME = 512;
const BATCH_BYTES = 4 * 1024 * 1024;

interface Stream {
  /** The size of the number that gives each NAL unit's length. */
  lengthBytes: number;
  sps: Buffer;
}

/** The whole message, with its type and size, or else nothing. */
function findRecoveryPoint(sei: Buffer): Buffer {
  const unescaped = sei.toString('latin1', 1).replaceAll('\0\0\x03', '\0\0');
  const messages = Buffer.from(unescaped, 'latin1');
  let at = 0;
  const readNumber = (): number => {
    let sum = 0;
    for (; messages[at] === 0xff; at++) sum += 0xff;
    return sum + (messages[at++] ?? 0);
  };
  while (at < messages.length - 1) {
    const start = at;
    const [type, size] = [readNumber(), readNumber()];
    at += size;
    if (type === SEI.recoveryPoint && size <= RECOVERY_POINT_BYTES) {
      return messages.subarray(start, at);
    }
  }
  return Buffer.alloc(0);
}

/** Overwrites all but a recovery point with filler, so that nothing in the file moves. */
function blankSei(sei: Buffer): boolean {
  const kept = findRecoveryPoint(sei);
  let spare = sei.length - kept.length - 2;
  // No message fits in one byte, and two zeros would need an escape.
  if (spare < 0 || spare === 1 || kept.includes('\0\0')) return false;
  sei.fill(0xff, 1);
  sei[sei.length - 1] = STOP_BIT;
  for (let at = 1 + kept.copy(sei, 1); spare > 0;) {
    // A size is written as 0xff for each 255 in it, and then the rest.
    const wholes = Math.floor((spare - 2) / 256);
    const rest = spare - 2 - wholes * 256;
    const fittingRest = rest === 255 ? 253 : rest;
    sei[at] = SEI.filler;
    sei[at + 1 + wholes] = fittingRest;
    const used = 2 + wholes * 256 + fittingRest;
    at += used;
    spare -= used;
  }
  return true;
}

function cleanFrame(
  frame: Buffer,
  { lengthBytes, sps }: Stream
): 'unchanged' | 'changed' | 'unfit' {
  let hasSei = false;
  let hasSlice = false;
  for (let at = 0, count = 0; at < frame.length; count++) {
    const start = at + lengthBytes;
    if (start >= frame.length || count > MOST_NALS_IN_A_FRAME) return 'unfit';
    at = start + frame.readUIntBE(at, lengthBytes);
    if (at === start || at > frame.length) return 'unfit';

    const type = frame.readUInt8(start) & 0x1f;
    if (type === NAL.sei) {
      if (!blankSei(frame.subarray(start, at))) return 'unfit';
      hasSei = true;
    } else if (!PLAIN_NAL_TYPES.has(type)) {
      return 'unfit';
    } else if (type === NAL.sps && !isSameNal(sps, frame.subarray(start, at))) {
      return 'unfit';
    }
    hasSlice ||= type === NAL.slice || type === NAL.idrSlice;
  }
  if (!hasSlice) return 'unfit';
  return hasSei ? 'changed' : 'unchanged';
}

/** The first byte holds a priority, which muxers change. */
function isSameNal(one: Buffer, other: Buffer): boolean {
  return one.subarray(1).equals(other.subarray(1));
}

/** Neighboring frames, to be read at once. */
function* inBatches(
  samples: Sample[]
): Generator<Sample & { frames: Sample[] }> {
  let frames: Sample[] = [];
  for (const [index, sample] of samples.entries()) {
    frames.push(sample);
    const { position } = frames[0] ?? sample;
    const size = sample.position + sample.size - position;
    if (size < BATCH_BYTES && index < samples.length - 1) continue;
    yield { position, size, frames };
    frames = [];
  }
}

/**
 * Erases the user data inside a new copy's picture, in place. False means that the
 * picture must be converted: it is broken, holds units of an unknown kind, or has
 * a second sequence parameter set, which is how H.264 changes its frame size.
 */
export async function eraseUserData(path: string): Promise<boolean> {
  const track = readPictureTrack(await readMovie(fileSource(path)));
  if (!track?.samples.length) return false;
  const { avcC, samples } = track;
  if (avcC.length < 8 || (avcC.readUInt8(5) & 0x1f) !== 1) return false;
  const stream: Stream = {
    lengthBytes: (avcC.readUInt8(4) & 3) + 1,
    sps: avcC.subarray(8, 8 + avcC.readUInt16BE(6)),
  };

  const file = await open(path, 'r+');
  try {
    let bytes = Buffer.alloc(0);
    for (const { position, size, frames } of inBatches(samples)) {
      if (size > bytes.length) bytes = Buffer.allocUnsafe(size + size / 4);
      await file.read(bytes, 0, size, position);
      let changedBytes = 0;
      for (const frame of frames) {
        const start = frame.position - position;
        const end = start + frame.size;
        const outcome = cleanFrame(bytes.subarray(start, end), stream);
        if (outcome === 'unfit') return false;
        if (outcome === 'changed') changedBytes = end;
      }
      if (changedBytes > 0) await file.write(bytes, 0, changedBytes, position);
    }
    return true;
  } finally {
    await file.close();
  }
}
