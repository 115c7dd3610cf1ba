import type { Message, Thread } from '@voicemail/contract';
import type { Send } from '../services/outbox/types';
import type { History } from '../services/threads/history';

export const ME = 'me';

/** An instant in March 2026, in the time zone that the tests run in. */
export function march(day: number, hour = 12, minute = 0): string {
  return new Date(2026, 2, day, hour, minute).toISOString();
}

export function messageAt(seq: number, rest: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    threadId: 'thread',
    seq,
    senderUserId: 'other',
    kind: 'text',
    text: `Message ${seq}`,
    video: null,
    createdAt: march(2),
    ...rest,
  };
}

export function historyOf(messages: Message[], hasOlder = false): History {
  return { messages, hasOlder, completeThrough: messages.at(-1)?.seq ?? 0 };
}

export function threadWith(rest: Partial<Thread> = {}): Thread {
  return {
    id: 'thread',
    side: 'caller',
    status: 'open',
    greetingId: null,
    categoryName: 'Roof repair',
    unread: false,
    blocked: false,
    otherPartyDeleted: false,
    seenUpToSeq: 0,
    atOpenLimit: false,
    repliesLeft: null,
    accepting: true,
    lastMessageAt: march(2),
    lastSeq: 1,
    lastMessage: { id: 'message-1', kind: 'video', text: null, isOwn: false },
    posterUrl: null,
    videoDurationSec: 42,
    company: {
      id: 'company',
      slug: 'ridgeline',
      name: 'Ridgeline Roofing',
      logoUrl: null,
    },
    caller: { displayName: 'Test Customer', phone: '+14155550132' },
    ...rest,
  };
}

export function queuedText(id: string, rest: Partial<Send> = {}): Send {
  return {
    id,
    createdAt: Date.parse(march(2, 13)),
    target: { kind: 'reply', threadId: 'thread' },
    text: 'On my way',
    clip: null,
    videoId: `video-${id}`,
    announced: false,
    confirmedBytes: 0,
    failures: 0,
    state: { status: 'queued' },
    ...rest,
  };
}
