import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Bytes `[start, end)` of a local file. */
export interface FileSlice {
  path: string;
  start: number;
  end: number;
}

/** The ffmpeg and ffprobe options that open one clip. */
export type Source = readonly string[];

const SLICE_LIST = 'slices.txt';

// Other formats, such as playlists, can name further files and addresses.
const FORMATS = ['-format_whitelist', 'mov,matroska'];

export function fileSource(path: string): Source {
  return [...FORMATS, '-protocol_whitelist', 'file', '-i', `file:${path}`];
}

/** Reads the slices as one file, where they lie, so that nothing is copied. */
export async function slicedSource(
  folder: string,
  slices: readonly FileSlice[]
): Promise<Source> {
  const lines = slices.map(
    ({ path, start, end }) =>
      `subfile,,start,${start},end,${end},,:file:${path.replace(/[\\'\s]/g, '\\$&')}`
  );
  await writeFile(join(folder, SLICE_LIST), lines.join('\n'));
  return [
    ...FORMATS,
    ...['-protocol_whitelist', 'concatf,subfile,file'],
    ...['-i', `concatf:${SLICE_LIST}`],
  ];
}
