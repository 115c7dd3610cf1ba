import { useMutation, useQuery } from '@tanstack/react-query';
import type { Message, Video } from '@voicemail/contract';
import { useCallback, useEffect } from 'react';
import {
  withFreshCopies,
  withOlder,
  type History,
} from '../../services/threads/history';
import {
  changeHistory,
  historyQuery,
  pagesOf,
  trimUnwatchedHistory,
} from '../../services/threads/threadCache';
import { useSession } from '../account/useSession';

export interface ThreadHistory {
  held: History | undefined;
  error: Error | null;
  /** The device is offline, or the last fetch failed. */
  isOutOfReach: boolean;
  refetch(): Promise<unknown>;
  older: 'none' | 'waiting' | 'failed';
  loadOlder(): void;
  /** Gets newly signed URLs for a message's video, and for those around it. */
  renewVideo(message: Message): Promise<Video | null | undefined>;
}

export function useThreadHistory(
  threadId: string,
  enabled: boolean
): ThreadHistory {
  const { api, queryClient } = useSession();
  const {
    data: held,
    error,
    isPaused,
    refetch,
  } = useQuery({ ...historyQuery(queryClient, api, threadId), enabled });

  useEffect(
    () => () => trimUnwatchedHistory(queryClient, threadId),
    [queryClient, threadId]
  );

  const olderPage = useMutation({
    mutationFn: pagesOf(api, threadId),
    onSuccess: (page, beforeSeq: number) =>
      changeHistory(queryClient, threadId, now =>
        withOlder(now, beforeSeq, page)
      ),
  });

  const renewVideo = useCallback(
    async ({ id, seq }: Message) => {
      const { items } = await pagesOf(api, threadId)(seq + 1);
      changeHistory(queryClient, threadId, now => withFreshCopies(now, items));
      return items.find(message => message.id === id)?.video;
    },
    [api, queryClient, threadId]
  );

  const oldestSeq = held?.hasOlder ? held.messages[0]?.seq : undefined;
  return {
    held,
    error,
    isOutOfReach: isPaused || error !== null,
    refetch,
    older: !oldestSeq ? 'none' : olderPage.isError ? 'failed' : 'waiting',
    loadOlder() {
      if (oldestSeq && !olderPage.isPending) olderPage.mutate(oldestSeq);
    },
    renewVideo,
  };
}
