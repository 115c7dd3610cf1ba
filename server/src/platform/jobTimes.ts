import { sql } from 'drizzle-orm';
import type { Database } from './database/types';

/**
 * pg-boss waits for the times that it wrote. After a clock that was ahead is put
 * right, its jobs and its watch over crashed ones would wait until that date.
 */
export async function bringJobsBackToNow(db: Database): Promise<void> {
  await db.execute(
    sql`UPDATE pgboss.job SET start_after = now(), created_on = least(created_on, now())
        WHERE state < 'active'
          AND (created_on > now() + interval '1 minute' OR start_after > now() + interval '2 days')`
  );
  await db.execute(
    sql`UPDATE pgboss.queue SET monitor_claim_on = NULL, monitor_on = NULL, maintain_on = NULL
        WHERE greatest(monitor_claim_on, monitor_on, maintain_on) > now() + interval '1 minute'`
  );
}
