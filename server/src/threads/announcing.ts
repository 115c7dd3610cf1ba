import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Acting } from '../accounts';
import { companies } from '../companies/tables';
import { publishEach } from '../live';
import type { Platform, Transaction } from '../platform';
import { indexThreads } from './searchIndex';
import { messages, threads } from './tables';

/** Older threads are unlikely to be on a screen, and show a change when opened. */
const MOST_THREADS_ANNOUNCED = 100;

/** Tells both parties' open apps that these threads have changed. */
export async function announceThreads(
  platform: Platform,
  tx: Transaction,
  which: SQL | undefined
): Promise<void> {
  const changed = await tx
    .select({
      threadId: threads.id,
      caller: threads.callerUserId,
      holder: companies.ownerUserId,
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .where(which)
    .orderBy(desc(threads.lastMessageAt))
    .limit(MOST_THREADS_ANNOUNCED);
  await publishEach(
    platform,
    tx,
    changed.flatMap(({ threadId, caller, holder }) =>
      [caller, holder]
        .filter(userId => userId !== null)
        .map(userId => ({ userId, event: { type: 'thread', threadId } }))
    )
  );
}

/** A message's video has new URLs, or a filmstrip. */
export function announceVideoChange(
  platform: Platform,
  tx: Transaction,
  videoId: string
): Promise<void> {
  const itsThread = tx
    .select({ id: messages.threadId })
    .from(messages)
    .where(eq(messages.videoId, videoId));
  return announceThreads(platform, tx, inArray(threads.id, itsThread));
}

/** Businesses see, and search by, a caller's new name or number. */
export async function followCallerChange({
  platform,
  tx,
  userId,
}: Acting): Promise<void> {
  const theirs = eq(threads.callerUserId, userId);
  await indexThreads(tx, theirs);
  await announceThreads(platform, tx, theirs);
}
