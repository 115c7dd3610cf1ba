import {
  formatClock,
  type Greeting,
  LIMITS,
  type Plan,
  PLAN_NAMES,
  type PlanStatus,
  type Subscription,
} from '@voicemail/contract';
import { formatLongDate } from './longDate';

const DAY_MS = 24 * 60 * 60 * 1000;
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

/** The cancel or the change that an active plan is waiting for. */
export function describeComingChange({
  status,
  renews,
  pendingPlan,
  currentPeriodEnd,
}: Subscription): string | undefined {
  if (status !== 'active') return undefined;
  const date = formatLongDate(currentPeriodEnd);
  if (!renews) return `Ends on ${date}`;
  return pendingPlan
    ? `${PLAN_NAMES[pendingPlan]} starts on ${date}`
    : undefined;
}

/** When the greetings after the first are erased, on a Single Box that starts at `startsAt`. */
export function erasureDate(
  { hiddenGreetingsExpireAt }: Subscription,
  startsAt: string
): string {
  // Greetings that are hidden already keep the date that they were given.
  const fromStart = new Date(
    Date.parse(startsAt) + LIMITS.hiddenGreetingDays * DAY_MS
  );
  return formatLongDate(hiddenGreetingsExpireAt ?? fromStart.toISOString());
}

/** What becomes of the greetings that a downgrade hid, if there are any. */
export function describeHiddenGreetings(
  greetings: Greeting[]
): string | undefined {
  const [date, ...others] = greetings.flatMap(
    ({ hiddenUntil }) => hiddenUntil ?? []
  );
  if (!date) return undefined;
  const subject =
    others.length > 0
      ? `${others.length + 1} hidden greetings are`
      : 'hidden greeting is';
  return `Your ${subject} erased on ${formatLongDate(date)}, unless you choose Tree Box before then.`;
}

/** All that a cancel does. */
export function describeCancel(
  subscription: Subscription,
  greetings: Greeting[]
): string {
  const { status, pendingPlan, currentPeriodEnd } = subscription;
  const closing =
    status === 'grace' ? 'now' : `on ${formatLongDate(currentPeriodEnd)}`;
  return [
    `Your mailbox closes to new messages ${closing}. You can still read your conversations after that.`,
    pendingPlan &&
      `Your change to ${PLAN_NAMES[pendingPlan]} is dropped, and keeping the plan later won't bring it back.`,
    describeHiddenGreetings(greetings),
  ]
    .filter(Boolean)
    .join(' ');
}
