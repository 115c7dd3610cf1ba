import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import type { Platform, Transaction } from '../platform';
import { users } from './tables';

/** A transaction that holds the lock on the account whose work it does. */
export interface Acting {
  platform: Platform;
  tx: Transaction;
  userId: string;
}

/**
 * One account's writes take turns, on every node, and that is what holds its
 * limits. Locks are taken in this order: account, video, company, thread.
 * False when the account has been deleted.
 */
export async function tryLockAccount(
  tx: Transaction,
  userId: string
): Promise<boolean> {
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return locked.length > 0;
}

export async function lockAccount(
  tx: Transaction,
  userId: string
): Promise<void> {
  if (!(await tryLockAccount(tx, userId))) throw new Refusal('unauthorized');
}

export function actAs<Result>(
  platform: Platform,
  userId: string,
  work: (acting: Acting) => Promise<Result>
): Promise<Result> {
  return platform.db.transaction(async tx => {
    await lockAccount(tx, userId);
    return work({ platform, tx, userId });
  });
}
