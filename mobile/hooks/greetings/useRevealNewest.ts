import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';

/** Scrolls to the end when a list has grown, once its screen is back in view. */
export function useRevealNewest(
  scroller: RefObject<{ scrollToEnd: () => void } | null>,
  count: number
): void {
  const isFocused = useIsFocused();
  const seen = useRef(count);
  useEffect(() => {
    if (!isFocused) return;
    if (count > seen.current) {
      requestAnimationFrame(() => scroller.current?.scrollToEnd());
    }
    seen.current = count;
  }, [scroller, count, isFocused]);
}
