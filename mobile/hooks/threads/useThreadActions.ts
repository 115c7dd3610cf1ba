import { useMutation } from '@tanstack/react-query';
import type { UpdateThreadBody } from '@voicemail/contract';
import { threadChange } from '../../services/threads/threadChanges';
import { tell } from '../../utils/confirm';
import { describeFailure } from '../../utils/failures';
import { useSession } from '../account/useSession';

export interface ThreadActions {
  /** Shows a failure itself, and then gives false. */
  change(body: UpdateThreadBody): Promise<boolean>;
  report(reason: string): Promise<void>;
}

export function useThreadActions(threadId: string): ThreadActions {
  const { api, queryClient } = useSession();
  const { mutateAsync } = useMutation(threadChange(queryClient, api));
  return {
    async change(body) {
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
    },
    report: reason => api.reportThread(threadId, reason),
  };
}
