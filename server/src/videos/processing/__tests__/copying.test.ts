import { describe, expect, it } from 'vitest';
import { generateFile } from '../../../../../testing/clips';
import {
  frameColors,
  isFastStart,
  personalTags,
  probe,
  soundSamples,
  trackHash,
  turnedClockwise,
  withoutEditLists,
} from '../../../../testing/videos/inspect';
import { cook, H264, picture, TONE } from '../../../../testing/videos/recipes';
import { setStage, Upload } from '../../../../testing/videos/support';

const stage = setStage();

async function send(file: Buffer) {
  const upload = await Upload.send(stage.sender, file);
  const played = await upload.played();
  const video = await upload.read();
  const poster = (await stage.stranger.call('GET', video.posterUrl!)).bytes;
  expect(isFastStart(played)).toBe(true);
  return { video, played, poster };
}

async function isCopied(file: Buffer, played: Buffer, type: 'v' | 'a') {
  return (await trackHash(played, type)) === (await trackHash(file, type));
}

const SHORT = `${picture()} ${TONE} -t 2`;

describe('a stream that fits is copied untouched', () => {
  it.each([
    ['an MP4', 'mp4', `${SHORT} ${H264}`],
    [
      'a fragmented MP4 with no length',
      'mp4',
      `${SHORT} ${H264} -g 15 -movflags frag_keyframe+empty_moov`,
    ],
    ['a Matroska file', 'mkv', `${SHORT} ${H264} -c:a aac`],
    ['a 60 fps MOV', 'mov', `${picture('64x48', 60)} ${TONE} -t 2 ${H264}`],
  ])('from %s', async (_name, extension, options) => {
    const file = await cook(extension, options);
    const { video, played } = await send(file);
    expect(video.durationSec).toBe(2);
    expect(await isCopied(file, played, 'v')).toBe(true);
    expect(await isCopied(file, played, 'a')).toBe(true);
  });

  it('when the header counts only the first of many fragments', async () => {
    const file = await cook(
      'mp4',
      `${picture()} ${TONE} -t 20 ${H264} -g 15 -movflags frag_keyframe`
    );
    const { video, played } = await send(file);
    expect(video.durationSec).toBe(20);
    expect(await isCopied(file, played, 'v')).toBe(true);
  });

  it("while a browser's Opus beside it is converted", async () => {
    const file = await cook('mkv', `${SHORT} ${H264} -c:a libopus -live 1`);
    const { played } = await send(file);
    expect((await probe(played)).codecs).toEqual(['h264', 'aac']);
    expect(await isCopied(file, played, 'v')).toBe(true);
  });

  it('while the picture beside it is converted', async () => {
    const file = await cook('mp4', `${SHORT} -c:v mpeg4`);
    const { played } = await send(file);
    expect((await probe(played)).codecs).toEqual(['h264', 'aac']);
    expect(await isCopied(file, played, 'a')).toBe(true);
  });
});

describe.each([
  ['copied', H264],
  ['converted', '-c:v mpeg4'],
])('a clip that is %s', (_how, codec) => {
  it('keeps no location, device tag or extra track', async () => {
    const tags =
      '-metadata location=+40.6892-074.0445/ -metadata model=iPhone -metadata:s:v handler_name=iPhone';
    const file = await cook(
      'mov',
      `${SHORT} -map 0 -map 1 -map 1 ${codec} ${tags} -timecode 01:00:00:00`
    );
    expect(personalTags(file)).toContain('+40.6892-074.0445');
    const { played, poster } = await send(file);
    expect([...personalTags(played), ...personalTags(poster)]).toEqual([]);
    expect((await probe(played)).codecs).toEqual(['h264', 'aac']);
  });

  it.each([
    [90, [48, 64], 1],
    [180, [64, 48], 3],
    [270, [48, 64], 2],
  ])(
    'is upright when filmed at %d°, as is its poster',
    async (degrees, size, corner) => {
      const marked =
        '-f lavfi -i color=black:s=64x48,drawbox=w=32:h=24:c=white:t=fill';
      const file = await cook('mp4', `${marked} -t 0.2 ${codec}`);
      const { video, played, poster } = await send(
        turnedClockwise(file, degrees)
      );
      expect([video.width, video.height]).toEqual(size);
      for (const shown of [played, poster]) {
        const [cells] = await frameColors(shown, 2);
        expect(cells!.findIndex(([red]) => red > 200)).toBe(corner);
      }
    }
  );
});

it("gives a poster to a browser's short clip, whose stated rate is 1000 fps", async () => {
  const file = await cook(
    'mkv',
    `${picture('64x48', 1000)} -t 0.3 -vf select='not(mod(n,100))' -fps_mode passthrough ${H264}`
  );
  expect((await probe(file)).picture.r_frame_rate).toBe('1000/1');
  const { poster } = await send(file);
  expect((await probe(poster)).codecs).toEqual(['mjpeg']);
});

it('keeps the tracks that a player shows, not disabled ones before them', async () => {
  const file = await cook(
    'mp4',
    `${picture('32x32')} -f lavfi -i anullsrc ${SHORT} -map 0 -map 1 -map 2 -map 3 ${H264}
     -disposition:0 0 -disposition:1 0 -disposition:2 default -disposition:3 default`
  );
  const { video, played } = await send(file);
  expect([video.width, video.height]).toEqual([64, 48]);
  expect(Math.max(...(await soundSamples(played)))).toBeGreaterThan(1000);
});

describe('what a trim hid', () => {
  const RED_THEN_BLUE =
    "-f lavfi -i color=red:s=64x48:r=30,drawbox=c=blue:t=fill:enable='gte(t,1.5)'";
  const NOISE_THEN_QUIET = "-f lavfi -i aevalsrc='sin(2000*t)*lt(t,1.3)'";
  const isRed = ([cell]: number[][]) => cell![0]! > 128;

  it('is in neither the picture, the sound nor the poster', async () => {
    const whole = await generateFile(
      'mp4',
      `${RED_THEN_BLUE} ${NOISE_THEN_QUIET} -t 3 ${H264} -sc_threshold 0`.split(
        ' '
      )
    );
    const trimmed = await cook('mp4', `-ss 1.5 -i ${whole} -c copy`);
    const loudest = async (file: Buffer) =>
      Math.max(...(await soundSamples(withoutEditLists(file))));
    expect((await frameColors(withoutEditLists(trimmed))).some(isRed)).toBe(
      true
    );
    expect(await loudest(trimmed)).toBeGreaterThan(10_000);

    const { played, poster } = await send(trimmed);
    const frames = await frameColors(withoutEditLists(played));
    expect(frames.length).toBeGreaterThanOrEqual(44);
    expect([...frames, ...(await frameColors(poster))].some(isRed)).toBe(false);
    expect(await loudest(played)).toBeLessThan(100);
  });
});
