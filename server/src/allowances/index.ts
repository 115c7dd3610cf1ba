import { Refusal } from '@voicemail/contract';
import { and, eq, lt } from 'drizzle-orm';
import { identityKeyOf, type Acting } from '../accounts';
import { users } from '../accounts/tables';
import type { Config, Platform } from '../platform';
import { DAY_MS, addDays } from '../platform/dates';
import { dailyUse } from './tables';

export { createPacing } from './pacing';

const DAILY_REPORTS = 20;

type Kind = keyof Config['dailyLimits'] | 'reports';

const IN_WORDS: Record<Kind, (limit: number) => string> = {
  messages: limit => `send ${limit} messages`,
  threads: limit => `start ${limit} conversations`,
  uploadBytes: limit => `upload ${limit / 2 ** 30} GiB`,
  links: limit => `take ${limit} new links`,
  reports: limit => `make ${limit} reports`,
};

/**
 * Refuses what the account has no room for today, or gives the step that
 * counts it. The account's lock keeps the count true in between.
 */
export async function checkAllowance(
  { platform, tx, userId }: Acting,
  kind: Kind,
  amount = 1
): Promise<() => Promise<void>> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('unauthorized');
  const identityKey = identityKeyOf(platform, user);
  const [stored] = await tx
    .select()
    .from(dailyUse)
    .where(and(eq(dailyUse.identityKey, identityKey), eq(dailyUse.kind, kind)));

  const now = platform.clock.now();
  // A day that starts far ahead was counted by a wrong clock.
  const today =
    stored && Math.abs(now.getTime() - stored.startedAt.getTime()) < DAY_MS
      ? stored
      : { identityKey, kind, startedAt: now, amount: 0 };
  const limit = { ...platform.config.dailyLimits, reports: DAILY_REPORTS }[
    kind
  ];
  if (today.amount + amount > limit) {
    const waitMs = today.startedAt.getTime() + DAY_MS - now.getTime();
    throw new Refusal(
      'daily_limit',
      `One account can ${IN_WORDS[kind](limit)} in a day.`,
      Math.ceil(waitMs / 1000)
    );
  }
  const use = { ...today, amount: today.amount + amount };
  return async () => {
    await tx
      .insert(dailyUse)
      .values(use)
      .onConflictDoUpdate({
        target: [dailyUse.identityKey, dailyUse.kind],
        set: use,
      });
  };
}

export async function spendAllowance(
  acting: Acting,
  kind: Kind,
  amount = 1
): Promise<void> {
  const spend = await checkAllowance(acting, kind, amount);
  await spend();
}

export async function forgetPastUse({ db, clock }: Platform): Promise<void> {
  await db
    .delete(dailyUse)
    .where(lt(dailyUse.startedAt, addDays(clock.now(), -1)));
}
