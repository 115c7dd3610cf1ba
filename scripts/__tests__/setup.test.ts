import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { makeIfStale } from '../setup/freshness.js';

const SCRIPTS = join(import.meta.dirname, '..');

function makeFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'voicemail-setup-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

function makeBareCheckout() {
  const root = makeFolder();
  cpSync(SCRIPTS, join(root, 'scripts'), { recursive: true });
  writeFileSync(join(root, 'package.json'), '{ "type": "module" }');
  writeFileSync(join(root, 'package-lock.json'), '{}');
  for (const name of ['mobile', 'node_modules']) mkdirSync(join(root, name));
  return root;
}

/** Runs Node on a machine whose only programs are these, which print how they were called. */
function runWith(programs: string[], words: string[]) {
  const PATH = makeFolder();
  for (const name of programs) {
    const script = `#!/bin/sh\necho "ran: ${name} $*" $EXPO_PUBLIC_SERVER_URL\n`;
    writeFileSync(join(PATH, name), script, { mode: 0o755 });
  }
  const { status, stdout, stderr } = spawnSync(process.execPath, words, {
    cwd: join(makeBareCheckout(), 'scripts'),
    env: { PATH, PORT: '9090' },
    encoding: 'utf8',
  });
  return { status, output: stdout + stderr };
}

describe('a missing ffmpeg', () => {
  const install = (programs: string[]) =>
    runWith(programs, [
      '--eval',
      "import('./setup/steps.js').then(steps => steps.installFfmpeg())",
    ]);

  it.each([
    [['apt-get', 'sudo'], /apt-get install -y -qq ffmpeg/],
    [['brew'], /brew install ffmpeg/],
  ])('is announced, then installed, with %s', (programs, command) => {
    const { status, output } = install(programs);
    const [announcement, ...runs] = output.split('ran: ');
    expect(status).toBe(0);
    expect(announcement).toMatch(command);
    expect(runs.at(-1)).toMatch(command);
  });

  it('gets its command printed when nothing can install it', () => {
    expect(install([])).toEqual({
      status: 1,
      output: expect.stringContaining('brew install ffmpeg'),
    });
  });

  it('is not installed twice', () => {
    expect(install(['ffmpeg', 'ffprobe', 'brew']).output).toBe('');
  });
});

it('points the phone’s development build at this machine’s server', () => {
  expect(runWith(['npm', 'npx'], ['phone.js', 'android']).output).toMatch(
    /ran: npm install[^]*ran: npx expo run:android --device http:\/\/[\w.]+:9090/
  );
  expect(runWith(['npx'], ['phone.js']).status).toBe(2);
});

it('builds again only when an input has changed, or the last build failed', () => {
  const folder = makeFolder();
  const [stamp, input] = [join(folder, '.stamp'), join(folder, 'input')];
  let builds = 0;
  const build = () => makeIfStale(stamp, [folder], () => void (builds += 1));
  writeFileSync(input, 'first');
  build();
  build();
  expect(builds).toBe(1);

  writeFileSync(input, 'second');
  expect(() => makeIfStale(stamp, [folder], () => expect.fail())).toThrow();
  writeFileSync(input, 'first');
  build();
  expect(builds).toBe(2);
});
