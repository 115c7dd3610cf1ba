import { createSignal } from '../../utils/signal';
import { NewerFormatError, type ClipRecord } from './records';
import { createProcessLocks, withLock } from '../storage/processLocks';
import { advance, type SendEvent } from './reducer';
import type { OutboxPorts } from './ports';
import type { Send } from './types';

export interface OutboxSnapshot {
  /** False until the stored items have been read. */
  isLoaded: boolean;
  /** Oldest first. An item that hasn't changed keeps its identity. */
  items: readonly Send[];
  /** Words about storage that can't be read or written. */
  problem: string | null;
}

const STORAGE_PROBLEM =
  "This device's storage can't be used right now, so sending is on hold. Free up some space.";

/** The stored items, mirrored in memory. Every change is on disk before it shows. */
export class OutboxStore {
  snapshot: OutboxSnapshot = { isLoaded: false, items: [], problem: null };
  readonly changes = createSignal();

  private stored = new Map<string, Send>();
  private readonly lingering = new Map<string, Send>();
  private readonly turns = createProcessLocks();
  private formatProblem: string | null = null;

  constructor(
    private readonly ports: Pick<OutboxPorts, 'records' | 'otherTabs'>
  ) {}

  /** Oldest first, and without those that only linger. */
  storedSends(): Send[] {
    return this.snapshot.items.filter(({ id }) => this.stored.has(id));
  }

  find(id: string): Send | undefined {
    return this.stored.get(id);
  }

  reload(): Promise<void> {
    return this.inTurn(async () => {
      const { records, hasNewer } = await this.ports.records.load();
      const items = records.flatMap(({ item }) => item ?? []);
      this.stored = new Map(items.map(item => [item.id, this.known(item)]));
      this.formatProblem = hasNewer ? new NewerFormatError().message : null;
    });
  }

  /** Changes the stored record, which another tab may have changed since. */
  write(
    id: string,
    edit: (record: ClipRecord | undefined) => ClipRecord | undefined
  ): Promise<Send | undefined> {
    return this.inTurn(async () => {
      const { item } = (await this.ports.records.change(id, edit)) ?? {};
      const known = item && this.known(item);
      if (known !== this.stored.get(id)) {
        this.ports.otherTabs?.tell({ type: 'changed' });
      }
      if (known) this.stored.set(id, known);
      else this.stored.delete(id);
      return known;
    });
  }

  apply(id: string, event: SendEvent): Promise<Send | undefined> {
    return this.write(id, record => {
      if (!record?.item) return record;
      const item = advance(record.item, event);
      return item === record.item ? record : item && { item };
    });
  }

  /** Keeps showing an item that another tab is about to remove. */
  async linger(item: Send, until: Promise<unknown>): Promise<void> {
    this.lingering.set(item.id, this.known(item));
    await until.catch(() => undefined);
    this.lingering.delete(item.id);
    this.publish(this.snapshot.problem);
  }

  private known(item: Send): Send {
    const old = this.stored.get(item.id);
    return old && JSON.stringify(old) === JSON.stringify(item) ? old : item;
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return withLock(this.turns, 'ledger', async () => {
      try {
        const result = await work();
        this.publish(this.formatProblem);
        return result;
      } catch (error) {
        const isNewer = error instanceof NewerFormatError;
        this.publish(isNewer ? error.message : STORAGE_PROBLEM);
        throw error;
      }
    });
  }

  private publish(problem: string | null): void {
    const before = this.snapshot;
    const items = [
      ...new Map([...this.lingering, ...this.stored]).values(),
    ].sort((a, b) => a.createdAt - b.createdAt);
    const sameSends =
      items.length === before.items.length &&
      items.every((item, index) => item === before.items[index]);
    if (sameSends && before.isLoaded && before.problem === problem) return;
    this.snapshot = {
      isLoaded: true,
      items: sameSends ? before.items : items,
      problem,
    };
    this.changes.emit();
  }
}
