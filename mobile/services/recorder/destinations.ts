import {
  type CompanyPage,
  GENERAL_CATEGORY,
  type Greeting,
  type SendPurpose,
  type SendTarget,
} from '@voicemail/contract';
import type { Conversation } from '../threads/conversations';

/** Who a video is for. A draft keeps it, so that sending needs no network. */
export interface Destination {
  purpose: SendPurpose;
  target: SendTarget;
  /** The other party's name, or null for a greeting. */
  recipient: string | null;
  /** The company that a caller's reply goes to. A new thread's is in `target`. */
  companyId?: string;
  categoryName: string | null;
  prompt: string | null;
  /** Holders alone may send from the gallery. */
  isFromHolder: boolean;
}

export function threadDestination(
  purpose: SendPurpose<'thread'>,
  page: CompanyPage
): Destination {
  const { id, slug, name, logoUrl, plan, greetings } = page;
  const isTree = plan === 'tree';
  const greeting = isTree
    ? greetings.find(({ id }) => id === purpose.greetingId)
    : greetings[0];
  const categoryName =
    isTree && greeting ? (greeting.categoryName ?? GENERAL_CATEGORY) : null;
  return {
    purpose,
    target: {
      kind: 'thread',
      company: { id, slug, name, logoUrl },
      // The server remembers the name of a category that was just deleted.
      greetingId: greeting?.id ?? purpose.greetingId ?? null,
      categoryName,
    },
    recipient: name,
    categoryName,
    prompt: greeting?.prompt ?? null,
    isFromHolder: false,
  };
}

export function replyDestination(conversation: Conversation): Destination {
  const { threadId, name, categoryName, thread } = conversation;
  return {
    purpose: { purpose: 'reply', threadId },
    target: { kind: 'reply', threadId },
    recipient: name,
    companyId: thread?.side === 'caller' ? thread.company.id : undefined,
    categoryName,
    prompt: null,
    isFromHolder: thread?.side === 'holder',
  };
}

export function greetingDestination(
  purpose: SendPurpose<'greeting'>
): Destination {
  const categoryName = purpose.categoryName || null;
  const prompt = purpose.prompt || null;
  return {
    purpose,
    target: { kind: 'greeting', categoryName, prompt },
    recipient: null,
    categoryName,
    prompt,
    isFromHolder: true,
  };
}

export function replacementDestination(greeting: Greeting): Destination {
  const { id: greetingId, categoryName, prompt } = greeting;
  return {
    purpose: { purpose: 'replacement', greetingId },
    target: { kind: 'replacement', greetingId },
    recipient: null,
    categoryName,
    prompt,
    isFromHolder: true,
  };
}

/** "To Ridgeline Roofing", or what kind of greeting it is. */
export function headlineOf({ recipient, target }: Destination): string {
  if (recipient !== null) return `To ${recipient}`;
  return target.kind === 'replacement' ? 'Replace greeting' : 'New greeting';
}

export function companyIdOf({
  target,
  companyId,
}: Destination): string | undefined {
  return target.kind === 'thread' ? target.company.id : companyId;
}

/** Equal for two ways of opening the Recorder that mean the same video. */
export function purposeKey(purpose: SendPurpose): string {
  switch (purpose.purpose) {
    case 'thread':
      return `thread/${purpose.slug.toLowerCase()}/${purpose.greetingId ?? ''}`;
    case 'reply':
      return `reply/${purpose.threadId}`;
    case 'greeting':
      return `greeting/${purpose.categoryName ?? ''}`;
    case 'replacement':
      return `replacement/${purpose.greetingId}`;
  }
}
