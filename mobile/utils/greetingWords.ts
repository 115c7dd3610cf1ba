import {
  categoryKey,
  type FieldRule,
  type Greeting,
  readCategoryName,
  REFUSALS,
  suggestedCategories,
} from '@voicemail/contract';

function isTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.map(categoryKey).includes(categoryKey(name));
}

export function unusedCategoryRule(takenNames: readonly string[]): FieldRule {
  return typed => {
    const reading = readCategoryName(typed);
    return reading.value && isTaken(reading.value, takenNames)
      ? { problem: REFUSALS.duplicate_category.message }
      : reading;
  };
}

export function unusedSuggestions(
  serviceType: string,
  takenNames: readonly string[]
): string[] {
  return suggestedCategories(serviceType).filter(
    name => !isTaken(name, takenNames)
  );
}

/** What the holder's screens call a greeting. A Single Box's may have no name. */
export function greetingTitle({
  categoryName,
}: Pick<Greeting, 'categoryName'>): string {
  return categoryName ?? 'Your greeting';
}
