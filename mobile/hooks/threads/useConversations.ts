import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { queryKeys, type ThreadListFilter } from '../../services/api/queryKeys';
import {
  listConversations,
  type Conversation,
} from '../../services/threads/conversations';
import { listCachedThreads } from '../../services/threads/threadLists';
import { useSends } from '../outbox/useOutbox';
import { useSession } from '../account/useSession';

export type { Conversation };

const SEARCH_KEEP_MS = 60_000;

export interface Conversations {
  rows: Conversation[];
  /** Until then, `rows` are those that other lists left on this device. */
  isLoaded: boolean;
  hasMore: boolean;
  loadMore(): void;
  query: {
    error: Error | null;
    isFetching: boolean;
    refetch(): Promise<unknown>;
  };
}

/** The server's threads, joined with what this device has yet to send. */
export function useConversations(
  filter: ThreadListFilter,
  enabled = true
): Conversations {
  const { api, queryClient } = useSession();
  const { role, ...params } = filter;
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: queryKeys.threadList(filter),
      queryFn: ({ pageParam }) =>
        api.listThreads({ ...params, cursor: pageParam ?? undefined }),
      initialPageParam: null as string | null,
      getNextPageParam: page => page.nextCursor,
      enabled,
      ...(filter.q && { gcTime: SEARCH_KEEP_MS }),
    });

  // Asking at once would cancel a refetch, and lose the news that it brings.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) void fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  const sends = useSends();
  const { companyId, status, category, needsReply, q } = filter;
  const rows = useMemo(() => {
    const narrowing = { status, category, needsReply, q };
    const threads =
      data?.pages.flatMap(page => page.items) ??
      listCachedThreads(queryClient, { role, companyId, ...narrowing });
    const isNarrowed = Object.values(narrowing).some(Boolean);
    const listed = sends.filter(
      ({ target }) =>
        target.kind !== 'thread' ||
        (role === 'caller' && !isNarrowed) ||
        target.company.id === companyId
    );
    return listConversations(threads, listed);
  }, [
    data,
    sends,
    queryClient,
    role,
    companyId,
    status,
    category,
    needsReply,
    q,
  ]);

  return {
    rows,
    isLoaded: data !== undefined,
    hasMore: hasNextPage,
    loadMore: () => setWantsMore(true),
    query: { error, isFetching, refetch },
  };
}
