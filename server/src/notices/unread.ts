import type { Role, UnreadMessage } from '@voicemail/contract';
import { and, desc, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import type { Database } from '../platform';
import { COLUMNS, kindOf } from '../threads';
import { messages, threads } from '../threads/tables';

/** More notifications than this at once would tell nobody anything. */
const MOST_LISTED = 20;

/** For each side, who reads and who wrote. Needs `companies`, and the caller in `users`. */
export const PARTIES = {
  caller: { readerId: threads.callerUserId, senderName: companies.name },
  holder: { readerId: companies.ownerUserId, senderName: users.displayName },
} as const;

/** Whether that side should be told of the message. */
export function isNewsTo(side: Role): SQL | undefined {
  const { unread, seen, block } = COLUMNS[side];
  return and(
    ne(messages.senderUserId, PARTIES[side].readerId),
    gt(messages.seq, threads[seen]),
    sql`${threads[unread]}`,
    isNull(threads[block])
  );
}

async function listForSide(
  db: Database,
  userId: string,
  side: Role
): Promise<UnreadMessage[]> {
  const { readerId, senderName } = PARTIES[side];
  const newest = db
    .select({
      id: messages.id,
      videoId: messages.videoId,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .where(and(eq(messages.threadId, threads.id), isNewsTo(side)))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('newest');
  const rows = await db
    .select({
      threadId: threads.id,
      messageId: newest.id,
      senderName,
      videoId: newest.videoId,
      createdAt: newest.createdAt,
    })
    .from(threads)
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .innerJoin(users, eq(users.id, threads.callerUserId))
    .crossJoinLateral(newest)
    .where(and(eq(readerId, userId), sql`${threads[COLUMNS[side].unread]}`))
    .orderBy(desc(threads.lastMessageAt))
    .limit(MOST_LISTED);
  return rows.map(({ videoId, createdAt, ...row }) => ({
    ...row,
    kind: kindOf({ videoId }),
    createdAt: createdAt.toISOString(),
  }));
}

export async function listUnreadMessages(
  db: Database,
  userId: string
): Promise<UnreadMessage[]> {
  return [
    ...(await listForSide(db, userId, 'caller')),
    ...(await listForSide(db, userId, 'holder')),
  ]
    .sort((one, other) => other.createdAt.localeCompare(one.createdAt))
    .slice(0, MOST_LISTED);
}
