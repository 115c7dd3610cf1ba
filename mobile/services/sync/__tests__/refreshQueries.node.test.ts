import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { queryKeys } from '../../api/queryKeys';
import { refreshQueries } from '../refreshQueries';

test('a burst of events during a first load is followed by one more fetch', async () => {
  const client = new QueryClient();
  const replies: ((value: string) => void)[] = [];
  const queryKey = queryKeys.inboxSummary;
  const stop = new QueryObserver(client, {
    queryKey,
    queryFn: () => new Promise<string>(reply => replies.push(reply)),
  }).subscribe(() => {});

  const refreshes = [1, 2, 3].map(() =>
    refreshQueries(client, { type: 'thread', threadId: 'one' })
  );
  replies[0]!('from before the events');
  await vi.waitFor(() => expect(replies).toHaveLength(2));
  replies[1]!('current');
  await Promise.all(refreshes);

  expect(client.getQueryData(queryKey)).toBe('current');
  expect(replies).toHaveLength(2);
  stop();
});
