import { LIMITS, Refusal, tooLongRefusal } from '@voicemail/contract';
import { unreadableVideo } from './errors';
import { isInterlaced, type ClipHeader, type Track } from './header';
import {
  LAST_INSTANT,
  measuredSeconds,
  type ClipMeasure,
  type TrackMeasure,
} from './packets';
import { isHdr } from './toneMap';

/** How to convert. A repair takes none of the shortcuts that make it fast. */
export type Care = 'fast' | 'careful';
export type SoundPlan = Care | 'copy' | 'none';

/** How to write a playable copy that leaves the picture as it is. */
export interface CopyPlan {
  sound: SoundPlan;
  /** Packets that are decoded at this second or later are left out. */
  cutAt: number | null;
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
// Copies are cut between packets. A track that would lose more is converted.
const EARLIEST_CUT = LIMITS.clipSeconds - 0.25;
// A recorder that stops at the limit writes a little more, which is cut.
const REFUSED_SECONDS = LIMITS.clipSeconds + 1;
const USUAL_FPS = 30;
/** Five minutes of Opus in its shortest packets are 120,000. */
export const MOST_SOUND_PACKETS = 150_000;

export function requireWithinLimits(
  header: ClipHeader,
  measure: ClipMeasure
): void {
  const count = (track: TrackMeasure): number =>
    track.packets + track.hiddenPackets;
  if (measure.picture.packets === 0) throw unreadableVideo();
  const hasTooManyFrames = count(measure.picture) > LIMITS.clipFrames;
  const hasTooMuchSound = count(measure.sound) > MOST_SOUND_PACKETS;
  // Such a clip was not measured to its end.
  const statedSeconds =
    hasTooManyFrames || hasTooMuchSound ? header.picture.duration : 0;
  const seconds = Math.max(measuredSeconds(measure), statedSeconds);
  if (seconds >= REFUSED_SECONDS) throw tooLongRefusal(seconds);
  if (hasTooMuchSound) throw unreadableVideo();
  if (hasTooManyFrames) {
    throw new Refusal(
      'video_too_large',
      `That video has more than ${LIMITS.clipFrames.toLocaleString('en-US')} frames. Send it at a lower frame rate.`
    );
  }
}

export function keptSeconds(measure: ClipMeasure): number {
  return Math.min(measuredSeconds(measure), LIMITS.clipSeconds);
}

function pictureFormatFits({
  picture,
  hasExactTimes,
  endsAt,
}: ClipHeader): boolean {
  return (
    hasExactTimes &&
    endsAt === undefined &&
    !isInterlaced(picture) &&
    picture.codec_name === 'h264' &&
    H264_PROFILE.test(picture.profile) &&
    PIXEL_FORMATS.has(picture.pix_fmt) &&
    !isHdr(picture) &&
    Math.min(picture.width, picture.height) <= COPY_LIMITS.shortSide
  );
}

function cutsCleanly(track?: TrackMeasure): boolean {
  return (track?.overrunsAt ?? Infinity) >= EARLIEST_CUT;
}

export function canCopyPicture(
  header: ClipHeader,
  picture: TrackMeasure
): boolean {
  const { packets, bytes, end, hiddenPackets } = picture;
  return (
    pictureFormatFits(header) &&
    !picture.changesFormat &&
    hiddenPackets === 0 &&
    packets <= end * COPY_LIMITS.fps * FPS_TOLERANCE &&
    bytes * 8 <= end * COPY_LIMITS.bitsPerSecond &&
    cutsCleanly(picture)
  );
}

export function planSound(
  { sound, hasExactTimes }: ClipHeader,
  measure?: TrackMeasure,
  care: Care = 'fast'
): SoundPlan {
  if (!sound) return 'none';
  const fits =
    care === 'fast' &&
    hasExactTimes &&
    sound.codec_name === 'aac' &&
    AAC_PROFILE.test(sound.profile) &&
    (measure?.hiddenPackets ?? 0) <= PRIMING_PACKETS &&
    cutsCleanly(measure);
  return fits ? 'copy' : care;
}

/** Close to the real size, since every viewer downloads what is left over. */
function estimateIndexBytes({ picture, sound }: ClipHeader): number | null {
  if (picture.nb_frames === 0) return null;
  const chunkTables = sound ? 20 : 4;
  const reordering = picture.has_b_frames ? 8 : 0;
  const unevenTiming = picture.avg_frame_rate === picture.r_frame_rate ? 0 : 8;
  const perFrame = 6 + chunkTables + reordering + unevenTiming;
  return 4096 + picture.nb_frames * perFrame + (sound?.nb_frames ?? 0) * 4;
}

/** Early enough, as a rule, that no packet which is kept runs past the limit. */
function guessCut({ avg_frame_rate, has_b_frames }: Track): number {
  // A reordered frame is decoded well before it is shown.
  const frames = 1.5 + 2.5 * has_b_frames;
  const seconds = frames / Math.min(avg_frame_rate, USUAL_FPS);
  return Math.max(EARLIEST_CUT, LIMITS.clipSeconds - seconds);
}

/**
 * A plan to follow while the clip is still being measured, or null if the
 * header gives it little chance of being right.
 */
export function guessCopyPlan(header: ClipHeader): CopyPlan | null {
  const { picture } = header;
  const statedSeconds = Math.max(picture.duration, header.sound?.duration ?? 0);
  const isLikely =
    pictureFormatFits(header) &&
    picture.nb_frames <= LIMITS.clipFrames &&
    picture.bit_rate <= COPY_LIMITS.bitsPerSecond &&
    statedSeconds < REFUSED_SECONDS;
  if (!isLikely) return null;

  const sound = planSound(header);
  const isKnownToFit = statedSeconds > 0 && statedSeconds <= LAST_INSTANT;
  return {
    sound,
    cutAt: isKnownToFit ? null : guessCut(picture),
    indexBytes: sound === 'fast' ? null : estimateIndexBytes(header),
  };
}

/** Stops short of the first copied packet that would run past the limit. */
export function planCut(
  measure: ClipMeasure,
  copied: TrackMeasure[]
): number | null {
  if (measuredSeconds(measure) <= LAST_INSTANT) return null;
  const stops = copied.map(track => (track.overrunsAt ?? Infinity) - 0.0001);
  return Math.min(LIMITS.clipSeconds, ...stops);
}

export function measuredCopyPlan(
  header: ClipHeader,
  measure: ClipMeasure
): CopyPlan {
  const sound = planSound(header, measure.sound);
  const copied =
    sound === 'copy' ? [measure.picture, measure.sound] : [measure.picture];
  return { sound, cutAt: planCut(measure, copied), indexBytes: null };
}

/** A guessed cut must take nothing from a clip that fits, and enough from one that doesn't. */
export function guessHeld(
  guess: CopyPlan,
  measured: CopyPlan,
  measure: ClipMeasure
): boolean {
  const guessedEnd = guess.cutAt ?? Infinity;
  const cutHeld =
    measured.cutAt === null
      ? guessedEnd >= measuredSeconds(measure)
      : guessedEnd <= measured.cutAt;
  return cutHeld && guess.sound === measured.sound;
}
