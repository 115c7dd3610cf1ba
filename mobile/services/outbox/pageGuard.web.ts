import type { Unsubscribe } from '../../utils/signal';
import type { OutboxStore } from './store';
import { isOnServer, isUnderWay } from './queue';
import type { Send } from './types';

/** Whether closing the page would hold it up. A text is usually gone too soon to say so. */
export function needsOpenPage(item: Send): boolean {
  if (!isUnderWay(item) || isOnServer(item)) return false;
  return item.clip !== null || item.failures > 0;
}

/** Keeps the screen on and the storage safe while a video waits on this page. */
export function guardPage(store: OutboxStore): Unsubscribe {
  let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;
  let hasAskedToPersist = false;

  // Each of these may be missing or refused. The send goes on without it.
  const release = (): void => {
    void wakeLock?.then(lock => lock?.release());
    wakeLock = undefined;
  };
  const review = (): void => {
    const isNeeded = store.snapshot.items.some(needsOpenPage);
    if (isNeeded && !hasAskedToPersist) {
      hasAskedToPersist = true;
      navigator.storage?.persist().catch(() => false);
    }
    // The browser takes the lock back from a hidden page, so it is asked for anew.
    if (!isNeeded || document.hidden) return release();
    wakeLock ??= navigator.wakeLock?.request('screen').catch(() => undefined);
  };

  const stopListening = store.changes.subscribe(review);
  document.addEventListener('visibilitychange', review);
  return () => {
    stopListening();
    document.removeEventListener('visibilitychange', review);
    release();
  };
}
