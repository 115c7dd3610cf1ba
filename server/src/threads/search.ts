import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform';
import { ROWS_PER_PAGE_QUERY } from '../platform/pages';
import { TEXT_SLOTS, gramsOfTerm } from './searchIndex';
import { threadTexts } from './tables';

/** With this many matches, reading the inbox in order fills a page sooner. */
const MANY_MATCHES = 500;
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
  many = MANY_MATCHES
): Promise<string[]> {
  const candidates =
    inboxId && (await findCandidates(db, inboxId, terms, many));
  if (candidates?.length === 0) return [];
  // Each `offset 0` fixes the plan: text has no statistics to choose one by.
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

/** The threads that the index gives for the rarer terms, unless they are many. */
async function findCandidates(
  db: Database,
  companyId: string,
  terms: string[],
  many: number
): Promise<string[] | undefined> {
  // Two fairly common words may well be rare together.
  const mostTexts = terms.length > 1 ? 4 * many : many;
  const lookUps = terms
    .toSorted((a, b) => b.length - a.length)
    .slice(0, MOST_TERMS_LOOKED_UP)
    .map(
      (term, index) => sql`(${2 ** index}::int, array(
        select thread_id from thread_texts
        where ${arrayContains(threadTexts.grams, gramsOfTerm(companyId, term))}
        limit ${mostTexts}
      ))`
    );
  const { rows } = await db.execute<{ ids: string[] }>(sql`
    with found (bit, ids) as materialized (values ${sql.join(lookUps, sql`, `)}),
    rare as (select * from found where cardinality(ids) < ${mostTexts}),
    in_all as (
      select id from (select bit, unnest(ids) as id from rare) as hits
      group by id having bit_or(bit) = (select bit_or(bit) from rare)
    )
    select array(select id from in_all)::text[] as ids
    where exists (select from rare) and (select count(*) from in_all) < ${many}
  `);
  return rows[0]?.ids;
}
