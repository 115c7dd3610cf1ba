import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  decodingErrors,
  frameSizes,
  probe,
  withDamagedPacket,
} from '../../../../testing/videos/inspect';
import {
  cook,
  joinedStreams,
  trimFragmented,
} from '../../../../testing/videos/recipes';
import { setStage, Upload } from '../../../../testing/videos/support';

const stage = setStage();

const tenths = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(count => count / 10);
const maybe = <Value>(value: fc.Arbitrary<Value>) =>
  fc.option(value, { freq: 2 });

const SECONDS = 4;

const troubledClip = fc.record({
  turnAt: maybe(fc.constantFrom(0.6, 1.4, 2, 3.2)),
  sound: fc.constantFrom('aac', 'libopus'),
  soundGapAt: maybe(tenths(0.5, 3)),
  pictureGapAt: maybe(tenths(0.5, 3)),
  trim: maybe(tenths(0.2, 1.5)),
  damage: fc.array(
    fc.record({
      track: fc.constantFrom('v' as const, 'a' as const),
      share: fc.integer({ min: 1, max: 99 }).map(percent => percent / 100),
      keptBytes: fc.constantFrom(0, 5, 12),
    }),
    { maxLength: 3 }
  ),
});
type TroubledClip =
  typeof troubledClip extends fc.Arbitrary<infer Clip> ? Clip : never;

async function make(clip: TroubledClip): Promise<Buffer> {
  const { turnAt, sound, soundGapAt, pictureGapAt, trim, damage } = clip;
  const stream = await joinedStreams(
    turnAt
      ? [
          ['testsrc2=s=96x64', turnAt],
          ['testsrc2=s=64x96', SECONDS - turnAt],
        ]
      : [['testsrc2=s=96x64', SECONDS]]
  );
  const options = [
    `${stream} -f lavfi -i sine=r=48000:d=${SECONDS} -c:v copy -c:a ${sound} -strict -2`,
    soundGapAt &&
      `-af aselect='not(between(t,${soundGapAt},${soundGapAt + 0.6}))'`,
    pictureGapAt &&
      `-bsf:v noise=drop='between(n\\,${pictureGapAt * 25}\\,${pictureGapAt * 25 + 8})'`,
    trim && trimFragmented(trim),
  ];
  let file: Buffer = await cook('mp4', options.filter(Boolean).join(' '));
  for (const { track, share, keptBytes } of damage) {
    file = await withDamagedPacket(file, track, share, keptBytes);
  }
  return file;
}

it('a checked copy decodes strictly and keeps its length, whatever happened to its clip', async () => {
  const property = fc.asyncProperty(troubledClip, async clip => {
    const upload = await Upload.send(stage.sender, await make(clip));
    const played = await upload.download((await upload.checked()).playbackUrl);
    expect(await decodingErrors(played)).toBe('');
    expect(await frameSizes(played)).toHaveLength(1);
    const { picture, sound } = await probe(played);
    for (const { start_time, duration } of [picture, sound]) {
      const end = Number(start_time) + Number(duration);
      expect(Math.abs(end - SECONDS + (clip.trim ?? 0))).toBeLessThan(0.3);
    }
    await stage.sender.ok('DELETE', upload.path);
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: Number(process.env.RUNS ?? 10),
    endOnFailure: true,
  });
});
