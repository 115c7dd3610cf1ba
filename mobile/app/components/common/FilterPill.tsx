import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FilterPillProps {
  label: string;
  onPress: () => void;
  /** Makes it one of a `radiogroup`. Leave it out for a pill that is a button. */
  selected?: boolean;
  icon?: IconName;
}

export function FilterPill({
  label,
  onPress,
  selected,
  icon,
}: FilterPillProps): ReactElement {
  const styles = useThemedStyles(pillStyles);
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <AppText
          variant='label'
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const pillStyles = themed(({ colors, radius, size, space }) => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: 0.7 },
}));
