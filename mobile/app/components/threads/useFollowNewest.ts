import { useCallback, useRef, useState, type RefObject } from 'react';
import type { ScrollerEvents, ScrollerHandle } from './scrollerTypes';

/** Within this many points of its end, the list counts as being there. */
const NEAR_END = 40;

interface Following extends ScrollerEvents {
  scroller: RefObject<ScrollerHandle | null>;
  /** The end of the list is out of sight. */
  isAway: boolean;
  isLastShown: boolean;
  showNewest(): void;
}

/** Keeps to the end of a thread, unless the user scrolls up or `isHeld`. */
export function useFollowNewest(
  lastKey: string | undefined,
  isHeld: boolean
): Following {
  const scroller = useRef<ScrollerHandle>(null);
  const place = useRef({ y: 0, isAway: false });
  const [isAway, setAway] = useState(false);
  const [measuredKey, setMeasuredKey] = useState(lastKey);

  const note = useCallback((away: boolean) => {
    place.current.isAway = away;
    setAway(away);
  }, []);

  const showNewest = useCallback(() => {
    note(false);
    scroller.current?.scrollToEnd();
  }, [note]);

  return {
    scroller,
    isAway,
    // While the list is held, only layout tells whether a new row is in sight.
    isLastShown: !isAway && (!isHeld || measuredKey === lastKey),
    showNewest,
    onResize(below) {
      setMeasuredKey(lastKey);
      if (place.current.isAway || isHeld) note(below > NEAR_END);
      else showNewest();
    },
    onMove(y, below) {
      // Content that grows also leaves room below, but only the user moves up.
      const hasLeft = place.current.isAway || y < place.current.y;
      place.current.y = y;
      note(hasLeft && below > NEAR_END);
    },
  };
}
