import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import { gramsToFind } from '../companies';
import { companies } from '../companies/tables';
import type { Database } from '../platform';
import { ROWS_PER_PAGE_QUERY } from '../platform/pages';

export interface SearchBudget {
  rowsReadFirst: number;
  matchesSorted: number;
}

const USUAL_BUDGET: SearchBudget = { rowsReadFirst: 1500, matchesSorted: 8000 };

/**
 * The ids of a page of companies whose name contains `key`. The planner can't
 * choose the way there: it takes "roof" to be spread evenly through the list,
 * when it is all under Roofing. So each way gets a bounded try, cheapest first.
 */
export async function searchPageIds(
  db: Database,
  findable: SQL | undefined,
  key: string,
  { rowsReadFirst, matchesSorted }: SearchBudget = USUAL_BUDGET
): Promise<string[]> {
  const hasKey = sql`strpos(name_key, ${key}) > 0`;
  const readIds = async (from: SQL): Promise<string[]> => {
    const { rows } = await db.execute<{ id: string }>(
      sql`select id from ${from} order by sort_key, id limit ${ROWS_PER_PAGE_QUERY}`
    );
    return rows.map(({ id }) => id);
  };

  const nearby = await readIds(sql`(
    select id, sort_key, name_key from companies where ${findable}
    order by sort_key, id limit ${rowsReadFirst}
  ) as upcoming where ${hasKey}`);
  if (nearby.length === ROWS_PER_PAGE_QUERY) return nearby;

  const hasGrams = arrayContains(companies.nameGrams, gramsToFind(key));
  const { rows: byGrams } = await db.execute<{ id: string; total: number }>(sql`
    with matches as materialized (
      select id, sort_key from companies
      where ${and(findable, hasGrams, hasKey)} limit ${matchesSorted}
    )
    select id, (select count(*)::int from matches) as total
    from matches order by sort_key, id limit ${ROWS_PER_PAGE_QUERY}
  `);
  if (byGrams[0]?.total !== matchesSorted) return byGrams.map(({ id }) => id);

  return readIds(sql`companies where ${and(findable, hasKey)}`);
}
