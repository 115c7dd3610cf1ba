import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Thread, UpdateThreadBody } from '@voicemail/contract';
import { queryKeys } from '../services/api/queryKeys';
import { cacheThread } from '../services/threads/threadCache';
import { tell } from '../utils/confirm';
import { describeFailure } from '../utils/failures';
import { useSession } from './useSession';

export function useUpdateThread(
  threadId: string
): UseMutationResult<Thread, Error, UpdateThreadBody> {
  const { api, queryClient } = useSession();
  return useMutation({
    // In order, so that "unread" is not overtaken by an earlier "read".
    scope: { id: threadId },
    mutationFn: body => api.updateThread(threadId, body),
    onSuccess: thread => {
      cacheThread(queryClient, thread);
      // A message may have come since that reply, and a filter may now drop it.
      for (const queryKey of [
        queryKeys.thread(threadId),
        queryKeys.threadLists,
        queryKeys.inboxSummary,
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** For a change that the user asked for: it shows a failure, and gives false. */
export function useChangeThread(
  threadId: string
): (body: UpdateThreadBody) => Promise<boolean> {
  const { mutateAsync } = useUpdateThread(threadId);
  return async body => {
    try {
      await mutateAsync(body);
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
