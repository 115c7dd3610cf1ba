import { existsSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// Jest has no import.meta, and vitest has no __dirname.
function findRoot(folder: string): string {
  if (existsSync(join(folder, 'server/src/cli/main.ts'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run this in the checkout.');
  return findRoot(dirname(folder));
}

export const ROOT = findRoot(process.cwd());

export function makeTempFolder(): string {
  return mkdtempSync(join(tmpdir(), 'voicemail-test-'));
}
