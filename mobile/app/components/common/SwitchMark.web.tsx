import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import type { SwitchMarkProps } from './SwitchMark';

/** Drawn, since the web's `Switch` would be a second control inside its row. */
export function SwitchMark({ on, disabled }: SwitchMarkProps): ReactElement {
  const styles = useThemedStyles(switchStyles);
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
}

const switchStyles = themed(({ colors, radius }) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
}));
