import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { StorageOutage } from '../../../platform/errors';
import { findVideo } from '../../records';
import { videos } from '../../tables';
import { clipToConvert } from '../../../../testing/videos/recipes';
import {
  setStage,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';
import { unreliableFfmpeg } from '../../../../testing/videos/unreliableFfmpeg';

const ffmpeg = unreliableFfmpeg();
const stage = setStage({ env: { FFMPEG_PATH: ffmpeg.path } });

afterEach(() => void vi.restoreAllMocks());

/** A video that one more breakdown would fail. */
async function sendOnLastTry(file: Buffer) {
  const upload = await Upload.declare(stage.sender, file);
  await stage.server.platform.db
    .update(videos)
    .set({ breakdowns: 4 })
    .where(eq(videos.id, upload.id));
  await upload.put();
  return upload;
}

describe('a passing fault', () => {
  it('is retried when ffmpeg crashes, even after complaining of the file', async () => {
    ffmpeg.misbehave('libx264', 'echo Invalid data found >&2; kill -s SEGV $$');
    const upload = await Upload.send(stage.sender, await clipToConvert());
    const row = () => findVideo(stage.server.platform.db, upload.id);
    await expect.poll(async () => (await row())?.breakdowns).toBeGreaterThan(0);
    ffmpeg.behave();
    expect((await upload.outcome()).status).toBe('ready');
  });

  it('never uses up the tries when the disk is full, though ffmpeg exits with 0', async () => {
    ffmpeg.misbehave(
      'video.mp4',
      'echo Error writing trailer: No space left on device >&2; exit 0'
    );
    const upload = await sendOnLastTry(stage.clip);
    await expect.poll(() => ffmpeg.victims().length).toBeGreaterThan(1);
    ffmpeg.behave();
    expect((await upload.outcome()).status).toBe('ready');
  });

  it('is waited out when storage goes away between the video and its poster', async () => {
    const { storage } = stage.server.platform;
    const putFile = storage.putFile.bind(storage);
    vi.spyOn(storage, 'putFile')
      .mockImplementationOnce(putFile)
      .mockRejectedValueOnce(new StorageOutage('Storage is away.'));
    const upload = await sendOnLastTry(stage.clip);
    expect((await upload.outcome()).status).toBe('ready');
    await expect
      .poll(await watchFiles(stage.server, upload.id))
      .toEqual(['jpg', 'mp4']);
  });
});

it('gives up on an ffmpeg that keeps crashing, without blaming the file', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  ffmpeg.misbehave('libx264', 'kill -s SEGV $$');
  const upload = await sendOnLastTry(await clipToConvert());
  expect((await upload.outcome()).failure).toEqual({
    code: 'processing_failed',
    message: expect.stringMatching(/Try sending it again/),
  });
});

it('copies a clip while every conversion slot is busy', async () => {
  ffmpeg.holdConversions();
  const file = await clipToConvert();
  const slow = await Promise.all(
    Array.from({ length: 5 }, () => Upload.send(stage.sender, file))
  );
  await expect.poll(() => ffmpeg.victims().length).toBeGreaterThan(1);

  const quick = await Upload.send(stage.sender, stage.clip);
  expect((await quick.outcome()).status).toBe('ready');
  for (const upload of slow)
    expect((await upload.read()).status).toBe('uploading');

  ffmpeg.behave();
  for (const upload of slow)
    expect((await upload.outcome()).status).toBe('ready');
});
