import { crc32 } from 'node:zlib';
import { searchableText, type Role } from '@voicemail/contract';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { runsOf } from '../companies';
import type { Database, Platform, Transaction } from '../platform';
import {
  messages,
  threadTexts,
  threads,
  type MessageRow,
  type ThreadRow,
} from './tables';

/** Where a thread's own texts are kept. Its messages' are at 1 and up. */
export const TEXT_SLOTS = { caller: -1, category: 0 } as const;

const LONGEST_GRAM = 3;
const THREADS_PER_CATCH_UP = 200;
const ROWS_PER_INSERT = 1000;

interface Text {
  thread: Pick<ThreadRow, 'id' | 'companyId'>;
  slot: number;
  parts: (string | null)[];
}

/**
 * Runs of characters, hashed with the company, so that a search reads one
 * inbox's part of the index. pg_trgm can't do that, or find one or two letters.
 */
function hashRuns(companyId: string, text: string, size: number): number[] {
  const seed = crc32(companyId);
  return runsOf(text, size).map(run => crc32(run, seed) | 0);
}

/** Every text of this company's that contains the term has all of these. */
export function gramsOfTerm(companyId: string, term: string): number[] {
  const size = Math.min(LONGEST_GRAM, Array.from(term).length);
  return hashRuns(companyId, term, size);
}

async function saveTexts(tx: Transaction, texts: Text[]): Promise<void> {
  const rows = texts.map(({ thread, slot, parts }) => {
    const text = parts.map(part => searchableText(part ?? '')).join(' ');
    const grams = [1, 2, LONGEST_GRAM].flatMap(size =>
      hashRuns(thread.companyId, text, size)
    );
    return { threadId: thread.id, slot, text, grams: [...new Set(grams)] };
  });
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx
      .insert(threadTexts)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({
        target: [threadTexts.threadId, threadTexts.slot],
        set: { text: sql`excluded.text`, grams: sql`excluded.grams` },
        setWhere: sql`${threadTexts.text} <> excluded.text`,
      });
  }
}

/** Indexes their callers and categories. The lock keeps an erasure from passing unseen. */
export async function indexThreads(tx: Transaction, which: SQL): Promise<void> {
  await tx
    .select({ id: threads.id })
    .from(threads)
    .where(which)
    .orderBy(threads.id)
    .for('key share');
  const rows = await tx
    .select({ thread: threads, name: users.displayName, phone: users.phone })
    .from(threads)
    .leftJoin(users, eq(users.id, threads.callerUserId))
    .where(which);
  await saveTexts(
    tx,
    rows.flatMap(({ thread, name, phone }) => [
      { thread, slot: TEXT_SLOTS.caller, parts: [name, phone] },
      { thread, slot: TEXT_SLOTS.category, parts: [thread.categoryName] },
    ])
  );
}

export async function indexMessage(
  tx: Transaction,
  thread: ThreadRow,
  { seq, text }: MessageRow
): Promise<void> {
  if (text) await saveTexts(tx, [{ thread, slot: seq, parts: [text] }]);
}

/** Drops what one side put in these threads. Call it while their messages exist. */
export async function unindexParty(
  tx: Transaction,
  userId: string,
  side: Role,
  which: SQL
): Promise<void> {
  const theirThreads = sql`thread_id = any(array(select id from threads where ${which}))`;
  await tx.execute(sql`
    delete from thread_texts where (thread_id, slot) in (
      select thread_id, seq from messages where sender_user_id = ${userId} and ${theirThreads}
    )`);
  const slot = side === 'caller' ? TEXT_SLOTS.caller : TEXT_SLOTS.category;
  await tx
    .update(threadTexts)
    .set({ text: '', grams: [] })
    .where(and(theirThreads, eq(threadTexts.slot, slot)));
}

/** Call it when threads are deleted. */
export async function unindexThreads(
  tx: Transaction,
  deleted: Pick<ThreadRow, 'id'>[]
): Promise<void> {
  const ids = sql.param(deleted.map(({ id }) => id));
  await tx.delete(threadTexts).where(sql`thread_id = any(${ids}::uuid[])`);
}

async function findUnindexedThreads(db: Database): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from threads where not exists (
      select from thread_texts where thread_id = threads.id and slot = ${TEXT_SLOTS.category}
    )`);
  return rows.map(({ id }) => id);
}

/** Indexes the threads of a data folder or a backup from before there was a search. */
export async function indexStoredThreads({ db }: Platform): Promise<void> {
  const ids = await findUnindexedThreads(db);
  for (let start = 0; start < ids.length; start += THREADS_PER_CATCH_UP) {
    const batch = ids.slice(start, start + THREADS_PER_CATCH_UP);
    await db.transaction(async tx => {
      await indexThreads(tx, inArray(threads.id, batch));
      const written = await tx
        .select({
          thread: { id: threads.id, companyId: threads.companyId },
          slot: messages.seq,
          text: messages.text,
        })
        .from(messages)
        .innerJoin(threads, eq(threads.id, messages.threadId))
        .where(and(inArray(threads.id, batch), isNotNull(messages.text)));
      await saveTexts(
        tx,
        written.map(({ text, ...place }) => ({ ...place, parts: [text] }))
      );
    });
  }
}
