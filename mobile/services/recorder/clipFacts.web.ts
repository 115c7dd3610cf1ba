import type { ClipFacts } from './clipFacts';

const THUMBNAIL_SIDE = 240;
/** A hidden tab, or a phone that is saving power, may never load the video. */
const PATIENCE_MS = 5000;

function nextEvent(video: HTMLVideoElement, name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, () => resolve(), { once: true });
    video.addEventListener('error', reject, { once: true });
    setTimeout(reject, PATIENCE_MS);
  });
}

function seek(video: HTMLVideoElement, seconds: number): Promise<void> {
  video.currentTime = seconds;
  return nextEvent(video, 'seeked');
}

function drawFrame(video: HTMLVideoElement): string | null {
  const { videoWidth, videoHeight } = video;
  // A browser that can't decode the picture still plays the sound.
  if (videoWidth === 0) return null;
  const scale = THUMBNAIL_SIDE / Math.min(videoWidth, videoHeight);
  const canvas = document.createElement('canvas');
  canvas.width = videoWidth * scale;
  canvas.height = videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.7);
}

/** Never rejects: a clip can be sent without either fact. */
export async function readClipFacts(uri: string): Promise<ClipFacts> {
  const facts: ClipFacts = { durationSec: null, thumbnailUri: null };
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, src: uri });
  try {
    await nextEvent(video, 'loadedmetadata');
    // A browser's own recording states no length until it is read to the end.
    if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
    const { duration } = video;
    if (duration > 0 && duration < Infinity) facts.durationSec = duration;
    await seek(video, Math.min(0.5, video.duration / 2));
    facts.thumbnailUri = drawFrame(video);
  } catch {
    // The server measures every clip and makes its poster in any case.
  }
  video.removeAttribute('src');
  video.load();
  return facts;
}
