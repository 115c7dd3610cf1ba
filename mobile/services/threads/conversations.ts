import type { Message, Thread } from '@voicemail/contract';
import { isUnderWay, needsAttention, threadIdOf } from '../outbox/queue';
import type { Send } from '../outbox/types';

/** What a row or a header says of a thread, whether or not the server has it. */
export interface Conversation {
  threadId: string;
  /** Null while the first video is still in the outbox. */
  thread: Thread | null;
  /** The other party. */
  name: string;
  logoUrl: string | null;
  /** Set when the other party is a company that still has a page. */
  companySlug: string | null;
  isOtherPartyDeleted: boolean;
  categoryName: string | null;
  preview: string;
  at: string;
  /** Oldest first. */
  unsent: Send[];
}

function previewOf(
  kind: Message['kind'],
  text: string | null,
  isOwn: boolean
): string {
  const line = text?.replace(/\s+/g, ' ');
  const video = isOwn ? 'Your video' : 'Video';
  const lead = kind === 'video' ? video : isOwn && 'You';
  return [lead, line].filter(Boolean).join(': ');
}

function isUnsent(send: Send): boolean {
  return isUnderWay(send) || needsAttention(send);
}

/** The server can have a send before the outbox hears of it. */
function hasArrived({ id }: Send, thread: Thread | undefined): boolean {
  return id === thread?.id || id === thread?.lastMessage?.id;
}

function sentPart(thread: Thread): Omit<Conversation, 'unsent'> {
  const { side, company, caller, lastMessage: last } = thread;
  const isWithCompany = side === 'caller';
  return {
    threadId: thread.id,
    thread,
    name: isWithCompany ? company.name : caller.displayName,
    logoUrl: isWithCompany ? company.logoUrl : null,
    companySlug: isWithCompany ? company.slug : null,
    isOtherPartyDeleted: thread.otherPartyDeleted,
    categoryName: thread.categoryName,
    preview: last ? previewOf(last.kind, last.text, last.isOwn) : '',
    at: thread.lastMessageAt,
  };
}

function latestPart(send: Send): Pick<Conversation, 'preview' | 'at'> {
  return {
    preview: previewOf(send.clip ? 'video' : 'text', send.text, true),
    at: new Date(send.createdAt).toISOString(),
  };
}

/** `sends` are this thread's, oldest first. Null when nothing is known of it. */
export function describeConversation(
  thread: Thread | undefined,
  sends: readonly Send[]
): Conversation | null {
  const unsent = sends.filter(
    send => isUnsent(send) && !hasArrived(send, thread)
  );
  const newest = unsent.at(-1);
  if (thread) {
    const sent = sentPart(thread);
    const latest = newest && latestPart(newest);
    return { ...sent, ...(latest && latest.at > sent.at && latest), unsent };
  }
  const opener = sends.find(({ target }) => target.kind === 'thread');
  if (opener?.target.kind !== 'thread') return null;
  const { company, categoryName } = opener.target;
  return {
    threadId: opener.id,
    thread: null,
    name: company.name,
    logoUrl: company.logoUrl,
    companySlug: company.slug,
    isOtherPartyDeleted: false,
    categoryName,
    ...latestPart(newest ?? opener),
    unsent,
  };
}

/** Newest first, with each thread once, though it may have moved between pages. */
export function listConversations(
  threads: readonly Thread[],
  sends: readonly Send[]
): Conversation[] {
  const threadsById = new Map<string, Thread>();
  for (const thread of threads) {
    if (!threadsById.has(thread.id)) threadsById.set(thread.id, thread);
  }
  const sendsByThread = new Map<string, Send[]>();
  for (const send of sends) {
    const id = threadIdOf(send);
    if (id) sendsByThread.set(id, [...(sendsByThread.get(id) ?? []), send]);
  }
  return [...new Set([...sendsByThread.keys(), ...threadsById.keys()])]
    .map(id =>
      describeConversation(threadsById.get(id), sendsByThread.get(id) ?? [])
    )
    .filter(row => row !== null)
    .filter(row => row.thread !== null || row.unsent.length > 0)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
