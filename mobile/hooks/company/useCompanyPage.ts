import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CompanyPage } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { useSession } from '../account/useSession';

/** An unknown slug fails with a `not_found` refusal. */
export function useCompanyPage(slug: string): UseQueryResult<CompanyPage> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.companyPage(slug),
    queryFn: () => api.getCompanyPage(slug),
  });
}
