import { PLAN_NAMES, tidyLine } from '@voicemail/contract';
import type { AccountLine, CompanyLine, ReportLine } from '../moderation';

function describeAccount(account: Partial<AccountLine>): string {
  const { name = '', userId, suspended } = account;
  const notes = [userId, suspended && 'suspended'].filter(Boolean).join(', ');
  return notes ? `${tidyLine(name)} (${notes})` : tidyLine(name);
}

export function describePlan(plan: CompanyLine['subscription']): string {
  if (!plan) return 'no plan';
  const day = plan.currentPeriodEnd.slice(0, 10);
  return `${PLAN_NAMES[plan.plan]}, ${plan.status}, ${plan.renews ? 'renews on' : 'last day'} ${day}`;
}

export function describeReports(reports: ReportLine[]): string {
  if (reports.length === 0) return 'No reports.';
  return reports
    .map(({ createdAt, reporter, reported, companySlug, threadId, reason }) =>
      [
        `${createdAt.slice(0, 16).replace('T', ' ')} UTC`,
        `  About:   ${describeAccount(reported)}`,
        `  From:    ${describeAccount(reporter)}`,
        companySlug && `  Company: ${companySlug}`,
        threadId && `  Thread:  ${threadId}`,
        `  Reason:  ${reason}`,
      ]
        .filter(Boolean)
        .join('\n')
    )
    .join('\n\n');
}

export function describeCompanies(companies: CompanyLine[]): string {
  if (companies.length === 0) return 'No companies.';
  const heading = ['LINK', 'PLAN', 'DISK', 'NAME', 'OWNER'];
  const rows = [heading].concat(
    companies.map(({ slug, subscription, diskBytes, name, owner }) => [
      slug,
      describePlan(subscription),
      `${(diskBytes / 1e6).toFixed(1)} MB`,
      tidyLine(name),
      describeAccount(owner),
    ])
  );
  const widths = heading.map((_, column) =>
    rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), 0)
  );
  return rows
    .map(row => row.map((cell, column) => cell.padEnd(widths[column] ?? 0)))
    .map(cells => cells.join('  ').trimEnd())
    .join('\n');
}
