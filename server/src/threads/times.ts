import { sql } from 'drizzle-orm';
import type { Platform, Transaction } from '../platform';
import { DAY_MS } from '../platform/dates';
import { announceThreads } from './announcing';
import { threads, type ThreadRow } from './tables';

/** Two nodes' clocks may differ by this much, and neither be wrong. */
const CLOCK_SKEW_MS = 5 * 60_000;

export function isFarAhead({ clock }: Platform, date: Date): boolean {
  return date.getTime() > clock.now().getTime() + DAY_MS;
}

/** Now, unless a small step of the clock would make the thread run backward. */
export async function dateNextMessage(
  platform: Platform,
  tx: Transaction,
  { lastMessageAt }: ThreadRow
): Promise<Date> {
  await redateFromWrongClock(platform, tx);
  const now = platform.clock.now();
  const leadMs = lastMessageAt.getTime() - now.getTime();
  return leadMs > 0 && leadMs <= CLOCK_SKEW_MS ? lastMessageAt : now;
}

/**
 * A clock that ran ahead for a while leaves a cluster of messages in the future,
 * above all that follow. This moves it back whole, to end just before now.
 * A cluster that starts within a day, or spans one, is left: the clock may be behind.
 */
export async function redateFromWrongClock(
  platform: Platform,
  tx: Transaction
): Promise<boolean> {
  const now = platform.clock.now().getTime();
  const farAhead = new Date(now + CLOCK_SKEW_MS).toISOString();
  const tomorrow = new Date(now + DAY_MS).toISOString();
  const isMisdated = sql`last_message_at > ${farAhead}`;
  // Asked on every send, so it is kept to one look in an index.
  const latest = await tx.execute(
    sql`select 1 from threads where last_message_at > ${tomorrow} order by last_message_at desc limit 1`
  );
  if (latest.rows.length === 0) return false;

  const { rows } = await tx.execute<{ id: string }>(sql`
    with cluster as (
      select max(last_message_at) - ${new Date(now - 1).toISOString()}::timestamptz as lead
      from threads left join messages on thread_id = threads.id and created_at > ${farAhead}
      where ${isMisdated}
      having max(last_message_at) - min(coalesce(created_at, last_message_at)) < interval '24 hours'
        and min(coalesce(created_at, last_message_at)) > ${tomorrow}
    ), shift as (
      select extract(epoch from lead) * interval '1 second' as back from cluster
    ), moved as (
      update threads set last_message_at = last_message_at - back from shift
      where id in (select id from threads where ${isMisdated} for no key update skip locked)
      returning id
    ), moved_messages as (
      update messages set created_at = created_at - back from shift, moved
      where thread_id = moved.id and created_at > ${farAhead}
    )
    select id from moved
  `);
  const ids = rows.map(({ id }) => id);
  await announceThreads(
    platform,
    tx,
    sql`${threads.id} = any(${sql.param(ids)}::uuid[])`
  );
  return ids.length > 0;
}
