import type { Video } from '@voicemail/contract';
import type { Platform, Viewer } from '../../platform';
import type { MediaExtension } from '../files';
import type { VideoRow } from '../tables';

const HOUR_SECONDS = 3600;
const URL_HOURS = 2;
export const MEDIA_URL_LIFE_MS = URL_HOURS * HOUR_SECONDS * 1000;

export const MEDIA_USES = ['watch', 'download'] as const;

interface MediaGrant {
  use: (typeof MEDIA_USES)[number];
  id: string;
  /** A repair makes new files, so a URL never serves another copy's bytes. */
  fileId: string;
  signInId: string;
  /** In seconds since 1970. */
  expires: number;
  extension: MediaExtension;
}

/** With the signature left out, it is the text that is signed. */
export function mediaPath(grant: MediaGrant, signature = ''): string {
  const { use, id, fileId, signInId, expires, extension } = grant;
  return `/media/${use}/${id}/${fileId}/${signInId}/${expires}/${signature}.${extension}`;
}

/** The same for an hour, counted from when the video became ready, and good for one more. */
function mediaUrl(
  { clock, signer }: Platform,
  { id, lastActiveAt }: Pick<VideoRow, 'id' | 'lastActiveAt'>,
  { signInId }: Viewer,
  fileId: string | undefined,
  extension: MediaExtension,
  use: MediaGrant['use'] = 'watch'
): string | null {
  if (!fileId || !signInId) return null;
  const readyAt = Math.floor(lastActiveAt.getTime() / 1000);
  const hoursOld = (clock.now().getTime() / 1000 - readyAt) / HOUR_SECONDS;
  const expires = readyAt + (Math.floor(hoursOld) + URL_HOURS) * HOUR_SECONDS;
  const grant = { use, id, fileId, signInId, expires, extension };
  return mediaPath(grant, signer.sign(mediaPath(grant)));
}

/** To the nearest second, and at least 1. */
export function durationSecOf({
  durationMs: ms,
}: Pick<VideoRow, 'durationMs'>): number | null {
  return ms === null ? null : Math.max(1, Math.round(ms / 1000));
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
  const { id, status, sizeBytes, received, playable, failure } = video;
  const urlOf = mediaUrl.bind(null, platform, video, viewer);
  const { id: filmstripId, frames, columns } = playable?.filmstrip ?? {};
  const url = urlOf(filmstripId, 'jpg');
  return {
    id,
    status,
    durationSec: durationSecOf(video),
    sizeBytes,
    received,
    width: playable?.width ?? null,
    height: playable?.height ?? null,
    copyId: playable?.id ?? null,
    playbackUrl: urlOf(playable?.id, 'mp4'),
    posterUrl: urlOf(playable?.id, 'jpg'),
    downloadUrl: urlOf(playable?.id, 'mp4', 'download'),
    filmstrip: url && frames && columns ? { url, frames, columns } : null,
    checked: video.checkedAt !== null,
    failure,
  };
}
