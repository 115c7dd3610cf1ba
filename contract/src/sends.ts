import type { Greeting, Listing, Message, Thread } from './shapes/types';

/**
 * The kinds of send. `purpose` is what opens the Recorder, `target` is what
 * the outbox keeps, with all that a row needs offline, and `result` is what
 * the server makes of it.
 */
interface SendKinds {
  thread: {
    purpose: { slug: string; greetingId?: string };
    target: {
      company: Pick<Listing, 'id' | 'slug' | 'name' | 'logoUrl'>;
      greetingId: string | null;
      categoryName: string | null;
    };
    result: Thread;
  };
  reply: {
    purpose: { threadId: string };
    target: { threadId: string };
    result: Message;
  };
  greeting: {
    purpose: { categoryName?: string; prompt?: string };
    target: { categoryName: string | null; prompt: string | null };
    result: Greeting;
  };
  replacement: {
    purpose: { greetingId: string };
    target: { greetingId: string };
    result: Greeting;
  };
}

export type SendKind = keyof SendKinds;

export type SendPurpose<Kind extends SendKind = SendKind> = {
  [Each in Kind]: { purpose: Each } & SendKinds[Each]['purpose'];
}[Kind];

export type SendTarget<Kind extends SendKind = SendKind> = {
  [Each in Kind]: { kind: Each } & SendKinds[Each]['target'];
}[Kind];

export type ResultOfSend<Kind extends SendKind> = SendKinds[Kind]['result'];
