import { LIMITS } from '@voicemail/contract';
import { type Camcorder, VIDEO_BITS_PER_SECOND } from './types';

// Best first. The server copies H.264 and AAC untouched, and converts the rest.
// Chromium takes a plain "video/mp4" to mean VP9, so that comes last.
const FORMATS = [
  'video/mp4;codecs=avc1,mp4a.40.2',
  'video/mp4;codecs=avc1,opus',
  'video/webm;codecs=h264,opus',
  'video/webm;codecs=vp8,opus',
  'video/mp4',
];
const PIECE_MS = 1000;
/** The server trims a clip under 301 s, and refuses a longer one. */
const LONGEST_SENDABLE_MS = LIMITS.clipSeconds * 1000 + 700;

export function bestRecordingFormat(): string | undefined {
  if (typeof MediaRecorder === 'undefined') return undefined;
  return FORMATS.find(format => MediaRecorder.isTypeSupported(format));
}

export function browserCamcorder(
  stream: MediaStream,
  format: string
): Camcorder {
  const options = {
    mimeType: format,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    // An MP4 piece can end only at a key frame, and those are otherwise rare.
    videoKeyFrameIntervalDuration: PIECE_MS,
  };
  return {
    mimeType: format.replace(/;.*/, ''),
    film: (_draftId, keep) => {
      const recorder = new MediaRecorder(stream, options);
      const startedAt = Date.now();
      let stoppedAt: number | undefined;
      let kept = Promise.resolve();

      const stop = (): void => {
        stoppedAt ??= Date.now();
        if (recorder.state !== 'inactive') recorder.stop();
      };
      recorder.ondataavailable = ({ data }) => {
        // A browser has no time limit of its own, and a timer can be late.
        // Leaving out what came after the limit leaves a shorter, valid file.
        const filmedMs = (stoppedAt ?? Date.now()) - startedAt;
        if (filmedMs > LONGEST_SENDABLE_MS) return stop();
        if (data.size === 0) return;
        // After one failed write the rest are skipped: a gap would not play.
        kept = kept.then(() => keep(data));
        kept.catch(stop);
      };
      // The recorder would go on with only the picture, or only the sound.
      for (const track of stream.getTracks()) track.onended = stop;
      // A phone call takes the microphone.
      for (const track of stream.getAudioTracks()) track.onmute = stop;

      const stopped = new Promise(resolve => (recorder.onstop = resolve));
      recorder.start(PIECE_MS);
      return { stop, ended: stopped.then(() => kept) };
    },
  };
}
