import {
  LIMITS,
  isPlanRunning,
  type Plan,
  type PlanStatus,
} from '@voicemail/contract';
import { addDays, addMonthsUtc } from '../platform/dates';
import type { SubscriptionRow } from './tables';

const NEVER = new Date('9999-01-01T00:00:00Z');

/** A subscription as it stands at one moment. */
export interface Standing extends SubscriptionRow {
  status: PlanStatus;
  running: boolean;
}

/** Counts from the anchor, so that the 31st comes back after February. */
export function periodEndAfter(anchorAt: Date, now: Date): Date {
  const months =
    (now.getUTCFullYear() - anchorAt.getUTCFullYear()) * 12 +
    (now.getUTCMonth() - anchorAt.getUTCMonth());
  const thisMonth = addMonthsUtc(anchorAt, months);
  return thisMonth > now ? thisMonth : addMonthsUtc(anchorAt, months + 1);
}

/** When the plan stops running, if nobody touches it. */
export function runsUntil(row: SubscriptionRow): Date {
  if (!row.renews) return row.currentPeriodEnd;
  return row.renewalFails
    ? addDays(row.currentPeriodEnd, LIMITS.graceDays)
    : NEVER;
}

/** Puts a plan into effect at a moment, starting or ending a downgrade. */
export function switchPlan(
  row: SubscriptionRow,
  plan: Plan,
  at: Date
): SubscriptionRow {
  const expiry = row.hiddenGreetingsExpireAt;
  const switched = { ...row, plan, pendingPlan: null };
  // Greetings past their date stay lost, even before they are erased.
  if (plan === row.plan || (expiry && expiry <= at)) return switched;
  return {
    ...switched,
    hiddenGreetingsExpireAt:
      plan === 'single' ? addDays(at, LIMITS.hiddenGreetingDays) : null,
  };
}

/** Applies every renewal that fell due since the row was written. */
export function standingAt(row: SubscriptionRow, now: Date): Standing {
  const isDue = row.currentPeriodEnd <= now && row.renews && !row.renewalFails;
  const current = isDue
    ? {
        ...switchPlan(row, row.pendingPlan ?? row.plan, row.currentPeriodEnd),
        currentPeriodEnd: periodEndAfter(row.anchorAt, now),
      }
    : row;
  const status = statusAt(current, now);
  return { ...current, status, running: isPlanRunning(status) };
}

function statusAt(row: SubscriptionRow, now: Date): PlanStatus {
  if (now < row.currentPeriodEnd) return 'active';
  if (!row.renews) return 'canceled';
  return now < runsUntil(row) ? 'grace' : 'lapsed';
}
