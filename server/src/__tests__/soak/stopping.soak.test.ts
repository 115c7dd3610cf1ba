import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import { spawnServer } from '../../../testing';
import { connectLive } from '../../../testing/liveClient';
import { forThisTest } from '../../../testing/temporary';
import { clipToConvert } from '../../../testing/videos/recipes';
import {
  isAlive,
  unreliableFfmpeg,
} from '../../../testing/videos/unreliableFfmpeg';
import { openConversation, PATIENTLY } from '../../../testing/soak';

const ffmpeg = unreliableFfmpeg();

async function startConverting(env = {}) {
  const server = await forThisTest(
    spawnServer({ env: { FFMPEG_PATH: ffmpeg.path, ...env } })
  );
  const chat = await openConversation(server.url);
  ffmpeg.holdConversions();
  const converting = await chat.announce(await clipToConvert());
  await converting.put();
  await expect.poll(ffmpeg.victims).not.toEqual([]);
  return { server, chat, converting };
}

it('drains on SIGTERM: uploads finish or keep their bytes, and jobs resume', async () => {
  const { server, chat, converting } = await startConverting();
  const clip = await readFile(await generateClip());
  async function beginUpload() {
    const upload = await chat.announce(clip);
    const put = upload.openPut({
      'content-length': clip.length,
      expect: '100-continue',
    });
    put.flushHeaders();
    await once(put, 'continue');
    put.write(clip.subarray(0, 5000));
    return { upload, put };
  }
  const [prompt, slow] = [await beginUpload(), await beginUpload()];
  await connectLive(chat.holder);
  const spare = connect(server.port, '127.0.0.1').on('error', () => {});
  await once(spare, 'connect');

  const exited = server.kill('SIGTERM');
  await expect
    .poll(() => chat.caller.call('GET', '/health').catch(error => error.code))
    .toBe('ECONNREFUSED');
  const [response] = await once(
    prompt.put.end(clip.subarray(5000)),
    'response'
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
  await expect.poll(() => ffmpeg.victims().some(isAlive)).toBe(false);

  ffmpeg.behave();
  await server.restart();
  expect((await slow.upload.read()).received).toEqual([[0, 5000]]);
  await slow.upload.put(5000);
  await expect
    .poll(async () => (await chat.delivered()).sort(), PATIENTLY)
    .toEqual([converting.id, prompt.upload.id, slow.upload.id].sort());
});

it('ends an ffmpeg that hangs, and tries the video again', async () => {
  const { chat, converting } = await startConverting({
    FFMPEG_TIMEOUT_SECONDS: '8',
  });
  await expect.poll(() => isAlive(ffmpeg.victims()[0]!)).toBe(false);
  expect((await chat.caller.call('GET', '/health')).status).toBe(200);
  ffmpeg.behave();
  await expect.poll(chat.delivered, PATIENTLY).toEqual([converting.id]);
});
