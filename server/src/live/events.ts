import type { LiveEvent } from '@voicemail/contract';
import type { Platform, Transaction } from '../platform';

export const LIVE_TOPIC = 'live';

/** What one node tells the others about a user's sockets. */
export type LiveNotice = { userId: string } & (
  { event: LiveEvent } | { endedSignIn: string | null }
);

/** As many as fit in one message of the bus. */
const NOTICES_PER_MESSAGE = 40;

/** Reaches the user's devices on every node, once `tx` commits. */
export function publish(
  { bus }: Platform,
  tx: Transaction,
  userId: string,
  event: LiveEvent
): Promise<void> {
  return bus.publish(tx, LIVE_TOPIC, [
    { userId, event },
  ] satisfies LiveNotice[]);
}

/** For many events at once, each of which holds ids alone. */
export async function publishEach(
  { bus }: Platform,
  tx: Transaction,
  notices: LiveNotice[]
): Promise<void> {
  for (let start = 0; start < notices.length; start += NOTICES_PER_MESSAGE) {
    const some = notices.slice(start, start + NOTICES_PER_MESSAGE);
    await bus.publish(tx, LIVE_TOPIC, some);
  }
}

/** Closes the sockets of one sign-in, or with null all of the user's. */
export function disconnect(
  { bus }: Platform,
  tx: Transaction,
  userId: string,
  endedSignIn: string | null
): Promise<void> {
  const notice: LiveNotice = { userId, endedSignIn };
  return bus.publish(tx, LIVE_TOPIC, [notice]);
}
