import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveEvent } from '@voicemail/contract';
import { queryKeys } from '../api/queryKeys';

const EVERY_QUERY: QueryKey = [];

function keysChangedBy(event: LiveEvent): QueryKey[] {
  switch (event.type) {
    case 'ready':
    case 'account':
      return [EVERY_QUERY];
    case 'message':
    case 'thread':
      return [
        queryKeys.thread(event.threadId),
        queryKeys.messages(event.threadId),
        queryKeys.threadLists,
        queryKeys.inboxSummary,
      ];
    case 'greetings':
      return [queryKeys.greetings, queryKeys.companyPages];
    default:
      return [];
  }
}

async function refresh(client: QueryClient, queryKey: QueryKey): Promise<void> {
  // A fetch under way may predate the event, so it is followed by another.
  // Cancelling it instead would starve a list during a burst of events.
  const joinRunning = { cancelRefetch: false };
  if (client.isFetching({ queryKey })) {
    await client.refetchQueries(
      { queryKey, fetchStatus: 'fetching' },
      joinRunning
    );
  }
  await client.invalidateQueries({ queryKey }, joinRunning);
}

export async function refreshQueries(
  client: QueryClient,
  event: LiveEvent
): Promise<void> {
  await Promise.all(keysChangedBy(event).map(key => refresh(client, key)));
}
