import type { UseQueryResult } from '@tanstack/react-query';
import type { Company, Greeting, Subscription } from '@voicemail/contract';
import { useGreetings } from '../greetings/useGreetings';
import { useOwnCompany } from './useOwnCompany';
import { usePlan } from '../plan/usePlan';

export interface Mailbox {
  company: Company | null;
  subscription: Subscription | null;
  greetings: Greeting[];
  /** A query that has no data yet. While there is one, the rest says nothing. */
  awaited: UseQueryResult | undefined;
}

/** Everything that a holder has set up so far. */
export function useMailbox(): Mailbox {
  const company = useOwnCompany();
  const subscription = usePlan();
  const greetings = useGreetings();
  const needed =
    company.data === null ? [] : [company, subscription, greetings];
  return {
    company: company.data ?? null,
    subscription: subscription.data ?? null,
    greetings: greetings.data ?? [],
    awaited: needed.find(query => query.data === undefined),
  };
}
