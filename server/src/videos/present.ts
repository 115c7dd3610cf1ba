import type { Video } from '@voicemail/contract';
import type { Platform, Viewer } from '../platform';
import { mediaUrl, type MediaUse } from './playback/signedUrls';
import type { VideoRow } from './tables';

/** To the nearest second, and at least 1. */
export function durationSecOf({
  durationMs,
}: Pick<VideoRow, 'durationMs'>): number | null {
  return durationMs === null
    ? null
    : Math.max(1, Math.round(durationMs / 1000));
}

export function posterUrlOf(
  platform: Platform,
  video: Pick<VideoRow, 'id' | 'playable' | 'lastActiveAt'>,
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
  const { id, status, sizeBytes, received, playable } = video;
  const filmstrip = playable?.filmstrip;
  const filmstripUrl = mediaUrl(platform, video, viewer, filmstrip?.id, 'jpg');
  const copyUrl = (use: MediaUse): string | null =>
    mediaUrl(platform, video, viewer, playable?.id, 'mp4', use);
  return {
    id,
    status,
    durationSec: durationSecOf(video),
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
