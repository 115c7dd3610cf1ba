import { Refusal, type Plan, type Subscription } from '@voicemail/contract';
import { actAs } from '../accounts';
import { hasSlug } from '../companies';
import type { Platform } from '../platform';
import { startedPlan } from './changes';
import { findMailbox, requireOwnMailbox, saveSubscription } from './mailbox';
import { presentSubscription } from './present';

export interface PlanOrder {
  slug: string;
  plan: Plan;
  /** With null, the plan renews monthly from now. */
  endsAt: Date | null;
}

/** Takes effect at once, unlike a change that the holder makes. */
export async function setPlanByOperator(
  platform: Platform,
  { slug, plan, endsAt }: PlanOrder
): Promise<Subscription> {
  const found = await findMailbox(platform, platform.db, hasSlug(slug));
  const ownerUserId = found?.company.ownerUserId;
  if (!ownerUserId) {
    throw new Refusal('not_found', `No company has the link "${slug}".`);
  }
  const owner = { userId: ownerUserId };
  return actAs(platform, owner, async acting => {
    const mailbox = await requireOwnMailbox(platform, acting.tx, ownerUserId);
    const standing = await saveSubscription(acting, mailbox.company, {
      ...startedPlan(mailbox, plan, platform.clock.now(), 'operator'),
      ...(endsAt && {
        anchorAt: endsAt,
        currentPeriodEnd: endsAt,
        renews: false,
        fixedTerm: true,
      }),
    });
    return presentSubscription(standing);
  });
}
