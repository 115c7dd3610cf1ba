/** A video that is kept on this device. */
export interface LocalClip {
  id: string;
  mimeType: string;
  sizeBytes: number;
  /** Null when the device can't tell. */
  durationSec: number | null;
  /** As stored. `clipThumbnailUri` turns it into something to draw. */
  thumbnail: string | null;
}

/** A file's URI on phones, and a Blob on the web. */
export type ClipSource = string | Blob;

export interface ClipPlayback {
  uri: string;
  release(): void;
}

export interface ClipFacts {
  /** Null when the device can't tell. */
  durationSec: number | null;
  /** A cached image file on phones, and a data URL on the web. */
  thumbnailUri: string | null;
}

/** The bytes of clips, by clip id. */
export interface ClipFiles {
  add(clipId: string, source: ClipSource): Promise<void>;
  /** Zero when there is no such clip. */
  measure(clipId: string): Promise<number>;
  /** Returns the value for `LocalClip.thumbnail`. */
  keepThumbnail(clipId: string, uri: string): Promise<string>;
  remove(clipId: string): Promise<void>;
}

/** The clip's bytes are gone from this device, or can't be read. */
export class ClipUnreadableError extends Error {
  override message = 'This video can no longer be read from this device.';
}
