import type { Video } from '@voicemail/contract';
import type { Platform, Viewer } from '../platform';
import { mediaUrl } from './playback/signedUrls';
import type { VideoRow } from './tables';

export function posterUrlOf(
  platform: Platform,
  video: VideoRow,
  viewer: Viewer
): string | null {
  return mediaUrl(platform, video, viewer, 'jpg');
}

/** Its URLs work for this viewer alone. It makes no query. */
export function presentVideo(
  platform: Platform,
  video: VideoRow,
  viewer: Viewer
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
    playbackUrl: mediaUrl(platform, video, viewer, 'mp4'),
    posterUrl: posterUrlOf(platform, video, viewer),
    failure: video.failure,
  };
}
