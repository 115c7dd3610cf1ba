import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { get, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { LIMITS, type Video } from '@voicemail/contract';
import { expect, it, onTestFinished } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import { signIn, type Account } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { setStage, tryDeclare, Upload } from '../../../testing/videos/support';

const MB = 1_000_000;
const run = promisify(execFile);

/** Five minutes of H.264 that filler data brings to this size. */
async function makeClip(folder: string, megabytes: number): Promise<string> {
  const path = join(folder, `${megabytes}.mp4`);
  const rate = `${Math.ceil((megabytes * 8000) / 295)}k`;
  await run('ffmpeg', [
    ...[
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      'testsrc=s=160x120:r=10',
      '-t',
      '295',
    ],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'],
    ...[
      '-b:v',
      rate,
      '-maxrate',
      rate,
      '-bufsize',
      rate,
      '-x264-params',
      'filler=1',
      path,
    ],
  ]);
  return path;
}

async function sendAndPlay(sender: Account, path: string): Promise<Video> {
  const { size } = await stat(path);
  const { id, uploadUrl } = (await tryDeclare(sender, size)).body;
  const put = request(sender.url + uploadUrl, {
    method: 'PUT',
    headers: { 'content-length': size },
  });
  const [[reply]] = await Promise.all([
    once(put, 'response'),
    pipeline(createReadStream(path), put),
  ]);
  expect(reply.resume().statusCode).toBe(200);
  for (;;) {
    const video = await sender.ok<Video>('POST', `/videos/${id}/complete`);
    if (video.status === 'uploading') continue;
    const [played] = await once(
      get(sender.url + video.playbackUrl),
      'response'
    );
    await once(played.resume(), 'end');
    return video;
  }
}

async function peakMemoryDuring(pid: number, work: Promise<unknown>) {
  let peak = 0;
  let isDone = false;
  const done = work.finally(() => (isDone = true));
  while (!isDone) {
    const { stdout } = await run('ps', ['-o', 'rss=', '-p', String(pid)]);
    peak = Math.max(peak, Number(stdout) * 1024);
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  await done;
  return peak;
}

it('takes 1 GB in about the memory that 100 MB takes', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'large-clips-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [small, large] = [
    await makeClip(folder, 100),
    await makeClip(folder, 1010),
  ];
  expect((await stat(large)).size).toBeGreaterThan(1000 * MB);
  const server = await spawnServer();
  onTestFinished(() => server.stop());
  const sender = await signIn(server.url);

  const usual = await peakMemoryDuring(
    server.pid(),
    sendAndPlay(sender, small)
  );
  const sending = sendAndPlay(sender, large);
  const peak = await peakMemoryDuring(server.pid(), sending);
  expect(await sending).toMatchObject({ status: 'ready', durationSec: 295 });
  expect(peak - usual).toBeLessThan(50 * MB);
});

const stage = setStage();

it('makes the same video from 4,096 parts as from one', async () => {
  const whole = await Upload.send(stage.sender, await generateClip());
  const upload = await Upload.declare(stage.sender, whole.bytes);
  const edge = (part: number) =>
    Math.floor((part * whole.bytes.length) / LIMITS.partsPerUpload);
  const parts = Array.from({ length: LIMITS.partsPerUpload }, (_, part) => part)
    .reverse()
    .values();
  const sendParts = async () => {
    for (const part of parts) {
      expect((await upload.put(edge(part), edge(part + 1))).status).toBe(200);
    }
  };
  await Promise.all([sendParts(), sendParts(), sendParts(), sendParts()]);
  expect((await upload.played()).equals(await whole.played())).toBe(true);
});
