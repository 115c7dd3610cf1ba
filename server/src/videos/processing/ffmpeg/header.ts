import { LIMITS, Refusal } from '@voicemail/contract';
import { z } from 'zod';
import { FfmpegFault, unreadableVideo } from './faults';
import { Prober } from './prober';
import type { Workspace } from './run';
import type { Source } from './source';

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
  codec_type: label,
  codec_name: label,
  profile: label,
  pix_fmt: label,
  color_transfer: label,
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
  format: z.object({ tags: z.object({ major_brand: label }).optional() }),
});

export type Track = z.output<typeof trackShape>;

/** The two tracks that are kept, as the file describes them. Lengths may lie. */
export interface ClipHeader {
  picture: Track;
  sound: Track | null;
}

export interface Size {
  width: number;
  height: number;
}

const ENTRIES = [
  `stream=${Object.keys(trackShape.omit({ disposition: true, side_data_list: true }).shape).join()}`,
  'stream_disposition=attached_pic,default',
  'stream_side_data=rotation',
  'format_tags=major_brand',
].join(':');

const prober = new Prober(['-show_entries', ENTRIES, '-of', 'json=compact=1']);

export const prepareForNextClip = prober.standBy;

// HEIC and AVIF photos are MP4 files that hold a one-frame video track.
const PHOTO_BRANDS = new Set(['heic', 'heix', 'mif1', 'avif']);

function parseReport(printed: string): z.output<typeof reportShape> {
  try {
    return reportShape.parse(JSON.parse(printed));
  } catch (cause) {
    throw new FfmpegFault('ffprobe printed no report.', { cause });
  }
}

function enabledFirst(one: Track, other: Track): number {
  return (other.disposition?.default ?? 0) - (one.disposition?.default ?? 0);
}

export async function readHeader(
  workspace: Workspace,
  source: Source
): Promise<ClipHeader> {
  const printed = await prober.probe(workspace, source);
  const { streams, format } = parseReport(printed);
  if (PHOTO_BRANDS.has(format.tags?.major_brand ?? '')) {
    throw new Refusal('not_a_video', 'That file is a photo, not a video.');
  }
  const tracks = streams.toSorted(enabledFirst);
  // A motion photo's later track is a still, and spatial audio has no decoder.
  const picture = tracks.find(
    track => track.codec_type === 'video' && !track.disposition?.attached_pic
  );
  const sounds = tracks.filter(
    track => track.codec_type === 'audio' && track.codec_name && track.channels
  );
  const sound = sounds.find(track => track.codec_name === 'aac') ?? sounds[0];

  if (!picture && sound) {
    throw new Refusal('not_a_video', 'That file has sound but no picture.');
  }
  if (!picture?.codec_name || !picture.width || !picture.height) {
    throw unreadableVideo();
  }
  const { width, height } = shownSize(picture);
  if (Math.max(width, height, picture.width) > LIMITS.clipSidePixels) {
    throw new Refusal(
      'video_too_large',
      `That video is ${width}×${height}. The limit is ${LIMITS.clipSidePixels} pixels a side.`
    );
  }
  return { picture, sound: sound ?? null };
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
