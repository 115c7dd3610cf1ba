import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { ClipFacts } from './outsideClip';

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
