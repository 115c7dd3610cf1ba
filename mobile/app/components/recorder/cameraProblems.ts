import type { CameraProblem } from '../../../hooks/recorder/useCameraSettings';
import type { IconName } from '../common/Icon';

export const CAMERA_PROBLEMS: Record<
  CameraProblem,
  { icon: IconName; title: string; hint: string }
> = {
  cameraDenied: {
    icon: 'video-camera',
    title: 'Camera access is off',
    hint: 'The camera is used only on this screen, to record your video.',
  },
  microphoneDenied: {
    icon: 'microphone-slash',
    title: 'Microphone access is off',
    hint: 'The microphone is used only on this screen, so that your video has sound.',
  },
  noCamera: {
    icon: 'video-camera',
    title: 'No camera found',
    hint: 'Connect a camera, or sign in on a phone to record there.',
  },
  noMicrophone: {
    icon: 'microphone-slash',
    title: 'No microphone found',
    hint: 'Connect a microphone, or sign in on a phone to record there.',
  },
  inUse: {
    icon: 'video-camera',
    title: 'The camera is in use',
    hint: 'End your call, or close the other app that is using it. Then try again.',
  },
  insecureOrigin: {
    icon: 'unlock-alt',
    title: 'This page is not secure',
    hint: 'Browsers allow the camera only at an https:// address. Open the secure link, or use the app.',
  },
  oldBrowser: {
    icon: 'globe',
    title: 'This browser can’t record video',
    hint: 'Open this link in an up-to-date Safari, Chrome, Edge or Firefox.',
  },
};
