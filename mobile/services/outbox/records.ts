import type { Send } from './types';
import type { RecordTable, Draft } from '../clips/clipTypes';

const FORMAT = 1;

/** A take and the item that it becomes share a key, so Send is one write. */
export type ClipRecord =
  { take: Draft; item?: undefined } | { take?: undefined; item: Send };

export interface ClipRecords {
  load(): Promise<{ records: ClipRecord[]; hasNewer: boolean }>;
  /** `edit` returns its argument to change nothing, or undefined to delete. */
  change(
    id: string,
    edit: (record: ClipRecord | undefined) => ClipRecord | undefined
  ): Promise<ClipRecord | undefined>;
}

export class NewerFormatError extends Error {
  constructor() {
    super(
      'Some unsent messages were saved by a newer version of this app. Update the app to send them.'
    );
    this.name = 'NewerFormatError';
  }
}

function formatOf(stored: unknown): number {
  return Number((stored as { format?: unknown } | null)?.format);
}

function isCurrent(stored: unknown): stored is ClipRecord {
  return formatOf(stored) === FORMAT;
}

/** Reads and writes this version's records, and leaves all others untouched. */
export function versionedRecords(table: RecordTable): ClipRecords {
  return {
    async load() {
      const stored = await table.all();
      return {
        records: stored.filter(isCurrent),
        hasNewer: stored.some(record => formatOf(record) > FORMAT),
      };
    },
    async change(id, edit) {
      const result = await table.change(id, before => {
        if (before !== undefined && !isCurrent(before)) {
          throw new NewerFormatError();
        }
        const after = edit(before);
        return after && after !== before ? { ...after, format: FORMAT } : after;
      });
      return isCurrent(result) ? result : undefined;
    },
  };
}
