import { type ReactElement, type ReactNode, useRef } from 'react';
import { type NativeTouchEvent, StyleSheet, View } from 'react-native';
import { DOUBLE_TAP } from '../../../constants/doubleTap';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

function isNear(one: Touch, other: Touch): boolean {
  const distance = Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
  return distance <= DOUBLE_TAP.radius;
}

/** Keeps the second tap of a double tap from whatever the first one brought up. */
export function DoubleTapGuard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const press = useRef<Touch>(undefined);
  const lastTap = useRef<Touch>(undefined);
  return (
    <View
      testID='double-tap-guard'
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponderCapture={({ nativeEvent: touch }) => {
        const tap = lastTap.current;
        const isSecond =
          !!tap &&
          touch.timestamp - tap.timestamp < DOUBLE_TAP.ms &&
          isNear(tap, touch);
        press.current = isSecond ? undefined : touch;
        return isSecond;
      }}
      onTouchEnd={({ nativeEvent: touch }) => {
        const wasTap = press.current && isNear(press.current, touch);
        lastTap.current = wasTap ? touch : undefined;
      }}
    >
      {children}
    </View>
  );
}
