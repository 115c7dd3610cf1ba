import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { queryKeys, type ThreadListFilter } from '../../services/api/queryKeys';
import {
  listConversations,
  type Conversation,
} from '../../services/threads/conversations';
import { useSends } from '../outbox/useOutbox';
import { useSession } from '../account/useSession';

export type { Conversation };

export interface ConversationList {
  rows: Conversation[];
  /** False until the server or the saved cache has given a list. */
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
): ConversationList {
  const { api } = useSession();
  const { role, ...params } = filter;
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: queryKeys.threadList(filter),
      queryFn: ({ pageParam }) =>
        api.listThreads({ ...params, cursor: pageParam ?? undefined }),
      initialPageParam: null as string | null,
      getNextPageParam: page => page.nextCursor,
      enabled,
    });

  // Asking at once would cancel a refetch, and lose the news that it brings.
  const [wantsMore, setWantsMore] = useState(false);
  useEffect(() => {
    if (!wantsMore || isFetching) return;
    setWantsMore(false);
    if (hasNextPage) void fetchNextPage();
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  const items = useSends();
  const { companyId } = filter;
  const rows = useMemo(() => {
    const threads = data?.pages.flatMap(page => page.items) ?? [];
    const listed = items.filter(
      ({ target }) =>
        target.kind !== 'thread' ||
        role === 'caller' ||
        target.company.id === companyId
    );
    return listConversations(threads, listed);
  }, [data, items, role, companyId]);

  return {
    rows,
    isLoaded: data !== undefined,
    hasMore: hasNextPage,
    loadMore: () => setWantsMore(true),
    query: { error, isFetching, refetch },
  };
}
