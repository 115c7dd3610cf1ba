import {
  type CompanyPage,
  isPlanRunning,
  REFUSALS,
  refuseAnotherGreeting,
  refuseAnotherOpenThread,
  type Subscription,
} from '@voicemail/contract';
import { isUnderWay } from '../outbox/queue';
import type { Conversation } from '../threads/conversations';

export type WayOn =
  | { kind: 'addTo'; conversations: Conversation[] }
  | { kind: 'contact'; phone: string }
  | { kind: 'plans' }
  | { kind: 'find' }
  | { kind: 'newGreeting' };

/** Why the server would refuse this send, and what the user can do about it. */
export interface SendBlock {
  title: string;
  detail: string;
  waysOn: WayOn[];
}

export const COMPANY_GONE: SendBlock = {
  title: 'Company not found',
  detail: 'Its link may be wrong, or it may have closed its account.',
  waysOn: [{ kind: 'find' }],
};

export const THREAD_GONE: SendBlock = {
  title: 'Conversation not found',
  detail: 'It may have been removed, or belong to another account.',
  waysOn: [],
};

export const GREETING_GONE: SendBlock = {
  title: 'That greeting was deleted',
  detail: 'There is nothing left to replace.',
  waysOn: [{ kind: 'newGreeting' }],
};

const NOT_ACCEPTING: SendBlock = {
  title: REFUSALS.not_accepting.message,
  detail: 'Your earlier conversations with this business stay readable.',
  waysOn: [{ kind: 'find' }],
};

/** A queued send opens its thread, or reopens it, when it arrives. */
function isOrWillBeOpen({ thread, unsent }: Conversation): boolean {
  return thread?.status === 'open' || unsent.some(isUnderWay);
}

function blockAnotherOpen(conversations: Conversation[]): SendBlock | null {
  const open = conversations.filter(isOrWillBeOpen);
  if (!refuseAnotherOpenThread(open.length)) return null;
  return {
    title: `You have ${open.length} open conversations with this business`,
    detail: 'That is the limit. Add your video to one of them.',
    waysOn: [{ kind: 'addTo', conversations: open }],
  };
}

/** `conversations` are the caller's own with this company, queued ones included. */
export function blockNewThread(
  page: CompanyPage,
  conversations: Conversation[]
): SendBlock | null {
  if (page.isOwn) {
    return {
      title: 'This is your own mailbox',
      detail: 'Customers record their videos here. You can’t send to yourself.',
      waysOn: [],
    };
  }
  return page.accepting ? blockAnotherOpen(conversations) : NOT_ACCEPTING;
}

export function blockCallerReply(
  conversation: Conversation,
  withSameCompany: Conversation[]
): SendBlock | null {
  const { thread, threadId } = conversation;
  if (thread?.accepting === false) return NOT_ACCEPTING;
  if (!thread || isOrWillBeOpen(conversation)) return null;
  return blockAnotherOpen(
    withSameCompany.filter(other => other.threadId !== threadId)
  );
}

/** `repliesLeft` has the queued replies taken off already. */
export function blockHolderReply(
  { thread }: Conversation,
  repliesLeft: number | null
): SendBlock | null {
  const phone = thread?.caller.phone;
  const waysOn: WayOn[] = phone
    ? [{ kind: 'contact', phone }, { kind: 'plans' }]
    : [{ kind: 'plans' }];
  if (thread?.accepting === false) {
    return {
      title: 'Replies are off in this conversation',
      detail: 'Your plan has ended, or the customer deleted their account.',
      waysOn,
    };
  }
  if (repliesLeft !== 0) return null;
  return {
    title: REFUSALS.reply_cap.message,
    detail:
      'You have used every Single Box reply in this conversation. Tree Box has no limit.',
    waysOn,
  };
}

/** `slotsUsed` counts queued greetings too. */
export function blockNewGreeting(
  plan: Subscription | null,
  slotsUsed: number
): SendBlock | null {
  if (!plan || !isPlanRunning(plan.status)) {
    return {
      title: 'Greetings need a plan',
      detail: 'Subscribe, and customers can watch your greeting and answer it.',
      waysOn: [{ kind: 'plans' }],
    };
  }
  const refusal = refuseAnotherGreeting(plan.plan, slotsUsed);
  if (!refusal) return null;
  return {
    title: refusal.message,
    detail: 'Replace a greeting’s video, or delete one to make room.',
    waysOn: plan.plan === 'single' ? [{ kind: 'plans' }] : [],
  };
}
