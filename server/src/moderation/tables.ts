import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Ids and a reason, with no foreign key: a report outlives what it is about. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterUserId: uuid().notNull(),
    /** Null if that account was already deleted. */
    reportedUserId: uuid(),
    companyId: uuid().notNull(),
    /** Null in a report from a company's page. */
    threadId: uuid(),
    reason: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('reports_by_reporter').on(table.reporterUserId)]
);
