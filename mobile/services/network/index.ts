import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../utils/signal';
import { watchConnection } from './connection';

// The query library's two managers hold the state, so that queries, the live
// connection and the outbox all agree on it.
watchConnection(online => onlineManager.setOnline(online));
AppState.addEventListener('change', state =>
  focusManager.setFocused(state === 'active')
);

/** True when the device has a network. The server may still be out of reach. */
export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function isForeground(): boolean {
  return focusManager.isFocused();
}

export function onOnlineChange(
  listener: (online: boolean) => void
): Unsubscribe {
  return onlineManager.subscribe(listener);
}

export function onForegroundChange(
  listener: (foreground: boolean) => void
): Unsubscribe {
  return focusManager.subscribe(listener);
}
