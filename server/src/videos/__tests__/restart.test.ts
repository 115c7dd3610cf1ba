import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { signIn } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { probe } from './inspect';
import { clipToConvert } from './recipes';
import { Upload } from './support';
import { isAlive, unreliableFfmpeg } from './unreliableFfmpeg';

const ffmpeg = unreliableFfmpeg();

it('keeps parts and finishes a conversion after kill -9, which ends ffmpeg too', async () => {
  const server = await spawnServer({ env: { FFMPEG_PATH: ffmpeg.path } });
  onTestFinished(() => server.stop());
  const sender = await signIn(server.url);
  const file = await clipToConvert();
  ffmpeg.holdConversions();
  const converting = await Upload.send(sender, file);
  const halfSent = await Upload.declare(sender, file);
  await halfSent.put(1000);
  await expect.poll(ffmpeg.victims).toHaveLength(1);

  await server.kill();
  await expect.poll(() => isAlive(ffmpeg.victims()[0]!)).toBe(false);
  ffmpeg.behave();
  await server.restart();

  expect((await halfSent.read()).received).toEqual([[1000, file.length]]);
  await halfSent.put(0, 1000);
  for (const upload of [converting, halfSent]) {
    expect((await probe(await upload.played())).codecs).toEqual(['h264']);
  }
  await expect
    .poll(() => readdir(join(server.dataDir, 'scratch/0')))
    .toEqual([]);
});
