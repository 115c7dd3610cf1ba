/** Phones' own switches and radio buttons need no help. */
export function watchSpaceKey(): () => void {
  return () => {};
}
