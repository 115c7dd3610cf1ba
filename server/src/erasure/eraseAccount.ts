import { DELETED_ACCOUNT_NAME } from '@voicemail/contract';
import { and, eq, inArray, notExists, sql } from 'drizzle-orm';
import { lockAccount, type Acting } from '../accounts';
import { users } from '../accounts/tables';
import { searchColumns } from '../companies';
import { companies, logos, slugs } from '../companies/tables';
import { greetings } from '../greetings/tables';
import { disconnect } from '../live';
import { eraseMailOf } from '../notices';
import type { Platform, Transaction } from '../platform';
import { subscriptions } from '../subscriptions/tables';
import { threads } from '../threads/tables';
import { eraseVideosOf } from '../videos';
import { leaveThreads } from './leaveThreads';

const BLANK_PROFILE = { name: DELETED_ACCOUNT_NAME, serviceType: '' };

/**
 * Every row goes in one transaction, so no read has deleted data to hide.
 * The files follow by a job that the same transaction queues.
 */
export function eraseAccount(
  platform: Platform,
  userId: string
): Promise<void> {
  return platform.db.transaction(async tx => {
    // Each locks its company's threads and then its own, so two could deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('erasure'))`);
    await lockAccount(tx, userId);
    const acting = { platform, tx, userId };

    await eraseMailOf(platform, tx, userId);
    const shellIds = [
      ...(await eraseCompany(acting)),
      ...(await leaveThreads(
        acting,
        'caller',
        eq(threads.callerUserId, userId)
      )),
    ];
    await eraseVideosOf(platform, tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await dropUnusedCompanyShells(tx, shellIds);
    await disconnect(platform, tx, userId, null);
  });
}

/** Leaves a nameless shell for the threads that callers keep, and gives its id. */
async function eraseCompany(acting: Acting): Promise<string[]> {
  const { tx, userId } = acting;
  const [company] = await tx
    .update(companies)
    .set({
      ...BLANK_PROFILE,
      ...searchColumns(BLANK_PROFILE),
      ownerUserId: null,
      slug: null,
      city: '',
      state: '',
      logoId: null,
      logoAspect: 1,
      contactPhone: null,
      contactPhoneExtension: null,
      contactEmail: null,
      smsNumber: null,
      callChannel: false,
      emailChannel: false,
      smsChannel: false,
      listed: false,
      hasGreeting: false,
      openUntil: null,
    })
    .where(eq(companies.ownerUserId, userId))
    .returning({ id: companies.id });
  if (!company) return [];
  for (const table of [greetings, subscriptions, logos]) {
    await tx.delete(table).where(eq(table.companyId, company.id));
  }
  await tx
    .update(slugs)
    .set({ companyId: null })
    .where(eq(slugs.companyId, company.id));
  await leaveThreads(acting, 'holder', eq(threads.companyId, company.id));
  return [company.id];
}

async function dropUnusedCompanyShells(
  tx: Transaction,
  ids: string[]
): Promise<void> {
  await tx
    .delete(companies)
    .where(
      and(
        inArray(companies.id, ids),
        notExists(
          tx.select().from(threads).where(eq(threads.companyId, companies.id))
        )
      )
    );
}
