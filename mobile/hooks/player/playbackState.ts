import { LIMITS } from '@voicemail/contract';

/** What the player is doing. Only `open` holds a decoder and a connection. */
export type Playback = {
  positionMs: number;
  /** Zero until it is known. */
  durationMs: number;
  /** The run of errors that playback has not got past yet. */
  damage: { fromMs: number; reopenedMs: number; nextSkipMs: number } | null;
} & (
  | { phase: 'poster' }
  | {
      phase: 'open';
      /** Fixed while open, so that a newly signed URL restarts nothing. */
      url: string;
      wantsToPlay: boolean;
      isPlaying: boolean;
      /** Once it has loaded, the URL works, and an error lies in the file. */
      source: 'untried' | 'renewed' | 'loaded';
    }
  | { phase: 'renewing'; wantsToPlay: boolean }
  | { phase: 'failed' }
);

export type PlaybackEvent =
  | { type: 'play'; url: string }
  | { type: 'pause' }
  | { type: 'seek'; positionMs: number }
  /** The place where an earlier visit left it. */
  | { type: 'resume'; positionMs: number }
  /** A browser's recording states no length, and reads as infinite or too short. */
  | { type: 'loaded'; durationMs: number }
  | { type: 'progress'; positionMs: number; isPlaying: boolean }
  | { type: 'finish' }
  | { type: 'release' }
  | { type: 'error' }
  | { type: 'renewed'; url: string }
  | { type: 'unreachable' }
  | { type: 'repaired'; url: string };

const FIRST_SKIP_MS = 1000;
/** A decoder reads ahead, so the same packet can fail it at different places. */
const SAME_DAMAGE_MS = 2000;

export function atPoster(durationMs: number, positionMs = 0): Playback {
  return { phase: 'poster', positionMs, durationMs, damage: null };
}

/**
 * No player says why it failed, so the first error is taken for an expired URL
 * and costs no place. Each further one there skips twice as far, since a damaged
 * picture spoils all that follows it up to the next key frame.
 */
function afterError(state: Playback & { phase: 'open' }): Playback {
  const { source, wantsToPlay, durationMs } = state;
  if (source === 'renewed') return { ...state, phase: 'failed' };
  if (source === 'untried') return { ...state, phase: 'renewing' };

  const damage =
    state.damage && state.positionMs < state.damage.reopenedMs + SAME_DAMAGE_MS
      ? state.damage
      : { fromMs: state.positionMs, reopenedMs: 0, nextSkipMs: 0 };
  const positionMs =
    Math.max(state.positionMs, damage.reopenedMs) + damage.nextSkipMs;
  if (positionMs >= (durationMs || LIMITS.clipSeconds * 1000)) {
    const start = atPoster(durationMs);
    return damage.fromMs > 0 ? start : { ...start, phase: 'failed' };
  }
  return {
    phase: 'renewing',
    wantsToPlay,
    positionMs,
    durationMs,
    damage: {
      fromMs: damage.fromMs,
      reopenedMs: positionMs,
      nextSkipMs: 2 * damage.nextSkipMs || FIRST_SKIP_MS,
    },
  };
}

export function advancePlayback(
  state: Playback,
  event: PlaybackEvent
): Playback {
  const { positionMs, durationMs } = state;
  const open = { phase: 'open', isPlaying: false, source: 'untried' } as const;

  switch (event.type) {
    case 'play':
      return state.phase === 'open' || state.phase === 'renewing'
        ? { ...state, wantsToPlay: true }
        : { ...state, ...open, url: event.url, wantsToPlay: true };
    case 'pause':
      return state.phase === 'open' || state.phase === 'renewing'
        ? { ...state, wantsToPlay: false }
        : state;
    case 'seek':
      return { ...state, positionMs: event.positionMs, damage: null };
    case 'resume':
      return state.phase === 'poster' && positionMs === 0
        ? atPoster(durationMs, event.positionMs)
        : state;
    case 'loaded':
      if (state.phase !== 'open') return state;
      return {
        ...state,
        source: 'loaded',
        durationMs: Number.isFinite(event.durationMs)
          ? Math.max(durationMs, event.durationMs)
          : durationMs,
      };
    case 'progress':
      if (state.phase !== 'open') return state;
      // A player that is still loading reports 0, which is not the user's place.
      if (!event.isPlaying && event.positionMs === 0) {
        return { ...state, isPlaying: false };
      }
      return {
        ...state,
        positionMs: event.positionMs,
        isPlaying: event.isPlaying,
        // The system's own controls can start it too.
        wantsToPlay: state.wantsToPlay || (event.isPlaying && !state.isPlaying),
      };
    case 'finish':
      return state.phase === 'open' ? atPoster(durationMs) : state;
    case 'release':
      return state.phase === 'poster'
        ? state
        : atPoster(durationMs, positionMs);
    case 'error':
      return state.phase === 'open' ? afterError(state) : state;
    case 'renewed':
      return state.phase === 'renewing'
        ? { ...state, ...open, url: event.url, source: 'renewed' }
        : state;
    case 'unreachable':
      // The errors were the network's, so nothing is skipped for them.
      return state.phase === 'renewing'
        ? {
            ...atPoster(durationMs, state.damage?.fromMs ?? positionMs),
            phase: 'failed',
          }
        : state;
    case 'repaired':
      return state.phase === 'open' && state.url !== event.url
        ? { ...state, ...open, url: event.url, damage: null }
        : state;
  }
}
