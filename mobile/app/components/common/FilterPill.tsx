import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import type { IconName } from './Icon';
import { Pill } from './Pill';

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
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Pill
        size='large'
        label={label}
        icon={icon}
        ink={selected ? 'onAccent' : 'text'}
        ground={selected ? 'accent' : 'fill'}
      />
    </Pressable>
  );
}

const pillStyles = themed(({ radius, size }) => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { opacity: 0.7 },
}));
