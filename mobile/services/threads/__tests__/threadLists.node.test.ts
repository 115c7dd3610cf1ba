import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import type { Thread } from '@voicemail/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { threadWith } from '../../../testing/threadRows';
import { queryKeys, type ThreadListFilter } from '../../api/queryKeys';
import { refreshQueries } from '../../sync/refreshQueries';
import { followThread } from '../threadLists';

const rowOf = (id: string, rest: Partial<Thread> = {}) =>
  threadWith({ id, side: 'holder', ...rest });

/** A list on screen, whose page `n` holds the one thread `n`. */
async function openList(client: QueryClient, filter: ThreadListFilter) {
  const fetchPage = vi.fn(async (page: number) => ({
    items: [rowOf(`${page}`)],
    nextCursor: 'more',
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

function announce(client: QueryClient, thread: Thread) {
  const getThread = vi.fn(async () => thread);
  const done = Promise.all([
    refreshQueries(client, { type: 'thread', threadId: thread.id }),
    followThread(client, { getThread }, thread.id),
  ]);
  return { getThread, done };
}

test('a changed thread costs one request, however far the Inbox has scrolled', async () => {
  const client = new QueryClient();
  const inbox = await openList(client, { role: 'holder' });
  for (let pages = 1; pages < 20; pages += 1) await inbox.loadMore();
  inbox.fetchPage.mockClear();

  const changed = rowOf('15', { unread: true });
  const { getThread, done } = announce(client, changed);
  await done;
  await refreshQueries(client, { type: 'account' });

  expect(getThread).toHaveBeenCalledOnce();
  expect(inbox.fetchPage).not.toHaveBeenCalled();
  expect(inbox.rows()).toHaveLength(20);
  expect(inbox.rows().filter(({ id }) => id === '15')).toEqual([changed]);
});

test.each<[ThreadListFilter, Partial<Thread>, boolean]>([
  [{ role: 'holder', status: 'open' }, { status: 'closed' }, false],
  [{ role: 'holder', status: 'closed' }, { status: 'closed' }, true],
  [{ role: 'holder', category: 'ROOF  repair' }, {}, true],
  [{ role: 'holder', category: 'Gutters' }, {}, false],
  [{ role: 'holder' }, { side: 'caller' }, false],
  [{ companyId: 'company' }, { side: 'caller' }, true],
  [{ companyId: 'company' }, {}, false],
  [{ companyId: 'another' }, { side: 'caller' }, false],
])('the list %j with a thread %j lists it: %s', async (filter, rest, is) => {
  const client = new QueryClient();
  const list = await openList(client, filter);
  await announce(client, rowOf('1', rest)).done;
  expect(list.rows()).toEqual(is ? [rowOf('1', rest)] : []);
});

test('a page that was on its way does not undo the change', async () => {
  const client = new QueryClient();
  const inbox = await openList(client, { role: 'holder' });
  let reply = () => {};
  inbox.fetchPage.mockImplementationOnce(async () => {
    await new Promise<void>(resolve => (reply = resolve));
    return { items: [rowOf('2')], nextCursor: 'more' };
  });
  void inbox.loadMore();

  const { done } = announce(client, rowOf('new'));
  await vi.waitFor(() => expect(inbox.rows()).toHaveLength(2));
  reply();
  await done;
  expect(inbox.rows().map(({ id }) => id)).toEqual(['new', '1', '2']);
});

test('a change during the first fetch of a thread is fetched after it', async () => {
  const client = new QueryClient();
  const inbox = await openList(client, { role: 'holder' });
  const replies: ((thread: Thread) => void)[] = [];
  const api = {
    getThread: () => new Promise<Thread>(reply => replies.push(reply)),
  };
  const first = followThread(client, api, 'new');
  await vi.waitFor(() => expect(replies).toHaveLength(1));
  const second = followThread(client, api, 'new');
  replies[0]!(rowOf('new', { lastSeq: 1 }));
  await vi.waitFor(() => expect(replies).toHaveLength(2));
  replies[1]!(rowOf('new', { lastSeq: 2 }));
  await Promise.all([first, second]);
  expect(inbox.rows()[0]).toMatchObject({ id: 'new', lastSeq: 2 });
});

test('when the thread cannot be fetched, the lists are', async () => {
  const client = new QueryClient();
  const inbox = await openList(client, { role: 'holder' });
  inbox.fetchPage.mockResolvedValue({ items: [], nextCursor: 'more' });
  await followThread(client, { getThread: () => Promise.reject() }, '1');
  expect(inbox.rows()).toEqual([]);
});
