import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  categoryKey,
  matchesSearch,
  threadSearchTexts,
  type Page,
  type Thread,
} from '@voicemail/contract';
import { queryKeys, type ThreadListFilter } from '../api/queryKeys';

type ThreadList = InfiniteData<Page<Thread>>;

function passesFilters(
  { role, companyId, status, category, needsReply }: ThreadListFilter,
  { side, company, ...thread }: Thread
): boolean {
  return (
    (companyId
      ? side === 'caller' && company.id === companyId
      : side === role) &&
    (!status || thread.status === status) &&
    (needsReply !== 'true' ||
      (thread.status === 'open' && thread.lastMessage?.isOwn === false)) &&
    (!category ||
      categoryKey(thread.categoryName ?? '') === categoryKey(category))
  );
}

/** As far as a row can tell: only the server searches the earlier messages. */
function isFoundBy({ q }: ThreadListFilter, thread: Thread): boolean {
  return (
    !q ||
    matchesSearch(q, [...threadSearchTexts(thread), thread.lastMessage?.text])
  );
}

function withoutRow(list: ThreadList, threadId: string): ThreadList {
  const pages = list.pages.map(page => ({
    ...page,
    items: page.items.filter(({ id }) => id !== threadId),
  }));
  return { ...list, pages };
}

/** A row from beyond the loaded pages waits for its page. */
function isWithinPages(list: ThreadList, thread: Thread): boolean {
  const oldest = list.pages.flatMap(page => page.items).at(-1);
  return (
    !list.pages.at(-1)?.nextCursor ||
    thread.lastMessageAt >= (oldest?.lastMessageAt ?? '')
  );
}

function withRow(
  list: ThreadList,
  filter: ThreadListFilter,
  thread: Thread
): ThreadList {
  const isRow = ({ id }: Thread): boolean => id === thread.id;
  if (!passesFilters(filter, thread)) return withoutRow(list, thread.id);
  const wasListed = list.pages.some(page => page.items.some(isRow));
  if (!wasListed && !(isFoundBy(filter, thread) && isWithinPages(list, thread)))
    return list;
  // Any page will do for the row, since rows are sorted when they are shown.
  const pages = withoutRow(list, thread.id).pages.map((page, index) =>
    index === 0 ? { ...page, items: [thread, ...page.items] } : page
  );
  return { ...list, pages };
}

function changeLists(
  client: QueryClient,
  change: (list: ThreadList, filter: ThreadListFilter) => ThreadList
): void {
  const queries = client
    .getQueryCache()
    .findAll({ queryKey: queryKeys.threadLists });
  for (const query of queries) {
    const list = query.state.data as ThreadList | undefined;
    // Unlike `setQueryData`, this doesn't pass off the other rows as fresh.
    if (list)
      query.setState({
        data: change(list, query.queryKey[1] as ThreadListFilter),
      });
  }
}

export function placeInLists(client: QueryClient, thread: Thread): void {
  changeLists(client, (list, filter) => withRow(list, filter, thread));
}

export function removeFromLists(client: QueryClient, threadId: string): void {
  changeLists(client, list => withoutRow(list, threadId));
}

/** Every copy of a thread that the device holds, the latest fetched first. */
export function cachedThreads(client: QueryClient): Thread[] {
  return [queryKeys.threads, queryKeys.threadLists]
    .flatMap(queryKey => client.getQueryCache().findAll({ queryKey }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = (state.data ?? []) as Thread | ThreadList | [];
      return 'pages' in data ? data.pages.flatMap(page => page.items) : data;
    });
}

export function findCachedThread(
  client: QueryClient,
  threadId: string
): Thread | undefined {
  return cachedThreads(client).find(({ id }) => id === threadId);
}

/** Stands in for a list that the server hasn't given. */
export function listCachedThreads(
  client: QueryClient,
  filter: ThreadListFilter
): Thread[] {
  const latest = new Map(
    cachedThreads(client)
      .reverse()
      .map(thread => [thread.id, thread])
  );
  return [...latest.values()].filter(
    thread => passesFilters(filter, thread) && isFoundBy(filter, thread)
  );
}
