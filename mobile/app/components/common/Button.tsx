import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface Paint {
  ink: ColorRole;
  ground?: ColorRole;
  edge?: ColorRole;
}

const VARIANTS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'text', edge: 'outline' },
  tinted: { ink: 'accent', ground: 'accentTint' },
  plain: { ink: 'accent' },
  danger: { ink: 'onDanger', ground: 'danger' },
  plainDanger: { ink: 'danger' },
  onMedia: { ink: 'onMedia', ground: 'mediaScrim', edge: 'onMedia' },
} satisfies Record<string, Paint>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A pill as wide as its label, for headers, rows and notices. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For a label that is ambiguous alone. It should contain the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(buttonStyles);
  const paint: Paint = VARIANTS[variant];
  const { ink, ground, edge }: Paint = disabled
    ? { ink: 'secondary', ground: (paint.ground ?? paint.edge) && 'fill' }
    : paint;
  return (
    <Pressable
      role='button'
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
        edge && { borderColor: colors[edge] },
        pressed && (ground ? styles.dimmed : styles.shaded),
        style,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} size={compact ? 15 : 17} color={ink} />
      )}
      <AppText
        variant={compact ? 'label' : 'strong'}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const buttonStyles = themed(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.target, borderRadius: radius.full },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.75 },
  shaded: { backgroundColor: colors.pressed },
}));
