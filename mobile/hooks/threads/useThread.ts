import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { threadIdOf } from '../../services/outbox/queue';
import {
  describeConversation,
  type Conversation,
} from '../../services/threads/conversations';
import { withOnlySender } from '../../services/threads/history';
import { changeHistory } from '../../services/threads/threadCache';
import { threadQuery } from '../../services/threads/threadLists';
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
   * `missing`: unknown, erased or someone else's. `withdrawn`: its first video
   * was canceled, or moved to another thread, while it was on screen.
   */
  absence: 'missing' | 'withdrawn' | null;
  loading: { error: Error | null; isFetching: boolean; refetch(): void };
}

export function useThread(threadId: string): ThreadView {
  const { api, queryClient, user } = useSession();
  const isOutboxReady = useOutboxReady();
  const items = useSends(item => threadIdOf(item) === threadId);
  const isUnborn = items.some(({ target }) => target.kind === 'thread');
  const enabled = isOutboxReady && !isUnborn;

  const query = useQuery({ ...threadQuery(api, threadId), enabled });
  const history = useThreadHistory(threadId, enabled);
  const thread = query.data;
  const { held, refetch: refetchHistory } = history;

  // A refusal shows that the thread has changed, perhaps with no event to say so.
  const refusals = items.filter(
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
  const conversation = useMemo(
    () => describeConversation(thread, items),
    [thread, items]
  );
  // A refetch reaches only the newest page, and their messages are in all of them.
  const isOtherPartyDeleted = conversation?.isOtherPartyDeleted;
  useEffect(() => {
    if (!isOtherPartyDeleted) return;
    changeHistory(queryClient, threadId, now => withOnlySender(now, user.id));
    void refetchHistory();
  }, [isOtherPartyDeleted, queryClient, refetchHistory, threadId, user.id]);

  const rows = useMemo(
    () => (held || isUnborn ? buildTimeline(held, items, user.id) : null),
    [held, isUnborn, items, user.id]
  );

  return {
    conversation: isMissing ? null : conversation,
    rows,
    history,
    repliesLeft: thread
      ? repliesLeftAfterQueue(thread, held, items, user.id)
      : null,
    absence: isMissing ? (hadOpener.current ? 'withdrawn' : 'missing') : null,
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
