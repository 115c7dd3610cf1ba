import { useFocusEffect } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  type Listing,
  matchesSearch,
  type Page,
  searchTerms,
} from '@voicemail/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import { type DirectoryRow, directoryRows } from '../../utils/directoryRows';
import { useOnline } from '../common/useOnline';
import { useSession } from '../account/useSession';

const TYPING_PAUSE_MS = 200;
const FRESH_MS = 5_000;
const SEARCH_KEEP_MS = 60_000;

export interface Directory {
  query: UseInfiniteQueryResult<InfiniteData<Page<Listing>>>;
  /** Undefined until there is something to show. */
  rows?: DirectoryRow[];
  /** The search that `rows` answers, which trails what is being typed. */
  search: string;
  /** With no answer from the server, `rows` comes from the saved pages alone. */
  isPartial: boolean;
  loadMore: () => void;
}

export function useDirectory(typed: string): Directory {
  const { api, queryClient } = useSession();
  const isOnline = useOnline();
  const [search, setSearch] = useState('');
  useEffect(() => {
    const next = searchTerms(typed).length > 0 ? typed.trim() : '';
    const timer = setTimeout(() => setSearch(next), next ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  const query = useInfiniteQuery({
    queryKey: queryKeys.directory(search),
    queryFn: ({ pageParam }) =>
      api.listCompanies({ q: search || undefined, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: FRESH_MS,
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...(search && { gcTime: SEARCH_KEEP_MS }),
  });

  // The tab stays mounted, and no live event tells of other people's companies.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: queryKeys.directories, type: 'active', stale: true },
        { cancelRefetch: false }
      );
    }, [queryClient])
  );

  const { data, isPlaceholderData, fetchStatus, isError } = query;
  const isOutOfReach = isError || fetchStatus === 'paused';
  const rows = useMemo(() => {
    const listingsOf = ({ pages }: InfiniteData<Page<Listing>>): Listing[] =>
      pages.flatMap(page => page.items);
    if (data) {
      const found = directoryRows(listingsOf(data));
      return isPlaceholderData && found.length === 0 ? undefined : found;
    }
    // With no server to ask, search the part of the directory that is saved.
    const saved = queryClient.getQueryData<InfiniteData<Page<Listing>>>(
      queryKeys.directory('')
    );
    if (!isOutOfReach || !saved) return undefined;
    const matches = listingsOf(saved).filter(({ name }) =>
      matchesSearch(search, [name])
    );
    return matches.length > 0 ? directoryRows(matches) : undefined;
  }, [data, isOutOfReach, isPlaceholderData, queryClient, search]);

  return {
    query,
    rows,
    search,
    isPartial: !data && rows !== undefined,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage)
        void query.fetchNextPage();
    },
  };
}
