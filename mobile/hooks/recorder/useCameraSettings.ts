import {
  CAMERA_SETTINGS,
  type CameraSettings,
} from '../../services/recorder/camera/settings';
import type { CameraProblem } from '../../services/recorder/camera/types';

export type { CameraProblem };

/** How to undo a denied permission. Null for a problem of another kind. */
export function useCameraSettings(
  problem: CameraProblem
): CameraSettings | null {
  const isDenied = problem === 'cameraDenied' || problem === 'microphoneDenied';
  return isDenied ? CAMERA_SETTINGS : null;
}
