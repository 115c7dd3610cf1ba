import type { Platform, Transaction } from '../platform';

const topicOf = (storageKey: string): string => `video-ended:${storageKey}`;

/** Tells every node that a video became ready, failed or was erased. */
export function announceEnd(
  { bus }: Platform,
  tx: Transaction,
  storageKey: string
): Promise<void> {
  return bus.publish(tx, topicOf(storageKey), null);
}

/** Lends a signal that fires when the video's end is announced. */
export async function watchingForEnd<Result>(
  { bus }: Platform,
  storageKey: string,
  work: (ended: AbortSignal) => Promise<Result>
): Promise<Result> {
  const ending = new AbortController();
  const unsubscribe = bus.subscribe(topicOf(storageKey), () => ending.abort());
  try {
    return await work(ending.signal);
  } finally {
    unsubscribe();
  }
}
