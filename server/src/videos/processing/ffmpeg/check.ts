import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { OperatorError } from '../../../platform/errors';
import type { FfmpegSettings } from './run';

const OLDEST = { major: 5, minor: 1 };

function needsFfmpeg(problem: string): OperatorError {
  return new OperatorError(
    `${problem} Videos need ffmpeg ${OLDEST.major}.${OLDEST.minor} or later, with libx264. ` +
      'Install it with "sudo apt install ffmpeg" or "brew install ffmpeg", ' +
      'or set FFMPEG_PATH and FFPROBE_PATH.'
  );
}

async function askVersion(program: string): Promise<string> {
  try {
    return (await promisify(execFile)(program, ['-version'])).stdout;
  } catch {
    throw needsFfmpeg(`"${program}" could not be run.`);
  }
}

/** Throws an OperatorError that says how to get a suitable ffmpeg. */
export async function checkFfmpeg(settings: FfmpegSettings): Promise<void> {
  const [about] = await Promise.all([
    askVersion(settings.ffmpegPath),
    askVersion(settings.ffprobePath),
  ]);
  // A build from a commit has no release number, and passes.
  const [, major, minor] = /^\S+ version n?(\d+)\.(\d+)/.exec(about) ?? [];
  if ((Number(major) - OLDEST.major || Number(minor) - OLDEST.minor) < 0) {
    throw needsFfmpeg(`This ffmpeg is version ${major}.${minor}.`);
  }
  if (!about.includes('--enable-libx264')) {
    throw needsFfmpeg('This ffmpeg was built without libx264.');
  }
}
