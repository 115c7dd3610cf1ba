import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { threadIdOf } from '../../services/outbox/queue';
import type { Send } from '../../services/outbox/types';
import type {
  Stage,
  RecorderSession,
} from '../../services/recorder/recorderSession';
import { useStack } from '../common/useStack';

export interface RecorderExit {
  /** Set while the user is being asked what to do with the draft. */
  isAsking: boolean;
  isLeaving: boolean;
  stay: () => void;
  leaveKeeping: () => void;
  leaveDiscarding: () => Promise<void>;
  /** Gives way to the screen where this send shows. */
  follow: (send: Send) => void;
}

/** Catches every way out, the back button and gestures included. */
export function useRecorderExit(
  stage: Stage,
  session: RecorderSession
): RecorderExit {
  const navigation = useStack();
  const [asked, setAsked] = useState<NavigationAction | null>(null);
  const [allowed, setAllowed] = useState<NavigationAction | null>(null);
  const hasDraft = stage.name === 'filming' || stage.name === 'review';

  usePreventRemove(hasDraft && !allowed, ({ data }) => {
    // Closing the camera mid-recording can lose the clip, so it ends first.
    if (stage.name === 'filming') session.stop('stopped');
    else setAsked(data.action);
  });

  // After the render that lifts the guard.
  useEffect(() => {
    if (allowed) navigation.dispatch(allowed);
  }, [allowed, navigation]);

  function follow(send: Send): void {
    const threadId = threadIdOf(send);
    const beneath = navigation.getState().routes.at(-2);
    const isBeneath =
      beneath?.name === 'Thread' &&
      (beneath.params as { threadId: string }).threadId === threadId;
    setAllowed(
      threadId === null || isBeneath
        ? StackActions.pop()
        : StackActions.replace('Thread', { threadId })
    );
  }

  return {
    isAsking: asked !== null && !allowed,
    isLeaving: allowed !== null,
    stay: () => setAsked(null),
    leaveKeeping: () => setAllowed(asked),
    leaveDiscarding: async () => {
      setAllowed(asked);
      await session.discard();
    },
    follow,
  };
}
