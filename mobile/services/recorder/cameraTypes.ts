import type { ClipSource } from '../clips/clipTypes';

export type Facing = 'back' | 'front';

/** Why there is no picture to film. Each has words of its own. */
export type CameraProblem =
  | 'cameraDenied'
  | 'microphoneDenied'
  | 'noCamera'
  | 'noMicrophone'
  | 'inUse'
  | 'insecureOrigin'
  | 'oldBrowser';

export interface FilmingOrder {
  draftId: string;
  /** A phone hands over one file at the end; a browser, a chunk every second. */
  keep: (source: ClipSource) => Promise<void>;
  /** Called when the microphone falls silent, and when it is heard again. */
  onSilence: (isSilent: boolean) => void;
}

export interface Filming {
  stop: () => void;
  /** Settles once `keep` has had all there is. Rejects only if `keep` did. */
  ended: Promise<void>;
  /** Whether the microphone is known to have given nothing at all. */
  wasSilent: () => boolean;
}

export interface Camcorder {
  mimeType: string;
  film: (order: FilmingOrder) => Filming;
}

export type CameraStatus =
  /** The browser is asking the user for the camera. */
  | { phase: 'asking' }
  | { phase: 'starting' }
  | { phase: 'ready'; camcorder: Camcorder }
  | { phase: 'failed'; problem: CameraProblem };

/** What the Recorder sees of a camera. `picture` is for that platform's viewfinder. */
export interface CameraFeed<Picture> {
  status: CameraStatus;
  picture: Picture | null;
  canFlip: boolean;
  hasTorch: boolean;
  retry: () => void;
  /** How to undo a denied permission. */
  settings: { directions: string; open: (() => void) | null };
}

/** With 720p and H.264, five minutes is about 80 MB and needs no compression. */
export const VIDEO_BITS_PER_SECOND = 2_000_000;
/** Left free by a recording, for the parts of its upload. */
export const DISK_RESERVE_BYTES = 30_000_000;
