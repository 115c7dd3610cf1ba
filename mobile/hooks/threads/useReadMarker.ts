import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '../../services/network';
import type { History } from '../../services/threads/history';
import { markRead } from '../../services/threads/threadChanges';
import { useSession } from '../account/useSession';

/**
 * Marks a thread read when it is opened, and again for each message that comes
 * on screen. Never otherwise, so that "Mark as unread" holds, on any device.
 */
export function useReadMarker(
  history: History | undefined,
  isNewestShown: boolean
): void {
  const { api, push, queryClient, user } = useSession();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onForegroundChange, isForeground);
  const markedSeq = useRef(0);
  const isLooking = isFocused && isInFront && isNewestShown;

  useEffect(() => {
    const newest = history?.messages.at(-1);
    if (!isLooking || !history || !newest) return;
    const hasNews = history.messages.some(
      ({ seq, senderUserId }) =>
        seq > markedSeq.current && senderUserId !== user.id
    );
    if (markedSeq.current > 0 && !hasNews) return;
    // A send of the user's own can lie beyond messages that aren't here yet.
    markedSeq.current = history.completeThrough;
    push.dismiss(newest.threadId);
    void markRead(queryClient, api, newest.threadId, history.completeThrough);
  }, [api, history, isLooking, push, queryClient, user.id]);
}
