import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '../../services/network';

// A timer set for midnight would run late on a computer that slept.
const LOOK_EVERY_MS = 30_000;

function subscribe(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stop = onForegroundChange(look);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The start of today. It draws again when the day changes. */
export function useToday(): Date {
  return new Date(
    useSyncExternalStore(subscribe, () => new Date().setHours(0, 0, 0, 0))
  );
}
