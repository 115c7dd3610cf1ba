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

/** A phone hands over one file at the end; a browser, a piece every second. */
export type Footage = string | Blob;

export interface Filming {
  stop: () => void;
  /** Settles once `keep` has had all there is. Rejects only if `keep` did. */
  ended: Promise<void>;
}

export interface Camcorder {
  mimeType: string;
  film: (draftId: string, keep: (footage: Footage) => Promise<void>) => Filming;
}

export type CameraStatus =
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
}

/** With 720p and H.264, five minutes is about 80 MB and needs no compression. */
export const VIDEO_BITS_PER_SECOND = 2_000_000;
