import type { InboxSummary } from '@voicemail/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform';

/** A badge reads "99+" from here on, so counting further is wasted. */
const MOST_UNREAD_COUNTED = 100;

function countUpToMost(which: SQL): SQL {
  return sql`(select count(*)::int from (
    select from threads where ${which} limit ${MOST_UNREAD_COUNTED}
  ) as counted)`;
}

/** Steps from one category to the next in the index, reading one thread each. */
export async function summarizeInbox(
  db: Database,
  userId: string
): Promise<InboxSummary> {
  const ofCompany = sql`company_id = (
    select id from companies where owner_user_id = ${userId}
  )`;
  const newestOfLastCategory = (which: SQL): SQL => sql`(
    select category_key, category_name from threads
    where ${ofCompany} and ${which}
    order by category_key desc, last_message_at desc limit 1
  )`;
  const { rows } = await db.execute<{
    caller: number;
    holder: number;
    categories: string[];
  }>(sql`
    with recursive found as (
      ${newestOfLastCategory(sql`category_key is not null`)}
      union all
      select following.* from found, lateral
        ${newestOfLastCategory(sql`category_key < found.category_key`)} as following
    )
    select
      ${countUpToMost(sql`caller_user_id = ${userId} and unread_for_caller`)} as caller,
      ${countUpToMost(sql`${ofCompany} and unread_for_holder`)} as holder,
      array(select category_name from found order by category_key) as categories
  `);
  const { caller = 0, holder = 0, categories = [] } = rows[0] ?? {};
  return { unread: { caller, holder }, categories };
}
