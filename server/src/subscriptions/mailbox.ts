import { eq, type SQL } from 'drizzle-orm';
import type { Acting } from '../accounts';
import { changeCompany, noCompanyRefusal } from '../companies';
import { companies, type CompanyRow } from '../companies/tables';
import type { Database, Platform } from '../platform';
import { runsUntil, standingAt, type Standing } from './periods';
import { subscriptions, type SubscriptionRow } from './tables';

/** A company with its plan as of now, which is null until it subscribes. */
export interface Mailbox {
  company: CompanyRow;
  standing: Standing | null;
}

export async function findMailbox(
  platform: Platform,
  db: Database,
  whichCompany: SQL
): Promise<Mailbox | undefined> {
  const [found] = await db
    .select({ company: companies, subscription: subscriptions })
    .from(companies)
    .leftJoin(subscriptions, eq(subscriptions.companyId, companies.id))
    .where(whichCompany);
  if (!found) return undefined;
  const { company, subscription } = found;
  return {
    company,
    standing: subscription && standingAt(subscription, platform.clock.now()),
  };
}

export async function requireOwnMailbox(
  platform: Platform,
  db: Database,
  userId: string
): Promise<Mailbox> {
  const owned = eq(companies.ownerUserId, userId);
  const mailbox = await findMailbox(platform, db, owned);
  if (!mailbox) throw noCompanyRefusal();
  return mailbox;
}

/** The one write of a subscription, so that the directory keeps in step. */
export async function saveSubscription(
  acting: Acting,
  company: CompanyRow,
  row: SubscriptionRow
): Promise<Standing> {
  await acting.tx
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: subscriptions.companyId, set: row });
  await changeCompany(acting, company, { openUntil: runsUntil(row) });
  return standingAt(row, acting.platform.clock.now());
}
