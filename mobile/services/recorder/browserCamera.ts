import { LIMITS } from '@voicemail/contract';
import {
  type Camcorder,
  type CameraProblem,
  type Facing,
  VIDEO_BITS_PER_SECOND,
} from './cameraTypes';

// Best first. The server copies H.264 and AAC untouched, and converts the rest.
// avc3 and WebM can change frame size, as when a phone is turned. Chromium's
// avc1 can't be decoded after that, so it is here only for Safari.
// Chromium reads a plain "video/mp4" as VP9, so that comes last.
const FORMATS = [
  'video/mp4;codecs=avc3,mp4a.40.2',
  'video/mp4;codecs=avc3,opus',
  'video/mp4;codecs=avc1,mp4a.40.2',
  'video/webm;codecs=h264,opus',
  'video/webm;codecs=vp8,opus',
  'video/mp4',
];
const CHUNK_MS = 1000;
/** The server trims a clip under 301 s, and refuses a longer one. */
const LONGEST_SENDABLE_MS = LIMITS.clipSeconds * 1000 + 700;
/** At -80 dB, below the hiss of any working microphone in a quiet room. */
const SILENT_PEAK = 0.0001;
const SILENT_FOR_MS = 2000;
const LISTEN_EVERY_MS = 250;

export interface BrowserCamera {
  stream: MediaStream;
  camcorder: Camcorder;
  facesUser: boolean;
  canFlip: boolean;
  hasTorch: boolean;
  setTorch: (on: boolean) => void;
  close: () => void;
}

async function countDevices(kind: MediaDeviceKind): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(device => device.kind === kind).length;
}

async function permissionOf(
  name: 'camera' | 'microphone'
): Promise<PermissionState> {
  // Not every browser knows these two names.
  const permission = await navigator.permissions
    ?.query({ name })
    .catch(() => null);
  return permission?.state ?? 'prompt';
}

async function problemBehind(error: unknown): Promise<CameraProblem> {
  switch ((error as DOMException).name) {
    case 'NotAllowedError':
    case 'SecurityError':
      return (await permissionOf('microphone')) === 'denied' &&
        (await permissionOf('camera')) !== 'denied'
        ? 'microphoneDenied'
        : 'cameraDenied';
    case 'NotFoundError':
      return (await countDevices('videoinput')) ? 'noMicrophone' : 'noCamera';
    default:
      return 'inUse';
  }
}

function requestStream(facing: Facing): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: facing === 'back' ? 'environment' : 'user',
      width: 1280,
      height: 720,
      frameRate: 30,
    },
    // The filters meant for calls would erase the drip or rattle being shown.
    // One channel, where the browser obliges, is quicker for the server to convert.
    audio: {
      noiseSuppression: false,
      echoCancellation: false,
      channelCount: 1,
    },
  });
}

export async function openBrowserCamera(
  facing: Facing,
  onAsking: () => void
): Promise<BrowserCamera | CameraProblem> {
  if (!globalThis.isSecureContext) return 'insecureOrigin';
  const format = bestRecordingFormat();
  if (!format || !navigator.mediaDevices) return 'oldBrowser';
  const states = [
    await permissionOf('camera'),
    await permissionOf('microphone'),
  ];
  if (states.includes('prompt')) onAsking();
  const stream = await requestStream(facing).catch(problemBehind);
  if (typeof stream === 'string') return stream;

  const [lens] = stream.getVideoTracks();
  const facingMode = lens?.getSettings().facingMode;
  const abilities: object = lens?.getCapabilities?.() ?? {};
  return {
    stream,
    camcorder: browserCamcorder(stream, format),
    // A webcam doesn't say which way it faces, and asking can't turn it.
    facesUser: facingMode !== 'environment',
    canFlip: Boolean(facingMode) && (await countDevices('videoinput')) > 1,
    hasTorch: 'torch' in abilities && Boolean(abilities.torch),
    setTorch: torch => {
      const advanced = [{ torch } as MediaTrackConstraintSet];
      lens
        ?.applyConstraints({ ...lens.getConstraints(), advanced })
        .catch(() => {});
    },
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}

/** Listens beside the recording, whose own sound never passes through here. */
function listen(
  stream: MediaStream,
  onSilence: (isSilent: boolean) => void
): { wasSilent: () => boolean; close: () => void } {
  const context = new AudioContext();
  // Its window is longer than the wait between looks, so no sound is missed.
  const analyser = new AnalyserNode(context, { fftSize: 32_768 });
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  let silentMs = 0;
  let wasHeard = false;
  const timer = setInterval(() => {
    // A browser that holds the context back gives zeros, which say nothing.
    if (context.state !== 'running') return;
    analyser.getFloatTimeDomainData(samples);
    const isHeard = samples.some(sample => Math.abs(sample) > SILENT_PEAK);
    if (isHeard && silentMs >= SILENT_FOR_MS) onSilence(false);
    wasHeard ||= isHeard;
    silentMs = isHeard ? 0 : silentMs + LISTEN_EVERY_MS;
    if (silentMs === SILENT_FOR_MS) onSilence(true);
  }, LISTEN_EVERY_MS);
  return {
    wasSilent: () => !wasHeard && silentMs >= SILENT_FOR_MS,
    close: () => {
      clearInterval(timer);
      void context.close();
    },
  };
}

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
    // An MP4 chunk can end only at a key frame, and those are otherwise rare.
    videoKeyFrameIntervalDuration: CHUNK_MS,
  };
  return {
    mimeType: format.replace(/;.*/, ''),
    film: ({ keep, onSilence }) => {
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
      recorder.start(CHUNK_MS);
      const microphone = listen(stream, onSilence);
      return {
        stop,
        ended: stopped.then(microphone.close).then(() => kept),
        wasSilent: microphone.wasSilent,
      };
    },
  };
}
