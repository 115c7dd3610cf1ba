import type { Plan } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { planScreenStyles } from '../../../styles/PlanScreenStyles';
import { PLAN_LIMITS } from '../../../utils/planWords';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function PlanLimits({ plan }: { plan: Plan }): ReactElement {
  const styles = useThemedStyles(planScreenStyles);
  return (
    <View style={styles.limits}>
      {PLAN_LIMITS[plan].map(limit => (
        <View key={limit} style={styles.limit}>
          <Icon name='check' size={14} color='accent' />
          <AppText variant='detail' style={styles.grow}>
            {limit}
          </AppText>
        </View>
      ))}
    </View>
  );
}
