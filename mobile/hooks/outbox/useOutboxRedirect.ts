import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Thread } from '@voicemail/contract';
import { useOutboxActions } from './useOutbox';
import { useSession } from '../account/useSession';
import { useStack } from '../common/useStack';

interface RedirectChoices {
  threads: UseQueryResult<Thread[]>;
  /** Moves the send into that thread, and opens it. */
  choose(threadId: string): Promise<void>;
}

/** The open threads that a refused new thread could join instead. */
export function useRedirectChoices(
  sendId: string,
  companyId: string
): RedirectChoices {
  const { api } = useSession();
  const { redirect } = useOutboxActions();
  const navigation = useStack();
  const threads = useQuery({
    queryKey: ['redirectChoices', companyId],
    queryFn: async () =>
      (await api.listThreads({ companyId, status: 'open' })).items,
    staleTime: 0,
  });
  return {
    threads,
    async choose(threadId) {
      await redirect(sendId, threadId);
      // On the refused thread's own screen, this takes that screen over.
      navigation.navigate('Thread', { threadId });
    },
  };
}
