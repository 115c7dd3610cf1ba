import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { signIn } from '../../../../../testing/scenarios';
import { spawnServer, startTestServer } from '../../../../testing';
import { tempFolder } from '../../../../testing/temporary';
import { findVideo } from '../../records';
import { probe } from '../../../../testing/videos/inspect';
import { clipToConvert } from '../../../../testing/videos/recipes';
import { Upload } from '../../../../testing/videos/support';
import {
  isAlive,
  unreliableFfmpeg,
} from '../../../../testing/videos/unreliableFfmpeg';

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

it('stores a part that is cut off by a stop before closing its data', async () => {
  const server = await startTestServer({ dataDir: tempFolder() });
  const { storage } = server.platform;
  const store = storage.put.bind(storage);
  const put = vi.spyOn(storage, 'put').mockImplementation(async (key, body) => {
    const size = await store(key, body);
    // A slow disk, which the stop would otherwise overtake.
    return sleep(1000, size);
  });
  const upload = await Upload.declare(
    await signIn(server.url),
    Buffer.alloc(100)
  );
  const request = upload.openPut({ 'content-length': 100 });
  request.write(Buffer.alloc(40));
  await expect.poll(() => put.mock.calls).toHaveLength(1);
  request.socket!.end();
  await server.stop();

  const restarted = await startTestServer({ dataDir: server.dataDir });
  onTestFinished(() => restarted.stop());
  const video = await findVideo(restarted.platform.db, upload.id);
  expect(video?.received).toEqual([[0, 40]]);
});
