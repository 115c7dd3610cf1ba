import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../../../hooks/common/useLook';
import type { ColorRole } from '../../../styles/look';

interface SpinnerProps {
  /** Leave it out when text beside the spinner says what is happening. */
  label?: string;
  color?: ColorRole;
  large?: boolean;
}

export function Spinner({
  label,
  color = 'accent',
  large,
}: SpinnerProps): ReactElement {
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={useLook().colors[color]}
      size={large ? 'large' : 'small'}
    />
  );
}
