import { open } from 'node:fs/promises';
import { readMovie, readPictureTrack, type Sample } from './mp4';
import { fileSource } from './run';

// Cameras write coordinates and serial numbers into H.264's SEI messages. ffmpeg's
// filter_units can drop those, but can't tell which pictures must be converted.

const NAL = { slice: 1, idrSlice: 5, sei: 6, sps: 7, filler: 12 };
/** Those, picture parameter sets and delimiters. */
const KNOWN_NAL_TYPES = new Set([1, 5, 6, 7, 8, 9, 10, 11, 12]);
const SEI_FILLER = 3;
const STOP_BIT = 0x80;
const MOST_NALS_IN_A_FRAME = 512;
const BATCH_BYTES = 4 * 1024 * 1024;

interface Stream {
  /** The size of the number that gives each NAL unit's length. */
  lengthBytes: number;
  sps: Buffer;
}

/** Overwrites its messages with filler, so that nothing in the file moves. */
function blankSei(sei: Buffer): void {
  sei.fill(0xff, 1);
  let at = 1;
  for (let spare = sei.length - 2; spare >= 2; spare = sei.length - 1 - at) {
    // A size is written as 0xff for each 255 in it, and then the rest.
    const wholes = Math.floor((spare - 2) / 256);
    const left = spare - 2 - wholes * 256;
    // A rest can't be 255, so an empty message follows instead.
    const rest = left === 255 ? 253 : left;
    sei[at] = SEI_FILLER;
    sei[at + 1 + wholes] = rest;
    at += 2 + wholes * 256 + rest;
  }
  sei[at] = STOP_BIT;
}

function cleanFrame(
  frame: Buffer,
  isKeyframe: boolean,
  { lengthBytes, sps }: Stream
): 'unchanged' | 'changed' | 'unfit' {
  const types: number[] = [];
  for (let at = 0; at < frame.length;) {
    const start = at + lengthBytes;
    if (start >= frame.length) return 'unfit';
    at = start + frame.readUIntBE(at, lengthBytes);
    if (at === start || at > frame.length) return 'unfit';

    const nal = frame.subarray(start, at);
    const type = nal.readUInt8() & 0x1f;
    if (!KNOWN_NAL_TYPES.has(type)) return 'unfit';
    if (types.push(type) > MOST_NALS_IN_A_FRAME) return 'unfit';
    if (type === NAL.sps && !isSameNal(sps, nal)) return 'unfit';
    if (type === NAL.sei) blankSei(nal);
    if (type === NAL.filler)
      nal.fill(0xff, 1).fill(STOP_BIT, Math.max(1, nal.length - 1));
  }
  // Chromium fails on a seek to any other keyframe, even with its recovery point.
  const needed = isKeyframe ? [NAL.idrSlice] : [NAL.idrSlice, NAL.slice];
  if (!needed.some(type => types.includes(type))) return 'unfit';
  return types.includes(NAL.sei) || types.includes(NAL.filler)
    ? 'changed'
    : 'unchanged';
}

/** The first byte holds a priority, which muxers change. */
function isSameNal(one: Buffer, other: Buffer): boolean {
  return one.subarray(1).equals(other.subarray(1));
}

/** Neighboring frames, to be read at once. */
function* inBatches(
  samples: Sample[]
): Generator<{ position: number; size: number; frames: Sample[] }> {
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
 * picture must be converted: it is broken, can't be sought, holds units of an unknown
 * kind, or has a second sequence parameter set, which is how H.264 changes its size.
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
        const outcome = cleanFrame(
          bytes.subarray(start, end),
          frame.isKeyframe,
          stream
        );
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
