import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { signIn } from '../../../../../testing/scenarios';
import {
  setStage,
  tryDeclare,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';

const stage = setStage({ env: { STALL_TIMEOUT_SECONDS: '3' } });

describe('an upload', () => {
  it('moves from queued through uploading to ready', async () => {
    const { sender, clip } = stage;
    const upload = await Upload.declare(sender, clip, { durationSec: 40 });
    expect(upload.declared).toMatchObject({
      status: 'queued',
      received: [],
      playbackUrl: null,
    });

    expect((await upload.put(100, 200)).body).toMatchObject({
      status: 'uploading',
      received: [[100, 200]],
      posterUrl: null,
    });
    const early = await sender.call('POST', `${upload.path}/complete`);
    expect([early.status, early.body.code]).toEqual([409, 'upload_incomplete']);

    await upload.put();
    const ready = await upload.outcome();
    expect(ready).toMatchObject({
      status: 'ready',
      durationSec: 2,
      received: [[0, clip.length]],
      width: 180,
      height: 320,
      failure: null,
    });
    expect(await upload.outcome()).toEqual(ready);
  });

  it('becomes ready without a call to complete, and its parts are removed', async () => {
    const upload = await Upload.send(stage.sender, stage.clip);
    await expect.poll(async () => (await upload.read()).status).toBe('ready');
    await expect
      .poll(await watchFiles(stage.server, upload.id))
      .toEqual(['jpg', 'mp4']);
  });

  it.each([
    'video/mp4;codecs=avc1,opus',
    'video/quicktime',
    'application/json',
  ])('takes bytes labelled %s', async type => {
    const upload = await Upload.declare(stage.sender, randomBytes(200_000));
    const video = await stage.sender.ok(
      'PUT',
      `${upload.path}/content`,
      upload.bytes,
      { 'content-type': type }
    );
    expect(video.received).toEqual([[0, 200_000]]);
  });

  it('ignores a part that comes after the last missing byte', async () => {
    const upload = await Upload.send(stage.sender, stage.clip);
    const noise = randomBytes(stage.clip.length);
    expect((await upload.put(0, noise.length, noise)).status).toBe(200);
    const played = await upload.played();
    expect((await upload.put(0, noise.length, noise)).body.status).toBe(
      'ready'
    );
    expect((await upload.played()).equals(played)).toBe(true);
  });

  it('accepts the same whole file from several connections at once', async () => {
    const upload = await Upload.declare(stage.sender, stage.clip);
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => upload.put())
    );
    expect(replies.map(reply => reply.status)).toEqual(Array(8).fill(200));
    expect((await upload.outcome()).status).toBe('ready');
    await expect
      .poll(await watchFiles(stage.server, upload.id))
      .toEqual(['jpg', 'mp4']);
  });
});

describe('a part that is cut off', () => {
  it.each([10, 70_000, 3_000_000])(
    'keeps the %d bytes that arrived',
    async arrived => {
      const upload = await Upload.declare(stage.sender, randomBytes(4_000_000));
      const put = upload.openPut({ 'content-length': 4_000_000 });
      put.write(upload.bytes.subarray(0, arrived), () => put.socket!.end());
      await expect
        .poll(async () => (await upload.read()).received)
        .toEqual([[0, arrived]]);
    }
  );

  it('is kept when the sender falls silent, and the rest completes it', async () => {
    const upload = await Upload.declare(stage.sender, stage.clip);
    upload
      .openPut({ 'content-length': stage.clip.length })
      .write(stage.clip.subarray(0, 5000));
    await expect
      .poll(async () => (await upload.read()).received)
      .toEqual([[0, 5000]]);
    await upload.put(5000);
    expect((await upload.outcome()).status).toBe('ready');
  });
});

describe('a part that does not fit', () => {
  it.each([
    ['bytes 90-109/100', 20],
    ['bytes 0-19/200', 20],
    ['bytes 0-19/100', 10],
    ['bytes 19-0/100', 20],
    ['bytes */100', 20],
    ['nonsense', 20],
    [undefined, 101],
  ])('is invalid with the range %s and %d bytes', async (range, length) => {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    const reply = await stage.sender.call(
      'PUT',
      `${upload.path}/content`,
      Buffer.alloc(length),
      range ? { 'content-range': range } : {}
    );
    expect([reply.status, reply.body.code]).toEqual([400, 'invalid']);
    expect((await upload.read()).status).toBe('queued');
  });

  it('is invalid, and not stored, when a body of unstated length runs over', async () => {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    const put = upload.openPut({ 'transfer-encoding': 'chunked' });
    put.write(Buffer.alloc(100));
    put.end(Buffer.alloc(1));
    const [reply] = await once(put, 'response');
    expect(reply.statusCode).toBe(400);
    expect((await upload.read()).received).toEqual([]);
    expect(await (await watchFiles(stage.server, upload.id))()).toEqual([]);
  });
});

describe('who may upload', () => {
  const byte = Buffer.alloc(1);

  it('lets uploadUrl outlive the sign-in, for that video alone', async () => {
    const { sender, stranger } = stage;
    const upload = await Upload.declare(sender, Buffer.alloc(100));
    const other = await Upload.declare(sender, Buffer.alloc(100));
    const { uploadUrl } = upload.declared;
    await sender.ok('DELETE', '/auth/session');

    const statusOf = async (method: string, url: string) =>
      (await stranger.call(method, url, method === 'PUT' ? byte : undefined))
        .status;
    expect(await statusOf('PUT', uploadUrl)).toBe(200);
    expect((await sender.call('PUT', uploadUrl, byte)).status).toBe(200);
    expect(await statusOf('PUT', uploadUrl.replace(upload.id, other.id))).toBe(
      401
    );
    expect(
      await statusOf('PUT', uploadUrl.replace('expires=', 'expires=9'))
    ).toBe(401);
    expect(await statusOf('PUT', `${upload.path}/content`)).toBe(401);
    expect(await statusOf('GET', uploadUrl.replace('/content', ''))).toBe(401);
  });

  it('does not let uploadUrl alone watch the video', async () => {
    const upload = await Upload.send(stage.sender, stage.clip);
    const { playbackUrl } = await upload.outcome();
    const { uploadUrl } = upload.declared;
    expect(await stage.stranger.ok('PUT', uploadUrl, byte)).toMatchObject({
      status: 'ready',
      playbackUrl: null,
      posterUrl: null,
    });
    expect((await upload.put()).body).toMatchObject({ playbackUrl });
  });

  it('gives a fresh uploadUrl, and what has arrived, when declared again', async () => {
    const { server, sender, stranger } = stage;
    const upload = await Upload.declare(sender, Buffer.alloc(100));
    await upload.put(10, 20);
    server.clock.advanceDays(15);
    expect(
      (await stranger.call('PUT', upload.declared.uploadUrl, byte)).status
    ).toBe(401);

    const again = await tryDeclare(sender, 100, {
      id: upload.id.toUpperCase(),
    });
    expect(again.body).toMatchObject({ id: upload.id, received: [[10, 20]] });
    server.clock.advanceDays(7);
    expect(
      (await stranger.call('PUT', again.body.uploadUrl, byte)).status
    ).toBe(200);
  });

  it("hides a video from other accounts, and won't lend them its id", async () => {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    const neighbor = await signIn(stage.server.url);
    const replies = await Promise.all([
      neighbor.call('GET', upload.path),
      neighbor.call('PUT', `${upload.path}/content`, byte),
      neighbor.call('POST', `${upload.path}/complete`),
      neighbor.call('DELETE', upload.path),
    ]);
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404, 404]);
    expect((await tryDeclare(neighbor, 100, { id: upload.id })).body.code).toBe(
      'invalid'
    );
  });

  it('does not let an old uploadUrl reach a new video with the same id', async () => {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    await stage.sender.ok('DELETE', upload.path);
    await Upload.declare(await signIn(stage.server.url), upload.bytes, {
      id: upload.id,
    });
    expect(
      (await stage.stranger.call('PUT', upload.declared.uploadUrl, byte)).status
    ).toBe(401);
  });
});
