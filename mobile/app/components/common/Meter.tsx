import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';
import { themed } from '../../../styles/themed';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorRole;
}

export function Meter({
  fraction,
  label,
  color = 'accent',
}: MeterProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(meterStyles);
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={{
          flex: 1,
          width: `${percent}%`,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}

const meterStyles = themed(({ colors, radius }) => ({
  track: {
    height: 4,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
}));
