import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/useLook';
import { type Tone, TONES } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(badgeStyles);
  const { ink, ground } = TONES[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        {icon && <Icon name={icon} size={11} color={ink} />}
        <AppText
          variant='caption'
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const badgeStyles = themed(({ radius, space }) => ({
  // Keeps the badge as narrow as its words, in a column as well as in a row.
  holder: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1, fontWeight: '600' },
}));
