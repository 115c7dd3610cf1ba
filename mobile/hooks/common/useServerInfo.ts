import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@voicemail/contract';
import { getServerInfo } from '../../services/api/publicApi';
import { queryKeys } from '../../services/api/queryKeys';

export function useServerInfo(): UseQueryResult<ServerInfo> {
  return useQuery({
    queryKey: queryKeys.serverInfo,
    queryFn: getServerInfo,
    staleTime: 5 * 60 * 1000,
  });
}
