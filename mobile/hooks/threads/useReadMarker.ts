import { useIsFocused } from '@react-navigation/native';
import type { Thread } from '@voicemail/contract';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from '../../services/network';
import { useOnline } from '../common/useOnline';
import { useUpdateThread } from './useUpdateThread';

/**
 * Tells the server how far the user has read. Returns the function that the
 * list calls with the newest message on screen.
 */
export function useReadMarker(
  thread: Thread | null | undefined,
  isSuspended: boolean
): (seq: number) => void {
  const [visibleSeq, setVisibleSeq] = useState(0);
  const reportedSeq = useRef(0);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onForegroundChange, isForeground);
  const isOnline = useOnline();
  const { mutate } = useUpdateThread();
  const canReport = isFocused && isInFront && isOnline && !isSuspended;

  // Once for each message, so that "unread" set on another device stays set.
  useEffect(() => {
    if (!canReport || !thread?.unread) return;
    if (visibleSeq <= reportedSeq.current) return;
    reportedSeq.current = visibleSeq;
    mutate(
      { threadId: thread.id, read: true, upToSeq: visibleSeq },
      { onError: () => (reportedSeq.current = 0) }
    );
  }, [canReport, thread, visibleSeq, mutate]);

  return setVisibleSeq;
}
