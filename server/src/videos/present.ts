import type { Video } from '@voicemail/contract';
import type { Platform, Viewer } from '../platform';
import { mediaUrl, type MediaUse } from './playback/signedUrls';
import type { VideoRow } from './tables';

export function posterUrlOf(
  platform: Platform,
  video: VideoRow,
  viewer: Viewer
): string | null {
  return mediaUrl(platform, video, viewer, video.playable?.id, 'jpg');
}

/** Its URLs work for this viewer alone. It makes no query. */
export function presentVideo(
  platform: Platform,
  video: VideoRow,
  viewer: Viewer
): Video {
  const { id, status, durationMs, sizeBytes, received, playable } = video;
  const filmstrip = playable?.filmstrip;
  const filmstripUrl = mediaUrl(platform, video, viewer, filmstrip?.id, 'jpg');
  const copyUrl = (use: MediaUse): string | null =>
    mediaUrl(platform, video, viewer, playable?.id, 'mp4', use);
  return {
    id,
    status,
    durationSec:
      durationMs === null ? null : Math.max(1, Math.round(durationMs / 1000)),
    sizeBytes,
    received,
    width: playable?.width ?? null,
    height: playable?.height ?? null,
    copyId: playable?.id ?? null,
    playbackUrl: copyUrl('watch'),
    posterUrl: posterUrlOf(platform, video, viewer),
    downloadUrl: copyUrl('download'),
    filmstrip:
      filmstrip && filmstripUrl
        ? {
            url: filmstripUrl,
            frames: filmstrip.frames,
            columns: filmstrip.columns,
          }
        : null,
    checked: video.checkedAt !== null,
    failure: video.failure,
  };
}
