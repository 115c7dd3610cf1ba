import type { Subscription } from '@voicemail/contract';
import { runsUntil, type Standing } from './periods';

export function presentSubscription(standing: Standing): Subscription {
  return {
    id: standing.id,
    companyId: standing.companyId,
    plan: standing.plan,
    status: standing.status,
    currentPeriodEnd: standing.currentPeriodEnd.toISOString(),
    pendingPlan: standing.running ? standing.pendingPlan : null,
    renews: standing.renews,
    graceEndsAt:
      standing.status === 'grace' ? runsUntil(standing).toISOString() : null,
    hiddenGreetingsExpireAt:
      standing.hiddenGreetingsExpireAt?.toISOString() ?? null,
    storeRef: standing.storeRef,
  };
}
