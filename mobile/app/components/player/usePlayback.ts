import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useReducer,
  useRef,
  useState,
  type Dispatch,
} from 'react';
import {
  advancePlayback,
  AT_POSTER,
  type Playback,
  type PlaybackEvent,
} from './playbackState';

const SPEEDS = [1, 1.5, 2];

// Shared by every player: someone who listens at 2× wants the next clip at 2×.
let lastSpeed = 1;
let openPlayer: Dispatch<PlaybackEvent> | undefined;

interface PlaybackControls {
  playback: Playback;
  speed: number;
  dispatch: Dispatch<PlaybackEvent>;
  play(): void;
  changeSpeed(): void;
}

export function usePlayback(
  url: string,
  autoPlay: boolean,
  renewUrl: () => Promise<string | undefined>
): PlaybackControls {
  const [playback, dispatch] = useReducer(advancePlayback, AT_POSTER, idle =>
    autoPlay ? advancePlayback(idle, { type: 'play', url }) : idle
  );
  const [speed, setSpeed] = useState(lastSpeed);
  const latest = useRef({ url, renewUrl });
  useEffect(() => {
    latest.current = { url, renewUrl };
  });

  const { phase } = playback;
  useEffect(() => {
    if (phase !== 'open' || openPlayer === dispatch) return;
    openPlayer?.({ type: 'release' });
    openPlayer = dispatch;
  }, [phase]);

  useFocusEffect(useCallback(() => () => dispatch({ type: 'release' }), []));

  // No player says why a URL failed, so the first failure is taken for expiry.
  useEffect(() => {
    if (phase !== 'renewing') return;
    void latest.current
      .renewUrl()
      .then(renewed =>
        dispatch({ type: 'renewed', url: renewed ?? latest.current.url })
      );
  }, [phase]);

  return {
    playback,
    speed,
    dispatch,
    play() {
      setSpeed(lastSpeed);
      dispatch({ type: 'play', url });
    },
    changeSpeed() {
      lastSpeed = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
      setSpeed(lastSpeed);
    },
  };
}
