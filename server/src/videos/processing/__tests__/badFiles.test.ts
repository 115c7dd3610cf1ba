import { createHash } from 'node:crypto';
import { expect, it } from 'vitest';
import { generateClip, generateFile } from '../../../../../testing/clips';
import { cook, H264, picture, TONE } from '../../../../testing/videos/recipes';
import {
  setStage,
  Upload,
  watchFiles,
} from '../../../../testing/videos/support';

const stage = setStage();

const noise = (outputLength: number) =>
  createHash('shake128', { outputLength }).digest();

async function withNoiseForFrames(codec: string) {
  const file = await cook(
    'mp4',
    `${picture()} -t 1 ${codec} -movflags +faststart`
  );
  const frames = file.indexOf('mdat') + 4;
  return Buffer.concat([file.subarray(0, frames), noise(file.length - frames)]);
}

const DAMAGED = /damaged, or is not an MP4/;

it.each<[string, RegExp, () => Promise<Buffer>]>([
  ['random bytes', DAMAGED, async () => noise(50_000)],
  [
    'an MP4 that lost its index',
    DAMAGED,
    async () => stage.clip.subarray(0, 5000),
  ],
  ['noise in place of H.264', DAMAGED, () => withNoiseForFrames(H264)],
  [
    'noise in place of frames to convert',
    DAMAGED,
    () => withNoiseForFrames('-c:v mpeg4'),
  ],
  ['a JPEG', DAMAGED, () => cook('jpg', `${picture()} -frames:v 1`)],
  [
    'a video in another container',
    DAMAGED,
    () => cook('flv', `${picture()} -t 1 ${H264}`),
  ],
  [
    'a playlist that names a file on the server',
    DAMAGED,
    async () =>
      Buffer.from(
        `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${await generateClip()}\n#EXT-X-ENDLIST\n`
      ),
  ],
  [
    'a script that names a file on the server',
    DAMAGED,
    async () =>
      Buffer.from(`ffconcat version 1.0\nfile '${await generateClip()}'\n`),
  ],
  [
    'a HEIC photo',
    /photo/,
    () => cook('mp4', `${picture()} -frames:v 1 ${H264} -brand heic`),
  ],
  [
    'sound in an absurd number of packets',
    DAMAGED,
    () =>
      cook(
        'mkv',
        `${picture()} -f lavfi -i anullsrc=r=48000:cl=mono:n=1 -t 3.5 ${H264} -c:a pcm_u8`
      ),
  ],
  ['sound alone', /sound but no picture/, () => cook('m4a', `${TONE} -t 1`)],
  [
    'sound with cover art',
    /sound but no picture/,
    () =>
      cook(
        'm4a',
        `${TONE}:d=1 ${picture('64x48', '1:d=1')} -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic`
      ),
  ],
])('fails %s with a reason, and keeps no file', async (_name, reason, make) => {
  const upload = await Upload.send(stage.sender, await make());
  expect(await upload.outcome()).toMatchObject({
    status: 'failed',
    playbackUrl: null,
    failure: { code: 'not_a_video', message: expect.stringMatching(reason) },
  });
  await expect.poll(await watchFiles(stage.server, upload.id)).toEqual([]);
});

it('fails a picture over 8192 pixels a side', async () => {
  const file = await cook('mp4', `${picture('8200x16')} -frames:v 1 ${H264}`);
  const { failure } = await (await Upload.send(stage.sender, file)).outcome();
  expect(failure).toEqual({
    code: 'video_too_large',
    message: 'That video is 8200×16. The limit is 8192 pixels a side.',
  });
});

it('fails a picture that is larger than 8K', async () => {
  const file = await cook(
    'mp4',
    '-f lavfi -i color=s=8192x4400 -frames:v 1 -c:v libx264 -preset ultrafast'
  );
  const { failure } = await (await Upload.send(stage.sender, file)).outcome();
  expect(failure).toEqual({
    code: 'video_too_large',
    message: 'That video is 8192×4400. The limit is 8K.',
  });
});

it.each([
  ['counts them', ''],
  ['does not', '-movflags frag_keyframe+empty_moov'],
])('fails an absurd number of frames in a file that %s', async (_, options) => {
  const second = await generateFile(
    'mp4',
    `-f lavfi -i color=s=16x16:r=2000 -t 1 ${H264} -bf 0`.split(' ')
  );
  const file = await cook(
    'mp4',
    `-stream_loop 39 -i ${second} -c copy ${options}`.trim()
  );
  const { failure } = await (await Upload.send(stage.sender, file)).outcome();
  expect(failure).toEqual({
    code: 'video_too_large',
    message: expect.stringMatching(/more than 75,000 frames/),
  });
});
