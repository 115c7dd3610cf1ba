import { GENERAL_CATEGORY, Refusal } from '@voicemail/contract';
import { and, eq } from 'drizzle-orm';
import { companies } from '../companies/tables';
import type { Database, Platform, Transaction } from '../platform';
import { findMailbox } from '../subscriptions';
import { shownCategoryName, visibilityOf } from './lineup';
import { deletedCategories, greetings, type GreetingRow } from './tables';

export interface Category {
  greetingId: string;
  categoryName: string | null;
}

export async function rememberCategory(
  tx: Transaction,
  ownerUserId: string,
  greeting: GreetingRow
): Promise<void> {
  const row = {
    greetingId: greeting.id,
    ownerUserId,
    categoryName: greeting.categoryName ?? GENERAL_CATEGORY,
  };
  await tx
    .insert(deletedCategories)
    .values(row)
    .onConflictDoUpdate({ target: deletedCategories.greetingId, set: row });
}

/** What a caller picked, even if it has been deleted since. A Single Box has no category. */
export async function findCategory(
  platform: Platform,
  db: Database,
  { companyId, greetingId }: { companyId: string; greetingId?: string | null }
): Promise<Category | null> {
  if (!greetingId) return null;
  const mailbox = await findMailbox(platform, db, eq(companies.id, companyId));
  if (!mailbox?.company.ownerUserId) return null;
  const { company, standing } = mailbox;
  const isTree = standing?.plan === 'tree';

  const [greeting] = await db
    .select()
    .from(greetings)
    .where(eq(greetings.id, greetingId));
  if (greeting) {
    if (greeting.companyId !== company.id) {
      throw new Refusal('invalid', "greetingId: That is not this company's.");
    }
    if (visibilityOf(greeting, standing, platform.clock.now()) !== 'shown')
      return null;
    return {
      greetingId,
      categoryName: isTree ? shownCategoryName(greeting, standing) : null,
    };
  }
  const [deleted] = await db
    .select()
    .from(deletedCategories)
    .where(
      and(
        eq(deletedCategories.greetingId, greetingId),
        eq(deletedCategories.ownerUserId, mailbox.company.ownerUserId)
      )
    );
  return deleted && isTree
    ? { greetingId, categoryName: deleted.categoryName }
    : null;
}
