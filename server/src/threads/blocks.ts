import { randomUUID } from 'node:crypto';
import { Refusal, type Role } from '@voicemail/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { identityKeyOf } from '../accounts';
import { users } from '../accounts/tables';
import type { Database, Platform, Transaction } from '../platform';
import { announceThreads } from './announcing';
import { COLUMNS, OTHER_SIDE, type Conversation } from './parties';
import { blocks, threads, type ThreadRow } from './tables';

/** The blocks between two accounts, as a thread between them holds them. */
export async function findBlocks(
  platform: Platform,
  db: Database,
  userIds: Record<Role, string>
): Promise<Pick<ThreadRow, 'blockByCaller' | 'blockByHolder'>> {
  const both = await db
    .select()
    .from(users)
    .where(inArray(users.id, [userIds.caller, userIds.holder]));
  const found = await db
    .select()
    .from(blocks)
    .where(
      and(
        inArray(blocks.blockerUserId, [userIds.caller, userIds.holder]),
        inArray(
          blocks.blockedKey,
          both.map(user => identityKeyOf(platform, user))
        )
      )
    );
  const blockBy = (side: Role): string | null =>
    found.find(
      block =>
        block.blockerSide === side && block.blockerUserId === userIds[side]
    )?.id ?? null;
  return { blockByCaller: blockBy('caller'), blockByHolder: blockBy('holder') };
}

/** Whether the company's owner has blocked this caller. */
export async function isCallerBlocked(
  platform: Platform,
  db: Database,
  caller: string,
  { ownerUserId: holder }: { ownerUserId: string | null }
): Promise<boolean> {
  if (!holder) return false;
  const { blockByHolder } = await findBlocks(platform, db, { caller, holder });
  return blockByHolder !== null;
}

/** Holds for every thread of the two, those to come included. */
export async function setBlocked(
  platform: Platform,
  tx: Transaction,
  conversation: Conversation,
  blocked: boolean
): Promise<void> {
  const column = COLUMNS[conversation.side].block;
  const standingId = conversation.thread[column];
  if (blocked && !standingId) {
    const id = await addBlock(platform, tx, conversation);
    await announceThreads(platform, tx, eq(threads[column], id));
  }
  if (!blocked && standingId) {
    await announceThreads(platform, tx, eq(threads[column], standingId));
    await tx.delete(blocks).where(eq(blocks.id, standingId));
  }
}

async function addBlock(
  platform: Platform,
  tx: Transaction,
  { thread, side, parties }: Conversation
): Promise<string> {
  const [blocker, other] = [parties[side], parties[OTHER_SIDE[side]]];
  const [blockedUser] = other
    ? await tx.select().from(users).where(eq(users.id, other.userId))
    : [];
  if (!blocker || !blockedUser || !thread.callerUserId) {
    throw new Refusal(
      'invalid',
      'blocked: The other account has been deleted.'
    );
  }
  const id = randomUUID();
  await tx.insert(blocks).values({
    id,
    blockerUserId: blocker.userId,
    blockerSide: side,
    blockedKey: identityKeyOf(platform, blockedUser),
  });
  await tx
    .update(threads)
    .set({ [COLUMNS[side].block]: id })
    .where(
      and(
        eq(threads.callerUserId, thread.callerUserId),
        eq(threads.companyId, thread.companyId)
      )
    );
  return id;
}
