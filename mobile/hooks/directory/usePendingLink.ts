import { useQuery } from '@tanstack/react-query';
import { type CompanyPreview, readCompanyLink } from '@voicemail/contract';
import { useSyncExternalStore } from 'react';
import { getCompanyPreview } from '../../services/api/publicApi';
import { queryKeys } from '../../services/api/queryKeys';
import { previewInPage } from '../../services/links/linkPage';
import {
  onLinkArrival,
  peekPendingLink,
} from '../../services/links/pendingLink';

const FRESH_MS = 60_000;
const RETRY_MS = 5_000;

export interface PendingLink {
  isToThread: boolean;
  /** Null when the link leads to no company. Undefined without one, or an answer. */
  company: CompanyPreview | null | undefined;
  /** Only the first try holds up the sign-in. */
  isLoading: boolean;
}

/** Where the link leads that waits for a sign-in. It asks only while `isWaiting`. */
export function usePendingLink(isWaiting: boolean): PendingLink {
  const path = useSyncExternalStore(onLinkArrival, peekPendingLink);
  const slug = readCompanyLink(path ?? '')?.slug ?? '';
  const { data, isLoading, isFetched } = useQuery({
    queryKey: queryKeys.companyPreview(slug),
    queryFn: () => getCompanyPreview(slug),
    enabled: isWaiting && slug !== '',
    initialData: () => previewInPage(slug),
    staleTime: FRESH_MS,
    refetchInterval: ({ state }) => state.data === undefined && RETRY_MS,
  });
  return {
    isToThread: path !== null && slug === '',
    company: data,
    isLoading: isLoading && !isFetched,
  };
}
