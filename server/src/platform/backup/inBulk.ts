import { sql } from 'drizzle-orm';
import type { Database } from '../database/types';

/**
 * Lifts the foreign keys while `load` runs, so that the order of tables doesn't
 * matter, and the plain indexes, which are far quicker to build afterwards.
 */
export async function inBulk(
  tx: Database,
  load: () => Promise<void>
): Promise<void> {
  const { rows: lifted } = await tx.execute<{ drop: string; add: string }>(
    sql`SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
               format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
        FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace
        UNION ALL
        SELECT format('DROP INDEX %s', indexrelid::regclass), replace(pg_get_indexdef(indexrelid), ' ON ONLY ', ' ON ')
        FROM pg_index JOIN pg_class ON pg_class.oid = indexrelid
        WHERE NOT indisunique AND NOT relispartition AND relnamespace = 'public'::regnamespace`
  );
  for (const { drop } of lifted) await tx.execute(sql.raw(drop));
  await load();
  for (const { add } of lifted) await tx.execute(sql.raw(add));
}
