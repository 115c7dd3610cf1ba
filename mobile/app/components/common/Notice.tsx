import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { type Tone, TONES } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-circle',
  accent: 'info-circle',
  success: 'check-circle',
  warning: 'exclamation-triangle',
  danger: 'exclamation-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A message in its place on the screen. A `danger` one is read out at once. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  children,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(noticeStyles);
  const { ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={ink} />
      </View>
      <View style={styles.words}>
        {!!title && <AppText variant='label'>{title}</AppText>}
        <AppText variant='detail'>{message}</AppText>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const noticeStyles = themed(({ radius, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  icon: { paddingTop: 2 },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.sm,
  },
}));
