import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own padding. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps): ReactElement {
  const styles = useThemedStyles(cardStyles);
  return (
    <View {...rest} style={[styles.card, !flush && styles.padded, style]} />
  );
}

const cardStyles = themed(({ colors, radius, space }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
