import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the Back button. */
  onBack?: () => void;
  /** Goes before the title, such as an avatar. */
  leading?: ReactNode;
  /** Round or compact buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const styles = useThemedStyles(headerStyles);
  return (
    <View style={[styles.header, onBack && styles.withBack]}>
      {onBack && (
        <RoundButton icon='arrow-left' label='Back' onPress={onBack} />
      )}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.titles}>
        <AppText
          variant={onBack ? 'heading' : 'title'}
          level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant='caption' color='secondary' numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const headerStyles = themed(({ colors, space }) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  withBack: { paddingLeft: space.xs },
  leading: { marginRight: space.xs },
  titles: { flex: 1 },
}));
