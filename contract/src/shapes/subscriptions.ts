import { z } from 'zod';
import { instantShape } from './common';

export const planShape = z.enum(['single', 'tree']);
export const planStatusShape = z.enum([
  'active',
  'grace',
  'lapsed',
  'canceled',
]);

export const subscriptionShape = z.object({
  id: z.string(),
  companyId: z.string(),
  plan: planShape,
  status: planStatusShape,
  currentPeriodEnd: instantShape,
  pendingPlan: planShape.nullable().describe('Starts at currentPeriodEnd'),
  renews: z.boolean().describe('False once the holder has canceled'),
  graceEndsAt: instantShape.nullable().describe('Set during grace'),
  hiddenGreetingsExpireAt: instantShape
    .nullable()
    .describe('When the greetings that a downgrade hid are erased'),
  storeRef: z.string(),
});

export const choosePlanBody = z.object({ plan: planShape });

export const updateSubscriptionBody = z
  .object({
    renews: z.boolean().describe('False cancels, and true undoes that'),
    pendingPlan: z.null().describe('Undoes a pending change'),
    renewalFails: z.boolean().describe('Test purchases only'),
  })
  .partial();
