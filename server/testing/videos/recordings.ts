import { existsSync, readFileSync } from 'node:fs';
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
