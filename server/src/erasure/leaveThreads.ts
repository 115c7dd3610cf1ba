import { and, desc, eq, notExists, sql, type SQL } from 'drizzle-orm';
import type { Acting } from '../accounts';
import { companies } from '../companies/tables';
import { publish } from '../live';
import { messages, threads, type ThreadRow } from '../threads/tables';

/** Older threads are unlikely to be on a screen, and show it when opened. */
const MOST_THREADS_ANNOUNCED = 100;

/**
 * The other party keeps a thread if they have a message of their own in it.
 * Gives the ids of the threads' companies that have no owner.
 */
export async function leaveThreads(
  { platform, tx, userId }: Acting,
  whichThreads: SQL,
  cleared: Partial<ThreadRow>
): Promise<string[]> {
  const left = await tx
    .select({
      id: threads.id,
      companyId: threads.companyId,
      caller: threads.callerUserId,
      holder: companies.ownerUserId,
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(whichThreads)
    .orderBy(desc(threads.lastMessageAt))
    .for('update', { of: threads });

  await tx
    .delete(messages)
    .where(
      and(
        eq(messages.senderUserId, userId),
        sql`${messages.threadId} in (select id from threads where ${whichThreads})`
      )
    );
  const ofThread = eq(messages.threadId, threads.id);
  await tx
    .delete(threads)
    .where(
      and(whichThreads, notExists(tx.select().from(messages).where(ofThread)))
    );
  await tx
    .update(threads)
    .set({
      ...cleared,
      unreadForCaller: false,
      unreadForHolder: false,
      lastSeq: sql`(select max(seq) from messages where ${ofThread})`,
    })
    .where(whichThreads);

  for (const { id, caller, holder } of left.slice(0, MOST_THREADS_ANNOUNCED)) {
    const other = caller === userId ? holder : caller;
    if (other)
      await publish(platform, tx, other, { type: 'thread', threadId: id });
  }
  const orphaned = left.filter(({ holder }) => holder === null);
  return [...new Set(orphaned.map(({ companyId }) => companyId))];
}
