import { LIMITS } from '@voicemail/contract';
import { and, eq, inArray, lte, or } from 'drizzle-orm';
import { tryLockAccount, type Acting } from '../accounts';
import { companies } from '../companies/tables';
import type { Platform } from '../platform';
import { addDays } from '../platform/dates';
import {
  requireOwnMailbox,
  saveSubscription,
  type Mailbox,
} from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { eraseVideos } from '../videos';
import {
  haveHiddenGreetingsExpired,
  readSlots,
  visibilityOf,
  type Slot,
} from './lineup';
import { greetings } from './tables';

/** A holder's greetings, ready to be edited under the account's lock. */
export interface Lineup extends Mailbox {
  slots: Slot[];
}

/** Erases expired greetings first, so that no edit can bring one back. */
export async function openLineup(acting: Acting): Promise<Lineup> {
  const { platform, tx, userId } = acting;
  const now = platform.clock.now();
  const { company, standing } = await requireOwnMailbox(platform, tx, userId);
  const slots = await readSlots(tx, company.id);
  if (!standing || !haveHiddenGreetingsExpired(standing, now)) {
    return { company, standing, slots };
  }
  const expired = slots.filter(
    ({ greeting }) => visibilityOf(greeting, standing, now) === 'expired'
  );
  await eraseSlots(acting, expired);
  return {
    company,
    standing: await saveSubscription(acting, company, {
      ...standing,
      hiddenGreetingsExpireAt: null,
    }),
    slots: slots.filter(slot => !expired.includes(slot)),
  };
}

export async function eraseSlots(
  { platform, tx }: Acting,
  slots: Slot[]
): Promise<void> {
  const videoIds = slots.map(({ video }) => video.id);
  await tx.delete(greetings).where(inArray(greetings.videoId, videoIds));
  await eraseVideos(platform, tx, videoIds);
}

export async function eraseExpiredGreetings(platform: Platform): Promise<void> {
  const now = platform.clock.now();
  // A downgrade stays stored as pending until something writes its row again.
  const downgradedLongAgo = and(
    eq(subscriptions.pendingPlan, 'single'),
    eq(subscriptions.renewalFails, false),
    lte(
      subscriptions.currentPeriodEnd,
      addDays(now, -LIMITS.hiddenGreetingDays)
    )
  );
  const due = await platform.db
    .select({ userId: companies.ownerUserId })
    .from(subscriptions)
    .innerJoin(companies, eq(companies.id, subscriptions.companyId))
    .where(
      or(lte(subscriptions.hiddenGreetingsExpireAt, now), downgradedLongAgo)
    );
  for (const { userId } of due) {
    await platform.db.transaction(async tx => {
      if (!userId || !(await tryLockAccount(tx, userId))) return;
      const acting = { platform, tx, userId };
      const { company, standing } = await openLineup(acting);
      // Where an upgrade came in time, this keeps the row from being due again.
      if (standing) await saveSubscription(acting, company, standing);
    });
  }
}
