import {
  notifyManager,
  type Query,
  QueryClientContext,
} from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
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
  // The screen that follows a crash has no client.
  const client = useContext(QueryClientContext);
  const cache = client?.getQueryCache();
  const isStale = useSyncExternalStore(
    useCallback(
      onChange =>
        cache?.subscribe(notifyManager.batchCalls(onChange)) ?? (() => {}),
      [cache]
    ),
    () => !!cache?.getAll().some(showsCache)
  );
  return {
    isStale,
    refresh: async () => client?.refetchQueries({ type: 'active' }),
  };
}
