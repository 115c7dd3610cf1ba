import type { QueryClient } from '@tanstack/react-query';
import type { User } from '@voicemail/contract';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import type { History } from './history';
import { cachedThreads } from './threadLists';

const IDS_PER_CALL = 1000;

/** The threads whose other party's name, number or messages are on this device. */
function threadsHoldingOthersData(client: QueryClient): string[] {
  const user = client.getQueryData<User>(queryKeys.me);
  const named = cachedThreads(client)
    .filter(thread => !thread.otherPartyDeleted)
    .map(({ id }) => id);
  const quoted = client
    .getQueriesData<History>({ queryKey: queryKeys.histories })
    .flatMap(([, history]) => history?.messages ?? [])
    .filter(({ senderUserId }) => senderUserId !== user?.id)
    .map(({ threadId }) => threadId);
  return [...new Set([...named, ...quoted])];
}

/** Of the cached threads, those whose other party has deleted their account. */
export async function findErasedThreads(
  client: QueryClient,
  api: Pick<Api, 'findErasedThreads'>
): Promise<string[]> {
  const held = threadsHoldingOthersData(client);
  const erased: string[] = [];
  while (held.length > 0) {
    const batch = held.splice(0, IDS_PER_CALL);
    erased.push(...(await api.findErasedThreads(batch)).threadIds);
  }
  return erased;
}
