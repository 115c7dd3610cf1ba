import { Refusal, categoryKey, type Thread } from '@voicemail/contract';
import type { startThreadBody } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Acting } from '../accounts';
import { unknownCompanyRefusal } from '../companies';
import { companies } from '../companies/tables';
import { findCategory, type Category } from '../greetings';
import { findMailbox } from '../subscriptions';
import type { VideoRow } from '../videos/tables';
import { checkRoomForOpenThread, lockConversation } from './parties';
import { presentThread } from './present';
import { appendMessage, findSentMessage } from './replying';
import { threads } from './tables';

export interface NewThread extends z.output<typeof startThreadBody> {
  /** Stands in if the greeting is gone by the time the video is ready. */
  categoryWhenPosted: Category | null;
}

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
export async function judgeNewThread(
  acting: Acting,
  newThread: NewThread,
  video: VideoRow
): Promise<() => Promise<Thread>> {
  const { platform, tx, userId } = acting;
  const { id, companyId, message } = newThread;
  await checkCompanyAccepts(acting, companyId);
  await checkRoomForOpenThread(tx, userId, companyId);
  // The thread is new, so any message with this id is refused as another's.
  await findSentMessage(acting, id, message);

  return async () => {
    const category =
      (await findCategory(platform, tx, newThread)) ??
      newThread.categoryWhenPosted;
    await tx.insert(threads).values({
      id,
      companyId,
      callerUserId: userId,
      ...category,
      categoryKey: category?.categoryName && categoryKey(category.categoryName),
      status: 'open',
      lastMessageAt: platform.clock.now(),
    });
    const conversation = await lockConversation(platform, tx, id, userId);
    await appendMessage(acting, conversation, message, video);
    return presentThread(platform, tx, acting, id);
  };
}

async function checkCompanyAccepts(
  { platform, tx, userId }: Acting,
  companyId: string
): Promise<void> {
  const isThisCompany = eq(companies.id, companyId);
  // Keeps the company from being erased under the new thread.
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(isThisCompany)
    .for('key share');
  const mailbox = await findMailbox(platform, tx, isThisCompany);
  if (mailbox?.company.ownerUserId === userId) {
    throw new Refusal(
      'invalid',
      "companyId: You can't write to your own company."
    );
  }
  if (!mailbox?.standing) throw unknownCompanyRefusal();
  if (!mailbox.standing.running) throw new Refusal('not_accepting');
}
