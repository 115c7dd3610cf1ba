import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect } from '@react-navigation/native';
import type { Video } from '@voicemail/contract';
import {
  useCallback,
  useEffect,
  useReducer,
  useRef,
  useState,
  type Dispatch,
} from 'react';
import { accountStorageKey } from '../../services/storage/accountStorage';
import { useSession } from '../account/useSession';
import {
  advancePlayback,
  atPoster,
  type Playback,
  type PlaybackEvent,
} from './playbackState';

const SPEEDS = [1, 1.5, 2];
/** Anything shorter is quick to watch again. */
const LEAST_RESUMED_MS = 60_000;
/** A video left this near to either end starts afresh. */
const EDGE_MS = 5000;

let openPlayer: Dispatch<PlaybackEvent> | undefined;

interface PlaybackControls {
  playback: Playback;
  speed: number;
  dispatch: Dispatch<PlaybackEvent>;
  play(): void;
  changeSpeed(): void;
}

// What the player remembers is only a convenience, so failing storage is ignored.
function recall(key: string): Promise<number> {
  return AsyncStorage.getItem(key).then(Number, () => 0);
}

function remember(key: string, value: number): void {
  const writing = value
    ? AsyncStorage.setItem(key, String(value))
    : AsyncStorage.removeItem(key);
  writing.catch(() => {});
}

/** In whole seconds, and zero when there is nothing to come back to. */
function placeToKeep({ positionMs, durationMs }: Playback): number {
  const isMidway = positionMs >= EDGE_MS && positionMs < durationMs - EDGE_MS;
  return durationMs >= LEAST_RESUMED_MS && isMidway
    ? Math.floor(positionMs / 1000)
    : 0;
}

export function usePlayback(
  video: Pick<Video, 'id' | 'playbackUrl'> &
    Partial<Pick<Video, 'durationSec'>>,
  autoPlay: boolean,
  /** Gives nothing when the server can't be asked. */
  renewUrl: () => Promise<string | null | undefined>
): PlaybackControls {
  const url = video.playbackUrl ?? '';
  const { accountKey } = useSession();
  const speedKey = accountStorageKey(accountKey, 'player/speed');
  const placeKey = accountStorageKey(accountKey, `player/place/${video.id}`);
  const [playback, dispatch] = useReducer(
    advancePlayback,
    atPoster((video.durationSec ?? 0) * 1000),
    idle => (autoPlay ? advancePlayback(idle, { type: 'play', url }) : idle)
  );
  const [speed, setSpeed] = useState(1);
  const latest = useRef(renewUrl);
  useEffect(() => {
    latest.current = renewUrl;
  });

  const { phase } = playback;
  useEffect(() => {
    if (phase !== 'open') return;
    if (openPlayer !== dispatch) openPlayer?.({ type: 'release' });
    openPlayer = dispatch;
    // Someone who listens at 2× wants the next video at 2×.
    void recall(speedKey).then(kept => SPEEDS.includes(kept) && setSpeed(kept));
  }, [phase, speedKey]);

  useFocusEffect(useCallback(() => () => dispatch({ type: 'release' }), []));

  useEffect(() => {
    if (phase !== 'renewing') return;
    void latest
      .current()
      .then(renewed =>
        dispatch(
          renewed ? { type: 'renewed', url: renewed } : { type: 'unreachable' }
        )
      );
  }, [phase]);

  const place = placeToKeep(playback);
  const keptPlace = useRef(0);
  useEffect(() => {
    void recall(placeKey).then(seconds => {
      if (!seconds) return;
      keptPlace.current = seconds;
      dispatch({ type: 'resume', positionMs: seconds * 1000 });
    });
  }, [placeKey]);
  useEffect(() => {
    if (place !== keptPlace.current) remember(placeKey, place);
    keptPlace.current = place;
  }, [place, placeKey]);

  return {
    playback,
    speed,
    dispatch,
    play: () => dispatch({ type: 'play', url }),
    changeSpeed() {
      const next = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
      setSpeed(next);
      remember(speedKey, next);
    },
  };
}
