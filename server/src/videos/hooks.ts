import type { Platform, Transaction } from '../platform';
import type { VideoRow } from './tables';

/** What videos need from the features that use them. */
export interface VideoHooks {
  /** Runs in the transaction that makes the video ready or failed, with its owner's account locked. */
  onSettled(tx: Transaction, video: VideoRow): Promise<void>;
  /** Runs in the transaction that gives a ready video new URLs or a filmstrip. */
  onChanged(tx: Transaction, video: VideoRow): Promise<void>;
  /** Asked on every media request by anyone but the video's owner. */
  mayWatch(viewerId: string, video: VideoRow): Promise<boolean>;
}

const topicOf = (storageKey: string): string => `video-status:${storageKey}`;

/** Tells every node that a video became ready, failed or was erased. */
export function announceStatus(
  { bus }: Platform,
  tx: Transaction,
  storageKey: string
): Promise<void> {
  return bus.publish(tx, topicOf(storageKey), null);
}

/** Lends a signal that fires at the video's next announcement. */
export async function withStatusSignal<Result>(
  { bus }: Platform,
  storageKey: string,
  work: (changed: AbortSignal) => Promise<Result>
): Promise<Result> {
  const change = new AbortController();
  const unsubscribe = bus.subscribe(topicOf(storageKey), () => change.abort());
  try {
    return await work(change.signal);
  } finally {
    unsubscribe();
  }
}
