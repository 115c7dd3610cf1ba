import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CLIP_CACHE = join(tmpdir(), 'video-voicemail-clips');

/** Runs ffmpeg with these arguments once, and gives the path of what it wrote. */
export async function generateFile(
  extension: string,
  ffmpegArguments: string[]
): Promise<string> {
  const key = createHash('sha1').update(ffmpegArguments.join('\0'));
  const path = join(CLIP_CACHE, `${key.digest('hex')}.${extension}`);
  if (existsSync(path)) return path;
  await mkdir(CLIP_CACHE, { recursive: true });
  // Test workers run side by side, and none may see half a file.
  const unfinished = join(CLIP_CACHE, `${randomUUID()}.${extension}`);
  await promisify(execFile)('ffmpeg', [
    '-v',
    'error',
    ...ffmpegArguments,
    unfinished,
  ]);
  await rename(unfinished, path);
  return path;
}

export interface ClipOptions {
  seconds?: number;
  width?: number;
  height?: number;
  fps?: number;
}

/** A moving test picture with a tone, in H.264 and AAC as a phone records. */
export function generateClip({
  seconds = 2,
  width = 180,
  height = 320,
  fps = 10,
}: ClipOptions = {}): Promise<string> {
  return generateFile('mp4', [
    ...['-f', 'lavfi', '-i', `testsrc2=s=${width}x${height}:r=${fps}`],
    ...['-f', 'lavfi', '-i', 'sine=f=440:r=22050'],
    ...['-t', String(seconds), '-c:v', 'libx264', '-preset', 'ultrafast'],
    ...['-crf', '30', '-pix_fmt', 'yuv420p', '-c:a', 'aac', '-b:a', '24k'],
  ]);
}
