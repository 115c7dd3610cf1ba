import { useCallback, useEffect, useState } from 'react';
import { onForegroundChange } from '../../services/network';
import type { PushStatus } from '../../services/push/types';
import { useSession } from './useSession';

export interface NotificationSetting {
  status: PushStatus;
  /** The user asked for them, and the system said no. */
  isDenied: boolean;
  worksWhenClosed: boolean;
  turn: (on: boolean) => Promise<void>;
  sendTest: () => void;
}

export function useNotificationSetting(): NotificationSetting {
  const { push } = useSession();
  const [status, setStatus] = useState<PushStatus>('off');
  const [wasDenied, setDenied] = useState(false);
  const check = useCallback(() => push.getStatus().then(setStatus), [push]);

  // The permission can change in the system's settings while we are away.
  useEffect(() => {
    void check();
    return onForegroundChange(() => void check());
  }, [check]);

  return {
    status,
    isDenied: wasDenied && status === 'off',
    worksWhenClosed: push.worksWhenClosed,
    sendTest: push.emitTestEvent,
    turn: async on => {
      const isGranted = on && (await push.requestPermission());
      setDenied(on && !isGranted);
      await push.setMuted(!on);
      await check();
      // The next start registers again if this doesn't get through.
      if (isGranted) push.register().catch(() => {});
    },
  };
}
