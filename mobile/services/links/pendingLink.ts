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
    forgetPendingLink();
  };
}

export async function takePendingLink(): Promise<string | null> {
  await launchLinkRead;
  const path = pendingPath;
  forgetPendingLink();
  return path;
}

export function forgetPendingLink(): void {
  pendingPath = null;
}

export const onLinkArrival = arrivals.subscribe;
