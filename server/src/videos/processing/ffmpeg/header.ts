import { LIMITS, Refusal } from '@voicemail/contract';
import { z } from 'zod';
import { classifyExit, FfmpegFault, unreadableVideo } from './errors';
import { readMovie, readTrackHeaders, readTrimEnd } from './mp4';
import {
  Program,
  type FfmpegSettings,
  type Source,
  type Workspace,
} from './run';

/** Reads "30000/1001" or "4:3". What ffprobe doesn't know becomes 0. */
const ratio = z
  .string()
  .default('')
  .transform(text => {
    const [top, bottom] = text.split(/[/:]/).map(Number);
    return top && bottom ? top / bottom : 0;
  });
const amount = z.coerce.number().catch(0);
const label = z.string().default('');

const trackShape = z.object({
  index: z.number(),
  id: amount,
  codec_type: label,
  codec_name: label,
  profile: label,
  pix_fmt: label,
  color_transfer: label,
  field_order: label,
  width: amount,
  height: amount,
  channels: amount,
  has_b_frames: amount,
  nb_frames: amount,
  duration: amount,
  bit_rate: amount,
  sample_aspect_ratio: ratio,
  r_frame_rate: ratio,
  avg_frame_rate: ratio,
  disposition: z.object({ attached_pic: amount, default: amount }).optional(),
  side_data_list: z.array(z.object({ rotation: amount })).default([]),
});

const reportShape = z.object({
  streams: z.array(trackShape).default([]),
  format: z.object({
    format_name: label,
    start_time: amount,
    tags: z.object({ major_brand: label }).optional(),
  }),
});

export type Track = z.output<typeof trackShape>;

/** The two tracks that are kept, as the file describes them. Lengths may lie. */
export interface ClipHeader {
  picture: Track;
  /** Null also when it is muted. */
  sound: Track | null;
  /** How long before the start a fragmented file's trimmed footage begins. */
  hiddenSeconds: number;
  /** Where a trim ends a fragmented file. */
  endsAt?: number;
  /** False for the containers of old cameras, whose streams can't be copied. */
  hasExactTimes: boolean;
}

export interface Size {
  width: number;
  height: number;
}

const ENTRIES = [
  `stream=${Object.keys(trackShape.omit({ disposition: true, side_data_list: true }).shape).join()}`,
  'stream_disposition=attached_pic,default',
  'stream_side_data=rotation',
  'format=format_name,start_time',
  'format_tags=major_brand',
].join(':');

// HEIC and AVIF photos are MP4 files that hold a one-frame video track.
const PHOTO_BRANDS = new Set(['heic', 'heix', 'mif1', 'avif']);

/** The most that H.264 and HEVC allow, which is a little over 8K. */
const MOST_PIXELS = 8192 * 4352;

/** By the program's path. Loading its libraries is about a sixth of the time that a copy takes. */
const startedAhead = new Map<string, Program>();

function takeFfprobe({ ffprobePath }: FfmpegSettings): Program {
  const started = startedAhead.get(ffprobePath);
  startedAhead.delete(ffprobePath);
  const output = ['-show_entries', ENTRIES, '-of', 'json=compact=1'];
  if (started && !started.hasEnded) return started;
  return new Program(ffprobePath, { output });
}

/** Starts an ffprobe ahead. Call it when no clip is waiting on the processor. */
export function prepareForNextClip(settings: FfmpegSettings): void {
  startedAhead.set(settings.ffprobePath, takeFfprobe(settings));
}

async function probe(
  workspace: Workspace,
  source: Source
): Promise<z.output<typeof reportShape>> {
  let printed = '';
  const failure = classifyExit(
    await takeFfprobe(workspace).read(
      workspace,
      source,
      line => (printed += line)
    )
  );
  if (failure) throw failure;
  try {
    return reportShape.parse(JSON.parse(printed));
  } catch (cause) {
    throw new FfmpegFault('ffprobe printed no report.', { cause });
  }
}

function enabledFirst(one: Track, other: Track): number {
  return (other.disposition?.default ?? 0) - (one.disposition?.default ?? 0);
}

/** The ids of the tracks that an MP4's header turns off or down to nothing. */
function findMutedTracks(movie: Buffer, picture: Track): number[] {
  const tracks = readTrackHeaders(movie);
  // Some programs mark no track as enabled, and mean nothing by it.
  const usesFlags = tracks.some(
    ({ id, isEnabled }) => id === picture.id && isEnabled
  );
  return tracks
    .filter(
      ({ volume, isEnabled }) => volume === 0 || (usesFlags && !isEnabled)
    )
    .map(({ id }) => id);
}

function chooseSound(sounds: Track[], mutedIds: number[]): Track | null {
  const audible = sounds.filter(track => !mutedIds.includes(track.id));
  if (audible.length === 0) return null;
  // Spatial audio has no decoder, and comes with a plain track that may be off.
  const decodable = (track: Track): boolean =>
    Boolean(track.codec_name && track.channels);
  const choices = (audible.some(decodable) ? audible : sounds).filter(
    decodable
  );
  return (
    choices.find(track => track.codec_name === 'aac') ?? choices[0] ?? null
  );
}

function requireSizeWithinLimits(picture: Track): void {
  const { width, height } = shownSize(picture);
  const refusal = (limit: string): Refusal =>
    new Refusal(
      'video_too_large',
      `That video is ${width}×${height}. The limit is ${limit}.`
    );
  if (Math.max(width, height, picture.width) > LIMITS.clipSidePixels) {
    throw refusal(`${LIMITS.clipSidePixels} pixels a side`);
  }
  if (picture.width * picture.height > MOST_PIXELS) throw refusal('8K');
}

export async function readHeader(
  workspace: Workspace,
  source: Source
): Promise<ClipHeader> {
  const { streams, format } = await probe(workspace, source);
  if (PHOTO_BRANDS.has(format.tags?.major_brand ?? '')) {
    throw new Refusal('not_a_video', 'That file is a photo, not a video.');
  }
  const tracks = streams.toSorted(enabledFirst);
  // A motion photo's later track is a still.
  const picture = tracks.find(
    track => track.codec_type === 'video' && !track.disposition?.attached_pic
  );
  const sounds = tracks.filter(track => track.codec_type === 'audio');
  if (!picture && sounds.length > 0) {
    throw new Refusal('not_a_video', 'That file has sound but no picture.');
  }
  if (!picture?.codec_name || !picture.width || !picture.height) {
    throw unreadableVideo();
  }
  requireSizeWithinLimits(picture);

  const isMp4 = format.format_name.startsWith('mov');
  const movie = isMp4 ? await readMovie(source) : Buffer.alloc(0);
  return {
    picture,
    sound: chooseSound(sounds, findMutedTracks(movie, picture)),
    endsAt: readTrimEnd(movie) ?? undefined,
    hiddenSeconds: isMp4 ? Math.max(0, -format.start_time) : 0,
    hasExactTimes: isMp4 || format.format_name.startsWith('matroska'),
  };
}

export function isInterlaced({ field_order }: Track): boolean {
  return /^[tb]{2}$/.test(field_order);
}

/** After rotation, in square pixels. */
export function shownSize(picture: Track): Size {
  const width = Math.round(picture.width * (picture.sample_aspect_ratio || 1));
  const isOnItsSide = picture.side_data_list.some(
    ({ rotation }) => Math.round(Math.abs(rotation)) % 180 === 90
  );
  return isOnItsSide
    ? { width: picture.height, height: width }
    : { width, height: picture.height };
}
