import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { isRefusal } from '../../utils/failures';
import { accountStorageKey } from '../storage/accountStorage';
import { isWorthSaving, serializeWithinBudget } from './cacheBudget';

// Change it when a cached reply changes shape, to discard older caches.
const CACHE_VERSION = '1';
// Under the 24.8 days that a timer can count.
const KEEP_MS = 21 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: KEEP_MS,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // A save made offline fails at once and says so. Only the outbox queues.
      mutations: { networkMode: 'always' },
    },
  });
}

export interface SavedCache {
  restore: () => Promise<void>;
  /** Saves each change until `stop`. */
  start: () => void;
  stop: () => void;
  discard: () => Promise<void>;
}

export function createSavedCache(
  queryClient: QueryClient,
  accountKey: string
): SavedCache {
  let unsubscribe: (() => void) | undefined;
  const persister = createAsyncStoragePersister({
    key: accountStorageKey(accountKey, 'queries'),
    serialize: serializeWithinBudget,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not undo a sign-out.
      setItem: (key, value) => unsubscribe && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  function stop(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  return {
    // The library discards a cache that it can't read, which is all we need.
    restore: () =>
      persistQueryClientRestore({ ...options, maxAge: KEEP_MS }).catch(
        () => {}
      ),
    start: () => {
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: isWorthSaving,
          shouldDehydrateMutation: () => false,
        },
      });
    },
    stop,
    discard: async () => {
      stop();
      await persister.removeClient();
    },
  };
}
