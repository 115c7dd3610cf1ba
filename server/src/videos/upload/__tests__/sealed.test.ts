import {
  createCipheriv,
  createHash,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { CHECKSUM_BLOCK_BYTES, LIMITS } from '@voicemail/contract';
import { describe, expect, it } from 'vitest';
import {
  setStage,
  tryDeclare,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';
import { findVideo } from '../../records';

const stage = setStage();

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest();

/** A client written from the API's description alone, with none of the app's code. */
async function startSealed(clip = stage.clip) {
  const { sender } = stage;
  const id = randomUUID();
  const key = randomBytes(32);
  const sealed = createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(
    clip
  );
  const blocks = Array.from(
    { length: Math.ceil(clip.length / CHECKSUM_BLOCK_BYTES) },
    (_, index) =>
      sha256(
        clip
          .subarray(index * CHECKSUM_BLOCK_BYTES)
          .subarray(0, CHECKSUM_BLOCK_BYTES)
      )
  );
  const seal = {
    key: key.toString('hex'),
    checksum: sha256(Buffer.concat(blocks)).toString('hex'),
  };
  const declared = await sender.ok('POST', '/videos', { id, sealed: true });
  const path = `/videos/${id}`;
  return {
    id,
    seal,
    declared,
    put: (start = 0, end = clip.length) =>
      sender.call('PUT', `${path}/content`, sealed.subarray(start, end), {
        'content-range': `bytes ${start}-${end - 1}/*`,
      }),
    handOver: (changes?: object) =>
      tryDeclare(sender, clip.length, { id, seal, ...changes }),
    status: async () => (await sender.call('GET', path)).status,
    complete: () => sender.call('POST', `${path}/complete`),
    async outcome() {
      await expect
        .poll(async () => (await sender.ok('GET', path)).status)
        .toBeOneOf(['ready', 'failed']);
      return sender.ok('GET', path);
    },
  };
}

describe('a sealed upload', () => {
  it('is not processed until its key comes, which goes with the original', async () => {
    const upload = await startSealed();
    expect(upload.declared).toMatchObject({ isKeyless: true, sizeBytes: 0 });
    await upload.put(1001);
    expect((await upload.put(0, 1003)).body.received).toEqual([
      [0, stage.clip.length],
    ]);
    expect((await upload.complete()).body.code).toBe('upload_incomplete');

    expect((await upload.handOver()).body).toMatchObject({ isKeyless: false });
    expect(await upload.outcome()).toMatchObject({
      status: 'ready',
      durationSec: 2,
    });
    const { platform, logs } = stage.server;
    await expect
      .poll(() => findVideo(platform.db, upload.id))
      .toMatchObject({ seal: null, checkedAt: expect.any(Date) });
    expect(logs()).not.toContain(upload.seal.key);
  });

  it.each([0, 1, 2.5])(
    'takes its last bytes after the key, at %d blocks of padding',
    async blocks => {
      const padding = Buffer.alloc(
        Math.max(8, blocks * CHECKSUM_BLOCK_BYTES - stage.clip.length)
      );
      padding.writeUInt32BE(padding.length);
      padding.write('free', 4);
      const upload = await startSealed(Buffer.concat([stage.clip, padding]));
      await upload.put(0, 777);
      await upload.handOver();
      await upload.put(777);
      expect((await upload.outcome()).status).toBe('ready');
    }
  );

  it.each(['key', 'checksum'])(
    'fails with the wrong %s, and keeps nothing',
    async field => {
      const upload = await startSealed();
      const files = await watchFiles(stage.server, upload.id);
      await upload.put();
      await upload.handOver({
        seal: { ...upload.seal, [field]: '0'.repeat(64) },
      });
      expect((await upload.outcome()).failure).toMatchObject({
        code: 'processing_failed',
        message: expect.stringContaining('checksum'),
      });
      await expect.poll(files).toEqual([]);
      expect(
        await findVideo(stage.server.platform.db, upload.id)
      ).toMatchObject({ seal: null });
    }
  );

  it.each([
    [{ seal: undefined }, 'invalid'],
    [{ seal: { key: 'short', checksum: '' } }, 'invalid'],
    [{ sizeBytes: undefined }, 'invalid'],
    [{ sizeBytes: 99 }, 'processing_failed'],
    [{ durationSec: 301 }, 'video_too_long'],
  ])('refuses a hand-over with %o as %s', async (changes, code) => {
    const upload = await startSealed();
    await upload.put(0, 100);
    expect((await upload.handOver(changes)).body.code).toBe(code);
    expect((await upload.handOver()).status).toBe(200);
  });

  it('is not brought back by a key that comes after it was erased', async () => {
    const upload = await startSealed();
    await stage.sender.ok('DELETE', `/videos/${upload.id}`);
    expect((await upload.handOver()).body.code).toBe('not_found');
    expect(
      await findVideo(stage.server.platform.db, upload.id)
    ).toBeUndefined();
  });

  it('cannot grow past the largest clip', async () => {
    const { id } = await startSealed();
    const reply = await stage.sender.call(
      'PUT',
      `/videos/${id}/content`,
      Buffer.alloc(1),
      {
        'content-range': `bytes ${LIMITS.clipBytes}-${LIMITS.clipBytes}/*`,
      }
    );
    expect(reply.body.code).toBe('video_too_large');
  });
});

describe('an upload with no key', () => {
  it('gives way at the limit on their number, oldest first, and nothing else does', async () => {
    const keyed = await startSealed();
    await keyed.handOver();
    const [oldest, newer] = [await startSealed(), await startSealed()];
    for (let count = 3; count < LIMITS.unfinishedUploads; count++) {
      await Upload.declare(stage.sender, stage.clip);
    }
    const statuses = () =>
      Promise.all([keyed, oldest, newer].map(one => one.status()));
    await Upload.declare(stage.sender, stage.clip);
    expect(await statuses()).toEqual([200, 404, 200]);
    await Upload.declare(stage.sender, stage.clip);
    expect((await tryDeclare(stage.sender, 100)).body.code).toBe(
      'upload_limit'
    );
    expect(await statuses()).toEqual([200, 404, 404]);
  });

  it('counts by the bytes that it holds, and gives way at that limit', async () => {
    const first = await startSealed();
    await first.put(0, 100);
    await tryDeclare(stage.sender, LIMITS.clipBytes);
    await tryDeclare(stage.sender, LIMITS.clipBytes - 100);
    expect(await first.status()).toBe(200);
    expect((await first.put(100, 101)).body.code).toBe('upload_limit');
    expect((await tryDeclare(stage.sender, 1)).status).toBe(200);
    expect(await first.status()).toBe(404);
  });

  it('is erased after a day of idleness', async () => {
    const { server } = stage;
    const [keyless, keyed] = [await startSealed(), await startSealed()];
    await Promise.all([keyless.put(0, 100), keyed.handOver()]);
    const files = await watchFiles(server, keyless.id);
    server.clock.advanceDays(0.9);
    await server.runSweeps();
    expect(await keyless.status()).toBe(200);
    server.clock.advanceDays(0.2);
    await server.runSweeps();
    expect([await keyless.status(), await keyed.status()]).toEqual([404, 200]);
    await expect.poll(files).toEqual([]);
  });
});
