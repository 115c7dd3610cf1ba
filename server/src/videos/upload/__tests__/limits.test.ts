import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { LIMITS } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { openBusiness } from '../../../../../testing/scenarios';
import { videos, type VideoRow } from '../../tables';
import {
  setStage,
  tryDeclare,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';

const stage = setStage();

const declareMany = (count: number, sizeBytes: number, owner = stage.sender) =>
  Promise.all(
    Array.from({ length: count }, () => tryDeclare(owner, sizeBytes))
  );

const codesOf = (replies: { body: { code?: string } }[]) =>
  replies.map(reply => reply.body.code ?? 'ok').sort();

describe('declaring a video', () => {
  it.each([
    [{ durationSec: 300.4 }, undefined],
    [{ durationSec: 300.5 }, 'video_too_long'],
    [{ durationSec: 1e12 }, 'video_too_long'],
    [{ durationSec: -1 }, 'invalid'],
    [{ sizeBytes: LIMITS.clipBytes }, undefined],
    [{ sizeBytes: LIMITS.clipBytes + 1 }, 'video_too_large'],
    [{ sizeBytes: 0 }, 'not_a_video'],
    [{ sizeBytes: 1.5 }, 'invalid'],
  ])('with %o gives %s before any byte is sent', async (fields, code) => {
    expect((await tryDeclare(stage.sender, 100, fields)).body.code).toBe(code);
  });

  it('allows 20 unfinished uploads, however they race', async () => {
    const replies = await declareMany(25, 100);
    expect(codesOf(replies)).toEqual([
      ...Array(20).fill('ok'),
      ...Array(5).fill('upload_limit'),
    ]);

    const { id } = replies.find(reply => reply.status === 200)!.body;
    expect((await tryDeclare(stage.sender, 100, { id })).status).toBe(200);
    await stage.sender.ok('DELETE', `/videos/${id}`);
    expect(codesOf(await declareMany(2, 100))).toEqual(['ok', 'upload_limit']);
  });

  it('allows 6 GiB of unfinished uploads, however they race', async () => {
    expect(codesOf(await declareMany(4, LIMITS.clipBytes))).toEqual([
      'ok',
      'ok',
      'upload_limit',
      'upload_limit',
    ]);
  });

  it('allows 20 GiB in a day, canceled or not, and says how long to wait', async () => {
    const { sender, server } = stage;
    for (let count = 0; count < 10; count++) {
      const { id } = (await tryDeclare(sender, 2 * 2 ** 30)).body;
      await tryDeclare(sender, 2 * 2 ** 30, { id });
      await sender.ok('DELETE', `/videos/${id}`);
    }
    const refused = await tryDeclare(sender, 1);
    expect([refused.status, refused.body.code]).toEqual([429, 'daily_limit']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(86_000);
    server.clock.advanceDays(1);
    expect((await tryDeclare(sender, 1)).status).toBe(200);
  });

  it('counts a ready video until it is sent, and never a failed one', async () => {
    const { holder } = await openBusiness(stage.server.url);
    await (await Upload.send(holder, stage.clip)).outcome();
    await (await Upload.send(holder, Buffer.from('not a video'))).outcome();
    expect(codesOf(await declareMany(20, 100, holder))).toEqual([
      ...Array(19).fill('ok'),
      'upload_limit',
    ]);
  });
});

describe('the parts of one upload', () => {
  async function uploadWith(counts: Partial<VideoRow>) {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    await stage.server.platform.db
      .update(videos)
      .set(counts)
      .where(eq(videos.id, upload.id));
    return upload;
  }

  it('stop at 4,096, however they race, and refused ones leave no file', async () => {
    const upload = await uploadWith({ partCount: LIMITS.partsPerUpload - 2 });
    const replies = await Promise.all(
      [0, 2, 4, 6].map(at => upload.put(at, at + 1))
    );
    expect(codesOf(replies)).toEqual([
      'ok',
      'ok',
      'upload_limit',
      'upload_limit',
    ]);
    expect(await (await watchFiles(stage.server, upload.id))()).toEqual([
      'part',
      'part',
    ]);
  });

  it('are not used up by repeats', async () => {
    const upload = await uploadWith({ partCount: LIMITS.partsPerUpload - 2 });
    for (let repeat = 0; repeat < 3; repeat++) await upload.put(0, 10);
    expect((await upload.put(10, 20)).body.received).toEqual([[0, 20]]);
  });

  it('cannot fill the disk by overlapping', async () => {
    const upload = await uploadWith({ partBytes: LIMITS.clipBytes });
    expect((await upload.put(0, 10)).body.code).toBe('upload_limit');
  });

  it('count while they are open, and end with a cancel', async () => {
    const size = 10_000_000;
    const upload = await Upload.declare(stage.sender, Buffer.alloc(size));
    const statuses: number[] = [];
    const puts = Array.from({ length: 100 }, () => {
      const put = upload.openPut({ 'content-length': size });
      put.write(Buffer.alloc(1000));
      return put;
    });
    const replied = puts.map(async put =>
      statuses.push((await once(put, 'response'))[0].statusCode)
    );
    const scratchFiles = async () => {
      const folder = join(stage.server.dataDir, 'scratch');
      const names = await readdir(folder, { recursive: true });
      const found = names.map(name =>
        stat(join(folder, name)).catch(() => null)
      );
      return (await Promise.all(found)).filter(file => file?.size === 1000);
    };
    await expect.poll(() => statuses).toEqual(Array(96).fill(429));
    await expect.poll(scratchFiles).toHaveLength(4);

    await stage.sender.ok('DELETE', upload.path);
    await Promise.all(replied);
    expect(statuses.slice(96)).toEqual(Array(4).fill(404));
    expect(await scratchFiles()).toEqual([]);
    puts.forEach(put => put.destroy());
  });

  it('are read to their end when refused, so that the sender hears why', async () => {
    const upload = await Upload.declare(stage.sender, Buffer.alloc(100));
    const put = request(stage.server.url + upload.declared.uploadUrl, {
      method: 'PUT',
    });
    put.end(Buffer.alloc(30_000_000));
    const [[reply]] = await Promise.all([
      once(put, 'response'),
      once(put, 'finish'),
    ]);
    expect(reply.resume().statusCode).toBe(400);
  });

  it('can lie past 2 GiB', async () => {
    const total = LIMITS.clipBytes;
    const { id } = (await tryDeclare(stage.sender, total)).body;
    const video = await stage.sender.ok(
      'PUT',
      `/videos/${id}/content`,
      Buffer.alloc(10),
      {
        'content-range': `bytes ${total - 10}-${total - 1}/${total}`,
      }
    );
    expect(video.received).toEqual([[total - 10, total]]);
  });
});
