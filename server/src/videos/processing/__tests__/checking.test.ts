import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { openBusiness, startThread } from '../../../../../testing/scenarios';
import { connectLive } from '../../../../testing/liveClient';
import { tempFolder } from '../../../../testing/temporary';
import {
  decodingErrors,
  frameColors,
  probe,
  trackHash,
  turnedClockwise,
  withDamagedPacket,
} from '../../../../testing/videos/inspect';
import {
  cook,
  H264,
  picture,
  TONE,
  WITH_LOCATION,
} from '../../../../testing/videos/recipes';
import {
  setStage,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';
import { unreliableFfmpeg } from '../../../../testing/videos/unreliableFfmpeg';
import { filesOf, mediaKey } from '../../files';
import { findVideo } from '../../records';
import { videos } from '../../tables';

const HOUR_MS = 3_600_000;
const ffmpeg = unreliableFfmpeg();
const stage = setStage({ env: { FFMPEG_PATH: ffmpeg.path } });

afterEach(() => void vi.restoreAllMocks());

const rowOf = async (id: string) =>
  (await findVideo(stage.server.platform.db, id))!;
const statusOf = async (url: string | null) =>
  (await stage.stranger.call('GET', url!)).status;
const withDamagedSound = async (options = '') =>
  withDamagedPacket(
    await cook('mp4', `${picture()} ${TONE} -t 2 ${H264} ${options}`.trim()),
    'a',
    0.5,
    0
  );

describe('the check', () => {
  it('delays no delivery, and lets the original go only once the copy has passed', async () => {
    ffmpeg.holdChecks();
    const upload = await Upload.send(stage.sender, stage.clip);
    const files = await watchFiles(stage.server, upload.id);
    const delivered = await upload.outcome();
    await expect.poll(ffmpeg.victims).not.toEqual([]);
    await stage.server.runSweeps();
    expect(await upload.read()).toMatchObject({
      status: 'ready',
      checked: false,
    });
    expect(await files()).toEqual(['part', 'jpg', 'mp4']);

    ffmpeg.behave();
    expect(await upload.checked()).toEqual({ ...delivered, checked: true });
    await expect.poll(files).toEqual(['jpg', 'mp4']);
    const played = await upload.download(delivered.playbackUrl);
    expect(filesOf(await rowOf(upload.id))[0]!.sha256).toBe(
      createHash('sha256').update(played).digest('hex')
    );
  });

  it('runs again after a crash, which is no reason to repair', async () => {
    ffmpeg.misbehave('-xerror', 'kill -s KILL $$');
    const upload = await Upload.send(stage.sender, stage.clip);
    const { copyId } = await upload.outcome();
    await expect.poll(ffmpeg.victims).not.toEqual([]);
    ffmpeg.behave();
    expect((await upload.checked()).copyId).toBe(copyId);
  });

  it('repairs a copy that decodes but is shorter than the original', async () => {
    ffmpeg.rewrite('-tag:v', '-t 1');
    const upload = await Upload.send(stage.sender, stage.clip);
    const { playbackUrl } = await upload.checked();
    const { seconds } = await probe(await upload.download(playbackUrl));
    expect(stage.server.logs()).toMatch(/The picture lasts/);
    expect(seconds).toBeCloseTo(2, 1);
  });

  it('serves the best copy, keeps the original and logs it, when none passes', async () => {
    const logged = vi.spyOn(console, 'error').mockReturnValue();
    ffmpeg.rewrite('libx264', '-bsf:a noise=amount=20');
    const upload = await Upload.send(stage.sender, await withDamagedSound());
    const { playbackUrl } = await upload.checked();
    expect(String(logged.mock.calls)).toMatch(/No clean copy/);

    await stage.server.runSweeps();
    expect(await statusOf(playbackUrl)).toBe(200);
    const files = await watchFiles(stage.server, upload.id);
    expect(await files()).toEqual(['part', 'jpg', 'mp4']);
    await stage.sender.ok('DELETE', upload.path);
    await expect.poll(files).toEqual([]);
  });
});

it.each([
  ['a copied', H264],
  ['a converted', '-c:v libvpx'],
])(
  'never delivers sound that we encoded badly beside %s picture',
  async (_name, codec) => {
    ffmpeg.rewrite('aac_coder?fast', '-bsf:a noise=amount=20');
    const upload = await Upload.send(
      stage.sender,
      await cook('mkv', `${picture()} ${TONE} -t 2 ${codec} -c:a libopus`)
    );
    const { copyId } = await upload.outcome();
    expect(ffmpeg.victims()).toHaveLength(1);
    expect(await decodingErrors(await upload.played())).toBe('');
    expect((await upload.checked()).copyId).toBe(copyId);
  }
);

it('swaps a repair in under new URLs, tells both parties, and keeps the old file until its URLs expire', async () => {
  const { server, sender } = stage;
  const business = await openBusiness(server.url);
  const clipPath = join(tempFolder(), 'damaged.mp4');
  await writeFile(clipPath, await withDamagedSound());
  ffmpeg.holdChecks();
  const { id: threadId } = await startThread(sender, business, { clipPath });
  const read = async () =>
    (await business.holder.ok('GET', `/threads/${threadId}/messages`)).items[0]
      .video;
  const fetch = async (url: string) =>
    (await stage.stranger.call('GET', url)).bytes;
  const before = await read();
  const oldBytes = await fetch(before.playbackUrl);
  expect(await decodingErrors(oldBytes)).not.toBe('');
  const parties = await Promise.all(
    [sender, business.holder].map(party => connectLive(party))
  );

  ffmpeg.behave();
  await expect.poll(async () => (await read()).checked).toBe(true);
  for (const { events } of parties) {
    await expect
      .poll(() => events)
      .toContainEqual({ type: 'thread', threadId });
  }
  const after = await read();
  expect(after.copyId).not.toBe(before.copyId);
  expect(await decodingErrors(await fetch(after.playbackUrl))).toBe('');

  const files = await watchFiles(server, before.id);
  server.clock.advance(1.9 * HOUR_MS);
  await server.runSweeps();
  expect((await fetch(before.playbackUrl)).equals(oldBytes)).toBe(true);
  server.clock.advance(0.2 * HOUR_MS);
  await server.runSweeps();
  await expect.poll(files).toEqual(['jpg', 'mp4']);
  expect(await statusOf(before.playbackUrl)).toBe(403);
  expect(await statusOf((await read()).playbackUrl)).toBe(200);
});

describe('a copy that the first release stored', () => {
  /** As that release left it: unchecked, with no original, no lengths and no job. */
  async function storeAsBefore(file: Buffer) {
    const { db, storage } = stage.server.platform;
    const upload = await Upload.send(stage.sender, stage.clip);
    await upload.checked();
    const { storageKey, playable } = await rowOf(upload.id);
    const { id, width, height, posterBytes } = playable!;
    const finished = sql`delete from pgboss.job
      where id = ${storageKey} and state = 'completed' returning id`;
    await expect
      .poll(async () => (await db.execute(finished)).rows)
      .toHaveLength(1);
    await storage.put(mediaKey(storageKey, id, 'mp4'), [file]);
    await db
      .update(videos)
      .set({
        checkedAt: null,
        playable: { id, width, height, posterBytes, videoBytes: file.length },
      })
      .where(eq(videos.id, upload.id));
    await stage.server.runSweeps();
    return upload.download((await upload.checked()).playbackUrl);
  }

  it('loses its user data, and none of its quality', async () => {
    const file = await cook(
      'mp4',
      `${picture()} -t 2 ${H264} ${WITH_LOCATION}`
    );
    const played = await storeAsBefore(file);
    expect([file.includes('GPS30'), played.includes('GPS30')]).toEqual([
      true,
      false,
    ]);
    expect(await trackHash(played, 'v')).toBe(await trackHash(file, 'v'));
  });

  it('is repaired from itself', async () => {
    const played = await storeAsBefore(await withDamagedSound(WITH_LOCATION));
    expect(await decodingErrors(played)).toBe('');
    expect(played.includes('GPS30')).toBe(false);
    expect((await probe(played)).seconds).toBeCloseTo(2, 0);
  });
});

describe('the filmstrip', () => {
  it('shows twelve evenly spaced frames upright, and goes with its video', async () => {
    // Each two seconds are one step lighter, and only their middle is not black.
    const steps =
      "color=s=64x48:r=5,geq=lum='16+between(mod(T,2),0.5,1.5)*18*(1+floor(T/2))':cb=128:cr=128";
    const file = await cook('mp4', `-f lavfi -i ${steps} -t 24 ${H264}`);
    const upload = await Upload.send(stage.sender, turnedClockwise(file, 90));
    const { filmstrip } = await upload.checked();
    expect(filmstrip).toMatchObject({ frames: 12, columns: 4 });

    const grid = await upload.download(filmstrip!.url);
    expect((await probe(grid)).picture).toMatchObject({
      codec_name: 'mjpeg',
      width: 4 * 180,
      height: 3 * 240,
    });
    const [cells] = await frameColors(grid, 12);
    const stepOf = (frame: number) =>
      Math.round(cells![(frame >> 2) * 48 + 12 + (frame % 4) * 3 + 1]![0] / 21);
    const frames = [...Array(12).keys()];
    expect(frames.map(stepOf)).toEqual(frames.map(frame => frame + 1));

    const files = await watchFiles(stage.server, upload.id);
    await stage.sender.ok('DELETE', upload.path);
    expect(await statusOf(filmstrip!.url)).toBe(404);
    await expect.poll(files).toEqual([]);
  });

  it('is not made for a short clip', async () => {
    const upload = await Upload.send(stage.sender, stage.clip);
    expect((await upload.checked()).filmstrip).toBeNull();
  });
});
