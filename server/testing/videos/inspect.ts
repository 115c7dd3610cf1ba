import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function examine(program: string, file: Buffer, options: string[]) {
  const path = join(tmpdir(), `inspected-${randomUUID()}`);
  await writeFile(path, file);
  try {
    const { stdout } = await promisify(execFile)(
      program,
      ['-v', 'error', '-i', path, ...options],
      { encoding: 'buffer', maxBuffer: 2 ** 28 }
    );
    return stdout;
  } finally {
    await rm(path);
  }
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

/** Equal for two files when one's track was copied from the other's. */
export async function trackHash(file: Buffer, type: 'v' | 'a') {
  const options = ['-map', `0:${type}:0`, '-c', 'copy', '-f', 'md5', '-'];
  return String(await examine('ffmpeg', file, options));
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
