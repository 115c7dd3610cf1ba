import { Refusal, type Plan, type Subscription } from '@voicemail/contract';
import { actAs } from '../accounts';
import { hasSlug } from '../companies';
import type { Platform } from '../platform';
import { startedPlan } from './changes';
import {
  findMailbox,
  requireOwnMailbox,
  saveSubscription,
  type Mailbox,
} from './mailbox';
import { presentSubscription } from './present';
import type { SubscriptionRow } from './tables';

export interface PlanOrder {
  slug: string;
  plan: Plan;
  /** With null, the plan renews monthly from now. */
  endsAt: Date | null;
}

async function changePlanOf(
  platform: Platform,
  slug: string,
  change: (mailbox: Mailbox, now: Date) => SubscriptionRow
): Promise<Subscription> {
  const found = await findMailbox(platform, platform.db, hasSlug(slug));
  const userId = found?.company.ownerUserId;
  if (!userId) {
    throw new Refusal('not_found', `No company has the link "${slug}".`);
  }
  return actAs(platform, { userId }, async acting => {
    const mailbox = await requireOwnMailbox(platform, acting.tx, userId);
    const changed = change(mailbox, platform.clock.now());
    return presentSubscription(
      await saveSubscription(acting, mailbox.company, changed)
    );
  });
}

function endingAt(end: Date): Partial<SubscriptionRow> {
  return {
    anchorAt: end,
    currentPeriodEnd: end,
    pendingPlan: null,
    renews: false,
    fixedTerm: true,
  };
}

/** Takes effect at once, unlike a change that the holder makes. */
export function setPlanByOperator(
  platform: Platform,
  { slug, plan, endsAt }: PlanOrder
): Promise<Subscription> {
  return changePlanOf(platform, slug, (mailbox, now) => ({
    ...startedPlan(mailbox, plan, now, 'operator'),
    ...(endsAt && endingAt(endsAt)),
  }));
}

export function endPlanByOperator(
  platform: Platform,
  slug: string
): Promise<Subscription> {
  return changePlanOf(platform, slug, ({ standing }, now) => {
    if (standing?.running) return { ...standing, ...endingAt(now) };
    throw new Refusal('invalid', `${slug} has no plan that is running.`);
  });
}
