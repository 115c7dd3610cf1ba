import { useCallback, useEffect, useState } from 'react';
import { onForegroundChange } from '../../services/network';
import {
  areNotificationsOn,
  setNotificationsMuted,
} from '../../services/push/preference';
import { useSession } from './useSession';

export interface NotificationSetting {
  isOn: boolean;
  /** The user asked for them, and the system said no. */
  isBlocked: boolean;
  turn: (on: boolean) => Promise<void>;
  sendTest: () => void;
}

export function useNotificationSetting(): NotificationSetting {
  const { accountKey, push } = useSession();
  const [isOn, setOn] = useState(false);
  const [wasDenied, setDenied] = useState(false);
  const check = useCallback(
    () => areNotificationsOn(accountKey).then(setOn),
    [accountKey]
  );

  // The permission can change in the system's settings while we are away.
  useEffect(() => {
    void check();
    return onForegroundChange(() => void check());
  }, [check]);

  return {
    isOn,
    isBlocked: wasDenied && !isOn,
    sendTest: push.emitTestEvent,
    turn: async on => {
      const isGranted = on && (await push.requestPermission());
      setDenied(on && !isGranted);
      await setNotificationsMuted(accountKey, !on);
      await check();
      // The next start registers again if this doesn't get through.
      if (isGranted) push.register().catch(() => {});
    },
  };
}
