import { searchTerms, type Listing, type Page } from '@voicemail/contract';
import { idShape, type directoryQuery } from '@voicemail/contract/shapes';
import { and, gt, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isReachable, presentListing } from '../companies';
import { companies } from '../companies/tables';
import type { Platform } from '../platform';
import { ROWS_PER_PAGE_QUERY, readCursor, toPage } from '../platform/pages';
import { searchPageIds } from './search';

const listPosition = z.tuple([z.string().regex(/^[^\0]*$/), idShape]);

/** Grouped by service type and alphabetical, whether searched or browsed. */
export async function listCompanies(
  { db, clock, config }: Platform,
  { q = '', cursor }: z.output<typeof directoryQuery>
): Promise<Page<Listing>> {
  const { id, slug, name, serviceType, city, state, logoId, sortKey } =
    companies;
  const terms = searchTerms(q);
  const after = readCursor(cursor, listPosition);
  const findable = and(
    sql`${companies.listed} and ${companies.hasGreeting}`,
    gt(companies.openUntil, clock.now()),
    isReachable(config),
    after && sql`(${sortKey}, ${id}) > (${after[0]}, ${after[1]})`
  );
  const rows = await db
    .select({ id, slug, name, serviceType, city, state, logoId, sortKey })
    .from(companies)
    .where(
      terms.length > 0
        ? inArray(id, await searchPageIds(db, findable, terms))
        : findable
    )
    .orderBy(sortKey, id)
    .limit(ROWS_PER_PAGE_QUERY);
  return toPage(rows, presentListing, row => [row.sortKey, row.id]);
}
