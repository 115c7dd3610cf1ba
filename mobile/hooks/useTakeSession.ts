import { useEffect, useState, useSyncExternalStore } from 'react';
import type { RecorderPurpose } from '../constants/routes';
import { openRecorderStore, purposeKey } from '../services/recorder/takes';
import {
  createTakeSession,
  type Stage,
  type TakeSession,
} from '../services/recorder/takeSession';
import { useSession } from './useSession';

export type { RecorderTake, TakeOrigin } from '../services/recorder/types';
export { purposeKey, type Stage, type TakeSession };

/** Opens on the unsent take that was made for `purpose`, if there is one. */
export function useTakeSession(purpose: RecorderPurpose): [Stage, TakeSession] {
  const { accountKey } = useSession();
  const [key] = useState(() => purposeKey(purpose));
  const [session] = useState(() =>
    createTakeSession(openRecorderStore(accountKey))
  );

  useEffect(() => {
    void session.open(key);
    return session.close;
  }, [session, key]);

  return [useSyncExternalStore(session.subscribe, session.getStage), session];
}
