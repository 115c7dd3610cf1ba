import { useEffect } from 'react';
import { followThread } from '../../services/threads/threadLists';
import { useSession } from '../account/useSession';

/** Keeps every thread, and its row in each list, in step with live events. */
export function useLiveThreads(): void {
  const { api, live, queryClient } = useSession();
  useEffect(
    () =>
      live.subscribe(event => {
        if (event.type !== 'message' && event.type !== 'thread') return;
        void followThread(queryClient, api, event.threadId);
      }),
    [api, live, queryClient]
  );
}
