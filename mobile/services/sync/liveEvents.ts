import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveEvent, Thread } from '@voicemail/contract';
import { Unreachable } from '../../utils/failures';
import type { Unsubscribe } from '../../utils/signal';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import { refetchAfterChange } from '../api/refetching';
import type { Outbox } from '../outbox/outbox';
import type { LocalPushService } from '../push/types';
import { findErasedThreads } from '../threads/erasedThreads';
import { followThread } from '../threads/threadCache';
import { sendWaitingReadMarks } from '../threads/threadChanges';
import type { LiveConnection } from './connection';

export interface Followers {
  queryClient: QueryClient;
  api: Api;
  outbox: Pick<Outbox, 'wake' | 'checkOn'>;
  push: Pick<LocalPushService, 'announce' | 'catchUp' | 'dismiss'>;
}

const EVERY_QUERY: QueryKey[] = [[]];

const CONVERSATIONS: QueryKey[] = [
  queryKeys.threadLists,
  queryKeys.threads,
  queryKeys.histories,
  queryKeys.inboxSummary,
];

// No row of a list shows the user's own profile, company or plan.
const ACCOUNT: QueryKey[] = [
  queryKeys.me,
  queryKeys.ownCompany,
  queryKeys.subscription,
  queryKeys.greetings,
  queryKeys.inboxSummary,
  queryKeys.directories,
  queryKeys.companyPages,
  queryKeys.threads,
];

const FIRST_CATCH_UP_MS = 1_000;
const LONGEST_CATCH_UP_MS = 15_000;

/** The one place where live events are handled. Stays connected until stopped. */
export function followLiveEvents(
  live: LiveConnection,
  { queryClient, api, outbox, push }: Followers
): Unsubscribe {
  let catchUpTimer: ReturnType<typeof setTimeout> | undefined;
  let failedCatchUps = 0;
  let isStopped = false;

  function handle(event: LiveEvent): Promise<unknown> | void {
    switch (event.type) {
      case 'ready':
        outbox.wake();
        push.catchUp();
        return catchUp(EVERY_QUERY);
      case 'heartbeat':
        return sendWaitingReadMarks(queryClient, api);
      case 'message':
        outbox.checkOn(event.messageId);
        push.announce(event);
        return refreshThread(event.threadId);
      case 'thread':
        return refreshThread(event.threadId);
      case 'video':
        return outbox.checkOn(event.videoId);
      case 'greetings':
        return refetch([queryKeys.greetings, queryKeys.companyPages]);
      case 'account':
        return refetch(ACCOUNT);
    }
  }

  function refetch(keys: QueryKey[]): Promise<unknown> {
    return Promise.all(keys.map(key => refetchAfterChange(queryClient, key)));
  }

  async function refreshThread(threadId: string): Promise<void> {
    void refetch([queryKeys.messages(threadId), queryKeys.inboxSummary]);
    await followThread(queryClient, api, threadId);
    const thread = queryClient.getQueryData<Thread | null>(
      queryKeys.thread(threadId)
    );
    if (thread === null || thread?.unread === false) push.dismiss(threadId);
  }

  /** Makes up for events that were missed, or that couldn't be followed. */
  function catchUp(keys: QueryKey[]): Promise<unknown> {
    return Promise.all([
      findErasedThreads(queryClient, api).then(
        erased => Promise.all(erased.map(refreshThread)),
        catchUpLater
      ),
      sendWaitingReadMarks(queryClient, api),
      refetch(keys),
    ]);
  }

  /** The socket can be up while requests fail, and then no `ready` will come. */
  function catchUpLater(failure: unknown): void {
    if (isStopped || !(failure instanceof Unreachable)) return;
    catchUpTimer ??= setTimeout(
      async () => {
        catchUpTimer = undefined;
        failedCatchUps += 1;
        await catchUp(CONVERSATIONS);
        if (catchUpTimer === undefined) failedCatchUps = 0;
      },
      Math.min(FIRST_CATCH_UP_MS * 2 ** failedCatchUps, LONGEST_CATCH_UP_MS)
    );
  }

  const stops = [
    live.subscribe(event => void handle(event)),
    // If this goes unanswered too, every screen says that it may be out of date.
    live.onDrop(() => void refetch([queryKeys.me])),
    queryClient.getQueryCache().subscribe(change => {
      if (change.type !== 'updated' || change.action.type !== 'error') return;
      if (CONVERSATIONS.some(([name]) => name === change.query.queryKey[0])) {
        catchUpLater(change.action.error);
      }
    }),
    live.open(),
  ];
  return () => {
    isStopped = true;
    clearTimeout(catchUpTimer);
    stops.forEach(stop => stop());
  };
}
