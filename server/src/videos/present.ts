import type { Video } from '@voicemail/contract';
import type { Platform } from '../platform';
import { mediaUrl } from './playback/signedUrls';
import type { VideoRow } from './tables';

export function posterUrlOf(
  platform: Platform,
  video: VideoRow,
  viewerId: string
): string | null {
  return mediaUrl(platform, video, viewerId, 'jpg');
}

/** Its URLs work for this viewer alone. It makes no query. */
export function presentVideo(
  platform: Platform,
  video: VideoRow,
  viewerId: string
): Video {
  const { id, status, durationMs, sizeBytes, received, playable } = video;
  return {
    id,
    status,
    durationSec:
      durationMs === null ? null : Math.max(1, Math.round(durationMs / 1000)),
    sizeBytes,
    received,
    width: playable?.width ?? null,
    height: playable?.height ?? null,
    playbackUrl: mediaUrl(platform, video, viewerId, 'mp4'),
    posterUrl: posterUrlOf(platform, video, viewerId),
    failure: video.failure,
  };
}
