/** Bytes `[start, end)` of a local file. */
export interface FileSlice {
  path: string;
  start: number;
  end: number;
}

/** Where one clip lies: a list of absolute paths, for ffmpeg's concatf protocol. */
export type Source = string;

/** The ffmpeg and ffprobe options that open the Source given on stdin. */
export const SOURCE_OPTIONS = [
  // Other formats, such as playlists, can name further files and addresses.
  ...['-format_whitelist', 'mov,matroska'],
  ...['-protocol_whitelist', 'concatf,pipe,subfile,file'],
  // A file that was cut short ends in part of a packet, which stops a player.
  ...['-fflags', '+discardcorrupt'],
  ...['-i', 'concatf:pipe:0'],
];

export function fileSource(path: string): Source {
  return `file:${path.replace(/[\\'\s]/g, '\\$&')}`;
}

/** Reads the slices as one file, where they lie, so that nothing is copied. */
export function slicedSource(slices: readonly FileSlice[]): Source {
  return slices
    .map(
      ({ path, start, end }) =>
        `subfile,,start,${start},end,${end},,:${fileSource(path)}`
    )
    .join('\n');
}
