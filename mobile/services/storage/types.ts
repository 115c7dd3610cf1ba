/** One account's JSON records, by the id of a draft or a send. */
export interface RecordTable {
  all(): Promise<unknown[]>;
  /** Reads and writes in one step. Undefined stands for no record. */
  change(id: string, edit: (stored: unknown) => unknown): Promise<unknown>;
}
