import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { haptics } from '../../../utils/haptics';

interface ShutterProps {
  isFilming: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A red disc that draws in to a square while filming. */
export function Shutter({
  isFilming,
  disabled,
  onPress,
}: ShutterProps): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const [shape] = useState(() => new Animated.Value(0));
  const between = (
    disc: number,
    square: number
  ): Animated.WithAnimatedValue<number> =>
    shape.interpolate({ inputRange: [0, 1], outputRange: [disc, square] });

  useEffect(() => {
    const change = Animated.timing(shape, {
      toValue: isFilming ? 1 : 0,
      duration: 180,
      useNativeDriver: false,
    });
    change.start();
    return change.stop;
  }, [isFilming, shape]);

  const side = between(64, 32);
  return (
    <Pressable
      role='button'
      aria-label={isFilming ? 'Stop recording' : 'Start recording'}
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.shutter,
        (pressed || (disabled && !isFilming)) && styles.dimmed,
      ]}
    >
      <Animated.View
        style={[
          styles.shutterCore,
          { width: side, height: side, borderRadius: between(32, 8) },
        ]}
      />
    </Pressable>
  );
}
