import {
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** `google:<subject>`, or `local:<name>` for a test user. */
  authSubject: text().notNull().unique('users_auth_subject'),
  role: text({ enum: ['caller', 'holder'] }).notNull(),
  displayName: text().notNull(),
  phone: text(),
  email: text(),
  emailNotices: boolean().notNull().default(true),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    tokenHash: text().primaryKey(),
    /** Names the sign-in in media URLs, which end with it. */
    id: uuid().notNull().defaultRandom().unique('sign_ins_id'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isLocal: boolean().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sign_ins_by_user').on(table.userId)]
);

/** A push token lasts as long as the sign-in that registered it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    signInHash: text()
      .notNull()
      .references(() => signIns.tokenHash, { onDelete: 'cascade' }),
    platform: text({ enum: ['ios', 'android', 'web'] }).notNull(),
  },
  table => [
    index('device_tokens_by_user').on(table.userId),
    index('device_tokens_by_sign_in').on(table.signInHash),
  ]
);

/** Outlives the account, so that deleting it and signing up again is no way out. */
export const suspensions = pgTable('suspensions', {
  identityKey: text().primaryKey(),
  /** The account at the time. It may since have been deleted. */
  userId: uuid().notNull().unique('suspensions_user'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type UserRow = typeof users.$inferSelect;
