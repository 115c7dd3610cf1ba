import {
  formatClock,
  LIMITS,
  type Plan,
  type PlanStatus,
  type Subscription,
} from '@voicemail/contract';
import { formatLongDate } from './longDate';

const CLIP_LENGTH = formatClock(LIMITS.clipSeconds);

export const PLAN_LIMITS: Record<Plan, string[]> = {
  single: [
    `${LIMITS.singleBoxGreetings} greeting of up to ${CLIP_LENGTH}`,
    `${LIMITS.singleBoxReplies} replies in each conversation`,
  ],
  tree: [
    `${LIMITS.treeBoxGreetings} greetings of up to ${CLIP_LENGTH} each`,
    'A category name for each',
    'Unlimited replies',
  ],
};

export const STATUS_NAMES: Record<PlanStatus, string> = {
  active: 'Active',
  grace: 'Grace period',
  lapsed: 'Lapsed',
  canceled: 'Canceled',
};

const MAILBOX_CLOSED =
  "Customers can't find you or send videos. You can still read your conversations.";

/** What happens to the plan next, or what already has. */
export function describeTerm(subscription: Subscription): string {
  const { status, renews, currentPeriodEnd, graceEndsAt } = subscription;
  const periodEnd = formatLongDate(currentPeriodEnd);
  switch (status) {
    case 'active':
      return renews ? `Renews on ${periodEnd}` : `Ends on ${periodEnd}`;
    case 'grace':
      return `Your plan didn't renew on ${periodEnd}. Your mailbox closes on ${formatLongDate(graceEndsAt ?? currentPeriodEnd)} unless you renew.`;
    case 'lapsed':
      return `Your plan didn't renew on ${periodEnd}. ${MAILBOX_CLOSED}`;
    case 'canceled':
      return `Your plan ended on ${periodEnd}. ${MAILBOX_CLOSED}`;
  }
}
