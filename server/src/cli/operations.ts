import { tidyLine, type Plan } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { suspensions } from '../accounts/tables';
import { eraseAccount } from '../erasure';
import {
  listCompanies,
  listReports,
  requireAccount,
  setSuspended,
} from '../moderation';
import { OperatorError, type Platform } from '../platform';
import type { OnProgress } from '../platform/backup/layout';
import {
  endPlanByOperator,
  setPlanByOperator,
} from '../subscriptions/operator';
import { runBackup, runRestore } from './backups';
import { describeCompanies, describePlan, describeReports } from './listings';

/** Plain JSON, since it may be handed to a running server. */
export type Operation =
  | { command: 'plan'; slug: string; plan: Plan; endsAt?: string }
  | { command: 'end-plan'; slug: string }
  | { command: 'reports' | 'companies' }
  | { command: 'suspend' | 'unsuspend' | 'erase'; who: string }
  | { command: 'backup' | 'restore'; folder: string };

/** Resolves with what to tell the operator. */
export async function runOperation(
  platform: Platform,
  operation: Operation,
  onProgress: OnProgress = () => {}
): Promise<string> {
  switch (operation.command) {
    case 'backup':
      return runBackup(platform, operation.folder, onProgress);
    case 'restore':
      return runRestore(platform, operation.folder, onProgress);
    case 'plan': {
      const endsAt = operation.endsAt ? new Date(operation.endsAt) : null;
      const plan = await setPlanByOperator(platform, { ...operation, endsAt });
      return `${operation.slug}: ${describePlan(plan)}.`;
    }
    case 'end-plan':
      await endPlanByOperator(platform, operation.slug);
      return `${operation.slug}: the plan has ended, and the mailbox accepts no messages.`;
    case 'reports':
      return describeReports(await listReports(platform));
    case 'companies':
      return describeCompanies(await listCompanies(platform));
    case 'suspend':
    case 'unsuspend': {
      const suspends = operation.command === 'suspend';
      const account = await setSuspended(platform, operation.who, suspends);
      return `${tidyLine(account.name)} (${account.userId}) is ${suspends ? '' : 'no longer '}suspended.`;
    }
    case 'erase':
      return eraseSuspended(platform, operation.who);
  }
}

/** Anyone else can delete their own account, and a slip here can't be undone. */
async function eraseSuspended(
  platform: Platform,
  who: string
): Promise<string> {
  const { db } = platform;
  const { userId } = await requireAccount(db, who);
  if ((await db.$count(suspensions, eq(suspensions.userId, userId))) === 0) {
    throw new OperatorError('Only a suspended account can be erased here.');
  }
  await eraseAccount(platform, userId);
  return `Account ${userId} is erased. Its suspension stays.`;
}
