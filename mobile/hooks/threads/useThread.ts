import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { threadIdOf } from '../../services/outbox/queue';
import {
  describeConversation,
  type Conversation,
} from '../../services/threads/conversations';
import { threadQuery } from '../../services/threads/threadCache';
import { findCachedThread } from '../../services/threads/threadLists';
import {
  buildTimeline,
  repliesLeftAfterQueue,
  type BubbleRow,
  type TimelineRow,
} from '../../services/threads/timeline';
import { isRefusal } from '../../utils/failures';
import { useSends, useOutboxReady } from '../outbox/useOutbox';
import { useSession } from '../account/useSession';
import { useThreadHistory, type ThreadHistory } from './useThreadHistory';

export type { BubbleRow, TimelineRow };

export interface ThreadView {
  /** Null until something is known of the thread. */
  conversation: Conversation | null;
  /** Null until its messages are here. */
  rows: TimelineRow[] | null;
  history: ThreadHistory;
  /** Null means no limit. */
  repliesLeft: number | null;
  /**
   * `missing`: unknown, or someone else's. `erased`: it went with the other
   * party's account. `withdrawn`: its first video was canceled, or moved to
   * another thread, while it was on screen.
   */
  absence: 'missing' | 'erased' | 'withdrawn' | null;
  /** The thread has newer messages than `rows`, and they can't be fetched now. */
  isBehind: boolean;
  loading: { error: Error | null; isFetching: boolean; refetch(): void };
}

export function useThread(threadId: string): ThreadView {
  const { api, queryClient, user } = useSession();
  const isOutboxReady = useOutboxReady();
  const sends = useSends(send => threadIdOf(send) === threadId);
  const isUnborn = sends.some(({ target }) => target.kind === 'thread');
  const enabled = isOutboxReady && !isUnborn;

  const query = useQuery({
    ...threadQuery(queryClient, api, threadId),
    enabled,
  });
  const history = useThreadHistory(threadId, enabled);
  // Until the server answers, a list may hold a newer copy, or the only one.
  const { data, isFetchedAfterMount, isSuccess } = query;
  const isCurrent = isFetchedAfterMount && isSuccess;
  const thread = useMemo(
    () =>
      isCurrent ? (data ?? undefined) : findCachedThread(queryClient, threadId),
    [data, isCurrent, queryClient, threadId]
  );
  const { held, refetch: refetchHistory } = history;

  // A refusal shows that the thread has changed, perhaps with no event to say so.
  const refusals = sends.filter(
    ({ state }) => state.status === 'refused'
  ).length;
  const { refetch } = query;
  useEffect(() => {
    if (enabled && refusals > 0) void refetch();
  }, [enabled, refusals, refetch]);

  const hadOpener = useRef(false);
  useEffect(() => {
    hadOpener.current ||= isUnborn;
  }, [isUnborn]);

  const isMissing =
    !isUnborn &&
    (isRefusal(query.error, 'not_found') || isRefusal(query.error, 'invalid'));
  const whyMissing = hadOpener.current ? 'withdrawn' : 'missing';
  const absence = data === null ? 'erased' : isMissing ? whyMissing : null;

  const conversation = useMemo(
    () => describeConversation(thread, sends),
    [thread, sends]
  );
  const seenUpToSeq = thread?.seenUpToSeq;
  const rows = useMemo(
    () =>
      held || isUnborn
        ? buildTimeline(held, sends, user.id, seenUpToSeq)
        : null,
    [held, isUnborn, sends, user.id, seenUpToSeq]
  );

  return {
    conversation: absence ? null : conversation,
    rows,
    history,
    repliesLeft: thread
      ? repliesLeftAfterQueue(thread, held, sends, user.id)
      : null,
    absence,
    isBehind:
      history.isOutOfReach &&
      !conversation?.isOtherPartyDeleted &&
      (thread?.lastSeq ?? 0) > (held?.completeThrough ?? 0),
    loading: {
      error: query.error ?? history.error,
      isFetching: !thread && query.isFetching,
      refetch() {
        void refetch();
        void refetchHistory();
      },
    },
  };
}
