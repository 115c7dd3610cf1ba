import { File, Paths } from 'expo-file-system';
import {
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
  getInfoAsync,
  readAsStringAsync,
} from 'expo-file-system/legacy';
import type { ByteRange } from '@voicemail/contract';
import { Platform } from 'react-native';
import { Unreachable } from '../../utils/failures';
import { resolveUrl } from '../../utils/resolveUrl';
import { clipFolder, findVideoFile } from '../clips/clipFiles';
import { ClipUnreadableError } from '../clips/clipTypes';
import { deviceLocks } from '../storage/locks';
import type { PartReply, PartRequest, PartTransport } from './upload';

const READ_BYTES = 1024 * 1024;

/** Android's `readBytes` counts the bytes left in 32 bits, and throws past that. */
const ANDROID_BYTES_LEFT = 2 ** 31;

const NO_ROOM = 'This phone is out of space. Free some up, then try again.';

function removeIfThere(file: File): void {
  if (file.exists) file.delete();
}

async function copyRange(
  video: File,
  [start, end]: ByteRange,
  part: File
): Promise<void> {
  part.create({ overwrite: true });
  if (Platform.OS === 'android' && video.size - start >= ANDROID_BYTES_LEFT) {
    const options = { encoding: 'base64' } as const;
    const range = { position: start, length: end - start };
    const text = await readAsStringAsync(video.uri, { ...options, ...range });
    return part.write(text, options);
  }
  const source = video.open();
  try {
    const destination = part.open();
    try {
      source.offset = start;
      for (let at = start; at < end; at += READ_BYTES) {
        destination.writeBytes(
          source.readBytes(Math.min(READ_BYTES, end - at))
        );
        // Reads block the UI. A timer would yield too, but Android stops
        // timers in the background, and the upload with them.
        await getInfoAsync(part.uri);
      }
    } finally {
      destination.close();
    }
  } finally {
    source.close();
  }
}

/** A file that holds just `range`, since the system uploads only whole files. */
export function preparePart(
  clip: PartRequest['clip'],
  range: ByteRange,
  signal: AbortSignal
): Promise<{ uri: string; remove(): void }> {
  const length = range[1] - range[0];
  // One copy at a time, so that the first part leaves while the rest are made.
  return deviceLocks.request(`parts/${clip.id}`, async () => {
    const video = findVideoFile(clip.id);
    if (video?.size !== clip.sizeBytes) throw new ClipUnreadableError();
    if (signal.aborted) throw new Unreachable();
    if (length === clip.sizeBytes) return { uri: video.uri, remove: () => {} };

    const part = new File(clipFolder(clip.id), `part-${range.join('-')}`);
    // A whole one may be left from before a relaunch, and still in use by iOS.
    if (!part.exists || part.size !== length) {
      const hasRoom = Paths.availableDiskSpace > length;
      await copyRange(video, range, part).catch(() => undefined);
      if (!part.exists || part.size !== length) {
        removeIfThere(part);
        throw hasRoom ? new ClipUnreadableError() : new Unreachable(NO_ROOM);
      }
    }
    return { uri: part.uri, remove: () => removeIfThere(part) };
  });
}

async function uploadFile(uri: string, part: PartRequest): Promise<PartReply> {
  const { signal } = part;
  if (signal.aborted) throw new Unreachable();
  const task = createUploadTask(
    resolveUrl(part.url),
    uri,
    {
      httpMethod: 'PUT',
      uploadType: FileSystemUploadType.BINARY_CONTENT,
      sessionType: FileSystemSessionType.BACKGROUND,
      headers: part.headers,
    },
    ({ totalBytesSent }) => part.onProgress(totalBytesSent)
  );
  const cancel = (): void => void task.cancelAsync().catch(() => undefined);
  signal.addEventListener('abort', cancel);
  const reply = await task.uploadAsync().catch(() => null);
  signal.removeEventListener('abort', cancel);
  if (!reply) throw new Unreachable();
  // Each platform spells a header's name its own way.
  const retryAfter = new Headers(reply.headers).get('retry-after') ?? undefined;
  return { status: reply.status, body: reply.body, retryAfter };
}

export const partTransport: PartTransport = {
  // iOS doubles a delay for each task that is started from the background,
  // so it is handed all of them while the app is still in front.
  partsAtOnce: Platform.OS === 'ios' ? Infinity : 1,
  runsInBackground: Platform.OS === 'ios',
  async put(part) {
    const file = await preparePart(part.clip, part.range, part.signal);
    return uploadFile(file.uri, part).finally(file.remove);
  },
};
