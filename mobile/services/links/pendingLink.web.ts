import type { Unsubscribe } from '../../utils/signal';

// The address bar holds the link, and the navigator reads it from there.
const listenToNothing = (): Unsubscribe => () => {};

export const watchLinks = listenToNothing;
export const onLinkArrival = listenToNothing;

export async function takePendingLink(): Promise<null> {
  return null;
}

export function forgetPendingLink(): void {
  window.history.replaceState(null, '', '/');
}
