import type { Role } from '@voicemail/contract';
import { and, eq, isNull, notExists, sql, type SQL } from 'drizzle-orm';
import type { Acting } from '../accounts';
import { companies } from '../companies/tables';
import { announceThreads, unindexParty, unindexThreads } from '../threads';
import { messages, threads, type ThreadRow } from '../threads/tables';

/** What a thread held of the side that leaves, and who spoke last in what remains. */
const AFTER_LEAVING: Record<Role, Partial<ThreadRow>> = {
  caller: { callerUserId: null, lastSender: 'holder' },
  holder: {
    greetingId: null,
    categoryName: null,
    categoryKey: null,
    lastSender: 'caller',
  },
};

/**
 * The other party keeps a thread if they have a message of their own in it,
 * or a block that they may want to lift.
 * Gives the ids of the threads' companies that have no owner.
 */
export async function leaveThreads(
  { platform, tx, userId }: Acting,
  side: Role,
  whichThreads: SQL
): Promise<string[]> {
  const left = await tx
    .select({
      companyId: threads.companyId,
      holder: companies.ownerUserId,
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(whichThreads)
    // The same order as others that lock several threads, or they could deadlock.
    .orderBy(threads.id)
    .for('update', { of: threads });
  await announceThreads(platform, tx, whichThreads);

  await unindexParty(tx, userId, side, whichThreads);
  await tx
    .delete(messages)
    .where(
      and(
        eq(messages.senderUserId, userId),
        sql`${messages.threadId} in (select id from threads where ${whichThreads})`
      )
    );
  const ofThread = eq(messages.threadId, threads.id);
  const emptied = await tx
    .delete(threads)
    .where(
      and(
        whichThreads,
        notExists(tx.select().from(messages).where(ofThread)),
        isNull(
          side === 'caller' ? threads.blockByHolder : threads.blockByCaller
        )
      )
    )
    .returning({ id: threads.id });
  await unindexThreads(tx, emptied);
  await tx
    .update(threads)
    .set({
      ...AFTER_LEAVING[side],
      unreadForCaller: false,
      unreadForHolder: false,
      lastSeq: sql`(select coalesce(max(seq), 0) from messages where ${ofThread})`,
    })
    .where(whichThreads);

  const orphaned = left.filter(({ holder }) => holder === null);
  return [...new Set(orphaned.map(({ companyId }) => companyId))];
}
