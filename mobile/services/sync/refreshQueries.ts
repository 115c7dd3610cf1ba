import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { LiveEvent } from '@voicemail/contract';
import { queryKeys } from '../api/queryKeys';
import { refetchAfterChange } from '../api/refetching';

const EVERY_QUERY: QueryKey = [];

function keysChangedBy(event: LiveEvent): QueryKey[] {
  switch (event.type) {
    case 'ready':
      return [EVERY_QUERY];
    // No row of a list shows the user's own profile, company or plan.
    case 'account':
      return [
        queryKeys.me,
        queryKeys.ownCompany,
        queryKeys.subscription,
        queryKeys.greetings,
        queryKeys.inboxSummary,
        queryKeys.directories,
        queryKeys.companyPages,
        queryKeys.threads,
      ];
    // The thread itself, and its row in each list, are left to `followThread`.
    case 'message':
      return [queryKeys.messages(event.threadId), queryKeys.inboxSummary];
    case 'thread':
      return [queryKeys.inboxSummary];
    case 'greetings':
      return [queryKeys.greetings, queryKeys.companyPages];
    default:
      return [];
  }
}

export async function refreshQueries(
  client: QueryClient,
  event: LiveEvent
): Promise<void> {
  await Promise.all(
    keysChangedBy(event).map(key => refetchAfterChange(client, key))
  );
}
