import {
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '@voicemail/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { generateClip } from '../../../../../../testing/clips';
import { classifyExit, FfmpegFault } from '../errors';
import { prepareForNextClip, readHeader } from '../header';
import { checkFfmpeg, fileSource, runFfmpeg, type Workspace } from '../run';

async function runForever(place: Workspace, onLine?: () => void) {
  await runFfmpeg(place, fileSource(await generateClip()), {
    input: ['-re', '-stream_loop', '-1'],
    output: ['-f', 'framecrc', '-'],
    onLine,
  });
}

async function workspace(changes: Partial<Workspace> = {}): Promise<Workspace> {
  const folder = await mkdtemp(join(tmpdir(), 'ffmpeg-run-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return {
    ffmpegPath: 'ffmpeg',
    ffprobePath: 'ffprobe',
    ffmpegTimeoutSeconds: 60,
    signal: new AbortController().signal,
    folder,
    ...changes,
  };
}

describe('a run of ffmpeg', () => {
  it('is killed at its time limit', async () => {
    const limited = await workspace({ ffmpegTimeoutSeconds: 0.2 });
    await expect(runForever(limited)).rejects.toThrow(FfmpegFault);
  });

  it('is killed when its job is aborted', async () => {
    const job = new AbortController();
    const running = runForever(await workspace({ signal: job.signal }), () =>
      job.abort()
    );
    await expect(running).rejects.toMatchObject({ name: 'AbortError' });
  });

  it.runIf(process.platform === 'linux')(
    'is refused more than 1.5 GB of memory',
    async () => {
      // Each of these frames would take 2 GB.
      const output = [
        '-vf',
        'scale=16000:16000,format=rgba64le',
        '-f',
        'null',
        '-',
      ];
      await expect(
        runFfmpeg(await workspace(), fileSource(await generateClip()), {
          output,
        })
      ).rejects.toMatchObject({ code: 'video_too_large' });
    }
  );

  it('reads parts under a folder with any name', async () => {
    const place = await workspace();
    const folder = join(place.folder, `Renée's "data" | a,b: \\ $HOME`);
    const path = join(folder, 'part');
    await mkdir(folder);
    await copyFile(await generateClip(), path);
    const source = [
      { path, start: 0, end: 100 },
      { path, start: 100, end: (await stat(path)).size },
    ];
    const { picture } = await readHeader(place, source);
    expect(picture.width).toBe(180);
  });
});

it('uses the ffprobe that was started ahead, or another if that one has died', async () => {
  const { folder } = await workspace();
  const [ffprobePath, log] = [join(folder, 'ffprobe'), join(folder, 'log')];
  const script = `#!/bin/sh\necho $$ $PPID >>'${log}'\nexec ffprobe "$@"\n`;
  await writeFile(ffprobePath, script, { mode: 0o755 });
  const place = await workspace({ ffprobePath });
  const source = fileSource(await generateClip());
  const starts = async () => (await readFile(log, 'utf8')).trim().split('\n');

  prepareForNextClip(place);
  prepareForNextClip(place);
  expect((await readHeader(place, source)).picture.width).toBe(180);
  expect(await starts()).toHaveLength(1);

  prepareForNextClip(place);
  await expect.poll(starts).toHaveLength(2);
  const [ffprobe, shell] = (await starts())[1]!.split(' ').map(Number);
  process.kill(ffprobe!, 'SIGKILL');
  await vi.waitFor(
    () => expect(() => process.kill(shell!, 0)).toThrow(),
    30_000
  );
  expect((await readHeader(place, source)).picture.width).toBe(180);
});

it.each([
  [0, '', null],
  [0, 'Invalid data found when processing input', null],
  [1, 'Invalid data found when processing input', Refusal],
  [183, 'moov atom not found', Refusal],
  [139, 'Invalid data found when processing input', FfmpegFault],
  [255, '', FfmpegFault],
  [1, 'Something new', FfmpegFault],
  [1, 'part: Input/output error\nmoov atom not found', FfmpegFault],
  [0, 'Error writing trailer of video.mp4: Invalid argument', FfmpegFault],
  [0, 'Error writing trailer of video.mp4: No space left on device', Error],
  [0, '[h264 @ 0x55d0] get_buffer() failed', Refusal],
  [127, 'ffmpeg: not found', Error],
])('classifies status %d with "%s"', (status, stderr, kind) => {
  expect(classifyExit({ status, stderr })?.constructor ?? null).toBe(kind);
});

it('accepts the installed ffmpeg, and says how to get one that is missing', async () => {
  await expect(checkFfmpeg(await workspace())).resolves.toBeUndefined();
  const missing = await workspace({ ffprobePath: 'no-such-ffprobe' });
  await expect(checkFfmpeg(missing)).rejects.toThrow(
    /no-such-ffprobe.*apt install ffmpeg/
  );
});
