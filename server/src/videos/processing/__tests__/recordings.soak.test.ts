import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  frameColors,
  isFastStart,
  personalTags,
  probe,
  soundSamples,
  turnedClockwise,
  withoutEditLists,
  type Rgb,
} from '../../../../testing/videos/inspect';
import {
  hasRecordings,
  recordingPath,
  RECORDINGS,
  type Recording,
} from '../../../../testing/videos/recordings';
import { setStage, Upload } from '../../../../testing/videos/support';

const brightness = ([red, green, blue]: Rgb) => (red + green + blue) / 3;
const saturation = (color: Rgb) => Math.max(...color) - Math.min(...color);
const mean = (values: number[]) =>
  values.reduce((a, b) => a + b) / values.length;

/** How far two pictures are apart in their light and dark areas. */
function difference(left: Rgb[], right: Rgb[]): number {
  return mean(
    left.map((cell, at) => Math.abs(brightness(cell) - brightness(right[at]!)))
  );
}

const FURTHER_CHECKS: Record<
  string,
  (original: Buffer, played: Buffer) => Promise<void>
> = {
  async 'android14-hlg'(original, played) {
    const [washedOut, mapped] = await Promise.all(
      [original, played].map(async file =>
        mean((await frameColors(file, 32))[0]!.map(saturation))
      )
    );
    expect(mapped).toBeGreaterThan(washedOut! * 1.3);
  },
  async iphone16pro(_original, played) {
    expect(Math.max(...(await soundSamples(played)))).toBeGreaterThan(20);
  },
  async 'apple-dolby-vision-trimmed'(original, played) {
    const { picture } = await probe(original);
    const kept = (await probe(withoutEditLists(played))).picture.nb_frames;
    expect(picture.nb_frames - kept).toBeGreaterThanOrEqual(9);
  },
};

describe.skipIf(!hasRecordings)('a recording from a real device', () => {
  const stage = setStage();

  async function expectPlayable(
    original: Buffer,
    expected: Recording['expect']
  ) {
    const upload = await Upload.send(stage.sender, original);
    const { copyId } = await upload.outcome();
    const video = await upload.checked();
    expect(video.copyId, 'needs no repair').toBe(copyId);
    const played = await upload.played();
    const poster = (await stage.stranger.call('GET', video.posterUrl!)).bytes;
    const { codecs, picture, seconds } = await probe(played);
    const [width, height] = expected.shownAs;

    expect(codecs).toEqual(expected.sound ? ['h264', 'aac'] : ['h264']);
    expect(picture.pix_fmt).toMatch(/^yuvj?420p$/);
    expect(`${picture.color_transfer} ${picture.color_primaries}`).not.toMatch(
      /b67|2084|2020/
    );
    expect(Math.abs(seconds - expected.seconds)).toBeLessThan(0.1);
    expect(Math.abs(picture.duration - expected.seconds)).toBeLessThan(0.1);
    expect(video.durationSec).toBe(Math.max(1, Math.round(expected.seconds)));
    expect(isFastStart(played)).toBe(true);
    expect([...personalTags(played), ...personalTags(poster)]).toEqual([]);
    expect(video.width! / video.height!).toBeCloseTo(width / height, 2);
    const drawn = (await probe(poster)).picture;
    expect(drawn.width / drawn.height).toBeCloseTo(width / height, 2);

    const frames = await frameColors(played, 4);
    const [posterCells] = await frameColors(poster, 4);
    expect(
      Math.min(...frames.map(frame => difference(frame, posterCells!)))
    ).toBeLessThan(4);
    return { played, firstFrame: frames[0]! };
  }

  it.each(RECORDINGS)(
    '$file gives its expected result',
    async ({ file, expect: expected }) => {
      const original = await readFile(recordingPath(file));
      if (expected.result !== 'ready') {
        const { failure } = await (
          await Upload.send(stage.sender, original)
        ).outcome();
        return expect(failure?.code).toBe(expected.result);
      }
      if (file.includes('gps')) expect(personalTags(original)).not.toEqual([]);
      const { played } = await expectPlayable(original, expected);
      for (const [name, check] of Object.entries(FURTHER_CHECKS)) {
        if (file.startsWith(name)) await check(original, played);
      }
    }
  );

  it.each([180, 270])(
    'stays upright when an iPhone marks it as %d°',
    async degrees => {
      const { expect: expected } = RECORDINGS.find(({ file }) =>
        file.startsWith('iphone6')
      )!;
      const turned = turnedClockwise(
        await readFile(recordingPath('iphone6')),
        degrees
      );
      const shownAs =
        degrees === 180 ? expected.shownAs.toReversed() : expected.shownAs;
      const { firstFrame } = await expectPlayable(turned, {
        ...expected,
        shownAs,
      } as Recording['expect']);
      expect(firstFrame).toEqual((await frameColors(turned, 4))[0]);
    }
  );
});
