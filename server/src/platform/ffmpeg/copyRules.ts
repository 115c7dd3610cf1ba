import { LIMITS, tooLongRefusal } from '@voicemail/contract';
import { unreadableVideo } from './faults';
import type { ClipHeader, Track } from './header';
import {
  LAST_INSTANT,
  measuredSeconds,
  type ClipMeasure,
  type TrackMeasure,
} from './packets';
import { isHdr } from './toneMap';

export type SoundPlan = 'copy' | 'convert' | 'drop';

/** How to write a playable copy that leaves the picture as it is. */
export interface CopyPlan {
  sound: SoundPlan;
  cutsPicture: boolean;
  /** Room for the index at the front. Null moves it there afterwards. */
  indexBytes: number | null;
}

const COPY_LIMITS = { shortSide: 1080, fps: 60, bitsPerSecond: 8_000_000 };
const PIXEL_FORMATS = new Set(['yuv420p', 'yuvj420p']);
const H264_PROFILE = /(Baseline|Main|High)$/;
const AAC_PROFILE = /^(LC|HE-AAC)/;

// A camera set to 60 fps measures a little over it.
const FPS_TOLERANCE = 1.02;
// An AAC encoder hides up to three packets of its own at the start.
const PRIMING_PACKETS = 4;
const MOST_SECONDS_LOST_TO_CUT = 0.5;

/** A recorder that stops at the limit writes a little more, which is cut. */
export function checkLength(measure: ClipMeasure): void {
  if (measure.picture.packets === 0) throw unreadableVideo();
  const seconds = measuredSeconds(measure);
  if (seconds >= LIMITS.clipSeconds + 1) throw tooLongRefusal(seconds);
}

export function keptSeconds(measure: ClipMeasure): number {
  return Math.min(measuredSeconds(measure), LIMITS.clipSeconds);
}

export function pictureFormatFits(picture: Track): boolean {
  return (
    picture.codec_name === 'h264' &&
    H264_PROFILE.test(picture.profile) &&
    PIXEL_FORMATS.has(picture.pix_fmt) &&
    !isHdr(picture) &&
    Math.min(picture.width, picture.height) <= COPY_LIMITS.shortSide
  );
}

export function picturePacketsFit(picture: TrackMeasure): boolean {
  const { packets, bytes, end, endWithinLimit, hiddenPackets } = picture;
  return (
    hiddenPackets === 0 &&
    packets <= end * COPY_LIMITS.fps * FPS_TOLERANCE &&
    bytes * 8 <= end * COPY_LIMITS.bitsPerSecond &&
    Math.min(end, LIMITS.clipSeconds) - endWithinLimit <=
      MOST_SECONDS_LOST_TO_CUT
  );
}

/** Whether the header gives a copy a chance. The packets have the last word. */
export function looksCopyable({ picture }: ClipHeader): boolean {
  return (
    pictureFormatFits(picture) &&
    picture.bit_rate <= COPY_LIMITS.bitsPerSecond &&
    picture.duration < LIMITS.clipSeconds + 1
  );
}

export function planSound(
  sound: Track | null,
  measure?: TrackMeasure
): SoundPlan {
  if (!sound || measure?.packets === 0) return 'drop';
  const fits =
    sound.codec_name === 'aac' &&
    AAC_PROFILE.test(sound.profile) &&
    (measure?.hiddenPackets ?? 0) <= PRIMING_PACKETS;
  return fits ? 'copy' : 'convert';
}

/** Close to the real size, since every viewer downloads what is left over. */
function estimateIndexBytes({ picture, sound }: ClipHeader): number {
  const chunkTables = sound ? 20 : 4;
  const reordering = picture.has_b_frames ? 8 : 0;
  const unevenTiming = picture.avg_frame_rate === picture.r_frame_rate ? 0 : 8;
  const perFrame = 6 + chunkTables + reordering + unevenTiming;
  return 4096 + picture.nb_frames * perFrame + (sound?.nb_frames ?? 0) * 4;
}

/** The plan for a file whose header tells the truth. */
export function guessCopyPlan(header: ClipHeader): CopyPlan {
  const { picture } = header;
  const sound = planSound(header.sound);
  const countsAreKnown = picture.nb_frames > 0 && sound !== 'convert';
  return {
    sound,
    cutsPicture: picture.duration === 0 || picture.duration > LAST_INSTANT,
    indexBytes: countsAreKnown ? estimateIndexBytes(header) : null,
  };
}

export function measuredCopyPlan(
  header: ClipHeader,
  measure: ClipMeasure
): CopyPlan {
  return {
    sound: planSound(header.sound, measure.sound),
    cutsPicture: measure.picture.end > LAST_INSTANT,
    indexBytes: null,
  };
}

export function guessHeld(guess: CopyPlan, measured: CopyPlan): boolean {
  return (
    guess.sound === measured.sound &&
    (guess.cutsPicture || !measured.cutsPicture)
  );
}
