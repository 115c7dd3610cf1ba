import { readFile } from 'node:fs/promises';
import type { Video } from '@voicemail/contract';
import { describe, expect, it } from 'vitest';
import { generateFile } from '../../../../../testing/clips';
import {
  decodingErrors,
  frameAfterSeek,
  frameColors,
  frameSizes,
  packetsOf,
  probe,
  SAMPLES_PER_SECOND,
  soundSamples,
  trackHash,
  withDamagedPacket,
  withoutEditLists,
  type Rgb,
} from '../../../../testing/videos/inspect';
import {
  cook,
  H264,
  joinedStreams,
  picture,
  TONE,
  trimFragmented,
  WITH_LOCATION,
} from '../../../../testing/videos/recipes';
import {
  hardClipPath,
  hasHardClips,
} from '../../../../testing/videos/recordings';
import { setStage, Upload } from '../../../../testing/videos/support';

const stage = setStage();

interface Result {
  original: Buffer;
  /** What is served first, before the check. */
  delivered: Buffer;
  poster: Buffer;
  played: Buffer;
  video: Video;
}
type Expectation = (result: Result) => Promise<void>;

const plays: Expectation = async () => undefined;

const hasSound: Expectation = async ({ played }) =>
  expect((await probe(played)).codecs).toEqual(['h264', 'aac']);

const isSilent: Expectation = async ({ delivered }) =>
  expect((await probe(delivered)).codecs).toEqual(['h264']);

const isCopied: Expectation = async ({ original, played }) =>
  expect(await trackHash(played, 'v')).toBe(await trackHash(original, 'v'));

const isNotStretched: Expectation = async ({ delivered }) => {
  expect(await frameSizes(delivered)).toHaveLength(1);
  const sides = (await frameColors(delivered, 3)).at(-1)!;
  expect(Math.max(...sides[3]!, ...sides[5]!)).toBeLessThan(20);
  expect(Math.max(...sides[4]!)).toBeGreaterThan(40);
};

const hasNoLocation: Expectation = async result => {
  const { original, delivered, poster } = result;
  expect(original.includes('GPS30')).toBe(true);
  expect(Buffer.concat([delivered, poster]).includes('GPS30')).toBe(false);
  await isCopied(result);
};

const seeks: Expectation = async ({ original, delivered }) => {
  const [theirs, ours] = await Promise.all([
    frameAfterSeek(original, 4.2),
    frameAfterSeek(delivered, 4.2),
  ]);
  expect(ours).toHaveLength(theirs.length);
  const distance = ours.reduce(
    (sum, level, at) => sum + Math.abs(level - theirs[at]!),
    0
  );
  expect(distance / ours.length).toBeLessThan(4);
  // Chromium can't seek in an open GOP at all.
  expect(await trackHash(delivered, 'v')).not.toBe(
    await trackHash(original, 'v')
  );
};

const hasNoRed: Expectation = async ({ delivered, poster }) => {
  const frames = await frameColors(withoutEditLists(delivered));
  const isRed = ([cell]: Rgb[]) => cell![0] > 100;
  expect([...frames, ...(await frameColors(poster))].some(isRed)).toBe(false);
};

const hasLitPoster: Expectation = async ({ poster }) =>
  expect(Math.max(...(await frameColors(poster))[0]![0]!)).toBeGreaterThan(60);

/** Of pixels that differ sharply, and the same way, from the lines above and below. */
function combedShare(gray: Buffer, width: number): number {
  const isCombed = (level: number, at: number) =>
    (level - gray[at - width]!) * (level - gray[at + width]!) > 40 ** 2;
  return gray.filter(isCombed).length / gray.length;
}

const isProgressive: Expectation = async ({ original, delivered, video }) => {
  expect((await probe(delivered)).picture.field_order).toBe('progressive');
  const [before, after] = await Promise.all(
    [original, delivered].map(async file =>
      combedShare(await frameAfterSeek(file, 0), video.width!)
    )
  );
  expect(after).toBeLessThan(before! / 5);
};

async function expectResult(
  original: Buffer,
  seconds: number,
  expectation: Expectation
) {
  const upload = await Upload.send(stage.sender, original);
  const first = await upload.outcome();
  const video = await upload.checked();
  const delivered = await upload.download(first.playbackUrl);
  const poster = await upload.download(first.posterUrl);
  const played = await upload.download(video.playbackUrl);

  expect(await decodingErrors(played)).toBe('');
  expect(await frameSizes(played)).toEqual([`${video.width}x${video.height}`]);
  expect(Math.abs((await probe(played)).seconds - seconds)).toBeLessThan(0.2);
  expect(stage.server.logs()).not.toMatch(/No clean copy/);
  await expectation({ original, delivered, poster, played, video });
}

const soundKeepsTime: Expectation = async ({ delivered, played, video }) => {
  for (const file of [delivered, played]) {
    const seconds = (await soundSamples(file)).length / SAMPLES_PER_SECOND;
    expect(Math.abs(seconds - video.durationSec!)).toBeLessThan(0.2);
  }
};

async function withSoundThatChanges(extension: string) {
  const halves = await Promise.all(
    [1, 2].map(channels =>
      generateFile('aac', `${TONE} -t 1 -ac ${channels}`.split(' '))
    )
  );
  return cook(
    extension,
    `${picture()} -i concat:${halves.join('|')} -t 2 ${H264} -c:a copy`
  );
}

const SHORT = `${picture()} ${TONE} -t 2`;

async function withSoundHeader(change: (header: Buffer) => void) {
  const file = await cook('mp4', `${SHORT} ${H264}`);
  change(file.subarray(file.lastIndexOf('tkhd') + 4));
  return file;
}

it.each<[string, number, Expectation, () => Promise<Buffer>]>([
  [
    'a picture packet with a broken length',
    2,
    plays,
    async () =>
      withDamagedPacket(await cook('mp4', `${SHORT} ${H264}`), 'v', 0.5, 0),
  ],
  [
    'a turn',
    2,
    isNotStretched,
    async () =>
      cook(
        'mkv',
        `${await joinedStreams([
          ['testsrc=s=96x48', 1],
          ['testsrc=s=48x96', 1],
        ])} -c copy`
      ),
  ],
  [
    'coordinates in its picture',
    2,
    hasNoLocation,
    () => cook('mp4', `${SHORT} ${H264} -g 10 ${WITH_LOCATION}`),
  ],
  [
    'a parameter set repeated before each keyframe',
    2,
    isCopied,
    async () =>
      cook(
        'mp4',
        `${await joinedStreams([['testsrc=s=96x48', 2]])} -c copy -tag:v avc3`
      ),
  ],
  [
    'an open GOP',
    5,
    seeks,
    () =>
      cook(
        'mp4',
        `${picture()} -t 5 ${H264} -x264-params open-gop=1:keyint=30:b-adapt=0`
      ),
  ],
  [
    'sound that turns to stereo, in an MTS file',
    2,
    soundKeepsTime,
    () => withSoundThatChanges('mts'),
  ],
  [
    'sound that turns to stereo, in an MP4 file',
    2,
    soundKeepsTime,
    () => withSoundThatChanges('mp4'),
  ],
  [
    'coordinates in a filler unit',
    2,
    async ({ original, delivered }) => {
      expect([original, delivered].map(file => file.includes('GPS30'))).toEqual(
        [true, false]
      );
    },
    async () => {
      const clip = Buffer.from(
        await cook('mp4', `${SHORT} ${H264} ${WITH_LOCATION}`)
      );
      const [{ position }] = await packetsOf(clip, 'v');
      // The first unit is the SEI message. This makes it filler.
      return clip.fill(12, position + 4, position + 5);
    },
  ],
  [
    'a disabled sound track',
    2,
    isSilent,
    () => withSoundHeader(header => header.writeUInt32BE(2)),
  ],
  [
    'a volume of 0',
    2,
    isSilent,
    () => withSoundHeader(header => header.writeUInt16BE(0, 36)),
  ],
  [
    'a trim in a fragmented file',
    1.5,
    hasNoRed,
    () =>
      cook(
        'mp4',
        `-f lavfi -i color=red:s=64x48,drawbox=c=blue:t=fill:enable='gte(t,1)' ${TONE} -t 2.5 ${H264} ${trimFragmented(1)}`
      ),
  ],
  [
    'a trim of both ends of a fragmented file',
    1,
    hasNoRed,
    async () => {
      const clip = await cook(
        'mp4',
        `-f lavfi -i color=red:s=64x48,drawbox=c=blue:t=fill:enable='between(t,1,1.99)' ${TONE} -t 3 ${H264} ${trimFragmented(1)}`
      );
      // ffmpeg leaves each track's one edit open-ended. This makes it 1,000 ms long.
      for (const { index } of clip.toString('latin1').matchAll(/elst/g)) {
        clip.writeUInt32BE(1000, index + 12);
      }
      return clip;
    },
  ],
  ...[H264, '-c:v mpeg4'].map(
    (codec): [string, number, Expectation, () => Promise<Buffer>] => [
      `one lit frame in the black (${codec})`,
      20,
      hasLitPoster,
      () =>
        cook(
          'mp4',
          `-f lavfi -i color=s=64x48:r=5,drawbox=c=white:t=fill:enable='eq(n,90)' -t 20 ${codec}`
        ),
    ]
  ),
  [
    'nothing but black',
    1,
    plays,
    () => cook('mp4', `-f lavfi -i color=s=64x48 -t 1 ${H264}`),
  ],
  [
    'reordered frames in an AVI file',
    2,
    hasSound,
    () => cook('avi', `${SHORT} ${H264}`),
  ],
  [
    'interlaced fields in an MP4 file',
    1,
    isProgressive,
    () =>
      cook(
        'mp4',
        `-f lavfi -i testsrc2=s=160x120:r=50,scroll=h=0.03,interlace=lowpass=0 -t 1 ${H264} -flags +ildct+ilme`
      ),
  ],
])(
  'a clip with %s gives the right result',
  async (_, seconds, expectation, make) =>
    expectResult(await make(), seconds, expectation)
);

describe.skipIf(!hasHardClips)('beside the checkout', () => {
  it.each<[string, number, Expectation]>([
    [
      'opus-that-breaks-the-fast-aac-coder.mp4',
      6,
      async ({ delivered }) => expect(await decodingErrors(delivered)).toBe(''),
    ],
    ['damaged-sound-packet.mp4', 8, hasSound],
    ['damaged-picture-packet.mp4', 8, hasSound],
    ['turned-avc3.mp4', 6, isNotStretched],
    ['turned-h264.webm', 6, isNotStretched],
    ['turned-avc1.mp4', 6, plays],
    ['location-in-picture-stream.mp4', 3, hasNoLocation],
    ['open-gop.mp4', 8, seeks],
    ['sound-track-disabled.mp4', 3, isSilent],
    ['sound-track-at-volume-0.mp4', 3, isSilent],
    ['trimmed-fragmented.mp4', 2, hasNoRed],
    ['starts-black.mp4', 5, hasLitPoster],
    ['pocket-camera.avi', 2, hasSound],
    ['windows.wmv', 2, hasSound],
    ['camcorder-interlaced.mts', 2, isProgressive],
  ])('%s gives the right result', async (name, seconds, expectation) =>
    expectResult(await readFile(hardClipPath(name)), seconds, expectation)
  );
});
