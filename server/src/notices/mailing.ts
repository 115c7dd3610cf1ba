import { threadPath, type Role } from '@voicemail/contract';
import { and, eq, lte, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { companies } from '../companies/tables';
import type { Database, Platform, Transaction } from '../platform';
import {
  fileTagOf,
  isMailOn,
  MAIL_QUEUE,
  removeMailFiles,
  sendMail,
} from '../platform/mail';
import { COLUMNS } from '../threads';
import { messages, threads } from '../threads/tables';
import { durationSecOf } from '../videos';
import { videos } from '../videos/tables';
import { writeMail } from './letters';
import { threadMails } from './tables';
import { isNewsTo, PARTIES } from './unread';
import { unsubscribePath } from './unsubscribe';

type MailJob = { messageId: string } | { erasedTag: string };

/** A message whose reader has not seen it, and takes mail. */
interface Unread {
  threadId: string;
  seq: number;
  seenSeq: number;
  readerId: string;
  address: string | null;
  senderId: string;
  senderName: string;
  categoryName: string | null;
  durationMs: number | null;
}

const reader = alias(users, 'reader');

async function findUnread(
  db: Database,
  messageId: string,
  side: Role
): Promise<Unread | undefined> {
  const [found] = await db
    .select({
      threadId: threads.id,
      seq: messages.seq,
      seenSeq: threads[COLUMNS[side].seen],
      readerId: reader.id,
      address: reader.email,
      senderId: messages.senderUserId,
      senderName: PARTIES[side].senderName,
      categoryName: threads.categoryName,
      durationMs: videos.durationMs,
    })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .innerJoin(companies, eq(companies.id, threads.companyId))
    .innerJoin(users, eq(users.id, threads.callerUserId))
    .innerJoin(reader, eq(reader.id, PARTIES[side].readerId))
    .leftJoin(videos, eq(videos.id, messages.videoId))
    .where(
      and(
        eq(messages.id, messageId),
        isNewsTo(side),
        eq(reader.emailNotices, true)
      )
    );
  return found;
}

/** False while another message of the thread has had the mail and is unseen. */
async function claimThreadMail(
  db: Database,
  { threadId, readerId, seq, seenSeq }: Unread
): Promise<boolean> {
  const claimed = await db
    .insert(threadMails)
    .values({ threadId, userId: readerId, seq })
    .onConflictDoUpdate({
      target: [threadMails.threadId, threadMails.userId],
      set: { seq },
      // A retry finds its own claim.
      setWhere: or(lte(threadMails.seq, seenSeq), eq(threadMails.seq, seq)),
    })
    .returning();
  return claimed.length > 0;
}

/** Each attempt looks afresh, so a read, a block or a deletion cancels the mail. */
async function mailIfUnread(
  platform: Platform,
  origin: string,
  messageId: string
): Promise<void> {
  const { db } = platform;
  const unread =
    (await findUnread(db, messageId, 'holder')) ??
    (await findUnread(db, messageId, 'caller'));
  if (!unread?.address || !(await claimThreadMail(db, unread))) return;

  const { readerId, senderId, senderName, categoryName } = unread;
  const unsubscribeUrl = origin + unsubscribePath(platform, readerId);
  await sendMail(platform, {
    id: messageId,
    userIds: [readerId, senderId],
    to: unread.address,
    unsubscribeUrl,
    ...writeMail({
      senderName,
      categoryName,
      videoSeconds: durationSecOf(unread),
      threadUrl: origin + threadPath(unread.threadId),
      unsubscribeUrl,
    }),
  });
}

export function workOnMail(platform: Platform, getOrigin: () => string): void {
  const { config, jobs, log } = platform;
  if (!isMailOn(config)) {
    log.warn('Mail is off. Set SMTP_URL to tell people of unread messages.');
  }
  // One at a time, so that an erasure comes after any file that is being written.
  jobs.work<MailJob>(MAIL_QUEUE, { concurrency: 1 }, async job => {
    if ('erasedTag' in job) await removeMailFiles(config, job.erasedTag);
    else if (isMailOn(config))
      await mailIfUnread(platform, getOrigin(), job.messageId);
  });
}

export function eraseMailOf(
  platform: Platform,
  tx: Transaction,
  userId: string
): Promise<void> {
  const erasedTag = fileTagOf(platform, userId);
  return platform.jobs.enqueue(tx, MAIL_QUEUE, { erasedTag }, { priority: 1 });
}
