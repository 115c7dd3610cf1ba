import { LIMITS } from './limits';
import { Refusal } from './refusals';
import type { Plan, PlanStatus } from './shapes/types';

export const PLAN_NAMES: Record<Plan, string> = {
  single: 'Single Box',
  tree: 'Tree Box',
};

/** What a greeting with no name is called on a Tree Box. */
export const GENERAL_CATEGORY = 'General';

export const DELETED_ACCOUNT_NAME = 'Deleted account';

export function isPlanRunning(status: PlanStatus | undefined): boolean {
  return status === 'active' || status === 'grace';
}

export function greetingLimit(plan: Plan): number {
  return plan === 'tree' ? LIMITS.treeBoxGreetings : LIMITS.singleBoxGreetings;
}

export function refuseAnotherGreeting(
  plan: Plan,
  greetingCount: number
): Refusal | null {
  const limit = greetingLimit(plan);
  return greetingCount < limit
    ? null
    : new Refusal('plan_limit', `Plan limit reached (${limit})`);
}

/** Null means no limit. */
export function repliesLeft(plan: Plan, repliesSent: number): number | null {
  return plan === 'tree'
    ? null
    : Math.max(0, LIMITS.singleBoxReplies - repliesSent);
}

export function refuseAnotherOpenThread(openThreads: number): Refusal | null {
  return openThreads < LIMITS.openThreadsPerCompany
    ? null
    : new Refusal('open_thread_limit');
}
