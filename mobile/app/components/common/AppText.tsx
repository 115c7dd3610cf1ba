import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useLook } from '../../../hooks/common/useLook';
import type { ColorRole, Look } from '../../../styles/look';

export interface AppTextProps extends TextProps {
  variant?: keyof Look['type'];
  color?: ColorRole;
  centered?: boolean;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { colors, type } = useLook();
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        type[variant],
        // On the web, one long word would otherwise widen the row that holds it.
        { minWidth: 0 },
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
