import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { ROOT } from '../../testing/checkout';
import { tempFolder } from '../../testing/temporary';
import { SETTING_NAMES } from '../platform/settings';

const guide = readFileSync(join(ROOT, 'docs/operating.md'), 'utf8');
const analyze = (...args: string[]) =>
  spawnSync('systemd-analyze', args, { encoding: 'utf8' });

it('names every setting', () => {
  expect(SETTING_NAMES.filter(name => !guide.includes(name))).toEqual([]);
});

it.runIf(analyze('--version').status === 0)(
  'has a unit that systemd accepts',
  () => {
    const path = join(tempFolder(), 'voicemail.service');
    writeFileSync(path, /```ini\n(.*?)```/s.exec(guide)![1]!);
    const { status, stderr } = analyze('verify', path);
    expect(stderr).not.toContain('voicemail.service');
    expect(status).toBe(0);
  }
);
