import { randomBytes } from 'node:crypto';
import {
  mergeRanges,
  missingRanges,
  type ByteRange,
} from '@voicemail/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layOutPieces } from '../original';
import { setStage, Upload } from '../../../../testing/videos/support';

const SEED = 20270106;

function rangeWithin(size: number) {
  return fc
    .tuple(fc.nat(size - 1), fc.nat(size - 1))
    .map(([a, b]): ByteRange => [Math.min(a, b), Math.max(a, b) + 1]);
}

it('takes each byte from the earliest part that holds it', () => {
  const size = 40;
  fc.assert(
    fc.property(fc.array(rangeWithin(size), { maxLength: 12 }), ranges => {
      const parts = [...ranges, [0, size] as ByteRange].map(
        ([startByte, endByte]) => ({ startByte, endByte })
      );
      const laidOut = layOutPieces(parts).flatMap(({ part, start, end }) =>
        Array.from({ length: end - start }, (_, step) => [
          parts.indexOf(part),
          part.startByte + start + step,
        ])
      );
      expect(laidOut).toEqual(
        Array.from({ length: size }, (_, at) => [
          parts.findIndex(part => part.startByte <= at && at < part.endByte),
          at,
        ])
      );
    }),
    { seed: SEED, numRuns: 500 }
  );
});

describe.each([
  ['read in place', false],
  ['joined from storage that is not a disk', true],
])('parts that are %s', (_how, memoryStorage) => {
  const stage = setStage({ memoryStorage });
  const playedWhole = async () =>
    (await Upload.send(stage.sender, stage.clip)).played();

  it('make the same video in any order, overlapping and side by side', async () => {
    const { sender, clip } = stage;
    const expected = await playedWhole();
    const batch = fc.array(rangeWithin(clip.length), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(batch, { minLength: 2, maxLength: 4 }),
        async batches => {
          const upload = await Upload.declare(sender, clip);
          let received: ByteRange[] = [];
          const sendAtOnce = async (ranges: ByteRange[]) => {
            // Bytes that the server has are sent again as noise, which must lose.
            const spoiled = Buffer.from(clip);
            for (const [from, to] of received)
              randomBytes(to - from).copy(spoiled, from);
            const replies = await Promise.all(
              ranges.map(([from, to]) => upload.put(from, to, spoiled))
            );
            expect(replies.filter(reply => reply.status !== 200)).toEqual([]);
            received = mergeRanges([...received, ...ranges]);
            expect((await upload.read()).received).toEqual(received);
          };
          for (const ranges of batches) await sendAtOnce(ranges);
          await sendAtOnce(missingRanges(received, clip.length).reverse());

          expect((await upload.played()).equals(expected)).toBe(true);
          await sender.ok('DELETE', upload.path);
        }
      ),
      { seed: SEED, numRuns: 6 }
    );
  });

  it('keep the first version of bytes that a later part surrounds', async () => {
    const { sender, clip } = stage;
    const upload = await Upload.declare(sender, clip);
    await upload.put(3000, 9000);
    await upload.put(0, clip.length, Buffer.from(clip).fill(0, 3000, 9000));
    expect((await upload.played()).equals(await playedWhole())).toBe(true);
  });
});
