import { sql, type SQL } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { StorageOutage } from '../../../platform/errors';
import { QUEUES } from '../queues';
import { findVideo } from '../../records';
import { signIn, type Account } from '../../../../../testing/scenarios';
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

async function onWaitingJob({ id }: Upload, statement: SQL) {
  const { db } = stage.server.platform;
  const { storageKey } = (await findVideo(db, id))!;
  const { rows } = await db.execute(
    sql`${statement} where state = 'retry' and data->>'storageKey' = ${storageKey}
      returning retry_count`
  );
  return (rows[0]?.retry_count as number | undefined) ?? -1;
}

/** Ends a failed job's wait, and gives the retries that it has had, or -1. */
const hurry = (upload: Upload) =>
  onWaitingJob(upload, sql`update pgboss.job set start_after = now()`);

describe('a passing fault', () => {
  it('is retried when ffmpeg crashes, even after complaining of the file', async () => {
    ffmpeg.misbehave('libx264', 'echo Invalid data found >&2; kill -s SEGV $$');
    const upload = await Upload.send(stage.sender, await clipToConvert());
    await expect.poll(ffmpeg.victims).not.toEqual([]);
    ffmpeg.behave();
    expect((await upload.outcome()).status).toBe('ready');
  });

  it('uses up no tries when the disk is full, though ffmpeg exits with 0', async () => {
    ffmpeg.misbehave(
      'video.mp4',
      'echo Error writing trailer: No space left on device >&2; exit 0'
    );
    const upload = await Upload.send(stage.sender, stage.clip);
    await expect.poll(() => hurry(upload)).toBeGreaterThan(4);
    ffmpeg.misbehave('video.mp4', 'kill -s SEGV $$');
    const retries = await vi.waitUntil(
      async () => Math.max(0, await hurry(upload)),
      30_000
    );
    await expect.poll(() => hurry(upload)).toBeGreaterThan(retries);
    ffmpeg.behave();
    await hurry(upload);
    expect((await upload.outcome()).status).toBe('ready');
  });

  it('is waited out when storage goes away between the video and its poster', async () => {
    const { storage } = stage.server.platform;
    const putFile = storage.putFile.bind(storage);
    vi.spyOn(storage, 'putFile')
      .mockImplementationOnce(putFile)
      .mockRejectedValueOnce(new StorageOutage('Storage is away.'));
    const upload = await Upload.send(stage.sender, stage.clip);
    expect((await upload.outcome()).status).toBe('ready');
    await expect
      .poll(await watchFiles(stage.server, upload.id))
      .toEqual(['jpg', 'mp4']);
  });
});

it('gives up on an ffmpeg that keeps crashing, without blaming the file', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  ffmpeg.misbehave('libx264', 'kill -s SEGV $$');
  const upload = await Upload.send(stage.sender, await clipToConvert());
  await expect.poll(() => hurry(upload)).toBeGreaterThanOrEqual(3);
  expect((await upload.outcome()).failure).toEqual({
    code: 'processing_failed',
    message: expect.stringMatching(/Try sending it again/),
  });
});

describe('the queues', () => {
  const sendSlowClips = async (sender: Account, count: number) => {
    const file = await clipToConvert();
    const uploads: Upload[] = [];
    while (uploads.length < count)
      uploads.push(await Upload.send(sender, file));
    return uploads;
  };
  const conversionsOf = async ({ user }: Account) =>
    (
      await stage.server.platform.db.execute(
        sql`select state from pgboss.job where name = 'convert-video'
          and data->>'storageKey' in
            (select storage_key::text from videos where owner_user_id = ${user.id})
          order by state`
      )
    ).rows.map(job => job.state);

  /** Gives each conversion slot to an account that has another clip waiting. */
  async function fillEverySlot() {
    ffmpeg.holdConversions();
    const uploads: Upload[] = [];
    for (let slot = 0; slot < QUEUES.convert.slots; slot++) {
      const sender = await signIn(stage.server.url);
      uploads.push(...(await sendSlowClips(sender, 2)));
      await expect
        .poll(() => conversionsOf(sender))
        .toEqual(['created', 'active']);
    }
    await expect.poll(ffmpeg.victims).toHaveLength(QUEUES.convert.slots);
    return uploads;
  }

  async function finish(uploads: Upload[]) {
    ffmpeg.behave();
    for (const upload of uploads) {
      expect((await upload.outcome()).status).toBe('ready');
    }
  }

  it('give no account a second slot, and copy a clip while every conversion slot is busy', async () => {
    const slow = await fillEverySlot();
    const quick = await Upload.send(slow[0]!.owner, stage.clip);
    expect((await quick.outcome()).status).toBe('ready');
    for (const upload of slow) {
      expect((await upload.read()).status).toBe('uploading');
    }
    await finish(slow);
  });

  it("take a newcomer's first clip before anyone's second", async () => {
    const [first, ...slow] = await fillEverySlot();
    const late = await sendSlowClips(stage.sender, 1);
    await expect.poll(() => conversionsOf(stage.sender)).toEqual(['created']);
    await first!.owner.ok('DELETE', first!.path);
    await expect.poll(() => conversionsOf(stage.sender)).toEqual(['active']);
    await finish([...slow, ...late]);
  });
});
