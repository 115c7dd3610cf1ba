import { LIMITS } from '@voicemail/contract';
import { Camera, type CameraView, type PermissionResponse } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  type Camcorder,
  type CameraProblem,
  DISK_RESERVE_BYTES,
} from './cameraTypes';
import {
  claimCameraFolder,
  findStrayClip,
  releaseCameraFolder,
} from './strayClip';

/** iOS can leave a recording's promise unsettled for good. */
export const STOP_TIMEOUT_MS = 8000;
// Android reads the size limit as a 32-bit integer.
const MOST_BYTES = 2 ** 30;

type Recorder = Pick<CameraView, 'recordAsync' | 'stopRecording'>;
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

export function phoneCamcorder(view: Recorder): Camcorder {
  return {
    mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
    film: ({ draftId, keep }) => {
      let giveUp: (nothing: undefined) => void;
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const givenUp = new Promise<undefined>(resolve => (giveUp = resolve));

      async function record(): Promise<string | null> {
        claimCameraFolder(draftId);
        const recording = view.recordAsync({
          maxDuration: LIMITS.clipSeconds,
          // Ends with a whole file while there is still room to send it.
          maxFileSize: Math.min(
            MOST_BYTES,
            Paths.availableDiskSpace - DISK_RESERVE_BYTES
          ),
          // Without a codec, iOS records HEVC and ignores the bit rate.
          codec: 'avc1',
        });
        const result = await Promise.race([recording, givenUp]).catch(
          () => undefined
        );
        clearTimeout(timeout);
        // A call or a lost camera can reject, and still leave a playable file.
        return result?.uri ?? findStrayClip(draftId);
      }

      return {
        ended: record()
          .then(uri => (uri ? keep(uri) : undefined))
          .finally(() => releaseCameraFolder(draftId)),
        // expo-camera reports no sound level, and shares the microphone with no meter.
        wasSilent: () => false,
        stop: () => {
          timeout ??= setTimeout(() => giveUp(undefined), STOP_TIMEOUT_MS);
          view.stopRecording();
        },
      };
    },
  };
}
