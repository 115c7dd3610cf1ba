import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../companies/tables';

const PLANS = ['single', 'tree'] as const;

/** A row is true as of its last write. `standingAt` brings it up to date. */
export const subscriptions = pgTable('subscriptions', {
  id: uuid().primaryKey(),
  companyId: uuid()
    .notNull()
    .unique('subscriptions_company')
    .references(() => companies.id),
  plan: text({ enum: PLANS }).notNull(),
  pendingPlan: text({ enum: PLANS }),
  /** Periods end a whole number of months after this. */
  anchorAt: timestamp({ withTimezone: true }).notNull(),
  currentPeriodEnd: timestamp({ withTimezone: true }).notNull(),
  renews: boolean().notNull(),
  renewalFails: boolean().notNull(),
  /** The operator set its end, which the holder can't undo. */
  fixedTerm: boolean().notNull(),
  /** When the greetings that a downgrade hid are lost; null once erased. */
  hiddenGreetingsExpireAt: timestamp({ withTimezone: true }),
  storeRef: text().notNull(),
});

export type SubscriptionRow = typeof subscriptions.$inferSelect;
