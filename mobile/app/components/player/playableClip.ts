import type { Video } from '@voicemail/contract';

export type FrameSize = Partial<Pick<Video, 'width' | 'height'>>;

/** A video from the API, or a clip on this device described the same way. */
export type PlayableClip = Pick<Video, 'id' | 'playbackUrl'> &
  Partial<
    Pick<
      Video,
      'posterUrl' | 'durationSec' | 'copyId' | 'downloadUrl' | 'filmstrip'
    >
  > &
  FrameSize;

const WIDEST = 16 / 9;
// Any taller, and a portrait clip would not fit a small phone's screen.
const TALLEST = 3 / 4;

/** The frame's width over its height. */
export function frameShape({ width, height }: FrameSize): number {
  if (!width || !height) return WIDEST;
  return Math.min(WIDEST, Math.max(TALLEST, width / height));
}
