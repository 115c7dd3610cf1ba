import { sql } from 'drizzle-orm';
import type { Database } from './types';

// Setting a column's type, even to the same one, is the only way for a table's
// owner to drop what has been gathered on it.
const STATEMENTS = sql`
  SELECT format('ALTER TABLE %s ALTER %I SET STATISTICS 0', attrelid::regclass, attname)
    || CASE WHEN EXISTS (
         SELECT FROM pg_stats s
         WHERE (s.schemaname, s.tablename, s.attname) = ('public', relname, a.attname))
       THEN format(', ALTER %I TYPE %s %s', attname, format_type(atttypid, atttypmod),
         'COLLATE ' || nullif(attcollation, 0)::regcollation)
       ELSE '' END AS statement
  FROM pg_attribute a JOIN pg_class ON pg_class.oid = attrelid
  WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
    AND NOT relispartition AND NOT attisdropped
    AND atttypid = ANY ('{text,text[],integer[],jsonb,bytea}'::regtype[])
    AND attname <> 'status' AND attstattarget IS DISTINCT FROM 0`;

/** The planner's statistics quote rows, and would go on quoting erased ones. */
export async function keepTextOutOfStatistics(db: Database): Promise<void> {
  const { rows } = await db.execute<{ statement: string }>(STATEMENTS);
  for (const { statement } of rows) await db.execute(sql.raw(statement));
}
