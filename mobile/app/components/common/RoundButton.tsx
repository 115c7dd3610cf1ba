import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useLook } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { ink: 'text' },
  filled: { ink: 'text', ground: 'fill' },
  tinted: { ink: 'accent', ground: 'accentTint' },
  primary: { ink: 'onAccent', ground: 'accent' },
  onMedia: { ink: 'onMedia', ground: 'mediaScrim' },
} satisfies Record<string, { ink: ColorRole; ground?: ColorRole }>;

export interface RoundButtonProps {
  icon: IconName;
  /** What a screen reader says, since the button shows no words. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 44 | 56 | 72;
  disabled?: boolean;
  /** Set for a button that turns something on and off. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 44,
  disabled,
  selected,
  style,
  testID,
}: RoundButtonProps): ReactElement {
  const { colors } = useLook();
  const { ink, ground }: { ink: ColorRole; ground?: ColorRole } =
    VARIANTS[selected ? 'primary' : variant];
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'switch'}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          alignItems: 'center',
          justifyContent: 'center',
        },
        ground && { backgroundColor: colors[ground] },
        pressed &&
          (ground ? { opacity: 0.7 } : { backgroundColor: colors.pressed }),
        disabled && { opacity: 0.4 },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.41)} color={ink} />
    </Pressable>
  );
}
