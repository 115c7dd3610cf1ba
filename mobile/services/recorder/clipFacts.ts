import { getThumbnailAsync } from 'expo-video-thumbnails';

export interface ClipFacts {
  /** Null when the device can't tell. */
  durationSec: number | null;
  /** A cached image file on phones, and a data URL on the web. */
  thumbnailUri: string | null;
}

/** Never rejects: a clip can be sent without either fact. */
export async function readClipFacts(uri: string): Promise<ClipFacts> {
  const frameAt = (time: number): Promise<{ uri: string }> =>
    getThumbnailAsync(uri, { time, quality: 0.6 });
  // The first frame is often dark, but a very short clip has no other.
  const frame = await frameAt(500)
    .catch(() => frameAt(0))
    .catch(() => null);
  return { durationSec: null, thumbnailUri: frame?.uri ?? null };
}
