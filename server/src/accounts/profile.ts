import { Refusal, type UpdateUserBody, type User } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { publish } from '../live';
import type { Database } from '../platform';
import type { Acting } from './acting';
import { users, type UserRow } from './tables';

export function presentUser(user: UserRow): User {
  const { id, role, displayName, phone, email, emailNotices } = user;
  const createdAt = user.createdAt.toISOString();
  return { id, role, displayName, phone, email, emailNotices, createdAt };
}

export async function requireUser(
  db: Database,
  userId: string
): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export async function updateUser(
  { platform, tx, userId }: Acting,
  edits: UpdateUserBody
): Promise<UserRow> {
  if (Object.keys(edits).length > 0) {
    await tx.update(users).set(edits).where(eq(users.id, userId));
    await publish(platform, tx, userId, { type: 'account' });
  }
  return requireUser(tx, userId);
}
