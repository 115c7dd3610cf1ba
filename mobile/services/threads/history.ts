import { LIMITS, type Message, type Page } from '@voicemail/contract';

/** The newest stretch of a thread, as far back as it has been read. */
export interface History {
  /** In time order. */
  messages: Message[];
  /**
   * Nothing is missing up to this seq. Any message after it is the user's own,
   * put here on delivery, and may follow ones that have not been fetched.
   */
  completeThrough: number;
  hasOlder: boolean;
}

/** Fetches the newest page, or the one that ends just before a message. */
export type FetchPage = (beforeSeq?: number) => Promise<Page<Message>>;

/** Further behind than this, starting again is quicker than filling the gap. */
const CATCH_UP_PAGES = 5;

function inOrder(...lists: Message[][]): Message[] {
  const bySeq = new Map(lists.flat().map(message => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Fetches back from the newest message until it meets what is already held. */
export async function fetchNewest(
  fetchPage: FetchPage,
  held: History | undefined
): Promise<History> {
  let messages: Message[] = [];
  let hasOlder = true;
  for (let pages = 0; hasOlder && pages < CATCH_UP_PAGES; pages += 1) {
    const page = await fetchPage(messages[0]?.seq);
    messages = [...page.items, ...messages];
    hasOlder = page.nextCursor !== null;
    if (!held || meets(held, messages)) break;
  }
  return { messages, hasOlder, completeThrough: messages.at(-1)?.seq ?? 0 };
}

function meets(held: History, newer: Message[]): boolean {
  return (newer[0]?.seq ?? 0) <= held.completeThrough + 1;
}

/** What was fetched replaces its own stretch; what is held around it stays. */
export function withNewest(
  held: History | undefined,
  newest: History
): History {
  if (!held) return newest;
  const firstSeq = newest.messages[0]?.seq ?? 0;
  const isJoined = newest.hasOlder && meets(held, newest.messages);
  const older = isJoined ? held.messages.filter(m => m.seq < firstSeq) : [];
  const justDelivered = held.messages.filter(
    m => m.seq > Math.max(held.completeThrough, newest.completeThrough)
  );
  return {
    messages: [...older, ...newest.messages, ...justDelivered],
    completeThrough: newest.completeThrough,
    hasOlder: older.length > 0 ? held.hasOlder : newest.hasOlder,
  };
}

/** Ignores a page that no longer adjoins what is held. */
export function withOlder(
  held: History,
  beforeSeq: number,
  page: Page<Message>
): History {
  if (held.messages[0]?.seq !== beforeSeq) return held;
  return {
    ...held,
    messages: [...page.items, ...held.messages],
    hasOlder: page.nextCursor !== null,
  };
}

export function withDelivered(held: History, message: Message): History {
  const isBeforeHeld = message.seq < (held.messages[0]?.seq ?? 0);
  if (isBeforeHeld) return held;
  return { ...held, messages: inOrder(held.messages, [message]) };
}

/** Swaps in fresh copies, with newly signed URLs, of messages already held. */
export function withFreshCopies(held: History, fresh: Message[]): History {
  const byId = new Map(fresh.map(message => [message.id, message]));
  return { ...held, messages: held.messages.map(m => byId.get(m.id) ?? m) };
}

export function withOnlySender(
  held: History,
  userId: string | undefined
): History {
  const messages = held.messages.filter(m => m.senderUserId === userId);
  return { ...held, messages };
}

/** Keeps what is stored for offline reading small. */
export function trimHistory(
  held: History,
  keep = LIMITS.pageSize * 2
): History {
  const messages = held.messages.slice(-keep);
  return messages.length < held.messages.length && meets(held, messages)
    ? { ...held, messages, hasOlder: true }
    : held;
}
