// expo-video-thumbnails: a real frame, as a JPEG in the cache. `time` is in milliseconds.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { Directory, File, pathOf, Paths } from './fileSystem';

export async function getThumbnailAsync(uri: string, { time = 0 } = {}) {
  const folder = new Directory(Paths.cache, 'VideoThumbnails');
  folder.create({ idempotent: true });
  const frame = new File(folder, `${randomUUID()}.jpg`);
  await promisify(execFile)('ffmpeg', [
    ...['-v', 'error', '-ss', String(time / 1000), '-i', pathOf(uri)],
    ...['-frames:v', '1', frame.path],
  ]);
  if (!frame.exists) throw new Error('Could not generate thumbnail');
  return { uri: frame.uri };
}
