import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function runOn(file: Buffer, command: (path: string) => string[]) {
  const path = join(tmpdir(), `inspected-${randomUUID()}`);
  await writeFile(path, file);
  try {
    const [program, ...options] = command(path);
    return await promisify(execFile)(program!, ['-v', 'error', ...options], {
      encoding: 'buffer',
      maxBuffer: 2 ** 28,
    });
  } finally {
    await rm(path);
  }
}

async function examine(program: string, file: Buffer, options: string[]) {
  return (await runOn(file, path => [program, '-i', path, ...options])).stdout;
}

export async function probe(file: Buffer) {
  const options = ['-show_streams', '-show_format', '-of', 'json'];
  const { streams, format } = JSON.parse(
    String(await examine('ffprobe', file, options))
  );
  const ofType = (type: string) =>
    streams.find((stream: any) => stream.codec_type === type);
  return {
    codecs: streams.map((stream: any) => stream.codec_name),
    picture: ofType('video'),
    sound: ofType('audio'),
    seconds: Number(format.duration),
  };
}

/** Equal for two files when one's track was copied from the other's, SEI messages aside. */
export async function trackHash(file: Buffer, type: 'v' | 'a') {
  const isH264 = type === 'v' && /avcC|ISO\/AVC/.test(file.toString('latin1'));
  return String(
    await examine('ffmpeg', file, [
      ...['-map', `0:${type}:0`, '-c', 'copy'],
      ...(isH264 ? ['-bsf:v', 'filter_units=remove_types=6'] : []),
      ...['-f', 'md5', '-'],
    ])
  );
}

export type Rgb = [number, number, number];

/** Each frame as a player shows it, averaged over a grid of cells, row by row. */
export async function frameColors(file: Buffer, grid = 1): Promise<Rgb[][]> {
  const bytes = await examine('ffmpeg', file, [
    ...['-vf', `format=rgb24,scale=${grid}:${grid}:flags=area`],
    ...['-fps_mode', 'passthrough', '-f', 'rawvideo', '-'],
  ]);
  const cells = grid * grid;
  return Array.from({ length: bytes.length / 3 / cells }, (_, frame) =>
    Array.from({ length: cells }, (_, cell) => {
      const at = 3 * (frame * cells + cell);
      return [...bytes.subarray(at, at + 3)] as Rgb;
    })
  );
}

export const SAMPLES_PER_SECOND = 8000;

export async function soundSamples(file: Buffer): Promise<number[]> {
  const bytes = await examine('ffmpeg', file, [
    ...['-ac', '1', '-ar', String(SAMPLES_PER_SECOND), '-f', 's16le', '-'],
  ]);
  return Array.from({ length: bytes.length / 2 }, (_, index) =>
    Math.abs(bytes.readInt16LE(index * 2))
  );
}

/** Turns the edit lists into padding, which shows whatever they hid. */
export function withoutEditLists(file: Buffer): Buffer {
  const text = file.toString('latin1').replace(/edts(?=.{4}elst)/gs, 'free');
  return Buffer.from(text, 'latin1');
}

/** Sets the picture's display matrix, as a phone held that way does. */
export function turnedClockwise(file: Buffer, degrees: number): Buffer {
  const turned = Buffer.from(file);
  const matrix = turned.lastIndexOf('tkhd', turned.lastIndexOf('vmhd')) + 44;
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  [cos, sin, 0, -sin, cos].forEach((value, index) =>
    turned.writeInt32BE(Math.round(value) * 0x10000, matrix + 4 * index)
  );
  return turned;
}

export function isFastStart(file: Buffer): boolean {
  const boxes: string[] = [];
  for (let at = 0; at < file.length; at += file.readUInt32BE(at)) {
    boxes.push(file.toString('latin1', at + 4, at + 8));
  }
  return boxes.filter(box => box !== 'free').join() === 'ftyp,moov,mdat';
}

const PERSONAL_TAG =
  /\xA9xyz|loci\0|ISO6709|[+-]\d\d\.\d{3,}[+-]\d{3}\.\d{3,}|com\.(apple|android)|iPhone|Exif\0/g;

export function personalTags(file: Buffer): string[] {
  return file.toString('latin1').match(PERSONAL_TAG) ?? [];
}

/** What a strict decoder says of a file. Empty means that it plays in a browser. */
export async function decodingErrors(file: Buffer): Promise<string> {
  const strict = ['-xerror', '-err_detect', 'explode'];
  const output = ['-fps_mode', 'vfr', '-f', 'null', '-'];
  return runOn(file, path => ['ffmpeg', ...strict, '-i', path, ...output]).then(
    ({ stderr }) => String(stderr),
    error => String(error.stderr) || error.message
  );
}

/** Each distinct size, such as "640x360". */
export async function frameSizes(file: Buffer): Promise<string[]> {
  const { frames } = JSON.parse(
    String(
      await examine('ffprobe', file, [
        ...['-select_streams', 'v', '-show_entries', 'frame=width,height'],
        ...['-of', 'json'],
      ])
    )
  );
  const sizes = frames.map((frame: any) => `${frame.width}x${frame.height}`);
  return [...new Set<string>(sizes)];
}

/** The gray levels of one frame, as a player shows it after a seek. */
export async function frameAfterSeek(file: Buffer, seconds: number) {
  const { stdout } = await runOn(file, path => [
    ...['ffmpeg', '-ss', String(seconds), '-i', path, '-frames:v', '1'],
    ...['-pix_fmt', 'gray', '-f', 'rawvideo', '-'],
  ]);
  return stdout;
}

export async function packetsOf(file: Buffer, type: 'v' | 'a') {
  const { packets } = JSON.parse(
    String(
      await examine('ffprobe', file, [
        ...['-select_streams', type, '-show_entries', 'packet=pos,size'],
        ...['-of', 'json'],
      ])
    )
  );
  return (packets as any[]).map(({ pos, size }) => ({
    position: Number(pos),
    size: Number(size),
  }));
}

/** Overwrites all but the first bytes of the packet at this share of a track. */
export async function withDamagedPacket(
  file: Buffer,
  type: 'v' | 'a',
  share = 0.5,
  keptBytes = 8
): Promise<Buffer> {
  const packets = await packetsOf(file, type);
  const { position, size } = packets[Math.floor(share * packets.length)]!;
  const start = position + Math.min(keptBytes, size - 1);
  const noise = createHash('shake128', { outputLength: size }).digest();
  return Buffer.from(file).fill(noise, start, position + size);
}
