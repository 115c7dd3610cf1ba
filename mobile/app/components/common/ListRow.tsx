import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'accessibilityLabel' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Goes before the words, such as an avatar or a poster. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  danger?: boolean;
  divider?: boolean;
  /** Drops the side padding, for a row inside content that has a gutter. */
  flush?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  chevron,
  danger,
  divider,
  flush,
  disabled,
  onPress,
  ...rest
}: ListRowProps): ReactElement {
  const styles = useThemedStyles(rowStyles);
  const rowStyle = [
    styles.row,
    flush && styles.flush,
    divider && styles.divider,
  ];
  const ink = danger ? 'danger' : 'text';
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={danger ? 'danger' : 'secondary'} />
        </View>
      )}
      {leading}
      <View style={styles.words}>
        <AppText
          variant={leading ? 'strong' : 'body'}
          color={disabled ? 'secondary' : ink}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant='detail' color='secondary'>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {chevron && <Icon name='angle-right' size={20} color='secondary' />}
    </>
  );
  if (!onPress) {
    return (
      <View style={rowStyle} testID={rest.testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role='button'
      {...rest}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const rowStyles = themed(({ colors, space }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
  flush: { paddingHorizontal: 0 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  pressed: { backgroundColor: colors.pressed },
  icon: { width: 24 },
  words: { flex: 1 },
}));
