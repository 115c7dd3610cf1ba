import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { TimelineRow } from '../../../hooks/threads/useThread';
import type { MessageScrollerProps } from './scrollerTypes';

const FROM_THE_END = { startRenderingFromBottom: true };

const keyOf = (row: TimelineRow): string => row.key;

function cellTypeOf(row: TimelineRow): string {
  if (row.type === 'day') return 'day';
  return (row.message?.video ?? row.send?.clip) ? 'video' : 'text';
}

export function MessageScroller({
  ref,
  rows,
  renderRow,
  header,
  footer,
  onNearStart,
  onMove,
  onResize,
}: MessageScrollerProps): ReactElement {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const extent = useRef({ y: 0, view: 0, content: 0 });
  useImperativeHandle(ref, () => ({
    scrollToEnd: () =>
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  }));

  function roomBelow(change: Partial<typeof extent.current>): number {
    const { y, view, content } = Object.assign(extent.current, change);
    return content - y - view;
  }

  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) =>
        onResize(roomBelow({ view: nativeEvent.layout.height }))
      }
    >
      <FlashList
        ref={list}
        testID='messages'
        data={rows}
        renderItem={useCallback(
          ({ item }: { item: TimelineRow }) => renderRow(item),
          [renderRow]
        )}
        keyExtractor={keyOf}
        getItemType={cellTypeOf}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={onNearStart}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
          const { y } = contentOffset;
          onMove(y, roomBelow({ y, content: contentSize.height }));
        }}
        onContentSizeChange={(_width, content) =>
          onResize(roomBelow({ content }))
        }
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </View>
  );
}
