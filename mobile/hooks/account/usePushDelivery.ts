import { useEffect } from 'react';
import { isForeground } from '../../services/network';
import { notifier } from '../../services/push/notifier';
import { areNotificationsOn } from '../../services/push/preference';
import type { PushMessage } from '../../services/push/types';
import { useSession } from './useSession';

interface ThreadScreens {
  isShowing: (threadId: string) => boolean;
  show: (threadId: string) => void;
}

/** Shows push messages and follows taps on them, once there are screens to open. */
export function usePushDelivery(threads: ThreadScreens | null): void {
  const { accountKey, push } = useSession();
  useEffect(() => {
    if (!threads) return;
    const deliver = async (message: PushMessage): Promise<void> => {
      const { threadId } = message;
      const isInView =
        threadId && isForeground() && threads.isShowing(threadId);
      if (!isInView && (await areNotificationsOn(accountKey))) {
        await notifier.show(message);
      }
    };
    // Unread dots don't depend on either, and each start registers again.
    const ignore = (): void => {};
    areNotificationsOn(accountKey)
      .then(isOn => (isOn ? push.register() : undefined))
      .catch(ignore);
    const stops = [
      push.onMessage(message => void deliver(message).catch(ignore)),
      notifier.onTap(threads.show),
    ];
    return () => stops.forEach(stop => stop());
  }, [accountKey, push, threads]);
}
