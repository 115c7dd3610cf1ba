import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Thread, UpdateThreadBody } from '@voicemail/contract';
import { queryKeys } from '../../services/api/queryKeys';
import { cacheThread, followThread } from '../../services/threads/threadLists';
import { tell } from '../../utils/confirm';
import { describeFailure } from '../../utils/failures';
import { useSession } from '../account/useSession';

type ThreadChange = UpdateThreadBody & { threadId: string };

export function useUpdateThread(): UseMutationResult<
  Thread,
  Error,
  ThreadChange
> {
  const { api, queryClient } = useSession();
  return useMutation({
    // In order, so that "unread" is not overtaken by an earlier "read".
    scope: { id: 'threadChanges' },
    mutationFn: ({ threadId, ...body }) => api.updateThread(threadId, body),
    onSuccess: thread => {
      cacheThread(queryClient, thread);
      // A message may have come since that reply.
      void followThread(queryClient, api, thread.id);
      void queryClient.invalidateQueries({ queryKey: queryKeys.inboxSummary });
    },
  });
}

/** For a change that the user asked for: it shows a failure, and gives false. */
export function useChangeThread(
  threadId: string
): (body: UpdateThreadBody) => Promise<boolean> {
  const { mutateAsync } = useUpdateThread();
  return async body => {
    try {
      await mutateAsync({ threadId, ...body });
      return true;
    } catch (error) {
      void tell({
        title: "Couldn't update the conversation",
        message: describeFailure(error),
      });
      return false;
    }
  };
}
