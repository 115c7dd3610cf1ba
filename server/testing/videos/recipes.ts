import { readFile } from 'node:fs/promises';
import { generateFile } from '../../../testing/clips';

export const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';
export const TONE = '-f lavfi -i sine=r=22050';

export function picture(size = '64x48', fps: number | string = 30): string {
  return `-f lavfi -i testsrc=s=${size}:r=${fps}`;
}

/** The file that ffmpeg makes from options that are separated by spaces. */
export async function cook(extension: string, options: string) {
  return readFile(await generateFile(extension, options.split(/\s+/)));
}

/** A clip that must be converted, and quickly is. */
export function clipToConvert(): Promise<Buffer> {
  return cook('mp4', `${picture()} -t 1 -c:v mpeg4`);
}
