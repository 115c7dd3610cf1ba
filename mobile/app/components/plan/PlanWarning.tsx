import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePlan } from '../../../hooks/plan/usePlan';
import { useStack } from '../../../hooks/common/useStack';
import { describeTerm } from '../../../utils/planWords';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Draws nothing unless the holder's plan is in grace or has ended. */
export function PlanWarning({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const navigation = useStack();
  const subscription = usePlan().data;
  if (!subscription || subscription.status === 'active') return null;
  return (
    <Notice tone='warning' message={describeTerm(subscription)} style={style}>
      <Button
        compact
        variant='secondary'
        label='Renew your plan'
        onPress={() => navigation.navigate('Plan')}
      />
    </Notice>
  );
}
