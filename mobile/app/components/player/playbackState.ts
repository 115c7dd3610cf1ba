/** What the player is doing. Only `open` holds a decoder and a connection. */
export type Playback = { positionMs: number } & (
  | { phase: 'poster' }
  | {
      phase: 'open';
      /** Fixed while open, so that a newly signed URL restarts nothing. */
      url: string;
      wantsToPlay: boolean;
      isPlaying: boolean;
      /** Set until a renewed URL has played: a second error is a real one. */
      isOnTrial: boolean;
    }
  | { phase: 'renewing'; wantsToPlay: boolean }
  | { phase: 'failed' }
);

export type PlaybackEvent =
  | { type: 'play'; url: string }
  | { type: 'pause' }
  | { type: 'seek'; positionMs: number }
  | { type: 'progress'; positionMs: number; isPlaying: boolean }
  | { type: 'finish' }
  | { type: 'release' }
  | { type: 'error' }
  | { type: 'renewed'; url: string };

export const AT_POSTER: Playback = { phase: 'poster', positionMs: 0 };

export function advancePlayback(
  state: Playback,
  event: PlaybackEvent
): Playback {
  const { positionMs } = state;
  const open = { phase: 'open', positionMs, isPlaying: false } as const;

  switch (event.type) {
    case 'play':
      return state.phase === 'open' || state.phase === 'renewing'
        ? { ...state, wantsToPlay: true }
        : { ...open, url: event.url, wantsToPlay: true, isOnTrial: false };
    case 'pause':
      return state.phase === 'open' || state.phase === 'renewing'
        ? { ...state, wantsToPlay: false }
        : state;
    case 'seek':
      return { ...state, positionMs: event.positionMs };
    case 'progress': {
      if (state.phase !== 'open') return state;
      // A player that is still loading reports 0, which is not the user's place.
      if (!event.isPlaying && event.positionMs === 0) {
        return { ...state, isPlaying: false };
      }
      const hasAdvanced =
        state.isPlaying && event.isPlaying && event.positionMs > positionMs;
      return {
        ...state,
        positionMs: event.positionMs,
        isPlaying: event.isPlaying,
        // The system's own controls can start it too.
        wantsToPlay: state.wantsToPlay || (event.isPlaying && !state.isPlaying),
        isOnTrial: state.isOnTrial && !hasAdvanced,
      };
    }
    case 'finish':
      return state.phase === 'open' ? AT_POSTER : state;
    case 'release':
      return state.phase === 'poster' ? state : { phase: 'poster', positionMs };
    case 'error':
      if (state.phase !== 'open') return state;
      return state.isOnTrial
        ? { phase: 'failed', positionMs }
        : { phase: 'renewing', positionMs, wantsToPlay: state.wantsToPlay };
    case 'renewed':
      return state.phase === 'renewing'
        ? { ...state, ...open, url: event.url, isOnTrial: true }
        : state;
  }
}
