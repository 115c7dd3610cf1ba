import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { Refusal, type LiveEvent, type Thread } from '@voicemail/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openList, rowOf } from '../../../testing/threadQueries';
import { historyOf, ME, messageAt } from '../../../testing/threadRows';
import { Unreachable } from '../../../utils/failures';
import { createSignal } from '../../../utils/signal';
import type { Api } from '../../api';
import { queryKeys } from '../../api/queryKeys';
import { markRead } from '../../threads/threadChanges';
import { followLiveEvents } from '../liveEvents';

function follow() {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
  client.setQueryData(queryKeys.me, { id: ME });
  const events = createSignal<LiveEvent>();
  const api = {
    getThread: vi.fn(async (id: string): Promise<Thread> => rowOf(id)),
    updateThread: vi.fn(async (id: string) => rowOf(id)),
    findErasedThreads: vi.fn(async () => ({ threadIds: [] as string[] })),
  };
  const outbox = { wake: vi.fn(), checkOn: vi.fn() };
  const push = { announce: vi.fn(), catchUp: vi.fn(), dismiss: vi.fn() };
  onTestFinished(
    followLiveEvents(
      {
        subscribe: events.subscribe,
        onDrop: () => () => {},
        open: () => () => {},
      },
      { queryClient: client, api: api as unknown as Api, outbox, push }
    )
  );
  return { client, api, outbox, push, emit: events.emit };
}

const cacheText = (client: QueryClient) =>
  JSON.stringify(client.getQueriesData({}));

test('a message reaches the outbox, the notifications and its row', async () => {
  const { client, api, outbox, push, emit } = follow();
  const inbox = await openList(client, { role: 'holder' });
  api.getThread.mockResolvedValue(rowOf('1', { unread: true }));
  const event = {
    type: 'message',
    threadId: '1',
    messageId: 'sent',
    side: 'holder',
    isOwn: false,
    senderName: 'Test Customer',
    kind: 'text',
  } as const;
  emit(event);
  await vi.waitFor(() => expect(inbox.rows()[0]!.unread).toBe(true));
  expect(outbox.checkOn).toHaveBeenCalledWith('sent');
  expect(push.announce).toHaveBeenCalledWith(event);
  expect(push.dismiss).not.toHaveBeenCalled();

  // Read on another device.
  api.getThread.mockResolvedValue(rowOf('1'));
  emit({ type: 'thread', threadId: '1' });
  await vi.waitFor(() => expect(push.dismiss).toHaveBeenCalledWith('1'));
});

test('a changed thread costs one request, however far the Inbox has scrolled', async () => {
  const { client, api, emit } = follow();
  const inbox = await openList(client, { role: 'holder' });
  for (let pages = 1; pages < 20; pages += 1) await inbox.loadMore();
  inbox.fetchPage.mockClear();

  const changed = rowOf('15', { unread: true });
  api.getThread.mockResolvedValue(changed);
  emit({ type: 'account' });
  emit({ type: 'thread', threadId: '15' });
  await vi.waitFor(() =>
    expect(inbox.rows().filter(({ id }) => id === '15')).toEqual([changed])
  );
  expect(api.getThread).toHaveBeenCalledOnce();
  expect(inbox.fetchPage).not.toHaveBeenCalled();
  expect(inbox.rows()).toHaveLength(20);
});

test('a burst of events during a first load is followed by one more fetch', async () => {
  const { client, emit } = follow();
  const replies: ((value: string) => void)[] = [];
  const queryKey = queryKeys.inboxSummary;
  onTestFinished(
    new QueryObserver(client, {
      queryKey,
      queryFn: () => new Promise<string>(reply => replies.push(reply)),
    }).subscribe(() => {})
  );

  for (const threadId of ['1', '2', '3']) emit({ type: 'thread', threadId });
  replies[0]!('from before the events');
  await vi.waitFor(() => expect(replies).toHaveLength(2));
  replies[1]!('current');
  await vi.waitFor(() => expect(client.getQueryData(queryKey)).toBe('current'));
  expect(replies).toHaveLength(2);
});

test('an event that gets no answer is made up for, at a slowing pace', async () => {
  const { client, api, emit } = follow();
  const inbox = await openList(client, { role: 'holder' });
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  api.getThread.mockRejectedValue(new Unreachable());
  inbox.fetchPage.mockClear().mockRejectedValue(new Unreachable());

  emit({ type: 'thread', threadId: 'new' });
  await vi.advanceTimersByTimeAsync(60_000);
  expect(inbox.fetchPage).toHaveBeenCalledTimes(7);

  inbox.fetchPage.mockResolvedValue({
    items: [rowOf('new')],
    nextCursor: null,
  });
  await vi.advanceTimersByTimeAsync(15_000);
  expect(inbox.rows()).toEqual([rowOf('new')]);
  expect(inbox.fetchPage).toHaveBeenCalledTimes(8);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(inbox.fetchPage).toHaveBeenCalledTimes(8);
});

test('a read mark waits for the server, and is then sent once', async () => {
  const { client, api, emit } = follow();
  api.updateThread.mockRejectedValueOnce(new Unreachable());
  await markRead(client, api, '1', 7);
  emit({ type: 'heartbeat' });
  await vi.waitFor(() =>
    expect(client.getQueryData(queryKeys.readMarks)).toEqual({})
  );
  emit({ type: 'heartbeat' });
  expect(api.updateThread.mock.calls).toEqual([
    ['1', { read: true, upToSeq: 7 }],
    ['1', { read: true, upToSeq: 7 }],
  ]);
});

test('a deleted customer leaves every query at the next sync, and no one else does', async () => {
  const { client, api, emit } = follow();
  const rows = ['gone', 'answered', 'stays'].map(id =>
    rowOf(id, { caller: { displayName: `Name ${id}`, phone: null } })
  );
  client.setQueryData(
    queryKeys.threadList({ role: 'holder', status: 'open' }),
    {
      pages: [{ items: rows, nextCursor: null }],
      pageParams: [null],
    }
  );
  client.setQueryData(queryKeys.thread('answered'), rows[1]);
  for (const { id: threadId } of rows) {
    const theirs = messageAt(1, { threadId, text: `Words ${threadId}` });
    const ours = messageAt(2, {
      threadId,
      senderUserId: ME,
      text: 'Our reply',
    });
    client.setQueryData(
      queryKeys.messages(threadId),
      historyOf(threadId === 'answered' ? [theirs, ours] : [theirs])
    );
  }
  api.findErasedThreads.mockResolvedValue({ threadIds: ['gone', 'answered'] });
  api.getThread.mockImplementation(async id => {
    if (id === 'gone') throw new Refusal('not_found');
    return rowOf(id, { otherPartyDeleted: true });
  });

  emit({ type: 'ready' });
  await vi.waitFor(() =>
    expect(cacheText(client)).not.toMatch(/(Name|Words) (gone|answered)/)
  );
  for (const kept of ['Name stays', 'Words stays', 'Our reply']) {
    expect(cacheText(client)).toContain(kept);
  }
  emit({ type: 'ready' });
  expect(api.findErasedThreads).toHaveBeenLastCalledWith(['stays']);
});
