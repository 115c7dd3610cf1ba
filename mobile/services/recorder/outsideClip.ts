import type { ClipSource } from '../clips/clipTypes';

export interface ClipFacts {
  /** Null when the device can't tell. */
  durationSec: number | null;
  thumbnailUri: string | null;
}

/** A video from the gallery, or the demo's sample. */
export interface OutsideClip extends ClipFacts {
  source: ClipSource;
  mimeType: string;
  sizeBytes: number;
  /** Removes the copies that were made on the way here. */
  cleanUp: () => void;
}

/** The gallery gave no video. The message names the cause. */
export class GalleryFailure extends Error {
  override name = 'GalleryFailure';
}

/** Devices write "unknown" as null, zero, NaN or infinity. */
export function knownSeconds(seconds: number): number | null {
  return Number.isFinite(seconds) && seconds > 0 ? seconds : null;
}
