import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface KeyboardFrameProps {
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
  return (
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={-bottomInset}
      style={[{ flex: 1 }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
