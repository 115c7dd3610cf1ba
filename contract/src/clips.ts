import { LIMITS } from './limits';
import { Refusal } from './refusals';

/** 65 reads "1:05". */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export function tooLongRefusal(seconds: number): Refusal {
  return new Refusal(
    'video_too_long',
    `That video is ${formatClock(seconds)} long. The limit is ${formatClock(LIMITS.clipSeconds)}.`
  );
}

/** Judges a clip by what the device says of it, before any byte is sent. */
export function refuseDeclaredClip(clip: {
  durationSec: number | null;
  sizeBytes: number;
}): Refusal | null {
  const { durationSec, sizeBytes } = clip;
  if (durationSec !== null && Math.round(durationSec) > LIMITS.clipSeconds) {
    return tooLongRefusal(durationSec);
  }
  if (sizeBytes > LIMITS.clipBytes) return new Refusal('video_too_large');
  if (sizeBytes === 0) return new Refusal('not_a_video', 'That file is empty.');
  return null;
}
