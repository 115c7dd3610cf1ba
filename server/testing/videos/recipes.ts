import { readFile } from 'node:fs/promises';
import { generateFile } from '../../../testing/clips';

export const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';
export const TONE = '-f lavfi -i sine=r=22050';
/** Coordinates in the picture's own stream, as a dashboard camera writes them. */
export const WITH_LOCATION =
  '-bsf:v h264_metadata=sei_user_data=086f3693-b7b3-4f2c-9653-21492feee5b8+GPS30.2672N097.7431W';

export function picture(size = '64x48', fps: number | string = 30): string {
  return `-f lavfi -i testsrc=s=${size}:r=${fps}`;
}

/** The file that ffmpeg makes from options that are separated by spaces. */
export async function cook(extension: string, options: string) {
  return readFile(await generateFile(extension, options.split(/\s+/)));
}

export type Segment = [filters: string, seconds: number];

/** One H.264 stream of 25 fps made of several, as a browser writes when the phone is turned. */
export async function joinedStreams(segments: Segment[]): Promise<string> {
  const paths = await Promise.all(
    segments.map(([filters, seconds]) =>
      generateFile(
        'h264',
        `-f lavfi -i ${filters} -t ${seconds} -r 25 ${H264} -bf 0 -g 25`.split(
          ' '
        )
      )
    )
  );
  return `-fflags +genpts -r 25 -i concat:${paths.join('|')}`;
}

/** Makes a fragmented MP4 whose edit lists hide its first seconds. */
export const trimFragmented = (seconds: number): string =>
  `-output_ts_offset -${seconds} -avoid_negative_ts disabled -use_editlist 1 -movflags frag_keyframe+delay_moov`;

/** A clip that must be converted, and quickly is. */
export function clipToConvert(): Promise<Buffer> {
  return cook('mp4', `${picture()} -t 1 -c:v mpeg4`);
}
