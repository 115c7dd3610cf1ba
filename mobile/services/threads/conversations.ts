import {
  DELETED_ACCOUNT_NAME,
  type Message,
  type Thread,
} from '@voicemail/contract';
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

function isUnsent(item: Send): boolean {
  return isUnderWay(item) || needsAttention(item);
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
    isOtherPartyDeleted: isWithCompany
      ? company.slug === null
      : !thread.accepting && caller.displayName === DELETED_ACCOUNT_NAME,
    categoryName: thread.categoryName,
    preview: last ? previewOf(last.kind, last.text, last.isOwn) : '',
    at: thread.lastMessageAt,
  };
}

function latestPart(item: Send): Pick<Conversation, 'preview' | 'at'> {
  return {
    preview: previewOf(item.clip ? 'video' : 'text', item.text, true),
    at: new Date(item.createdAt).toISOString(),
  };
}

/** `items` are this thread's, oldest first. Null when nothing is known of it. */
export function describeConversation(
  thread: Thread | undefined,
  items: readonly Send[]
): Conversation | null {
  const unsent = items.filter(isUnsent);
  const newest = unsent.at(-1);
  if (thread) {
    const sent = sentPart(thread);
    const latest = newest && latestPart(newest);
    return { ...sent, ...(latest && latest.at > sent.at && latest), unsent };
  }
  const opener = items.find(({ target }) => target.kind === 'thread');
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
  items: readonly Send[]
): Conversation[] {
  const threadsById = new Map<string, Thread>();
  for (const thread of threads) {
    if (!threadsById.has(thread.id)) threadsById.set(thread.id, thread);
  }
  const itemsByThread = new Map<string, Send[]>();
  for (const item of items) {
    const id = threadIdOf(item);
    if (id) itemsByThread.set(id, [...(itemsByThread.get(id) ?? []), item]);
  }
  return [...new Set([...itemsByThread.keys(), ...threadsById.keys()])]
    .map(id =>
      describeConversation(threadsById.get(id), itemsByThread.get(id) ?? [])
    )
    .filter(row => row !== null)
    .filter(row => row.thread !== null || row.unsent.length > 0)
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
