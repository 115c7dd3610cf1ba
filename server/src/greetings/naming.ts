import { GENERAL_CATEGORY, Refusal, categoryKey } from '@voicemail/contract';
import type { Lineup } from './expiry';
import type { GreetingRow } from './tables';

/** Hidden greetings keep their names too, since an upgrade brings them back. */
export function checkCategoryName(
  lineup: Lineup,
  greetingId: string,
  categoryName: string | null
): Pick<GreetingRow, 'categoryName' | 'categoryKey'> {
  if (categoryName === null && lineup.standing?.plan === 'tree') {
    throw new Refusal('invalid', 'categoryName: Enter a category name.');
  }
  const key = categoryKey(categoryName ?? GENERAL_CATEGORY);
  const isTaken = lineup.slots.some(
    ({ greeting }) => greeting.id !== greetingId && greeting.categoryKey === key
  );
  if (isTaken) throw new Refusal('duplicate_category');
  return { categoryName, categoryKey: key };
}
