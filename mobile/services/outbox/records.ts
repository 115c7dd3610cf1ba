import type { LocalClip } from '../clips/clipTypes';
import type { RecordTable } from '../storage/recordTable';
import type { Send } from './types';

const FORMAT = 1;

/** A clip that has not been sent. Send turns it into the send of the same id. */
export interface Draft<Details = unknown> {
  id: string;
  startedAt: number;
  clip: LocalClip;
  /** The recorder's own JSON, such as the destination and the note. */
  details: Details;
  /** Set before the first sealed part leaves. */
  headStart?: { videoId: string; sealKey: string };
}

/** One or neither. A draft and its send share a key, so Send is one write. */
interface OutboxRecord {
  draft?: Draft;
  send?: Send;
}

export type RecordEdit = (record: OutboxRecord) => OutboxRecord;

export class DraftGoneError extends Error {
  override message = 'That video has already been sent or discarded.';
}

export class NewerFormatError extends Error {
  override message =
    'Some unsent messages were saved by a newer version of this app. Update the app to send them.';
}

/** Format 1 has its own names for a draft, its details and a send. */
interface StoredRecord {
  format: number;
  take?: Omit<Draft, 'details'> & { draft: unknown };
  item?: Send;
}

function formatOf(stored: unknown): number {
  return Number((stored as Partial<StoredRecord> | null)?.format);
}

function fromStored(stored: unknown): OutboxRecord {
  if (formatOf(stored) !== FORMAT) return {};
  const { take, item } = stored as StoredRecord;
  if (!take) return { send: item };
  const { draft: details, ...rest } = take;
  return { draft: { ...rest, details } };
}

function toStored({ draft, send }: OutboxRecord): StoredRecord | undefined {
  if (!draft) return send && { format: FORMAT, item: send };
  const { details, ...rest } = draft;
  return { format: FORMAT, take: { ...rest, draft: details } };
}

/** Reads and writes this version's records, and leaves all others untouched. */
export class Records {
  constructor(private readonly table: RecordTable) {}

  async load(): Promise<{ drafts: Draft[]; sends: Send[]; hasNewer: boolean }> {
    const stored = await this.table.all();
    const records = stored.map(fromStored);
    return {
      drafts: records.flatMap(({ draft }) => draft ?? []),
      sends: records.flatMap(({ send }) => send ?? []),
      hasNewer: stored.some(record => formatOf(record) > FORMAT),
    };
  }

  read(id: string): Promise<OutboxRecord> {
    return this.change(id, record => record);
  }

  /** `edit` returns its argument to change nothing, or `{}` to delete. */
  change(id: string, edit: RecordEdit): Promise<OutboxRecord> {
    const changing = this.table.change(id, stored => {
      if (stored !== undefined && formatOf(stored) !== FORMAT) {
        throw new NewerFormatError();
      }
      const before = fromStored(stored);
      const after = edit(before);
      return after === before ? stored : toStored(after);
    });
    return changing.then(fromStored);
  }
}
