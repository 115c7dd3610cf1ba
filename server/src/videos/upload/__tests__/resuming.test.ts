import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { signIn } from '../../../../../testing/scenarios';
import { setStage, Upload } from '../../../../testing/videos/support';

const SIZE = 4_000_000;

const stage = setStage({ memoryStorage: true });

async function beginPart() {
  const upload = await Upload.declare(stage.sender, Buffer.alloc(SIZE));
  const put = upload.openPut({ 'content-length': SIZE });
  const { storage } = stage.server.platform;
  const store = storage.put;
  let startStoring!: () => void;
  await new Promise<void>(reached => {
    const spy = vi.spyOn(storage, 'put').mockImplementation(async (...part) => {
      spy.mockRestore();
      reached();
      await new Promise<void>(resolve => (startStoring = resolve));
      return store(...part);
    });
    put.flushHeaders();
  });
  const resume = (asker = stage.sender) =>
    asker.call('POST', `${upload.path}/resume`);
  return { put, startStoring, resume };
}

it('ends a part that has gone silent, and answers with what arrived', async () => {
  const { put, startStoring, resume } = await beginPart();
  startStoring();
  await new Promise(written => put.write(Buffer.alloc(5000), written));
  expect((await resume()).body).toMatchObject({
    received: [[0, 5000]],
    uploadUrl: expect.stringContaining('signature='),
  });
});

it("waits for a part that slow storage holds up, and doesn't take that for silence", async () => {
  const { put, startStoring, resume } = await beginPart();
  put.write(Buffer.alloc(3_000_000), () => put.socket!.end());
  const resumed = resume();
  await sleep(2500);
  startStoring();
  expect((await resumed).body.received).toEqual([[0, 3_000_000]]);
});

it("lets nobody else end the sender's part", async () => {
  const { put, startStoring, resume } = await beginPart();
  startStoring();
  expect((await resume(await signIn(stage.server.url))).status).toBe(404);
  const [reply] = await once(put.end(Buffer.alloc(SIZE)), 'response');
  expect(reply.resume().statusCode).toBe(200);
});
