import { LIMITS } from '@voicemail/contract';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Stage } from '../../services/recorder/recorderSession';
import { haptics } from '../../utils/haptics';

const WARNING_SECONDS = 30;
const TICK_MS = 200;

export interface Countdown {
  secondsLeft: number;
  isEnding: boolean;
}

/** Reads the clock afresh on each tick, so that a late one loses no time. */
export function useCountdown(stage: Stage): Countdown {
  const isFilming = stage.name === 'filming';
  const startedAt = isFilming ? stage.startedAt : null;
  const [secondsLeft, setSecondsLeft] = useState<number>(LIMITS.clipSeconds);
  const isEnding = secondsLeft <= WARNING_SECONDS;

  useEffect(() => {
    if (!isFilming) setSecondsLeft(LIMITS.clipSeconds);
  }, [isFilming]);

  useEffect(() => {
    if (startedAt === null) return;
    const timer = setInterval(() => {
      const filmed = Math.floor((Date.now() - startedAt) / 1000);
      setSecondsLeft(Math.max(0, LIMITS.clipSeconds - filmed));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  useEffect(() => {
    if (!isEnding) return;
    haptics.failure();
    AccessibilityInfo.announceForAccessibility(
      `${WARNING_SECONDS} seconds left`
    );
  }, [isEnding]);

  return { secondsLeft, isEnding };
}
