import { eq } from 'drizzle-orm';
import { searchColumns } from '../companies';
import { companies } from '../companies/tables';
import type { Database } from '../platform';

const BATCH_ROWS = 1000;

/** A migration that changes the rule of search empties the grams. This fills them in. */
export async function reindexNames(db: Database): Promise<void> {
  const { id, name, serviceType, nameGrams } = companies;
  const done = await db.transaction(async tx => {
    const rows = await tx
      .select({ id, name, serviceType })
      .from(companies)
      .where(eq(nameGrams, []))
      .limit(BATCH_ROWS)
      .for('no key update');
    for (const row of rows) {
      await tx.update(companies).set(searchColumns(row)).where(eq(id, row.id));
    }
    return rows.length;
  });
  if (done === BATCH_ROWS) await reindexNames(db);
}
