import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Message, Thread, User } from '@voicemail/contract';
import { isRefusal } from '../../utils/failures';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import { runningFetches } from '../api/refetching';
import {
  fetchNewest,
  trimHistory,
  withDelivered,
  withNewest,
  withOnlySender,
  type FetchPage,
  type History,
} from './history';
import { findCachedThread, placeInLists, removeFromLists } from './threadLists';

type QueryOf<Data> = Pick<UseQueryOptions<Data>, 'queryKey'> & {
  queryFn: () => Promise<Data>;
};

/**
 * Null stands for a thread that this device knew and that is gone: the other
 * party deleted their account, and the user had written nothing in it.
 */
export function threadQuery(
  client: QueryClient,
  api: Pick<Api, 'getThread'>,
  threadId: string
): QueryOf<Thread | null> {
  const queryKey = queryKeys.thread(threadId);
  return {
    queryKey,
    queryFn: async () => {
      const wasKnown =
        client.getQueryData(queryKey) !== undefined ||
        findCachedThread(client, threadId) !== undefined;
      const thread = await api.getThread(threadId).catch(error => {
        if (wasKnown && isRefusal(error, 'not_found')) return null;
        throw error;
      });
      if (!thread) removeFromLists(client, threadId);
      if (!thread || thread.otherPartyDeleted) {
        keepOnlyOwnMessages(client, threadId);
      }
      return thread;
    },
  };
}

/** A refetch reaches only the newest page, and their messages are in all of them. */
function keepOnlyOwnMessages(client: QueryClient, threadId: string): void {
  const user = client.getQueryData<User>(queryKeys.me);
  changeHistory(client, threadId, held => withOnlySender(held, user?.id));
}

/** Shows a thread's new state at once, in its screen and in every list. */
export function cacheThread(client: QueryClient, thread: Thread): void {
  client.setQueryData(queryKeys.thread(thread.id), thread);
  placeInLists(client, thread);
}

/** Whether a customer can reopen a thread depends on their others with that company. */
function refetchClosedSiblings(
  client: QueryClient,
  threadId: string
): Promise<void> {
  const changed = client.getQueryData<Thread | null>(
    queryKeys.thread(threadId)
  );
  return client.invalidateQueries({
    queryKey: queryKeys.threads,
    predicate: ({ state }) => {
      const other = state.data as Thread | null | undefined;
      return (
        other?.side === 'caller' &&
        other.status === 'closed' &&
        other.company.id === changed?.company.id &&
        other.id !== threadId
      );
    },
  });
}

/** Catches up with a changed thread in one request, however long the lists are. */
export async function followThread(
  client: QueryClient,
  api: Pick<Api, 'getThread'>,
  threadId: string
): Promise<void> {
  const query = threadQuery(client, api, threadId);
  const updateLists = (): void => {
    const thread = client.getQueryData<Thread | null>(query.queryKey);
    if (thread) placeInLists(client, thread);
    else removeFromLists(client, threadId);
  };
  await runningFetches(client, query.queryKey);
  try {
    await client.fetchQuery(query);
  } catch {
    // The query keeps its error, and services/sync tries again on seeing it.
    return;
  }
  updateLists();
  void refetchClosedSiblings(client, threadId);
  // A list that is being fetched will write its own, older rows over ours.
  if (!client.isFetching({ queryKey: queryKeys.threadLists })) return;
  await runningFetches(client, queryKeys.threadLists);
  updateLists();
}

export function pagesOf(api: Api, threadId: string): FetchPage {
  return beforeSeq => api.listMessages(threadId, { beforeSeq });
}

/** A refetch asks only for what is new, however much history is loaded. */
export function historyQuery(
  client: QueryClient,
  api: Api,
  threadId: string
): QueryOf<History> {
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
    client.getQueryData<Thread>(queryKeys.thread(thread.id)) ?? thread
  );
  void followThread(client, api, thread.id);
}
