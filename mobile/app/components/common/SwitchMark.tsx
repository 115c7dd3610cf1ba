import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useLook } from '../../../hooks/common/useLook';

export interface SwitchMarkProps {
  on: boolean;
  disabled?: boolean;
}

/** The platform's switch as a picture. Its row takes the presses. */
export function SwitchMark({ on, disabled }: SwitchMarkProps): ReactElement {
  const { colors } = useLook();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        disabled={disabled}
        thumbColor={colors.onMedia}
        trackColor={{ true: colors.accent, false: colors.outline }}
      />
    </View>
  );
}
