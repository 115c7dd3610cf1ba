import type { SendPurpose } from '@voicemail/contract';
import { arrangeSlots, isGreetingSend } from '../../services/greetings/slots';
import {
  type Destination,
  greetingDestination,
  replacementDestination,
  replyDestination,
  threadDestination,
} from '../../services/recorder/destinations';
import {
  blockCallerReply,
  blockHolderReply,
  blockNewGreeting,
  blockNewThread,
  COMPANY_GONE,
  GREETING_GONE,
  type SendBlock,
  THREAD_GONE,
} from '../../services/recorder/sendBlocks';
import { isRefusal } from '../../utils/failures';
import { useCompanyPage } from '../company/useCompanyPage';
import { useCompanyThreads } from '../company/useCompanyThreads';
import { useGreetings } from '../greetings/useGreetings';
import { useSends } from '../outbox/useOutbox';
import { usePlan } from '../plan/usePlan';
import { useThread } from '../threads/useThread';

export { headlineOf } from '../../services/recorder/destinations';
export { greetingDestination, replyDestination };
export type { WayOn } from '../../services/recorder/sendBlocks';
export type { Destination, SendBlock };

/**
 * Where a video would go, and what would refuse it, by what this device knows.
 * What it can't learn offline blocks nothing: the outbox keeps a refused clip.
 */
export interface SendOutlook {
  /** Null until `query` has loaded. */
  destination: Destination | null;
  block: SendBlock | null;
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

export function useNewThreadOutlook(
  purpose: SendPurpose<'thread'>
): SendOutlook {
  const query = useCompanyPage(purpose.slug);
  const page = query.data;
  const { rows } = useCompanyThreads(page?.id);
  const destination = page ? threadDestination(purpose, page) : null;
  if (isRefusal(query.error, 'not_found')) {
    return { destination, block: COMPANY_GONE, query };
  }
  return {
    destination,
    block: page ? blockNewThread(page, rows) : null,
    query,
  };
}

export function useReplyOutlook({
  threadId,
}: SendPurpose<'reply'>): SendOutlook {
  const {
    conversation,
    repliesLeft,
    absence,
    loading: query,
  } = useThread(threadId);
  const thread = conversation?.thread;
  const isHolder = thread?.side === 'holder';
  const { rows } = useCompanyThreads(isHolder ? undefined : thread?.company.id);
  if (!conversation) {
    return { destination: null, block: absence ? THREAD_GONE : null, query };
  }
  const block = isHolder
    ? blockHolderReply(conversation, repliesLeft)
    : blockCallerReply(conversation, rows);
  return { destination: replyDestination(conversation), block, query };
}

export function useGreetingOutlook(
  purpose: SendPurpose<'greeting' | 'replacement'>
): SendOutlook {
  const plan = usePlan().data;
  const query = useGreetings();
  const sends = useSends(isGreetingSend);
  const greetings = query.data ?? [];

  if (purpose.purpose === 'greeting') {
    const { used } = arrangeSlots(greetings, sends);
    const block = plan === undefined ? null : blockNewGreeting(plan, used);
    return { destination: greetingDestination(purpose), block, query };
  }

  const greeting = greetings.find(({ id }) => id === purpose.greetingId);
  if (!greeting) {
    const block = query.isSuccess ? GREETING_GONE : null;
    return { destination: null, block, query };
  }
  return { destination: replacementDestination(greeting), block: null, query };
}
