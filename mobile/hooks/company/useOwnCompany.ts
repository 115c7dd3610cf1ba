import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Company } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from '../account/useSession';

/** Null until the user has created one. */
export function useOwnCompany(): UseQueryResult<Company | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.ownCompany,
    queryFn: api.getOwnCompany,
  });
}
