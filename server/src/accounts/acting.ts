import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import type { Platform, Transaction, Viewer } from '../platform';
import { users } from './tables';

/** A transaction that holds the lock on the account whose work it does. */
export interface Acting extends Viewer {
  platform: Platform;
  tx: Transaction;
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
  viewer: Viewer,
  work: (acting: Acting) => Promise<Result>
): Promise<Result> {
  return platform.db.transaction(async tx => {
    await lockAccount(tx, viewer.userId);
    return work({ ...viewer, platform, tx });
  });
}
