import { useEffect, useState, useSyncExternalStore } from 'react';
import type { RecorderPurpose } from '../../constants/routes';
import { openRecorderStore, purposeKey } from '../../services/recorder/drafts';
import {
  createRecorderSession,
  type Stage,
  type RecorderSession,
} from '../../services/recorder/recorderSession';
import { useSession } from '../account/useSession';

export type { RecorderDraft, DraftOrigin } from '../../services/recorder/types';
export { purposeKey, type Stage, type RecorderSession };

/** Opens on the unsent take that was made for `purpose`, if there is one. */
export function useRecorderSession(
  purpose: RecorderPurpose
): [Stage, RecorderSession] {
  const { accountKey } = useSession();
  const [key] = useState(() => purposeKey(purpose));
  const [session] = useState(() =>
    createRecorderSession(openRecorderStore(accountKey))
  );

  useEffect(() => {
    void session.open(key);
    return session.close;
  }, [session, key]);

  return [useSyncExternalStore(session.subscribe, session.getStage), session];
}
