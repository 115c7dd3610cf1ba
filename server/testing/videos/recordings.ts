import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../checkout';

export interface Recording {
  file: string;
  expect: {
    result: string;
    seconds: number;
    shownAs: [width: number, height: number];
    sound: boolean;
  };
}

/** Other people's recordings from real devices. They lie beside the checkout, if anywhere. */
const FOLDER = join(ROOT, '../shared/clips');

export const hasRecordings = existsSync(FOLDER);

export const RECORDINGS: Recording[] = hasRecordings
  ? JSON.parse(readFileSync(join(FOLDER, 'clips.json'), 'utf8'))
  : [];

export function recordingPath(nameStart: string): string {
  const { file } = RECORDINGS.find(({ file }) => file.startsWith(nameStart))!;
  return join(FOLDER, file);
}

/** Generated files that each stand for a kind of trouble. They lie beside the checkout too. */
const HARD_CLIPS = join(ROOT, '../shared/hard-clips');

export const hasHardClips = existsSync(HARD_CLIPS);

export const HARD_CLIP_NAMES = hasHardClips
  ? readdirSync(HARD_CLIPS).filter(name => name !== 'README.md')
  : [];

export function hardClipPath(name: string): string {
  return join(HARD_CLIPS, name);
}
