import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { InboxSummary } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from '../account/useSession';

const NONE_UNREAD = { caller: 0, holder: 0 };

export function useInboxSummary(): UseQueryResult<InboxSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.inboxSummary,
    queryFn: api.getInboxSummary,
  });
}

/** How many threads are unread, on each side. */
export function useUnreadCounts(): InboxSummary['unread'] {
  return useInboxSummary().data?.unread ?? NONE_UNREAD;
}
