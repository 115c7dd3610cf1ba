import { tidyLinkPath } from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import { currentPath } from './signInReturn';

// The address bar holds the link, and the navigator reads it from there.
const listenToNothing = (): Unsubscribe => () => {};

export const watchLinks = listenToNothing;
export const onLinkArrival = listenToNothing;

export async function takePendingLink(): Promise<null> {
  return null;
}

export function peekPendingLink(): string | null {
  return tidyLinkPath(currentPath());
}

/** The next user starts at Home, unless a link is waiting. */
export function forgetLastScreen(): void {
  window.history.replaceState(null, '', peekPendingLink() ?? '/');
}
