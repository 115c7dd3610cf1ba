import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { openBusiness } from '../../../../testing/scenarios';
import { partKey } from '../files';
import { clipToConvert } from '../../../testing/videos/recipes';
import {
  listKeys,
  setStage,
  Upload,
  watchFiles,
} from '../../../testing/videos/support';
import {
  isAlive,
  unreliableFfmpeg,
} from '../../../testing/videos/unreliableFfmpeg';

const ffmpeg = unreliableFfmpeg();
const stage = setStage({ env: { FFMPEG_PATH: ffmpeg.path } });

const statusOf = async ({ owner, path }: Upload) =>
  (await owner.call('GET', path)).status;

describe('canceling', () => {
  it('erases a video and its files, and drops the send that waits for it', async () => {
    const { server, sender, clip } = stage;
    const { company, holder } = await openBusiness(server.url);
    const upload = await Upload.declare(sender, clip);
    const files = await watchFiles(server, upload.id);
    await upload.put(0, 100);
    const send = {
      id: randomUUID(),
      companyId: company.id,
      message: { id: randomUUID(), videoId: upload.id },
    };
    expect((await sender.call('POST', '/threads', send)).status).toBe(202);

    expect((await sender.call('DELETE', upload.path)).status).toBe(204);
    expect(await statusOf(upload)).toBe(404);
    expect((await upload.put()).status).toBe(404);
    await expect.poll(files).toEqual([]);

    await (await Upload.send(sender, clip, { id: upload.id })).outcome();
    expect((await holder.ok('GET', '/threads')).items).toEqual([]);
  });

  it('is refused once the video is sent', async () => {
    const { holder, greetings } = await openBusiness(stage.server.url);
    const { id, playbackUrl } = greetings[0]!.video;
    const reply = await holder.call('DELETE', `/videos/${id}`);
    expect([reply.status, reply.body.code]).toEqual([409, 'already_sent']);
    expect((await holder.call('GET', playbackUrl!)).status).toBe(200);
  });

  it('leaves no file of a part that was still arriving', async () => {
    const upload = await Upload.declare(stage.sender, stage.clip);
    const files = await watchFiles(stage.server, upload.id);
    const put = upload.openPut({ expect: '100-continue' });
    const replied = once(put, 'response');
    await once(put, 'continue');
    put.write(stage.clip.subarray(0, 100));
    await upload.read();
    await stage.sender.ok('DELETE', upload.path);
    put.end(stage.clip.subarray(100));

    expect((await replied)[0].statusCode).toBe(404);
    await expect.poll(files).toEqual([]);
  });

  it('stops a conversion, answers a waiting complete, and leaves no file', async () => {
    ffmpeg.holdConversions();
    const upload = await Upload.send(stage.sender, await clipToConvert());
    const files = await watchFiles(stage.server, upload.id);
    await expect.poll(ffmpeg.victims).toHaveLength(1);
    const completing = stage.sender.call('POST', `${upload.path}/complete`);
    await stage.sender.ok('DELETE', upload.path);

    expect((await completing).status).toBe(404);
    await expect.poll(() => isAlive(ffmpeg.victims()[0]!)).toBe(false);
    await expect.poll(files).toEqual([]);
  });
});

describe('the sweep', () => {
  it('erases what has been idle for 7 days, and nothing else', async () => {
    const { server, sender, clip } = stage;
    const { holder, greetings } = await openBusiness(server.url);
    const idle = await Upload.declare(sender, clip);
    const active = await Upload.declare(sender, clip);
    const neverSent = await Upload.send(sender, clip);
    await Promise.all([
      idle.put(0, 100),
      active.put(0, 100),
      neverSent.outcome(),
    ]);
    const statuses = () => Promise.all([idle, neverSent, active].map(statusOf));
    const idleFiles = await watchFiles(server, idle.id);
    const neverSentFiles = await watchFiles(server, neverSent.id);

    server.clock.advanceDays(6.9);
    await active.put(100, 200);
    await server.runSweeps();
    expect(await statuses()).toEqual([200, 200, 200]);

    server.clock.advanceDays(0.2);
    await server.runSweeps();
    expect(await statuses()).toEqual([404, 404, 200]);
    await expect.poll(idleFiles).toEqual([]);
    await expect.poll(neverSentFiles).toEqual([]);

    await active.put(200);
    expect((await active.outcome()).status).toBe('ready');
    const greeting = await holder.ok(
      'GET',
      `/videos/${greetings[0]!.video.id}`
    );
    expect((await holder.call('GET', greeting.playbackUrl)).status).toBe(200);
  });

  it('removes a part that a crash left without a video', async () => {
    const { storage } = stage.server.platform;
    const key = partKey(randomUUID(), randomUUID());
    await storage.put(key, [stage.clip]);
    await stage.server.runSweeps();
    expect(await listKeys(storage)).not.toContain(key);
  });
});
