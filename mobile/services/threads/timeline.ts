import type { Message, Thread } from '@voicemail/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { isUnderWay } from '../outbox/queue';
import type { Send } from '../outbox/types';
import type { History } from './history';

/** How far the user's last message has come. */
type Receipt = 'Delivered' | 'Seen';

/** A send keeps its key when it is delivered, so that its cell is kept too. */
export type BubbleRow = { type: 'bubble'; key: string; isOwn: boolean } & (
  | { message: Message; send?: undefined; receipt?: Receipt }
  | { message?: undefined; send: Send; receipt?: undefined }
);

export type TimelineRow = BubbleRow | { type: 'day'; key: string; at: string };

/** Leaves out sends whose message is here before the outbox has heard of it. */
export function stillPending(
  history: History | undefined,
  sends: readonly Send[]
): Send[] {
  const delivered = new Set(history?.messages.map(({ id }) => id));
  return sends.filter(({ id }) => !delivered.has(id));
}

export function buildTimeline(
  history: History | undefined,
  sends: readonly Send[],
  userId: string,
  seenUpToSeq = 0
): TimelineRow[] {
  const messages = history?.messages ?? [];
  const rows: TimelineRow[] = [];
  // While there is more above, nobody knows that a day starts here. A divider
  // would also move when the next page came, and take the view with it.
  let previous = history?.hasOlder ? messages[0]?.createdAt : undefined;

  function add(row: BubbleRow, at: string): void {
    if (!previous || (at > previous && !isSameDay(previous, at))) {
      rows.push({ type: 'day', key: `day ${new Date(at).toDateString()}`, at });
    }
    // A send that has waited since yesterday never takes the days backward.
    if (!previous || at > previous) previous = at;
    rows.push(row);
  }

  const lastOwn = messages.filter(m => m.senderUserId === userId).at(-1);
  for (const message of messages) {
    const isOwn = message.senderUserId === userId;
    const reached = message.seq <= seenUpToSeq ? 'Seen' : 'Delivered';
    const receipt = message === lastOwn ? reached : undefined;
    add(
      { type: 'bubble', key: message.id, isOwn, message, receipt },
      message.createdAt
    );
  }
  for (const send of stillPending(history, sends)) {
    add(
      { type: 'bubble', key: send.id, isOwn: true, send },
      new Date(send.createdAt).toISOString()
    );
  }
  return rows;
}

/**
 * The server's count, less the replies on their way. The thread, its messages
 * and the outbox hear of a delivery at different moments, and the count must
 * not wobble between them. Null means no limit.
 */
export function repliesLeftAfterQueue(
  thread: Thread,
  history: History | undefined,
  sends: readonly Send[],
  userId: string
): number | null {
  if (thread.side !== 'holder' || thread.repliesLeft === null) return null;
  const messages = history?.messages ?? [];
  const uncounted = messages.filter(
    ({ seq, senderUserId }) => seq > thread.lastSeq && senderUserId === userId
  ).length;
  const countedAlready =
    thread.lastMessage?.isOwn && thread.lastSeq > (messages.at(-1)?.seq ?? 0);
  const queued = stillPending(history, sends).filter(isUnderWay).length;
  const owed = uncounted + Math.max(0, queued - (countedAlready ? 1 : 0));
  return Math.max(0, thread.repliesLeft - owed);
}
