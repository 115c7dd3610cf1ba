import * as Linking from 'expo-linking';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import { appLinkPath } from './appLinks';

const arrivals = createSignal();
let pendingPath: string | null = null;
let launchLinkRead: Promise<void> = Promise.resolve();

function receive(url: string | null): void {
  const path = url && appLinkPath(url);
  if (!path) return;
  pendingPath = path;
  arrivals.emit();
}

/** Holds each link until it is taken, which may be after a sign-in. */
export function watchLinks(): Unsubscribe {
  launchLinkRead = Linking.getInitialURL().then(receive, () => {});
  const links = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => {
    links.remove();
    pendingPath = null;
  };
}

export async function takePendingLink(): Promise<string | null> {
  await launchLinkRead;
  const path = pendingPath;
  pendingPath = null;
  return path;
}

export function peekPendingLink(): string | null {
  return pendingPath;
}

/** Only a browser's address would open the last user's screen for the next. */
export function forgetLastScreen(): void {}

export const onLinkArrival = arrivals.subscribe;
