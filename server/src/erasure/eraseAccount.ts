import { setTimeout as sleep } from 'node:timers/promises';
import { DELETED_ACCOUNT_NAME, type Role } from '@voicemail/contract';
import { and, desc, eq, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import { lockAccount, type Acting } from '../accounts';
import { users } from '../accounts/tables';
import { searchColumns } from '../companies';
import { companies, logos, slugs } from '../companies/tables';
import { greetings } from '../greetings/tables';
import { disconnect } from '../live';
import { eraseMailOf } from '../notices';
import type { Platform } from '../platform';
import { subscriptions } from '../subscriptions/tables';
import { threads } from '../threads/tables';
import { eraseVideosOf } from '../videos';
import { leaveThreads } from './leaveThreads';

const BLANK_PROFILE = { name: DELETED_ACCOUNT_NAME, serviceType: '' };

export const THREADS_AT_ONCE = 50;
const REST_PER_MS_OF_WORK = 1.5;

/**
 * The account goes in one transaction, so no read has deleted data to hide.
 * The files follow by a job that the same transaction queues.
 */
export async function eraseAccount(
  platform: Platform,
  userId: string
): Promise<void> {
  const asCaller = eq(threads.callerUserId, userId);
  const asHolder = sql`${threads.companyId} = (select id from companies where owner_user_id = ${userId})`;
  await leaveOlderThreads(platform, userId, 'caller', asCaller);
  const leftIds = await leaveOlderThreads(platform, userId, 'holder', asHolder);

  await erasing(platform, userId, async acting => {
    const { tx } = acting;
    await eraseMailOf(platform, tx, userId);
    const shellIds = [
      ...(await eraseCompany(acting, leftIds)),
      ...(await leaveThreads(acting, 'caller', asCaller)),
    ];
    await eraseVideosOf(platform, tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await disconnect(platform, tx, userId, null);
    return shellIds;
  });
}

/** A few at a time, since the embedded database's one connection is everyone's. Gives their ids. */
async function leaveOlderThreads(
  platform: Platform,
  userId: string,
  side: Role,
  theirs: SQL
): Promise<string[]> {
  const older = await platform.db
    .select({ id: threads.id })
    .from(threads)
    .where(theirs)
    .orderBy(desc(threads.lastMessageAt))
    .offset(THREADS_AT_ONCE);
  const ids = older.map(({ id }) => id);
  for (let at = 0; at < ids.length; at += THREADS_AT_ONCE) {
    const some = inArray(threads.id, ids.slice(at, at + THREADS_AT_ONCE));
    const began = performance.now();
    await erasing(platform, userId, acting => leaveThreads(acting, side, some));
    await sleep((performance.now() - began) * REST_PER_MS_OF_WORK);
  }
  return ids;
}

/** `work` gives the ownerless companies that may have lost their last thread. */
function erasing(
  platform: Platform,
  userId: string,
  work: (acting: Acting) => Promise<string[]>
): Promise<void> {
  return platform.db.transaction(async tx => {
    // Each locks its company's threads and then its own, so two could deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('erasure'))`);
    await lockAccount(tx, userId);
    const shellIds = await work({ platform, tx, userId });
    const itsThreads = tx
      .select()
      .from(threads)
      .where(eq(threads.companyId, companies.id));
    await tx
      .delete(companies)
      .where(and(inArray(companies.id, shellIds), notExists(itsThreads)));
  });
}

/** Leaves a nameless shell for the threads that callers keep, and gives its id. */
async function eraseCompany(
  acting: Acting,
  leftThreadIds: string[]
): Promise<string[]> {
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
  const remaining = sql`${threads.companyId} = ${company.id}
    and ${threads.id} <> all(${sql.param(leftThreadIds)}::uuid[])`;
  await leaveThreads(acting, 'holder', remaining);
  return [company.id];
}
