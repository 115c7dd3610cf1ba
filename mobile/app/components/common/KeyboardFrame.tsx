import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface KeyboardFrameProps {
  /** Padding that the content keeps for the home bar, which a keyboard covers. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Shrinks to the space above the keyboard. It must start at the window's top.
 * Android needs the padding too, since an edge-to-edge window doesn't resize.
 */
export function KeyboardFrame({
  bottomInset = 0,
  style,
  children,
}: KeyboardFrameProps): ReactElement {
  // Android reports a closed keyboard as reaching above the window's bottom,
  // which would leave a gap as tall as the status bar.
  const [hasClosed, setClosed] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => setClosed(false)),
      Keyboard.addListener('keyboardDidHide', () => setClosed(true)),
    ];
    return () => watches.forEach(watch => watch.remove());
  }, []);

  return (
    <KeyboardAvoidingView
      behavior='padding'
      enabled={!hasClosed}
      keyboardVerticalOffset={-bottomInset}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
