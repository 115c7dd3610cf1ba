import type { InboxSummary } from '@voicemail/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../platform';
import { needsReplyFrom } from './parties';

/** A badge reads "99+" from here on, so counting further is wasted. */
const MOST_UNREAD_COUNTED = 100;
const MOST_NEEDING_REPLY_COUNTED = 1000;

function countUpTo(most: number, which: SQL): SQL {
  return sql`(select count(*)::int from (
    select from threads where ${which} limit ${most}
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
    waiting: number;
    categories: string[];
  }>(sql`
    with recursive found as (
      ${newestOfLastCategory(sql`category_key is not null`)}
      union all
      select following.* from found, lateral
        ${newestOfLastCategory(sql`category_key < found.category_key`)} as following
    )
    select
      ${countUpTo(MOST_UNREAD_COUNTED, sql`caller_user_id = ${userId} and unread_for_caller`)} as caller,
      ${countUpTo(MOST_UNREAD_COUNTED, sql`${ofCompany} and unread_for_holder`)} as holder,
      ${countUpTo(MOST_NEEDING_REPLY_COUNTED, sql`${ofCompany} and ${needsReplyFrom('holder')}`)} as waiting,
      array(select category_name from found order by category_key) as categories
  `);
  const {
    caller = 0,
    holder = 0,
    waiting = 0,
    categories = [],
  } = rows[0] ?? {};
  return { unread: { caller, holder }, needsReply: waiting, categories };
}
