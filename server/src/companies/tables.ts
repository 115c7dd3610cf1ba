import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  pgTable,
  real,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** Sorts the same whatever locale the database was created with. */
const bytewiseText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: stored => Buffer.from(stored),
});

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey(),
    /** Null, like `slug`, in what remains of a deleted owner's company. */
    ownerUserId: uuid()
      .unique('companies_owner')
      .references(() => users.id),
    slug: text(),
    name: text().notNull(),
    serviceType: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    logoId: uuid(),
    logoAspect: real().notNull().default(1),
    contactPhone: text(),
    contactPhoneExtension: text(),
    contactEmail: text(),
    smsNumber: text(),
    callChannel: boolean().notNull().default(false),
    emailChannel: boolean().notNull().default(false),
    smsChannel: boolean().notNull().default(false),
    listed: boolean().notNull().default(true),

    // The rest is derived, so that the directory reads this table alone.
    nameKey: bytewiseText().notNull(),
    nameGrams: smallint().array().notNull(),
    sortKey: bytewiseText().notNull(),
    hasGreeting: boolean().notNull().default(false),
    /** When the plan stops running if nothing changes; null without one. */
    openUntil: timestamp({ withTimezone: true }),
  },
  table => {
    const findable = sql`${table.listed} and ${table.hasGreeting}`;
    return [
      // With its last two columns, a search reads this index and not the table.
      index('companies_in_order')
        .on(table.sortKey, table.id, table.nameKey, table.openUntil)
        .where(findable),
      index('companies_by_grams')
        .using('gin', table.nameGrams)
        .with({ fastupdate: false })
        .where(findable),
    ];
  }
);

/** Every slug ever used. Links get printed, so none is released. */
export const slugs = pgTable(
  'slugs',
  {
    slug: text().primaryKey(),
    companyId: uuid().references(() => companies.id),
  },
  table => [index('slugs_by_company').on(table.companyId)]
);

/** Small once re-encoded, and here they change together with their company. */
export const logos = pgTable('logos', {
  id: uuid().primaryKey(),
  companyId: uuid()
    .notNull()
    .unique('logos_company')
    .references(() => companies.id),
  image: bytes().notNull(),
});

export type CompanyRow = typeof companies.$inferSelect;
