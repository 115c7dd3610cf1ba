import { openSettings } from 'expo-linking';

export interface CameraSettings {
  directions: string;
  open: (() => void) | null;
}

export const CAMERA_SETTINGS: CameraSettings = {
  directions: 'Allow it in Settings, then come back.',
  open: () => void openSettings(),
};
