import type { SendPurpose } from '@voicemail/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  RecorderSession,
  type Stage,
} from '../../services/recorder/recorderSession';
import { useDraftStore } from './useDrafts';

export type {
  CameraFeed,
  CameraProblem,
} from '../../services/recorder/cameraTypes';
export { purposeKey } from '../../services/recorder/destinations';
export type { RecorderDraft } from '../../services/recorder/drafts';
export type { DraftOrigin } from '../../services/recorder/recorderSession';
export type { Stage, RecorderSession };

/** Opens on the draft that was made for `purpose`, if there is one. */
export function useRecorderSession(
  purpose: SendPurpose
): [Stage, RecorderSession] {
  const drafts = useDraftStore();
  const [openedFor] = useState(purpose);
  const [session] = useState(() => new RecorderSession(drafts));

  useEffect(() => {
    void session.open(openedFor);
    return () => session.close();
  }, [session, openedFor]);

  const stage = useSyncExternalStore(
    session.changes.subscribe,
    () => session.stage
  );
  return [stage, session];
}
