import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  ink: ColorRole;
  ground: ColorRole;
  size: 'small' | 'large';
}

/** One line on a round ground: the shape of a `Badge` and of a `FilterPill`. */
export function Pill({
  label,
  icon,
  ink,
  ground,
  size,
}: PillProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(pillStyles);
  const isSmall = size === 'small';
  return (
    <View
      style={[styles.pill, styles[size], { backgroundColor: colors[ground] }]}
    >
      {icon && <Icon name={icon} size={isSmall ? 11 : 13} color={ink} />}
      <AppText
        variant={isSmall ? 'caption' : 'label'}
        color={ink}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const pillStyles = themed(({ radius, space }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
  },
  small: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 2 },
  large: {
    gap: space.sm,
    paddingHorizontal: space.md,
    minHeight: 36,
    minWidth: 44,
    justifyContent: 'center',
  },
  label: { flexShrink: 1, fontWeight: '600' },
}));
