import { LIMITS } from '@voicemail/contract';
import type { CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { DISK_RESERVE_BYTES } from './diskRoom';
import { claimCameraFolder, findStrayFootage } from './strayFootage';
import type { Camcorder, Footage } from './types';

/** iOS can leave a recording's promise unsettled for good. */
export const STOP_TIMEOUT_MS = 8000;
// Android reads the size limit as a 32-bit integer.
const MOST_BYTES = 2 ** 30;

type Recorder = Pick<CameraView, 'recordAsync' | 'stopRecording'>;

export function phoneCamcorder(view: Recorder): Camcorder {
  return {
    mimeType: Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4',
    film: (draftId, keep) => {
      let giveUp: (nothing: undefined) => void;
      let timeout: ReturnType<typeof setTimeout> | undefined;
      const givenUp = new Promise<undefined>(resolve => (giveUp = resolve));

      async function record(): Promise<Footage | null> {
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
        return result?.uri ?? findStrayFootage(draftId);
      }

      return {
        ended: record().then(footage => (footage ? keep(footage) : undefined)),
        stop: () => {
          timeout ??= setTimeout(() => giveUp(undefined), STOP_TIMEOUT_MS);
          view.stopRecording();
        },
      };
    },
  };
}
