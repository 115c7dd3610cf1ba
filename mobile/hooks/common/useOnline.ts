import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '../../services/network';

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
