import fc from 'fast-check';
import {
  advancePlayback,
  AT_POSTER,
  type PlaybackEvent,
} from '../playbackState';

const after = (...events: PlaybackEvent[]) =>
  events.reduce(advancePlayback, AT_POSTER);
const playingAt = (positionMs: number): PlaybackEvent => ({
  type: 'progress',
  positionMs,
  isPlaying: true,
});
const PLAY = { type: 'play', url: 'old' } as const;
const RENEWED = { type: 'renewed', url: 'new' } as const;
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

test('a renewed URL that fails too is a failure, unless it has played', () => {
  const renewed = [PLAY, ERROR, RENEWED];
  expect(after(...renewed, ERROR).phase).toBe('failed');
  expect(after(...renewed, playingAt(1), playingAt(250), ERROR).phase).toBe(
    'renewing'
  );
});

test('once released, nothing but a tap starts it again', () => {
  const late = fc.constantFrom<PlaybackEvent>(
    ERROR,
    RENEWED,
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
