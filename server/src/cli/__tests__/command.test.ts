import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { signIn } from '../../../../testing/scenarios';
import { spawnServer, type SpawnedServer } from '../../../testing';
import { addSampleData, type SampleData } from '../../../testing/addSampleData';
import { runCommand } from '../../../testing/command';
import { expectSampleData } from '../../../testing/expectSampleData';
import { tempFolder } from '../../../testing/temporary';

it.each([
  [['--local'], { FFMPEG_PATH: '/no/ffmpeg' }, 'apt install ffmpeg'],
  [['backup', 'copy'], {}, 'holds no database'],
])('%s with %o fails with advice alone', async (args, env, advice) => {
  const { code, output } = await runCommand(args, {
    DATA_DIR: tempFolder(),
    ...env,
  });
  expect(output).toContain(advice);
  expect(output.trim()).not.toContain('\n');
  expect(code).toBe(1);
});

describe('a running server', () => {
  let server: SpawnedServer;
  let sample: SampleData;
  beforeAll(async () => {
    server = await spawnServer();
    sample = await addSampleData(server.url);
  });
  afterAll(() => server.stop());

  it("takes the operator's plan at once", async () => {
    const args = ['plan', sample.slug, 'tree', '--ends', '2099-01-31'];
    expect(await runCommand(args, server.env)).toEqual({
      code: 0,
      output: `${sample.slug}: Tree Box, active, last day 2099-01-31.\n`,
    });
    const holder = await signIn(server.url, 'business');
    expect(await holder.ok('GET', '/me/company/subscription')).toMatchObject({
      renews: false,
      currentPeriodEnd: '2099-01-31T23:59:59.999Z',
    });
    expect(await runCommand(['plan', 'nobody', 'tree'], server.env)).toEqual({
      code: 1,
      output: 'No company has the link "nobody".\n',
    });
  });

  it('takes commands only from whoever can read its data', async ({ skip }) => {
    skip(Boolean(server.env.DATABASE_URL), 'Commands go to PostgreSQL itself');
    const path = join(server.dataDir, 'control.json');
    expect(statSync(path).mode & 0o077).toBe(0);
    const { port } = JSON.parse(readFileSync(path, 'utf8'));
    const order = { command: 'plan', slug: sample.slug, plan: 'single' };
    const stranger = new ApiClient(`http://127.0.0.1:${port}`);
    expect((await stranger.call('POST', '/', order)).status).toBe(401);
  });

  it('has everything that it acknowledged after kill -9, and its lock is gone', async () => {
    const caller = await signIn(server.url, 'customer');
    await server.restart();
    expect((await caller.call('GET', '/me')).status).toBe(200);
    await expectSampleData(server.url, sample);
  });

  it('shows reports and companies, and suspends, ends a plan and erases', async () => {
    const run = async (...args: string[]) => {
      const { code, output } = await runCommand(args, server.env);
      return `${code}: ${output}`;
    };
    const caller = await signIn(server.url, 'customer');
    const holder = await signIn(server.url, 'business');
    await holder.ok('POST', `/threads/${sample.threadId}/report`, {
      reason: 'Rude \u001b[2J',
    });
    const [reports, companies, ended, refused] = await Promise.all([
      run('reports'),
      run('companies'),
      run('plan', sample.slug, '--end-now'),
      run('erase', caller.user.id),
    ]);
    expect(reports).toMatch(
      RegExp(`^0: .*About: .*${caller.user.id}.*Rude`, 's')
    );
    expect(reports).not.toContain('\u001b');
    expect(companies).toMatch(/ridgeline\S* +Tree Box, .* 0\.\d MB +Ridgeline/);
    expect(ended).toMatch(/^0: .*accepts no messages/);
    expect(await caller.ok('GET', `/companies/${sample.slug}`)).toMatchObject({
      accepting: false,
    });
    expect(refused).toMatch(/^1: Only a suspended account/);

    expect(await run('suspend', caller.user.id)).toMatch(/^0: .* is suspended/);
    expect((await caller.call('GET', '/me')).status).toBe(401);
    expect(await run('erase', caller.user.id)).toMatch(/^0: .* is erased/);
    await expect(signIn(server.url, 'customer')).rejects.toThrow('suspended');
    expect(await run('unsuspend', caller.user.id)).toMatch(/^0: .* no longer/);
    const { user } = await signIn(server.url, 'customer');
    expect(user.id).not.toBe(caller.user.id);
  });

  it('stops cleanly on SIGTERM', async () => {
    expect(await server.kill('SIGTERM')).toBe(0);
  });
});
