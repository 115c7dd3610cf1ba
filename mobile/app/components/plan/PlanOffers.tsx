import { type Plan, PLAN_NAMES, type Subscription } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import type { Billing } from '../../../hooks/plan/useBilling';
import { useServerInfo } from '../../../hooks/common/useServerInfo';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { PendingView } from '../common/StateViews';
import { PlanLimits } from './PlanLimits';

const PLANS: Plan[] = ['single', 'tree'];

const PITCHES: Record<Plan, string> = {
  single: 'One greeting for every customer.',
  tree: 'A greeting for each kind of job.',
};

interface PlanOffersProps {
  subscription: Subscription | null;
  billing: Billing;
}

/** The plans that the holder can subscribe or change to. */
export function PlanOffers({
  subscription,
  billing,
}: PlanOffersProps): ReactElement | null {
  const query = useServerInfo();
  const server = query.data;
  const [chosen, setChosen] = useState<Plan | null>(null);
  const paidUp = subscription?.status === 'active' ? subscription : null;
  if (paidUp?.pendingPlan) return null;
  if (!server) return <PendingView query={query} />;
  const isOperatorsJob = !server.testPurchases;

  function choose(plan: Plan): void {
    setChosen(plan);
    if (isOperatorsJob) return;
    billing.run(service =>
      paidUp ? service.changePlan(plan) : service.purchase(plan)
    );
  }

  return (
    <Section title={paidUp ? 'Change your plan' : 'Plans'}>
      {PLANS.filter(plan => plan !== paidUp?.plan).map(plan => (
        <Card key={plan}>
          <AppText variant='heading' level={3}>
            {PLAN_NAMES[plan]}
          </AppText>
          {!!server.prices?.[plan] && (
            <AppText variant='strong'>{server.prices[plan]}</AppText>
          )}
          <AppText color='secondary'>{PITCHES[plan]}</AppText>
          <PlanLimits plan={plan} />
          <Button
            variant={paidUp ? 'tinted' : 'primary'}
            label={`${paidUp ? 'Change' : 'Subscribe'} to ${PLAN_NAMES[plan]}`}
            busy={billing.isBusy && chosen === plan}
            onPress={() => choose(plan)}
          />
          {isOperatorsJob && chosen === plan && (
            <Notice
              icon='envelope-o'
              title="Plans aren't sold in the app"
              message={`Contact ${server.operatorContact ?? 'whoever runs this service'} to get ${PLAN_NAMES[plan]}.`}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
