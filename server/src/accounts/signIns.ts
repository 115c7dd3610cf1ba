import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal, type RegisterDeviceBody } from '@voicemail/contract';
import { eq, lte } from 'drizzle-orm';
import { disconnect } from '../live';
import type { Platform } from '../platform';
import { addDays } from '../platform/dates';
import type { Acting } from './acting';
import type { Identity } from './identities';
import { refuseIfSuspended } from './suspensions';
import { deviceTokens, signIns, users, type UserRow } from './tables';

/** A sign-in ends when it has not been used for this long. */
const SIGN_IN_IDLE_DAYS = 180;

type SignInRow = typeof signIns.$inferSelect;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Creates the user at their first sign-in. */
export function signIn(
  platform: Platform,
  { authSubject, displayName, isLocal, email }: Identity
): Promise<{ token: string; user: UserRow }> {
  const { db, clock } = platform;
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  return db.transaction(async tx => {
    const [user] = await tx
      .insert(users)
      .values({
        id: randomUUID(),
        authSubject,
        displayName,
        email,
        role: 'caller',
        createdAt: now,
      })
      .onConflictDoUpdate({ target: users.authSubject, set: { email } })
      .returning();
    if (!user) throw new Refusal('unavailable');
    // Asked with the account locked, so that no suspension slips in between.
    await refuseIfSuspended(platform, tx, user);
    await tx.insert(signIns).values({
      tokenHash: hashToken(token),
      userId: user.id,
      isLocal,
      expiresAt: addDays(now, SIGN_IN_IDLE_DAYS),
    });
    return { token, user };
  });
}

/** The token's sign-in, if it still holds. Using it moves its end back. */
export async function identify(
  { db, clock, config }: Platform,
  token: string
): Promise<SignInRow | null> {
  const isThisOne = eq(signIns.tokenHash, hashToken(token));
  const [found] = await db.select().from(signIns).where(isThisOne);
  const now = clock.now();
  if (!found || found.expiresAt <= now) return null;
  if (found.isLocal && !config.localMode) return null;

  const expiresAt = addDays(now, SIGN_IN_IDLE_DAYS);
  if (addDays(found.expiresAt, 1) < expiresAt) {
    // Best effort: reading must go on working while the disk is full.
    await db
      .update(signIns)
      .set({ expiresAt })
      .where(isThisOne)
      .catch(() => undefined);
  }
  return found;
}

/** The user's other devices stay signed in. */
export async function signOut(
  { platform, tx, userId }: Acting,
  token: string
): Promise<void> {
  const tokenHash = hashToken(token);
  await tx.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
  await disconnect(platform, tx, userId, tokenHash);
}

/** A sign-in has one push token, and a token follows whoever last gave it. */
export async function registerDevice(
  { tx, userId }: Acting,
  bearerToken: string,
  device: RegisterDeviceBody
): Promise<void> {
  const signInHash = hashToken(bearerToken);
  const row = { ...device, userId, signInHash };
  if ((await tx.$count(signIns, eq(signIns.tokenHash, signInHash))) === 0) {
    throw new Refusal('unauthorized');
  }
  await tx.delete(deviceTokens).where(eq(deviceTokens.signInHash, signInHash));
  await tx
    .insert(deviceTokens)
    .values(row)
    .onConflictDoUpdate({ target: deviceTokens.token, set: row });
}

export async function forgetExpiredSignIns({
  db,
  clock,
}: Platform): Promise<void> {
  await db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
}
