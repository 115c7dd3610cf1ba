import { Refusal, categoryKey, type Thread } from '@voicemail/contract';
import type { startThreadBody } from '@voicemail/contract/shapes';
import { and, eq, not, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { checkAllowance } from '../allowances';
import { unknownCompanyRefusal } from '../companies';
import { isReachable, isSuspended } from '../companies/reach';
import { companies } from '../companies/tables';
import { findCategory } from '../greetings';
import { findMailbox } from '../subscriptions';
import type { VideoRow } from '../videos/tables';
import { findBlocks } from './blocks';
import { checkRoomForOpenThread, lockConversation } from './parties';
import { presentThread } from './present';
import { appendMessage, findSentMessage } from './replying';
import { indexThreads } from './searchIndex';
import { threads } from './tables';

export type NewThread = z.output<typeof startThreadBody>;

export async function findStartedThread(
  { platform, tx, ...viewer }: Acting,
  { id }: NewThread
): Promise<Thread | undefined> {
  const [thread] = await tx.select().from(threads).where(eq(threads.id, id));
  if (!thread) return undefined;
  if (thread.callerUserId !== viewer.userId) {
    throw new Refusal('invalid', 'id: That id is already in use.');
  }
  return presentThread(platform, tx, viewer, id);
}

/** Refuses the thread, or gives the step that starts it with its message. */
export async function checkNewThread(
  acting: Acting,
  newThread: NewThread,
  video: VideoRow
): Promise<() => Promise<Thread>> {
  const { platform, tx, userId } = acting;
  const { id, companyId, message } = newThread;
  const holderId = await requireOpenMailbox(acting, companyId);
  const blocks = await findBlocks(platform, tx, {
    caller: userId,
    holder: holderId,
  });
  if (blocks.blockByHolder) throw new Refusal('not_accepting');
  await checkRoomForOpenThread(tx, userId, companyId);
  const countThread = await checkAllowance(acting, 'threads');
  const countMessage = await checkAllowance(acting, 'messages');
  const category = await findCategory(platform, tx, newThread);
  // The thread is new, so any message with this id is refused as another's.
  await findSentMessage(acting, id, message);

  return async () => {
    await countThread();
    await countMessage();
    await tx.insert(threads).values({
      id,
      companyId,
      callerUserId: userId,
      ...category,
      ...blocks,
      categoryKey: category?.categoryName && categoryKey(category.categoryName),
      status: 'open',
      lastMessageAt: platform.clock.now(),
    });
    await indexThreads(tx, eq(threads.id, id));
    const conversation = await lockConversation(platform, tx, id, userId);
    await appendMessage(acting, conversation, message, video);
    return presentThread(platform, tx, acting, id);
  };
}

/** Gives its owner's id. */
async function requireOpenMailbox(
  { platform, tx, userId }: Acting,
  companyId: string
): Promise<string> {
  const isThisCompany = eq(companies.id, companyId);
  // Keeps the company from being erased under the new thread.
  const [found] = await tx
    .select({ holderId: companies.ownerUserId })
    .from(companies)
    .where(
      and(
        isThisCompany,
        isReachable(platform.config),
        // A send may have been waiting for its video since before a suspension.
        not(isSuspended(sql`${userId}`))
      )
    )
    .for('key share');
  const mailbox = await findMailbox(platform, tx, isThisCompany);
  if (found?.holderId === userId) {
    throw new Refusal(
      'invalid',
      "companyId: You can't write to your own company."
    );
  }
  if (!found?.holderId || !mailbox?.standing) throw unknownCompanyRefusal();
  if (!mailbox.standing.running) throw new Refusal('not_accepting');
  return found.holderId;
}
