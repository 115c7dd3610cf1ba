import { useEffect } from 'react';
import { isForeground } from '../../services/network';
import { useSession } from './useSession';

interface ThreadScreens {
  isShowing: (threadId: string) => boolean;
  show: (threadId: string) => void;
}

/** Shows push messages and follows taps on them, once there are screens to open. */
export function usePushDelivery(threads: ThreadScreens | null): void {
  const { push } = useSession();
  useEffect(() => {
    if (!threads) return;
    // Unread dots don't depend on either, and each start registers again.
    const ignore = (): void => {};
    push
      .getStatus()
      .then(status => (status === 'on' ? push.register() : undefined))
      .catch(ignore);
    const stops = [
      push.onMessage(message => {
        const { threadId } = message;
        const isInView =
          threadId && isForeground() && threads.isShowing(threadId);
        if (!isInView) push.show(message).catch(ignore);
      }),
      push.onTap(threads.show),
    ];
    return () => stops.forEach(stop => stop());
  }, [push, threads]);
}
