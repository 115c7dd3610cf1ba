import { join } from 'node:path';
import { expect, it } from 'vitest';
import { signIn } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { addSampleData } from '../../../testing/addSampleData';
import { EMBEDDED } from '../../../testing/backing';
import { runCommand, type Env } from '../../../testing/command';
import { expectSampleData } from '../../../testing/expectSampleData';
import { forThisTest, tempFolder } from '../../../testing/temporary';
import { at, clusterForFile } from '../../../testing/soak';

const cluster = clusterForFile();

async function succeed(args: string[], env: Env) {
  const { code, output } = await runCommand(args, env);
  expect(code, output).toBe(0);
  return output;
}

it('moves from the embedded default to PostgreSQL and S3, and back, by backups', async () => {
  const small = await forThisTest(spawnServer({ env: EMBEDDED }));
  const sample = await addSampleData(small.url);
  const holder = await signIn(small.url, 'business');
  const [first, second] = [join(tempFolder(), 'first'), tempFolder()];
  expect(await succeed(['backup', first], small.env)).toContain('5 files');

  const env = { ...(await cluster.freshEnv()), DATA_DIR: tempFolder() };
  await succeed(['restore', first], env);
  const large = await forThisTest(spawnServer({ env }));
  await succeed(['backup', second], env);
  await expectSampleData(large.url, sample);

  const { items } = await holder.ok('GET', '/greetings');
  await at(large, holder).ok('GET', items[0].video.playbackUrl);
  await succeed(['plan', sample.slug, 'single'], env);
  expect(
    await at(large, holder).ok('GET', '/me/company/subscription')
  ).toMatchObject({
    plan: 'single',
    renews: true,
  });

  const dataDir = tempFolder();
  await succeed(['restore', second], { DATA_DIR: dataDir });
  const again = await forThisTest(spawnServer({ dataDir, env: EMBEDDED }));
  await expectSampleData(again.url, sample);
});

it.each([
  ['DATABASE_URL', (env: Env) => `${env.DATABASE_URL}_misspelled`],
  ['S3_BUCKET', () => 'misspelled'],
  ['S3_SECRET_ACCESS_KEY', () => 'misspelled'],
])('will not start with a wrong %s', async (name, spoil) => {
  const env = {
    ...(await cluster.freshEnv()),
    DATA_DIR: tempFolder(),
    PORT: '0',
  };
  const { code, output } = await runCommand(['--local'], {
    ...env,
    [name]: spoil(env),
  });
  expect(output).toContain(name.split('_')[0]);
  expect(code).toBe(1);
});
