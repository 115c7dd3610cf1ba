import { GalleryFailure } from './outsideClip';
import { DraftGoneError } from './draftStore';

/** Why there is no take, in words for the user. */
export class DraftFailure extends Error {
  override name = 'TakeFailure';
}

export const DISK_FULL_WORDS =
  'This device is out of storage. Free up some space, then try again.';

export function describeDraftFailure(error: unknown): string {
  if (
    error instanceof DraftFailure ||
    error instanceof GalleryFailure ||
    error instanceof DraftGoneError
  ) {
    return error.message;
  }
  const { name = '', message = '' } = (error ?? {}) as Partial<Error>;
  return /quota|space|ENOSPC|SQLITE_FULL/i.test(name + message)
    ? DISK_FULL_WORDS
    : `The video could not be saved on this device. ${message}`.trim();
}
