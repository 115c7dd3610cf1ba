import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Message, Thread } from '@voicemail/contract';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import {
  fetchNewest,
  trimHistory,
  withDelivered,
  withNewest,
  type FetchPage,
  type History,
} from './history';
import { cacheThread, followThread } from './threadLists';

export function pagesOf(api: Api, threadId: string): FetchPage {
  return beforeSeq => api.listMessages(threadId, { beforeSeq });
}

/** A refetch asks only for what is new, however much history is loaded. */
export function historyQuery(
  client: QueryClient,
  api: Api,
  threadId: string
): Pick<UseQueryOptions<History>, 'queryKey'> & {
  queryFn: () => Promise<History>;
} {
  const queryKey = queryKeys.messages(threadId);
  const held = (): History | undefined => client.getQueryData(queryKey);
  return {
    queryKey,
    queryFn: async () => {
      const newest = await fetchNewest(pagesOf(api, threadId), held());
      // Read again: an older page or a delivery may have come meanwhile.
      return withNewest(held(), newest);
    },
  };
}

export function changeHistory(
  client: QueryClient,
  threadId: string,
  change: (held: History) => History
): void {
  client.setQueryData<History>(
    queryKeys.messages(threadId),
    held => held && change(held)
  );
}

/** Does nothing while a screen still shows the thread. */
export function trimUnwatchedHistory(
  client: QueryClient,
  threadId: string
): void {
  const queryKey = queryKeys.messages(threadId);
  const watchers = client
    .getQueryCache()
    .find({ queryKey })
    ?.getObserversCount();
  if (watchers === 0) changeHistory(client, threadId, trimHistory);
}

/** Call it before the send leaves the outbox, so that its bubble never blinks. */
export function cacheMessage(client: QueryClient, message: Message): void {
  changeHistory(client, message.threadId, held => withDelivered(held, message));
}

/** The same for a first send. It resolves once the thread can be drawn. */
export async function cacheStartedThread(
  client: QueryClient,
  api: Api,
  thread: Thread
): Promise<void> {
  await client.prefetchQuery({
    ...historyQuery(client, api, thread.id),
    networkMode: 'always',
  });
  cacheThread(
    client,
    client.getQueryData(queryKeys.thread(thread.id)) ?? thread
  );
  void followThread(client, api, thread.id);
}
