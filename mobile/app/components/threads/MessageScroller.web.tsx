import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { MessageScrollerProps } from './scrollerTypes';

const VIEW: CSSProperties = {
  position: 'relative',
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column',
  overflowY: 'auto',
  // Safari has no anchoring of its own, and no browser anchors at the very top.
  overflowAnchor: 'none',
};

const roomBelow = (view: HTMLElement): number =>
  view.scrollHeight - view.scrollTop - view.clientHeight;

/**
 * FlashList recycles its cells, so the page's order, which screen readers and
 * text selection follow, would not be time order. This draws every loaded row.
 */
export function MessageScroller({
  ref,
  rows,
  renderRow,
  header,
  footer,
  ...events
}: MessageScrollerProps): ReactElement {
  const view = useRef<HTMLDivElement>(null!);
  const content = useRef<HTMLDivElement>(null!);
  const list = useRef<HTMLDivElement>(null!);
  // The first row in view, and where it lay in the content.
  const anchor = useRef<{ row: HTMLElement; top: number }>(undefined);

  useImperativeHandle(ref, () => ({
    scrollToEnd() {
      view.current.scrollTop = view.current.scrollHeight;
    },
  }));

  function holdPlace(): void {
    const { row: held, top = 0 } = anchor.current ?? {};
    // Setting it for nothing would stop a swipe's momentum.
    if (held?.isConnected && held.offsetTop !== top) {
      view.current.scrollTop += held.offsetTop - top;
    }
    const { scrollTop } = view.current;
    const row = (Array.from(list.current.children) as HTMLElement[]).find(
      one => one.offsetTop + one.offsetHeight > scrollTop
    );
    anchor.current = row && { row, top: row.offsetTop };
  }

  function report(): void {
    const { scrollTop, clientHeight } = view.current;
    events.onMove(scrollTop, roomBelow(view.current));
    if (scrollTop < clientHeight) events.onNearStart();
  }

  const onResize = useRef(() => {});
  useLayoutEffect(() => {
    onResize.current = () => {
      holdPlace();
      events.onResize(roomBelow(view.current));
      report();
    };
  });

  // It reports after layout and before paint, so no frame shows a jump.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(() => onResize.current());
    observer.observe(view.current);
    observer.observe(content.current);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={view}
      data-testid='messages'
      tabIndex={0}
      style={VIEW}
      onScroll={() => {
        holdPlace();
        report();
      }}
    >
      <div ref={content} style={{ marginTop: 'auto' }}>
        {header}
        <div ref={list}>
          {rows.map(row => (
            <View key={row.key}>{renderRow(row)}</View>
          ))}
        </div>
        {footer}
      </div>
    </div>
  );
}
