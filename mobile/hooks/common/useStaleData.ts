import {
  notifyManager,
  type Query,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { Unreachable } from '../../utils/failures';

export interface StaleData {
  /** Something on a screen comes from the cache, since the server didn't answer. */
  isStale: boolean;
  refresh: () => Promise<void>;
}

function showsCache(query: Query): boolean {
  const { data, error, fetchFailureReason } = query.state;
  const failure = error ?? fetchFailureReason;
  return (
    data !== undefined && failure instanceof Unreachable && query.isActive()
  );
}

export function useStaleData(): StaleData {
  const client = useQueryClient();
  const cache = client.getQueryCache();
  const isStale = useSyncExternalStore(
    useCallback(
      onChange => cache.subscribe(notifyManager.batchCalls(onChange)),
      [cache]
    ),
    () => cache.getAll().some(showsCache)
  );
  return { isStale, refresh: () => client.refetchQueries({ type: 'active' }) };
}
