/** A form sends only these, so that it doesn't undo a change made on another device. */
export function changedFields<Values extends object>(
  before: Partial<Values>,
  after: Partial<Values>
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => before[name as keyof Values] !== value
    )
  ) as Partial<Values>;
}
