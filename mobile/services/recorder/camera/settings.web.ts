import type { CameraSettings } from './settings';

// No page may link to a browser's settings.
export const CAMERA_SETTINGS: CameraSettings = {
  directions:
    'Open the site settings from the icon beside this page’s address, allow the camera and microphone, then try again.',
  open: null,
};
