import { LIMITS, Refusal } from '@voicemail/contract';
import type { Platform, Viewer } from '../../platform';
import { addDays } from '../../platform/dates';
import type { MediaExtension } from '../files';
import { noSuchVideo } from '../records';
import type { VideoRow } from '../tables';

const HOUR_SECONDS = 3600;
const URL_HOURS = 2;
export const MEDIA_URL_LIFE_MS = URL_HOURS * HOUR_SECONDS * 1000;

export interface Signed {
  /** In seconds since 1970. */
  expires: number;
  signature: string;
}

export const MEDIA_USES = ['watch', 'download'] as const;
export type MediaUse = (typeof MEDIA_USES)[number];

export interface MediaGrant {
  use: MediaUse;
  id: string;
  /** A repair makes new files, so a URL never serves another copy's bytes. */
  fileId: string;
  signInId: string;
  expires: number;
  extension: MediaExtension;
}

const toSeconds = (date: Date): number => Math.floor(date.getTime() / 1000);

function mediaText(grant: MediaGrant): string {
  const { use, id, fileId, signInId, expires, extension } = grant;
  return `${use} ${id} ${fileId} ${signInId} ${expires} ${extension}`;
}

function uploadText({ storageKey }: VideoRow, expires: number): string {
  return `upload ${storageKey} ${expires}`;
}

/** The same for an hour, counted from when the video became ready, and good for one more. */
export function mediaUrl(
  { clock, signer }: Platform,
  video: Pick<VideoRow, 'id' | 'lastActiveAt'>,
  { signInId }: Viewer,
  fileId: string | undefined,
  extension: MediaExtension,
  use: MediaUse = 'watch'
): string | null {
  if (!fileId || !signInId) return null;
  const readyAt = toSeconds(video.lastActiveAt);
  const hoursOld = Math.floor(
    (toSeconds(clock.now()) - readyAt) / HOUR_SECONDS
  );
  const expires = readyAt + (hoursOld + URL_HOURS) * HOUR_SECONDS;
  const { id } = video;
  const signature = signer.sign(
    mediaText({ use, id, fileId, signInId, expires, extension })
  );
  return `/media/${use}/${id}/${fileId}/${signInId}/${expires}/${signature}.${extension}`;
}

/** Gives the seconds that the URL has left, or refuses it. */
export function checkMediaUrl(
  { clock, signer }: Platform,
  grant: MediaGrant & Signed
): number {
  if (!signer.verify(mediaText(grant), grant.signature)) throw noSuchVideo();
  const secondsLeft = grant.expires - toSeconds(clock.now());
  if (secondsLeft <= 0)
    throw new Refusal('forbidden', 'That link has expired.');
  return secondsLeft;
}

/** Lives longer than an idle upload does. */
export function uploadUrl(
  { clock, signer }: Platform,
  video: VideoRow
): string {
  const expires = toSeconds(addDays(clock.now(), 2 * LIMITS.idleUploadDays));
  const signature = signer.sign(uploadText(video, expires));
  return `/videos/${video.id}/content?expires=${expires}&signature=${signature}`;
}

export function allowsUpload(
  { clock, signer }: Platform,
  video: VideoRow,
  { expires = 0, signature = '' }: Partial<Signed>
): boolean {
  return (
    expires > toSeconds(clock.now()) &&
    signer.verify(uploadText(video, expires), signature)
  );
}
