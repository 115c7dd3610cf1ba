import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';

export interface FieldWords {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. False and undefined mean none, as formik gives them. */
  error?: string | false;
}

interface FieldFrameProps extends FieldWords {
  /** Goes at the right of the hint. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The label above a field, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  aside,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useThemedStyles(fieldStyles);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant='label' aria-hidden>
          {label}
        </AppText>
      )}
      {children}
      {!!(error || hint || aside) && (
        <View style={styles.below}>
          <AppText
            variant='detail'
            color={error ? 'danger' : 'secondary'}
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            style={styles.grow}
          >
            {error || hint}
          </AppText>
          {aside}
        </View>
      )}
    </View>
  );
}

export const fieldStyles = themed(({ colors, radius, size, space }) => ({
  field: { gap: 6 },
  below: { flexDirection: 'row', gap: space.md },
  grow: { flex: 1 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
}));
