import { LIMITS, PLAN_NAMES } from '@voicemail/contract';
import type { ReactElement } from 'react';
import type { OpenOffer } from '../../../hooks/plan/useBilling';
import { formatLongDate } from '../../../utils/longDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { PlanLimits } from './PlanLimits';

interface PurchaseSheetProps extends OpenOffer {
  greetingCount: number;
}

/** Stands in for the app store's purchase sheet. */
export function PurchaseSheet({
  offer,
  answer,
  greetingCount,
}: PurchaseSheetProps): ReactElement {
  const hidesGreetings =
    offer.plan === 'single' && greetingCount > LIMITS.singleBoxGreetings;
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
            ? `Takes effect on ${formatLongDate(offer.takesEffectAt)}`
            : 'Starts today'}
        </AppText>
        <PlanLimits plan={offer.plan} />
        <AppText variant='detail' color='secondary'>
          Renews monthly until you cancel.
        </AppText>
      </Card>
      {hidesGreetings && (
        <Notice
          tone='warning'
          message={`Customers will see only your first greeting. The others are kept for ${LIMITS.hiddenGreetingDays} days, in case you come back to Tree Box.`}
        />
      )}
    </Sheet>
  );
}
