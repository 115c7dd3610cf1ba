import { bestRecordingFormat, browserCamcorder } from './browserCamcorder';
import type { Camcorder, CameraProblem, Facing } from './types';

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

async function isDenied(name: 'camera' | 'microphone'): Promise<boolean> {
  // Not every browser knows these two names.
  const permission = await navigator.permissions
    .query({ name })
    .catch(() => null);
  return permission?.state === 'denied';
}

async function problemBehind(error: unknown): Promise<CameraProblem> {
  switch ((error as DOMException).name) {
    case 'NotAllowedError':
    case 'SecurityError':
      return (await isDenied('microphone')) && !(await isDenied('camera'))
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
    audio: { noiseSuppression: false, echoCancellation: false },
  });
}

export async function openBrowserCamera(
  facing: Facing
): Promise<BrowserCamera | CameraProblem> {
  if (!globalThis.isSecureContext) return 'insecureOrigin';
  const format = bestRecordingFormat();
  if (!format || !navigator.mediaDevices) return 'oldBrowser';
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
