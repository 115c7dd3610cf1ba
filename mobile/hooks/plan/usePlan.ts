import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Subscription } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from '../account/useSession';

/** The server's word, which decides every limit. Null before the first purchase. */
export function usePlan(): UseQueryResult<Subscription | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.subscription,
    queryFn: api.getSubscription,
  });
}
