import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface OptionCardProps {
  title: string;
  hint: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}

/** One of a few choices that each need a sentence. It goes in a `radiogroup`. */
export function OptionCard({
  title,
  hint,
  icon,
  selected,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useThemedStyles(optionStyles);
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Pressable
      role='radio'
      aria-checked={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} color={ink} />
      <View style={styles.words}>
        <AppText variant='strong'>{title}</AppText>
        <AppText variant='detail' color='secondary'>
          {hint}
        </AppText>
      </View>
      <Icon
        name={selected ? 'check-circle' : 'circle-thin'}
        size={22}
        color={ink}
      />
    </Pressable>
  );
}

const optionStyles = themed(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { opacity: 0.75 },
  words: { flex: 1 },
}));
