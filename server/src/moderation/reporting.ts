import { randomUUID } from 'node:crypto';
import { idParams, reportBody } from '@voicemail/contract/shapes';
import { and, eq, isNull } from 'drizzle-orm';
import { actAs, type Acting } from '../accounts';
import { forgetPastUse, spendAllowance } from '../allowances';
import { hasSlug, slugParams, unknownCompanyRefusal } from '../companies';
import { companies } from '../companies/tables';
import type { Api, Platform } from '../platform';
import { DAY_MS } from '../platform/dates';
import { findMailbox } from '../subscriptions';
import { requireOwnThread } from '../threads';
import { reports } from './tables';

type Subject = Pick<
  typeof reports.$inferSelect,
  'reportedUserId' | 'companyId' | 'threadId'
>;

export function registerModeration(api: Api, platform: Platform): void {
  platform.sweeps.add('past daily use', DAY_MS, () => forgetPastUse(platform));

  api.post(
    '/threads/:id/report',
    {
      schema: {
        summary: "Report a thread's other party to the operator",
        params: idParams,
        body: reportBody,
      },
    },
    async ({ viewer, params, body }, reply) => {
      await actAs(platform, viewer, async acting =>
        addReport(acting, await findThread(acting, params.id), body.reason)
      );
      return reply.code(204).send();
    }
  );

  api.post(
    '/companies/:slug/report',
    {
      schema: {
        summary: 'Report a company to the operator',
        params: slugParams,
        body: reportBody,
      },
    },
    async ({ viewer, params, body }, reply) => {
      await actAs(platform, viewer, async acting =>
        addReport(acting, await findCompany(acting, params.slug), body.reason)
      );
      return reply.code(204).send();
    }
  );
}

async function findThread(
  { tx, userId }: Acting,
  threadId: string
): Promise<Subject> {
  const { callerUserId, companyId } = await requireOwnThread(
    tx,
    threadId,
    userId
  );
  const [company] = await tx
    .select({ ownerUserId: companies.ownerUserId })
    .from(companies)
    .where(eq(companies.id, companyId));
  const otherId = callerUserId === userId ? company?.ownerUserId : callerUserId;
  return { reportedUserId: otherId ?? null, companyId, threadId };
}

async function findCompany(
  { platform, tx }: Acting,
  slug: string
): Promise<Subject> {
  const mailbox = await findMailbox(platform, tx, hasSlug(slug));
  if (!mailbox?.standing) throw unknownCompanyRefusal();
  const { id, ownerUserId } = mailbox.company;
  return { reportedUserId: ownerUserId, companyId: id, threadId: null };
}

/** The same report again, as after a lost reply, adds nothing. */
async function addReport(
  acting: Acting,
  subject: Subject,
  reason: string
): Promise<void> {
  const { platform, tx, userId } = acting;
  const { companyId, threadId } = subject;
  const isSame = and(
    eq(reports.reporterUserId, userId),
    eq(reports.companyId, companyId),
    threadId ? eq(reports.threadId, threadId) : isNull(reports.threadId),
    eq(reports.reason, reason)
  );
  if ((await tx.$count(reports, isSame)) > 0) return;
  await spendAllowance(acting, 'reports');
  await tx.insert(reports).values({
    id: randomUUID(),
    reporterUserId: userId,
    ...subject,
    reason,
    createdAt: platform.clock.now(),
  });
  platform.log.info(subject, 'A report came in. See `voicemail reports`');
}
