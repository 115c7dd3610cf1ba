import type { Clock } from '../src/platform';

export const DAY_MS = 24 * 60 * 60 * 1000;

export interface TestClock extends Clock {
  set(instant: Date | string): void;
  advance(ms: number): void;
  advanceDays(days: number): void;
}

/** Runs at the real speed, from wherever it was last put. */
export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: instant => void (offsetMs = new Date(instant).getTime() - Date.now()),
    advance: ms => void (offsetMs += ms),
    advanceDays: days => void (offsetMs += days * DAY_MS),
  };
}
