import { REFUSALS } from '@voicemail/contract';
import { readClipFacts } from '../clips/clipFiles';
import type { Facing } from './cameraTypes';
import { DraftFailure } from './drafts';
import type { OutsideClip } from './gallery';

/** A browser opens its chooser only just after a tap. */
export const GALLERY_OPENING_DELAY_MS = 0;

// expo-image-picker never answers for a file whose type the browser doesn't know.
function chooseFile(capture?: Facing): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'video/*', hidden: true });
  if (capture) {
    input.setAttribute('capture', capture === 'back' ? 'environment' : 'user');
  }
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

async function describeBlob(blob: Blob): Promise<OutsideClip> {
  const uri = URL.createObjectURL(blob);
  return {
    ...(await readClipFacts(uri)),
    source: blob,
    mimeType: blob.type || 'video/mp4',
    sizeBytes: blob.size,
    cleanUp: () => URL.revokeObjectURL(uri),
  };
}

/** With `capture`, a phone opens that camera in its own camera app. */
export async function pickGalleryClip(
  onBusy: () => void,
  capture?: Facing
): Promise<OutsideClip | null> {
  const file = await chooseFile(capture);
  if (!file) return null;
  if (/^(image|audio|text)\/|\/pdf$/.test(file.type)) {
    throw new DraftFailure(REFUSALS.not_a_video.message);
  }
  onBusy();
  return describeBlob(file);
}

export async function downloadClip(url: string): Promise<OutsideClip> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return describeBlob(await reply.blob());
}
