import { QueryClient } from '@tanstack/react-query';
import type { Thread } from '@voicemail/contract';
import { expect, test, vi } from 'vitest';
import { openList, rowOf } from '../../../testing/threadQueries';
import { march } from '../../../testing/threadRows';
import type { ThreadListFilter } from '../../api/queryKeys';
import { followThread } from '../threadCache';

function announce(client: QueryClient, thread: Thread) {
  const getThread = async () => thread;
  return followThread(client, { getThread }, thread.id);
}

test.each<[ThreadListFilter, Partial<Thread>, boolean]>([
  [{ role: 'holder', status: 'open' }, { status: 'closed' }, false],
  [{ role: 'holder', status: 'closed' }, { status: 'closed' }, true],
  [{ role: 'holder', category: 'ROOF  repair' }, {}, true],
  [{ role: 'holder', category: 'Gutters' }, {}, false],
  [{ role: 'holder', needsReply: 'true' }, {}, true],
  [{ role: 'holder', needsReply: 'true' }, { status: 'closed' }, false],
  [{ role: 'holder', needsReply: 'true' }, { lastMessage: null }, false],
  [{ role: 'holder' }, { side: 'caller' }, false],
  [{ companyId: 'company' }, { side: 'caller' }, true],
  [{ companyId: 'company' }, {}, false],
  [{ companyId: 'another' }, { side: 'caller' }, false],
])('the list %j with a thread %j lists it: %s', async (filter, rest, is) => {
  const client = new QueryClient();
  const list = await openList(client, filter);
  await announce(client, rowOf('1', rest));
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

  const done = announce(client, rowOf('new'));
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

test('a thread from beyond the loaded pages waits for its page', async () => {
  const client = new QueryClient();
  const inbox = await openList(client, { role: 'holder' });
  await announce(client, rowOf('old', { lastMessageAt: march(1) }));
  expect(inbox.rows().map(({ id }) => id)).toEqual(['1']);
});

test('a search keeps what the server found, and gains what a row shows', async () => {
  const client = new QueryClient();
  const found = await openList(client, { role: 'holder', q: 'gutter' });
  await announce(client, rowOf('1', { unread: true }));
  await announce(client, rowOf('roof'));
  await announce(client, rowOf('new', { categoryName: 'Gutters' }));
  expect(found.rows()).toMatchObject([
    { id: 'new' },
    { id: '1', unread: true },
  ]);
});
