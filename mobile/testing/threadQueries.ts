import { InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Thread } from '@voicemail/contract';
import { onTestFinished, vi } from 'vitest';
import { queryKeys, type ThreadListFilter } from '../services/api/queryKeys';
import { threadWith } from './threadRows';

export const rowOf = (id: string, rest: Partial<Thread> = {}) =>
  threadWith({ id, side: 'holder', ...rest });

/** A list on screen, whose page `n` holds the one thread `n`. */
export async function openList(client: QueryClient, filter: ThreadListFilter) {
  const fetchPage = vi.fn(async (page: number) => ({
    items: [rowOf(`${page}`)],
    nextCursor: 'more' as string | null,
  }));
  const list = new InfiniteQueryObserver(client, {
    queryKey: queryKeys.threadList(filter),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
  });
  onTestFinished(list.subscribe(() => {}));
  await list.refetch();
  const rows = () =>
    list.getCurrentResult().data!.pages.flatMap(page => page.items);
  return { fetchPage, rows, loadMore: () => list.fetchNextPage() };
}
