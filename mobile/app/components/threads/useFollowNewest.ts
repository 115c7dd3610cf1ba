import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The share of the window within which the list follows new messages. */
export const NEAR_BOTTOM = 0.25;

interface Following<Row> {
  list: RefObject<FlashListRef<Row> | null>;
  /** The user has scrolled up to read. */
  isAway: boolean;
  showNewest(): void;
  /** For any change of size: a keyboard, a taller composer, a longer status. */
  keepUp(): void;
  noteScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** FlashList follows new rows by itself, but not these changes of size. */
export function useFollowNewest<Row>(): Following<Row> {
  const list = useRef<FlashListRef<Row>>(null);
  const scrolled = useRef({ y: 0, isAway: false });
  const [isAway, setAway] = useState(false);

  const showNewest = useCallback(() => {
    scrolled.current.isAway = false;
    setAway(false);
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  return {
    list,
    isAway,
    showNewest,
    keepUp() {
      if (!scrolled.current.isAway) showNewest();
    },
    noteScroll({ nativeEvent }) {
      const { y } = nativeEvent.contentOffset;
      const { height } = nativeEvent.layoutMeasurement;
      const below = nativeEvent.contentSize.height - y - height;
      // Content that grows also leaves room below, but only the user moves up.
      const hasLeft = scrolled.current.isAway || y < scrolled.current.y;
      scrolled.current = { y, isAway: hasLeft && below > height * NEAR_BOTTOM };
      setAway(scrolled.current.isAway);
    },
  };
}
