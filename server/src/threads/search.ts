import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform';
import { ROWS_PER_PAGE_QUERY } from '../platform/pages';
import { TEXT_SLOTS, gramsOfTerm } from './searchIndex';
import { threadTexts } from './tables';

/** A term in this many texts is met sooner by reading the inbox in order. */
const COMMON_TEXTS = 500;
const MOST_TERMS_LOOKED_UP = 4;

/**
 * The ids of a page of the `listed` threads that hold every term. A holder's
 * inbox can be large, and has an index. A caller's threads are simply read.
 */
export async function searchPageIds(
  db: Database,
  listed: SQL | undefined,
  terms: string[],
  inboxId: string | undefined,
  commonTexts = COMMON_TEXTS
): Promise<string[]> {
  const candidates =
    inboxId && (await findByRarestTerm(db, inboxId, terms, commonTexts));
  if (candidates?.length === 0) return [];
  const rows = candidates
    ? sql`unnest(${sql.param(candidates)}::uuid[]) as candidate, lateral (
        select * from threads where id = candidate offset 0
      ) as threads`
    : sql`threads`;
  const found = await db.execute<{ id: string }>(sql`
    select id from (
      select id, company_id from ${rows} where ${listed}
      order by last_message_at desc, id desc offset 0
    ) as thread
    where ${and(...terms.map(inboxId ? holderFinds : callerFinds))}
    limit ${ROWS_PER_PAGE_QUERY}
  `);
  return found.rows.map(({ id }) => id);
}

function hasText(term: string, firstSlot: number): SQL {
  return sql`exists (
    select from thread_texts where thread_id = thread.id
      and slot >= ${firstSlot} and strpos(text, ${term}) > 0 offset 0
  )`;
}

function holderFinds(term: string): SQL {
  return hasText(term, TEXT_SLOTS.caller);
}

function callerFinds(term: string): SQL {
  return sql`(${hasText(term, TEXT_SLOTS.category)} or exists (
    select from companies where id = thread.company_id
      and owner_user_id is not null and strpos(name_key, ${term}) > 0 offset 0
  ))`;
}

/** The threads that may hold the rarest term, unless every term is common. */
async function findByRarestTerm(
  db: Database,
  companyId: string,
  terms: string[],
  commonTexts: number
): Promise<string[] | undefined> {
  const lookUps = terms
    .toSorted((a, b) => b.length - a.length)
    .slice(0, MOST_TERMS_LOOKED_UP)
    .map(
      term => sql`(array(
        select thread_id from thread_texts
        where ${arrayContains(threadTexts.grams, gramsOfTerm(companyId, term))}
        limit ${commonTexts}
      ))`
    );
  const { rows } = await db.execute<{ ids: string[] }>(sql`
    select array(select distinct unnest(ids))::text[] as ids
    from (values ${sql.join(lookUps, sql`, `)}) as found (ids)
    where cardinality(ids) < ${commonTexts} order by cardinality(ids) limit 1
  `);
  return rows[0]?.ids;
}
