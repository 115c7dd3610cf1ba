import type { Transaction } from '../platform';
import type { VideoRow } from './tables';

/** What videos need from the features that use them. */
export interface VideoHooks {
  /** Runs in the transaction that makes the video ready or failed, with its owner's account locked. */
  onSettled(tx: Transaction, video: VideoRow): Promise<void>;
  /** Runs in the transaction that gives a ready video new URLs or a filmstrip. */
  onChanged?(tx: Transaction, video: VideoRow): Promise<void>;
  /** Asked on every media request by anyone but the video's owner. */
  mayWatch(viewerId: string, video: VideoRow): Promise<boolean>;
}
