import { isPlanRunning, type Subscription } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StackScreenProps } from '../../constants/routes';
import { useBilling } from '../../hooks/plan/useBilling';
import { useMailbox } from '../../hooks/company/useMailbox';
import { confirm } from '../../utils/confirm';
import { describeCancel } from '../../utils/planWords';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Section } from '../components/common/Section';
import { PendingView } from '../components/common/StateViews';
import {
  describeStep,
  NextStepNotice,
  NextStepView,
} from '../components/company/NextStepView';
import { CurrentPlanCard } from '../components/plan/CurrentPlanCard';
import { PlanOffers } from '../components/plan/PlanOffers';
import { PurchaseSheet } from '../components/plan/PurchaseSheet';

export default function PlanScreen({
  navigation,
}: StackScreenProps<'Plan'>): ReactElement {
  const { company, subscription, greetings, awaited } = useMailbox();
  const billing = useBilling();
  const frame = { title: 'Plan', onBack: navigation.goBack, scroll: true };

  if (awaited || !company) {
    return (
      <ScreenFrame {...frame}>
        {awaited ? <PendingView query={awaited} /> : <NextStepView />}
      </ScreenFrame>
    );
  }

  async function cancel(running: Subscription): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel your plan?',
      message: describeCancel(running, greetings),
      confirmLabel: 'Cancel plan',
      cancelLabel: 'Keep plan',
      destructive: true,
    });
    if (isSure) billing.run(service => service.setRenewal(false));
  }

  return (
    <ScreenFrame
      {...frame}
      subtitle={subscription ? undefined : describeStep('plan')}
    >
      <NextStepNotice step='greeting' />
      {subscription && (
        <Section title='Your plan'>
          <CurrentPlanCard {...{ subscription, greetings, billing }} />
        </Section>
      )}
      <PlanOffers subscription={subscription} billing={billing} />
      <View>
        <Button
          variant='plain'
          label='Restore purchases'
          disabled={billing.isBusy}
          onPress={billing.restore}
        />
        {subscription?.renews && isPlanRunning(subscription.status) && (
          <Button
            variant='plainDanger'
            label='Cancel plan'
            disabled={billing.isBusy}
            onPress={() => void cancel(subscription)}
          />
        )}
      </View>
      {billing.sheet && (
        <PurchaseSheet {...billing.sheet} {...{ subscription, greetings }} />
      )}
    </ScreenFrame>
  );
}
