import { PLAN_NAMES, type Plan } from '@voicemail/contract';
import type { Platform } from '../platform';
import { backUp } from '../platform/backup/backUp';
import { summarize } from '../platform/backup/layout';
import { restore } from '../platform/backup/restore';
import { setPlanByOperator } from '../subscriptions';
import { requireMatchingStorage } from './matchingStorage';

/** Plain JSON, since it may be handed to a running server. */
export type Operation =
  | { command: 'plan'; slug: string; plan: Plan; endsAt?: string }
  | { command: 'backup' | 'restore'; folder: string };

/** Resolves with what to tell the operator. */
export async function runOperation(
  platform: Platform,
  operation: Operation
): Promise<string> {
  switch (operation.command) {
    case 'backup': {
      await requireMatchingStorage(platform);
      const manifest = await backUp(platform, operation.folder);
      return `Backed up ${summarize(manifest)} to ${operation.folder}.`;
    }
    case 'restore': {
      const manifest = await restore(platform, operation.folder);
      return `Restored ${summarize(manifest)}, as of ${manifest.createdAt}.`;
    }
    case 'plan': {
      const { slug, endsAt } = operation;
      const { plan, status, renews, currentPeriodEnd } =
        await setPlanByOperator(platform, {
          ...operation,
          endsAt: endsAt ? new Date(endsAt) : null,
        });
      const day = currentPeriodEnd.slice(0, 10);
      return `${slug}: ${PLAN_NAMES[plan]}, ${status}, ${renews ? 'renews on' : 'last day'} ${day}.`;
    }
  }
}
