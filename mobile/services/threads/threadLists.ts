import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { categoryKey, type Page, type Thread } from '@voicemail/contract';
import type { Api } from '../api';
import { queryKeys, type ThreadListFilter } from '../api/queryKeys';
import { refetchAfterChange, runningFetches } from '../api/refetching';

type ThreadList = InfiniteData<Page<Thread>>;

export function threadQuery(
  api: Pick<Api, 'getThread'>,
  threadId: string
): { queryKey: QueryKey; queryFn: () => Promise<Thread> } {
  return {
    queryKey: queryKeys.thread(threadId),
    queryFn: () => api.getThread(threadId),
  };
}

function isListedBy(
  { role, companyId, status, category }: ThreadListFilter,
  { side, company, ...thread }: Thread
): boolean {
  return (
    (companyId
      ? side === 'caller' && company.id === companyId
      : side === role) &&
    (!status || thread.status === status) &&
    (!category ||
      categoryKey(thread.categoryName ?? '') === categoryKey(category))
  );
}

/** Any page will do for the row, since rows are sorted when they are shown. */
function withRow(list: ThreadList, row: Thread, isListed: boolean): ThreadList {
  const pages = list.pages.map((page, index) => {
    const others = page.items.filter(({ id }) => id !== row.id);
    return { ...page, items: isListed && !index ? [row, ...others] : others };
  });
  return { ...list, pages };
}

/** Shows a thread's new state at once, in its screen and in every list. */
export function cacheThread(client: QueryClient, thread: Thread): void {
  client.setQueryData(queryKeys.thread(thread.id), thread);
  const lists = client.getQueriesData<ThreadList>({
    queryKey: queryKeys.threadLists,
  });
  for (const [queryKey, list] of lists) {
    if (!list) continue;
    const isListed = isListedBy(queryKey[1] as ThreadListFilter, thread);
    client.setQueryData(queryKey, withRow(list, thread, isListed));
  }
}

/** Catches up with a changed thread in one request, however long the lists are. */
export async function followThread(
  client: QueryClient,
  api: Pick<Api, 'getThread'>,
  threadId: string
): Promise<void> {
  const query = threadQuery(api, threadId);
  await runningFetches(client, query.queryKey);
  try {
    cacheThread(client, await client.fetchQuery(query));
  } catch {
    return refetchAfterChange(client, queryKeys.threadLists);
  }
  // A list that is being fetched will write its own, older rows over ours.
  if (!client.isFetching({ queryKey: queryKeys.threadLists })) return;
  await runningFetches(client, queryKeys.threadLists);
  const latest = client.getQueryData<Thread>(query.queryKey);
  if (latest) cacheThread(client, latest);
}
