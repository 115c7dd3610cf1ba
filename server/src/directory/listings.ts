import { searchKey, type Listing, type Page } from '@voicemail/contract';
import { idShape, type directoryQuery } from '@voicemail/contract/shapes';
import { and, arrayContains, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { gramsToFind, presentListing, type ListingRow } from '../companies';
import { companies } from '../companies/tables';
import type { Database, Platform } from '../platform';
import { ROWS_PER_PAGE_QUERY, readCursor, toPage } from '../platform/pages';

/** How far a search reads in list order before it turns to the gram index. */
const ROWS_READ_IN_ORDER = 1000;

const listPosition = z.tuple([z.string().regex(/^[^\0]*$/), idShape]);

const LISTING_COLUMNS = {
  id: companies.id,
  slug: companies.slug,
  name: companies.name,
  serviceType: companies.serviceType,
  city: companies.city,
  state: companies.state,
  logoId: companies.logoId,
  sortKey: companies.sortKey,
};

type Found = ListingRow & { sortKey: string };

/** Grouped by service type and alphabetical, whether searched or browsed. */
export async function listCompanies(
  { db, clock }: Platform,
  { q = '', cursor }: z.output<typeof directoryQuery>
): Promise<Page<Listing>> {
  const key = searchKey(q);
  const after = readCursor(cursor, listPosition);
  const findable = and(
    sql`${companies.listed} and ${companies.hasGreeting}`,
    gt(companies.openUntil, clock.now()),
    after &&
      sql`(${companies.sortKey}, ${companies.id}) > (${after[0]}, ${after[1]})`
  );
  const rows = key
    ? await search(db, findable, key)
    : await readPage(db, findable);
  return toPage(rows, presentListing, row => [row.sortKey, row.id]);
}

function readPage(db: Database, which: SQL | undefined): Promise<Found[]> {
  return db
    .select(LISTING_COLUMNS)
    .from(companies)
    .where(which)
    .orderBy(companies.sortKey, companies.id)
    .limit(ROWS_PER_PAGE_QUERY);
}

async function search(
  db: Database,
  findable: SQL | undefined,
  key: string
): Promise<Found[]> {
  return readPage(
    db,
    and(
      findable,
      arrayContains(companies.nameGrams, gramsToFind(key)),
      sql`strpos(${companies.nameKey}, ${key}) > 0`
    )
  );
}
