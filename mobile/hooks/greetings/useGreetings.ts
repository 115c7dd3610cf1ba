import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Greeting } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from '../account/useSession';

/** The holder's own greetings in their order, hidden ones included. */
export function useGreetings(): UseQueryResult<Greeting[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.greetings,
    queryFn: async () => (await api.listGreetings()).items,
  });
}
