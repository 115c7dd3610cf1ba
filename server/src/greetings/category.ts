import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import type { Database, Platform } from '../platform';
import { standingAt } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { shownCategoryName, visibilityOf } from './lineup';
import { greetings } from './tables';

export interface Category {
  greetingId: string;
  categoryName: string | null;
}

/** What a caller picked; null when that greeting is deleted or hidden. */
export async function findCategory(
  platform: Platform,
  db: Database,
  { companyId, greetingId }: { companyId: string; greetingId?: string | null }
): Promise<Category | null> {
  if (!greetingId) return null;
  const [found] = await db
    .select({ greeting: greetings, subscription: subscriptions })
    .from(greetings)
    .innerJoin(subscriptions, eq(subscriptions.companyId, greetings.companyId))
    .where(eq(greetings.id, greetingId));
  if (!found) return null;
  if (found.greeting.companyId !== companyId) {
    throw new Refusal('invalid', "greetingId: That is not this company's.");
  }
  const now = platform.clock.now();
  const standing = standingAt(found.subscription, now);
  return visibilityOf(found.greeting, standing, now) === 'shown'
    ? { greetingId, categoryName: shownCategoryName(found.greeting, standing) }
    : null;
}
