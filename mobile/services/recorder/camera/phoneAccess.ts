import { Camera, type PermissionResponse } from 'expo-camera';
import type { CameraProblem } from './types';

type Permission = () => Promise<PermissionResponse>;

async function obtain(
  read: Permission,
  request: Permission,
  askAgain: boolean
): Promise<boolean> {
  const { granted, status, canAskAgain } = await read();
  if (granted) return true;
  const shouldAsk = status === 'undetermined' || (askAgain && canAskAgain);
  return shouldAsk && (await request()).granted;
}

/**
 * Both are needed before the preview mounts: without the microphone Android
 * refuses to record, and iOS records in silence. Android's prompt itself counts
 * as leaving the app, so a check made on return must not ask again.
 */
export async function obtainCameraAccess({
  askAgain,
}: {
  askAgain: boolean;
}): Promise<CameraProblem | null> {
  const hasCamera = await obtain(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
    askAgain
  );
  if (!hasCamera) return 'cameraDenied';
  const hasMicrophone = await obtain(
    Camera.getMicrophonePermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
    askAgain
  );
  return hasMicrophone ? null : 'microphoneDenied';
}
