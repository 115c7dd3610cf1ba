import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
} from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { Unreachable } from '../../utils/failures';
import { resolveUrl } from '../../utils/resolveUrl';
import { preparePart } from './partFiles';
import {
  partHeaders,
  type PartReply,
  type PartRequest,
  type PartTransport,
} from './partTypes';

async function uploadFile(uri: string, part: PartRequest): Promise<PartReply> {
  const { signal } = part;
  if (signal.aborted) throw new Unreachable();
  const task = createUploadTask(
    resolveUrl(part.uploadUrl),
    uri,
    {
      httpMethod: 'PUT',
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      sessionType: FileSystemSessionType.BACKGROUND,
      headers: partHeaders(part),
    },
    ({ totalBytesSent }) => part.onProgress(totalBytesSent)
  );
  const cancel = (): void => void task.cancelAsync().catch(() => undefined);
  signal.addEventListener('abort', cancel);
  const reply = await task.uploadAsync().catch(() => null);
  signal.removeEventListener('abort', cancel);
  if (!reply) throw new Unreachable();
  return reply;
}

export const partTransport: PartTransport = {
  // iOS doubles a delay for each task that is started from the background,
  // so it is handed all of them while the app is still in front.
  partsAtOnce: Platform.OS === 'ios' ? Infinity : 1,
  runsInBackground: Platform.OS === 'ios',
  async put(part) {
    const file = await preparePart(part.clip, part.range, part.signal);
    try {
      return await uploadFile(file.uri, part);
    } finally {
      file.remove();
    }
  },
};
