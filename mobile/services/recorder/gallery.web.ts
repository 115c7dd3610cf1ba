import { REFUSALS } from '@voicemail/contract';
import { readClipFacts } from './clipFacts';
import { GalleryFailure, type OutsideClip } from './outsideClip';

/** A browser opens its chooser only just after a tap. */
export const GALLERY_OPENING_DELAY_MS = 0;

// expo-image-picker never answers for a file whose type the browser doesn't know.
function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'video/*', hidden: true });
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

/** Null when the user backs out. `onBusy` marks the start of a long wait. */
export async function pickGalleryClip(
  onBusy: () => void
): Promise<OutsideClip | null> {
  const file = await chooseFile();
  if (!file) return null;
  if (/^(image|audio|text)\/|\/pdf$/.test(file.type)) {
    throw new GalleryFailure(REFUSALS.not_a_video.message);
  }
  onBusy();
  return describeBlob(file);
}

export async function downloadClip(url: string): Promise<OutsideClip> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return describeBlob(await reply.blob());
}
