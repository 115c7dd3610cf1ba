import {
  type Greeting,
  LIMITS,
  PLAN_NAMES,
  type Subscription,
} from '@voicemail/contract';
import type { ReactElement } from 'react';
import type { OpenOffer } from '../../../hooks/plan/useBilling';
import { formatLongDate } from '../../../utils/longDate';
import { erasureDate } from '../../../utils/planWords';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { PlanLimits } from './PlanLimits';

interface PurchaseSheetProps extends OpenOffer {
  subscription: Subscription | null;
  greetings: Greeting[];
}

/** Stands in for the app store's purchase sheet. */
export function PurchaseSheet({
  offer,
  answer,
  subscription,
  greetings,
}: PurchaseSheetProps): ReactElement {
  const hidesGreetings =
    offer.plan === 'single' && greetings.length > LIMITS.singleBoxGreetings;
  const restoresGreetings =
    offer.plan === 'tree' && greetings.some(({ hiddenUntil }) => hiddenUntil);
  const startsAt =
    offer.kind === 'change' ? offer.takesEffectAt : new Date().toISOString();
  return (
    <Sheet
      visible
      title='Test purchase'
      onClose={() => answer(false)}
      footer={
        <>
          <Button label='Confirm test purchase' onPress={() => answer(true)} />
          <Button
            variant='plain'
            label='Cancel'
            onPress={() => answer(false)}
          />
        </>
      }
    >
      <AppText variant='detail' color='secondary'>
        This is a test. No payment is taken.
      </AppText>
      <Card>
        <AppText variant='heading'>{PLAN_NAMES[offer.plan]}</AppText>
        <AppText variant='strong'>
          {offer.kind === 'change'
            ? `Takes effect on ${formatLongDate(startsAt)}`
            : 'Starts today'}
        </AppText>
        <PlanLimits plan={offer.plan} />
        <AppText variant='detail' color='secondary'>
          Renews monthly until you cancel.
        </AppText>
      </Card>
      {offer.kind === 'change' && subscription?.renews === false && (
        <Notice
          tone='warning'
          message={`This also undoes your cancel. Your plan renews on ${formatLongDate(startsAt)} instead of ending.`}
        />
      )}
      {restoresGreetings && (
        <Notice message='Your hidden greetings come back when Tree Box starts.' />
      )}
      {hidesGreetings && subscription && (
        <Notice
          tone='warning'
          message={`Customers will see only your first greeting. The others are erased on ${erasureDate(subscription, startsAt)}, unless you choose Tree Box before then.`}
        />
      )}
    </Sheet>
  );
}
