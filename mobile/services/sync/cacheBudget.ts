import type {
  DehydratedState,
  InfiniteData,
  Query,
} from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { isRefusal } from '../../utils/failures';
import { queryKeys, type ThreadListFilter } from '../api/queryKeys';

// Android can't read back an entry over about 2 MB, and the outbox shares its
// 6 MB. A character takes at most three bytes there.
export const CACHE_BUDGET_CHARACTERS = 600_000;
export const SAVED_PAGES = 4;

type SavedQuery = DehydratedState['queries'][number];

/** A list whose last refetch got no answer is still the best that we have. */
export function isWorthSaving({ queryKey, state }: Query): boolean {
  const [name, subject] = queryKey;
  const isSearch =
    (name === queryKeys.directories[0] && subject !== '') ||
    (name === queryKeys.threadLists[0] && !!(subject as ThreadListFilter).q);
  const isSavedWithSignIn = name === queryKeys.me[0];
  return (
    state.data !== undefined &&
    !isRefusal(state.error, 'not_found') &&
    !isSearch &&
    !isSavedWithSignIn
  );
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function slimmed(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(data)
        ? {
            pages: data.pages.slice(0, SAVED_PAGES),
            pageParams: data.pageParams.slice(0, SAVED_PAGES),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently fetched queries that fit. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = CACHE_BUDGET_CHARACTERS;
  const queries = client.clientState.queries
    .map(slimmed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = JSON.stringify(query).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
