import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@voicemail/contract';

const GAP_MS = 50;
const BURST_MS = 40 * GAP_MS;
const LONGEST_WAIT_MS = 10_000;

/**
 * Spaces out an account's texts after a burst, on this node. Back to back they
 * would fill the embedded database's thread, and a holder's have no daily limit.
 */
export function createPacing(): (userId: string) => Promise<void> {
  const busyUntil = new Map<string, number>();
  return async userId => {
    const now = performance.now();
    for (const [id, until] of busyUntil) if (until <= now) busyUntil.delete(id);
    const turn = busyUntil.get(userId) ?? now;
    const waitMs = turn - BURST_MS - now;
    if (waitMs > LONGEST_WAIT_MS) {
      throw new Refusal('rate_limited', undefined, LONGEST_WAIT_MS / 1000);
    }
    busyUntil.set(userId, turn + GAP_MS);
    if (waitMs > 0) await sleep(waitMs);
  };
}
