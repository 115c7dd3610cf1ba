import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import {
  openBusiness,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import { ROOT } from '../../../testing/checkout';
import {
  runCommand,
  startCommand,
  waitForPort,
} from '../../../testing/command';
import { tempFolder } from '../../../testing/temporary';

// The build would otherwise take the test runner's NODE_ENV.
const { NODE_ENV: _, ...env } = process.env;
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: Infinity });

const sources = {
  async tarball() {
    const folder = tempFolder();
    await npm(ROOT, 'pack', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]!);
  },
  'git URL': async () => `git+file://${ROOT}`,
};

it.each(Object.entries(sources))(
  'installed from a %s, serves the app and carries a video',
  async (_name, source) => {
    const home = tempFolder();
    writeFileSync(join(home, 'package.json'), '{}');
    await npm(home, 'install', '--no-audit', '--no-fund', await source());
    const voicemail = [join(home, 'node_modules/.bin/voicemail')];
    expect(await runCommand(['--help'], {}, voicemail)).toEqual({
      code: 0,
      output: expect.stringContaining('voicemail backup'),
    });

    const settings = { DATA_DIR: join(home, 'data'), PORT: '0' };
    const server = startCommand(['--local'], settings, voicemail);
    onTestFinished(() => void server.child.kill('SIGKILL'));
    const url = `http://127.0.0.1:${await waitForPort(server)}`;

    const business = await openBusiness(url);
    const { holder, company } = business;
    const page = await holder.call('GET', `/c/${company.slug}`);
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(String(page.bytes))!;
    expect(
      (await holder.call('GET', script!)).headers['content-type']
    ).toContain('javascript');

    const thread = await startThread(await signIn(url), business);
    const { items } = await holder.ok('GET', `/threads/${thread.id}/messages`);
    const video = await holder.call('GET', items[0].video.playbackUrl);
    expect(video.bytes.subarray(4, 8).toString()).toBe('ftyp');

    server.child.kill('SIGTERM');
    expect(await server.exited).toBe(0);
  },
  1_800_000
);
