import {
  type Greeting,
  PLAN_NAMES,
  type PlanStatus,
  type Subscription,
} from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Billing } from '../../../hooks/plan/useBilling';
import { useThemedStyles } from '../../../hooks/common/useLook';
import type { Tone } from '../../../styles/look';
import { planScreenStyles } from '../../../styles/PlanScreenStyles';
import { formatLongDate } from '../../../utils/longDate';
import {
  describeHiddenGreetings,
  describeTerm,
  STATUS_NAMES,
} from '../../../utils/planWords';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { PlanLimits } from './PlanLimits';

const STATUS_TONES: Record<PlanStatus, Tone> = {
  active: 'success',
  grace: 'warning',
  lapsed: 'danger',
  canceled: 'neutral',
};

interface CurrentPlanCardProps {
  subscription: Subscription;
  greetings: Greeting[];
  billing: Billing;
}

export function CurrentPlanCard({
  subscription,
  greetings,
  billing,
}: CurrentPlanCardProps): ReactElement {
  const styles = useThemedStyles(planScreenStyles);
  const { plan, status, pendingPlan, renews, currentPeriodEnd } = subscription;
  const isActive = status === 'active';
  const hiddenGreetings =
    pendingPlan !== 'tree' && describeHiddenGreetings(greetings);
  return (
    <Card testID='current-plan'>
      <View style={styles.titleRow}>
        <AppText variant='title' level={3}>
          {PLAN_NAMES[plan]}
        </AppText>
        <Badge label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />
      </View>
      <AppText color='secondary'>{describeTerm(subscription)}</AppText>
      {isActive && <PlanLimits plan={plan} />}
      {hiddenGreetings && <Notice tone='warning' message={hiddenGreetings} />}
      {isActive && pendingPlan && (
        <Notice
          icon='clock-o'
          title={`Changing to ${PLAN_NAMES[pendingPlan]}`}
          message={`Takes effect on ${formatLongDate(currentPeriodEnd)}`}
        >
          <Button
            compact
            variant='secondary'
            label={`Keep ${PLAN_NAMES[plan]}`}
            busy={billing.isBusy}
            onPress={() => billing.run(service => service.changePlan(plan))}
          />
        </Notice>
      )}
      {isActive && !renews && (
        <Button
          variant='tinted'
          label='Keep my plan'
          busy={billing.isBusy}
          onPress={() => billing.run(service => service.setRenewal(true))}
        />
      )}
    </Card>
  );
}
