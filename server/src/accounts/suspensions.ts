import { Refusal } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { disconnect } from '../live';
import type { Database, Platform, Transaction } from '../platform';
import { lockAccount } from './acting';
import { requireUser } from './profile';
import { signIns, suspensions, type UserRow } from './tables';

/** The same for every account of one Google identity, without naming it. */
export function identityKeyOf(
  { signer }: Pick<Platform, 'signer'>,
  { authSubject }: Pick<UserRow, 'authSubject'>
): string {
  return signer.sign(`identity:${authSubject}`);
}

/** Ends the account's sign-ins, and refuses new ones until it is lifted. */
export async function suspendSignIns(
  platform: Platform,
  tx: Transaction,
  userId: string
): Promise<void> {
  await lockAccount(tx, userId);
  const identityKey = identityKeyOf(platform, await requireUser(tx, userId));
  await tx
    .insert(suspensions)
    .values({ identityKey, userId, createdAt: platform.clock.now() })
    .onConflictDoNothing();
  await tx.delete(signIns).where(eq(signIns.userId, userId));
  await disconnect(platform, tx, userId, null);
}

/** False if the account was not suspended. */
export async function liftSuspension(
  db: Database,
  userId: string
): Promise<boolean> {
  const lifted = await db
    .delete(suspensions)
    .where(eq(suspensions.userId, userId))
    .returning();
  return lifted.length > 0;
}

export async function refuseIfSuspended(
  platform: Platform,
  db: Database,
  user: UserRow
): Promise<void> {
  const isThisOne = eq(suspensions.identityKey, identityKeyOf(platform, user));
  if ((await db.$count(suspensions, isThisOne)) === 0) return;
  const { operatorContact } = platform.config;
  throw new Refusal(
    'forbidden',
    `This account has been suspended. Contact ${operatorContact ?? 'whoever runs this service'}.`
  );
}
