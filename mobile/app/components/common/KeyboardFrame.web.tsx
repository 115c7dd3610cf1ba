import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardFrameProps } from './KeyboardFrame';

const UNCOVERED = { paddingTop: 0, paddingBottom: 0 };

/**
 * Keeps its content inside the visual viewport. iOS Safari's keyboard shrinks
 * and pans that, and leaves the page's own size as it was.
 */
export function KeyboardFrame({
  bottomInset = 0,
  style,
  children,
}: KeyboardFrameProps): ReactElement {
  const frame = useRef<View & HTMLElement>(null);
  const [padding, setPadding] = useState(UNCOVERED);

  useEffect(() => {
    const viewport = window.visualViewport;
    const fit = (): void => {
      if (!viewport || !frame.current) return;
      const { offsetTop, height, scale } = viewport;
      const covered = document.documentElement.clientHeight - height;
      // A pinch shrinks the viewport too, and the page must then stay as it is.
      if (scale > 1.01 || covered < 1) return setPadding(UNCOVERED);
      // Such as a tab bar, which the keyboard covers first.
      const roomBelow =
        document.documentElement.getBoundingClientRect().bottom -
        frame.current.getBoundingClientRect().bottom;
      setPadding({
        paddingTop: offsetTop,
        paddingBottom: Math.max(
          0,
          covered - offsetTop - roomBelow - bottomInset
        ),
      });
    };
    fit();
    viewport?.addEventListener('resize', fit);
    viewport?.addEventListener('scroll', fit);
    return () => {
      viewport?.removeEventListener('resize', fit);
      viewport?.removeEventListener('scroll', fit);
    };
  }, [bottomInset]);

  return (
    <View ref={frame} style={[{ flex: 1 }, style, padding]}>
      {children}
    </View>
  );
}
