/** A phone has no tab to title. */
export function useUnreadInTitle(): void {}
