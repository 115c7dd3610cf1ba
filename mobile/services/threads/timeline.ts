import type { Message, Thread } from '@voicemail/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { isUnderWay } from '../outbox/queue';
import type { Send } from '../outbox/types';
import type { History } from './history';

/** A send keeps its key when it is delivered, so that its cell is kept too. */
export type BubbleRow = { type: 'bubble'; key: string; isOwn: boolean } & (
  | { message: Message; item?: undefined; isLatestSent: boolean }
  | { message?: undefined; item: Send; isLatestSent?: undefined }
);

export type TimelineRow = BubbleRow | { type: 'day'; key: string; at: string };

/** Leaves out sends whose message is here before the outbox has heard of it. */
export function stillPending(
  history: History | undefined,
  items: readonly Send[]
): Send[] {
  const delivered = new Set(history?.messages.map(({ id }) => id));
  return items.filter(({ id }) => !delivered.has(id));
}

export function buildTimeline(
  history: History | undefined,
  items: readonly Send[],
  userId: string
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

  for (const message of messages) {
    const isOwn = message.senderUserId === userId;
    const isLatestSent = isOwn && message === messages.at(-1);
    add(
      { type: 'bubble', key: message.id, isOwn, message, isLatestSent },
      message.createdAt
    );
  }
  for (const item of stillPending(history, items)) {
    add(
      { type: 'bubble', key: item.id, isOwn: true, item },
      new Date(item.createdAt).toISOString()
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
  items: readonly Send[],
  userId: string
): number | null {
  if (thread.side !== 'holder' || thread.repliesLeft === null) return null;
  const messages = history?.messages ?? [];
  const uncounted = messages.filter(
    ({ seq, senderUserId }) => seq > thread.lastSeq && senderUserId === userId
  ).length;
  const countedAlready =
    thread.lastMessage?.isOwn && thread.lastSeq > (messages.at(-1)?.seq ?? 0);
  const queued = stillPending(history, items).filter(isUnderWay).length;
  const owed = uncounted + Math.max(0, queued - (countedAlready ? 1 : 0));
  return Math.max(0, thread.repliesLeft - owed);
}
