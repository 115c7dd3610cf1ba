import { useMutation } from '@tanstack/react-query';
import { PLAN_NAMES } from '@voicemail/contract';
import { useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import { createLocalBilling } from '../../services/billing/localBilling';
import type {
  BillingService,
  PurchaseOffer,
} from '../../services/billing/types';
import { tell } from '../../utils/confirm';
import { describeFailure } from '../../utils/failures';
import { STATUS_NAMES } from '../../utils/planWords';
import { useSession } from '../account/useSession';

export type { PurchaseOffer };

export interface OpenOffer {
  offer: PurchaseOffer;
  answer: (isConfirmed: boolean) => void;
}

export interface Billing {
  /** Makes one call of the service, and tells the user if it fails. */
  run: (call: (service: BillingService) => Promise<unknown>) => void;
  restore: () => void;
  isBusy: boolean;
  /** Set while the test purchase sheet waits for an answer. */
  sheet: OpenOffer | null;
}

export function useBilling(): Billing {
  const { api, queryClient } = useSession();
  const [sheet, setSheet] = useState<OpenOffer | null>(null);
  const service = createLocalBilling({
    api,
    remember: plan => queryClient.setQueryData(queryKeys.subscription, plan),
    showSheet: offer =>
      new Promise<boolean>(answer => setSheet({ offer, answer })).finally(() =>
        setSheet(null)
      ),
  });
  const { mutate: run, isPending } = useMutation({
    mutationFn: (call: Parameters<Billing['run']>[0]) => call(service),
    onError: error =>
      void tell({
        title: "Couldn't update your plan",
        message: describeFailure(error),
      }),
  });

  function restore(): void {
    run(async billing => {
      const found = await billing.restore();
      void tell(
        found
          ? {
              title: 'Purchase restored',
              message: `${PLAN_NAMES[found.plan]}: ${STATUS_NAMES[found.status]}`,
            }
          : {
              title: 'Nothing to restore',
              message: 'This account has not bought a plan yet.',
            }
      );
    });
  }

  return { run, restore, isBusy: isPending, sheet };
}
