import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesInRanges, mergeRanges, missingRanges } from '../byteRanges';
import { formatClock, refuseDeclaredClip } from '../clips';
import { LIMITS } from '../limits';
import {
  refuseAnotherGreeting,
  refuseAnotherOpenThread,
  repliesLeft,
} from '../plans';

test.each([
  [300.49, 1, undefined],
  [null, LIMITS.clipBytes, undefined],
  [300.5, 1, 'video_too_long'],
  [10, LIMITS.clipBytes + 1, 'video_too_large'],
  [10, 0, 'not_a_video'],
])('a clip of %s s and %i bytes gives %s', (durationSec, sizeBytes, code) => {
  expect(refuseDeclaredClip({ durationSec, sizeBytes })?.code).toBe(code);
});

test('a long clip is refused with its length and the limit', () => {
  expect(refuseDeclaredClip({ durationSec: 360, sizeBytes: 1 })?.message).toBe(
    'That video is 6:00 long. The limit is 5:00.'
  );
  expect([-1, 59.6, 65].map(formatClock)).toEqual(['0:00', '1:00', '1:05']);
});

test('plans allow up to their limits, and no further', () => {
  expect(refuseAnotherGreeting('single', 0)).toBeNull();
  expect(refuseAnotherGreeting('single', 1)?.message).toBe(
    'Plan limit reached (1)'
  );
  expect(refuseAnotherGreeting('tree', 9)).toBeNull();
  expect(refuseAnotherGreeting('tree', 10)?.message).toBe(
    'Plan limit reached (10)'
  );
  expect([0, 3, 8].map(sent => repliesLeft('single', sent))).toEqual([3, 0, 0]);
  expect(repliesLeft('tree', 99)).toBeNull();
  expect(refuseAnotherOpenThread(4)).toBeNull();
  expect(refuseAnotherOpenThread(5)?.code).toBe('open_thread_limit');
});

test('every byte is either in a merged range or in a missing one', () => {
  const SIZE = 40;
  const bytesOf = (ranges: [number, number][]) =>
    Array.from({ length: SIZE }, (_, byte) =>
      ranges.some(([start, end]) => start <= byte && byte < end)
    );
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(SIZE), fc.nat(SIZE))), ranges => {
      const held = bytesOf(ranges);
      const merged = mergeRanges(ranges);
      const edges = merged.flat();
      expect(bytesOf(merged)).toEqual(held);
      expect(edges).toEqual([...new Set(edges)].sort((a, b) => a - b));
      expect(bytesOf(missingRanges(ranges, SIZE))).toEqual(
        held.map(isHeld => !isHeld)
      );
      expect(bytesInRanges(ranges)).toBe(held.filter(Boolean).length);
    }),
    { seed: 1, numRuns: 300 }
  );
});
