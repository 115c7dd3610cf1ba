import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import { divideAt, gramsToFind } from '../companies';
import { companies } from '../companies/tables';
import type { Database } from '../platform';
import { ROWS_PER_PAGE_QUERY } from '../platform/pages';

export interface SearchBudget {
  rowsReadFirst: number;
  matchesSorted: number;
}

const USUAL_BUDGET: SearchBudget = { rowsReadFirst: 1500, matchesSorted: 1000 };

const FIRST_PAGE = sql`order by sort_key, id limit ${ROWS_PER_PAGE_QUERY}`;

type Match = Record<'id' | 'sort_key', string>;

/**
 * The ids of a page of companies whose name contains all `terms`. The planner can't
 * choose the way there: it takes "roof" to be spread evenly through the list,
 * when it is all under Roofing. So each way gets a bounded try, cheapest first.
 */
export async function searchPageIds(
  db: Database,
  findable: SQL | undefined,
  terms: string[],
  { rowsReadFirst, matchesSorted }: SearchBudget = USUAL_BUDGET
): Promise<string[]> {
  const hasTerms = and(
    ...terms.map(term => sql`strpos(name_key, ${term}) > 0`)
  );
  const hasGrams = arrayContains(
    companies.nameGrams,
    terms.flatMap(gramsToFind)
  );
  const matchesByGrams = sql`select id, sort_key from companies
    where ${and(findable, hasGrams, hasTerms)}`;
  const readPage = async <Row extends Match>(query: SQL): Promise<Row[]> =>
    (await db.execute(sql`${query} ${FIRST_PAGE}`)).rows as Row[];

  const nearby = await readPage(sql`
    select id, sort_key from (
      select id, sort_key, name_key from companies where ${findable}
      order by sort_key, id limit ${rowsReadFirst}
    ) as upcoming where ${hasTerms}
  `);
  if (nearby.length === ROWS_PER_PAGE_QUERY) return idsOf(nearby);

  const sample = await readPage<Match & { total: number }>(sql`
    with matches as materialized (${matchesByGrams} limit ${matchesSorted})
    select *, (select count(*)::int from matches) as total from matches
  `);
  const last = sample.at(-1);
  if (!last || last.total < matchesSorted) return idsOf(sample);

  // The page ends no later than the sample's does. Few matches come before that
  // section, so the grams find those, and the section itself is read in order.
  const { start, gramsBefore } = divideAt(last.sort_key);
  return idsOf(
    await readPage(sql`
      with earlier as materialized (
        ${matchesByGrams} and name_grams && ${sql.param(gramsBefore, companies.nameGrams)}
      )
      select * from earlier union all (
        select id, sort_key from companies
        where ${and(findable, hasTerms)} and sort_key >= ${start} ${FIRST_PAGE}
      )
    `)
  );
}

function idsOf(matches: Match[]): string[] {
  return matches.map(({ id }) => id);
}
