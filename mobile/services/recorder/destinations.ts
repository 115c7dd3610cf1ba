import {
  type CompanyPage,
  GENERAL_CATEGORY,
  type Greeting,
} from '@voicemail/contract';
import type { RecorderPurpose } from '../../constants/routes';
import type { Conversation } from '../threads/conversations';
import type { Destination } from './types';

export type PurposeOf<Name extends RecorderPurpose['purpose']> = Extract<
  RecorderPurpose,
  { purpose: Name }
>;

export function threadDestination(
  purpose: PurposeOf<'thread'>,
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
      greetingId: greeting?.id ?? null,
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
    categoryName,
    prompt: null,
    isFromHolder: thread?.side === 'holder',
  };
}

export function greetingDestination(
  purpose: PurposeOf<'greeting'>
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
