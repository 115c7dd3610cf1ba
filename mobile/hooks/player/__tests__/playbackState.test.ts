import fc from 'fast-check';
import {
  advancePlayback,
  atPoster,
  type PlaybackEvent,
} from '../playbackState';

const after = (...events: PlaybackEvent[]) =>
  events.reduce(advancePlayback, atPoster(60_000));
const playingAt = (positionMs: number): PlaybackEvent => ({
  type: 'progress',
  positionMs,
  isPlaying: true,
});
const PLAY = { type: 'play', url: 'old' } as const;
const RENEWED = { type: 'renewed', url: 'new' } as const;
const LOADED = { type: 'loaded', durationMs: 60_000 } as const;
const ERROR = { type: 'error' } as const;

test('a renewal keeps the place, though the new player first reports 0', () => {
  const loading = {
    type: 'progress',
    positionMs: 0,
    isPlaying: false,
  } as const;
  expect(after(PLAY, playingAt(9000), ERROR, RENEWED, loading)).toMatchObject({
    phase: 'open',
    url: 'new',
    positionMs: 9000,
    wantsToPlay: true,
  });
});

test('a paused clip stays paused through a renewal', () => {
  expect(after(PLAY, { type: 'pause' }, ERROR, RENEWED)).toMatchObject({
    wantsToPlay: false,
  });
});

test('a renewed URL that does not load is a failure, and trying again costs no place', () => {
  const failing = [ERROR, RENEWED, ERROR];
  expect(
    after(PLAY, LOADED, playingAt(9000), ...failing, PLAY, ...failing)
  ).toMatchObject({ phase: 'failed', positionMs: 9000 });
});

test('an outage is no damage, though the start of the file loads from a cache', () => {
  const errors = [ERROR, RENEWED, LOADED, ERROR];
  expect(
    after(PLAY, LOADED, playingAt(9000), ...errors, { type: 'unreachable' })
  ).toMatchObject({ phase: 'failed', positionMs: 9000 });
});

test('wherever the damage lies, playing gets past it and skips little else', () => {
  const spoiled = fc.record({
    fromMs: fc.integer({ min: 250, max: 59_000 }),
    lengthMs: fc.integer({ min: 1, max: 10_000 }),
  });
  fc.assert(
    fc.property(spoiled, ({ fromMs, lengthMs }) => {
      let state = after(PLAY, LOADED);
      let playedMs = 0;
      for (let steps = 0; state.phase === 'open'; steps += 1) {
        expect(steps).toBeLessThan(250);
        const { positionMs } = state;
        let events: PlaybackEvent[] = [playingAt(positionMs + 250)];
        if (positionMs >= 60_000) events = [{ type: 'finish' }];
        else if (positionMs >= fromMs && positionMs < fromMs + lengthMs) {
          events = [ERROR, RENEWED, LOADED];
        } else playedMs += 250;
        state = events.reduce(advancePlayback, state);
      }
      expect(state).toMatchObject({ phase: 'poster', positionMs: 0 });
      expect(playedMs).toBeGreaterThanOrEqual(60_000 - 2 * lengthMs - 1000);
    }),
    { seed: 10 }
  );
});

test('a file of which nothing decodes ends as a failure', () => {
  const tries = Array(7).fill([LOADED, ERROR, RENEWED]).flat();
  expect(after(PLAY, ...tries)).toMatchObject({
    phase: 'failed',
    positionMs: 0,
  });
});

test('once released, nothing but a tap starts it again', () => {
  const late = fc.constantFrom<PlaybackEvent>(
    ERROR,
    RENEWED,
    LOADED,
    { type: 'repaired', url: 'mended' },
    playingAt(500),
    { type: 'pause' },
    { type: 'finish' }
  );
  fc.assert(
    fc.property(fc.array(late), fc.array(late), (before, since) => {
      const { phase } = after(PLAY, ...before, { type: 'release' }, ...since);
      expect(phase).toBe('poster');
    }),
    { seed: 7 }
  );
});
