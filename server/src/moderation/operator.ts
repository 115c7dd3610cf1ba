import {
  DELETED_ACCOUNT_NAME,
  Refusal,
  tidyLine,
  type Subscription,
} from '@voicemail/contract';
import { idShape } from '@voicemail/contract/shapes';
import { desc, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { liftSuspension, suspendSignIns } from '../accounts';
import { suspensions, users } from '../accounts/tables';
import { hasSlug } from '../companies';
import { companies } from '../companies/tables';
import type { Database, Platform } from '../platform';
import { standingAt } from '../subscriptions';
import { subscriptions } from '../subscriptions/tables';
import { announceThreads } from '../threads';
import { threads } from '../threads/tables';
import { listVideoFiles } from '../videos';
import { reports } from './tables';

/** Names are looked up when asked for, so that none outlives its account. */
export interface AccountLine {
  userId: string | null;
  name: string;
  suspended: boolean;
}

export interface ReportLine {
  createdAt: string;
  reporter: Omit<AccountLine, 'suspended'>;
  reported: AccountLine;
  companySlug: string | null;
  threadId: string | null;
  /** On one line, and safe to print. */
  reason: string;
}

export interface CompanyLine {
  slug: string;
  name: string;
  owner: AccountLine;
  subscription: Pick<
    Subscription,
    'plan' | 'status' | 'currentPeriodEnd' | 'renews'
  > | null;
  /** Its greetings and uploads, and the videos in its threads. */
  diskBytes: number;
}

/** Newest first. */
export async function listReports({ db }: Platform): Promise<ReportLine[]> {
  const reported = alias(users, 'reported');
  const rows = await db
    .select({
      report: reports,
      reporterName: users.displayName,
      reportedName: reported.displayName,
      companySlug: companies.slug,
      suspendedId: suspensions.userId,
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.reporterUserId))
    .leftJoin(reported, eq(reported.id, reports.reportedUserId))
    .leftJoin(companies, eq(companies.id, reports.companyId))
    .leftJoin(suspensions, eq(suspensions.userId, reports.reportedUserId))
    .orderBy(desc(reports.createdAt));
  return rows.map(({ report, ...row }) => ({
    createdAt: report.createdAt.toISOString(),
    reporter: {
      userId: report.reporterUserId,
      name: row.reporterName ?? DELETED_ACCOUNT_NAME,
    },
    reported: {
      userId: report.reportedUserId,
      name: row.reportedName ?? DELETED_ACCOUNT_NAME,
      suspended: row.suspendedId !== null,
    },
    companySlug: row.companySlug,
    threadId: report.threadId,
    reason: tidyLine(report.reason),
  }));
}

/** By link. */
export async function listCompanies({
  db,
  clock,
}: Platform): Promise<CompanyLine[]> {
  const diskBytes = await sumDiskUse(db);
  const rows = await db
    .select({
      id: companies.id,
      slug: companies.slug,
      name: companies.name,
      owner: { userId: users.id, name: users.displayName },
      subscription: subscriptions,
      suspendedId: suspensions.userId,
    })
    .from(companies)
    .innerJoin(users, eq(users.id, companies.ownerUserId))
    .leftJoin(subscriptions, eq(subscriptions.companyId, companies.id))
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .orderBy(companies.slug);
  return rows.map(({ id, slug, name, owner, subscription, suspendedId }) => {
    const standing = subscription && standingAt(subscription, clock.now());
    return {
      slug: slug ?? '',
      name,
      owner: { ...owner, suspended: suspendedId !== null },
      subscription: standing && {
        plan: standing.plan,
        status: standing.status,
        currentPeriodEnd: standing.currentPeriodEnd.toISOString(),
        renews: standing.renews,
      },
      diskBytes: diskBytes.get(id) ?? 0,
    };
  });
}

async function sumDiskUse(
  db: Database
): Promise<Map<string | undefined, number>> {
  const { rows } = await db.execute<{ video: string; company: string }>(sql`
    select videos.id as video, coalesce(threads.company_id, companies.id) as company
    from videos
    left join messages on messages.video_id = videos.id
    left join threads on threads.id = messages.thread_id
    left join companies on companies.owner_user_id = videos.owner_user_id
  `);
  const companyOf = new Map(rows.map(row => [row.video, row.company]));
  const sums = new Map<string | undefined, number>();
  for await (const { videoId, size } of listVideoFiles(db)) {
    const companyId = companyOf.get(videoId);
    sums.set(companyId, (sums.get(companyId) ?? 0) + size);
  }
  return sums;
}

/** `who` is a user's id, or the link of the company that they own. */
export async function requireAccount(
  db: Database,
  who: string
): Promise<{ userId: string; name: string; companyId: string | null }> {
  const { data: userId } = idShape.safeParse(who.trim());
  const [found] = await db
    .select({
      userId: users.id,
      name: users.displayName,
      companyId: companies.id,
    })
    .from(users)
    .leftJoin(companies, eq(companies.ownerUserId, users.id))
    // A link may look like an id, and must not stand in for that user.
    .where(userId ? eq(users.id, userId) : hasSlug(who));
  if (found) return found;
  throw new Refusal('not_found', `No account has the id or link "${who}".`);
}

/** A suspended account can't sign in, and its company can't be reached. Nothing is erased. */
export function setSuspended(
  platform: Platform,
  who: string,
  suspended: boolean
): Promise<AccountLine> {
  return platform.db.transaction(async tx => {
    const { data: id } = idShape.safeParse(who.trim());
    const isDeleted = id && (await tx.$count(users, eq(users.id, id))) === 0;
    if (isDeleted && !suspended && (await liftSuspension(tx, id))) {
      return { userId: id, name: DELETED_ACCOUNT_NAME, suspended };
    }
    const { userId, name, companyId } = await requireAccount(tx, who);
    if (suspended) await suspendSignIns(platform, tx, userId);
    else await liftSuspension(tx, userId);
    await announceThreads(
      platform,
      tx,
      or(
        eq(threads.callerUserId, userId),
        companyId ? eq(threads.companyId, companyId) : undefined
      )
    );
    return { userId, name, suspended };
  });
}
