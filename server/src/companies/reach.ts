import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { companies } from './tables';
import type { Config } from '../platform';

export function isSuspended(userId: SQLWrapper): SQL {
  return sql`exists (select from suspensions where user_id = ${userId})`;
}

/**
 * False for a company whose owner is suspended, or is a test user on a server
 * that has left local mode. Those are few, so they are found once for a query.
 */
export function isReachable({ localMode }: Config): SQL {
  // The `>=` lets the index on subjects skip every Google account.
  const testUsers = sql`union all select id from users
    where auth_subject >= 'local' and auth_subject like 'local:%'`;
  return sql`${companies.id} not in (
    select hidden.id from companies as hidden where hidden.owner_user_id = any(array(
      select user_id from suspensions ${localMode ? undefined : testUsers}
    ))
  )`;
}
