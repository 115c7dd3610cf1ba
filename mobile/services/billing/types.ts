import type { Plan, Subscription } from '@voicemail/contract';

export type PurchaseOutcome = 'confirmed' | 'canceled';

/** What the app needs of a store. A canceled sheet changes nothing. */
export interface BillingService {
  getPlan(): Promise<Subscription | null>;
  /** Starts a plan now, or pays for the overdue period during grace. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  /** Switches at the end of the period. The running plan undoes a switch. */
  changePlan(plan: Plan): Promise<PurchaseOutcome>;
  /** Finds a plan that was bought earlier or on another device. */
  restore(): Promise<Subscription | null>;
  /** False lets the plan end with its period. */
  setRenewal(renews: boolean): Promise<void>;
}

/** What the test purchase sheet asks the holder to agree to. */
export type PurchaseOffer =
  | { kind: 'purchase'; plan: Plan }
  | { kind: 'change'; plan: Plan; takesEffectAt: string };
