import { createSignal } from '../../utils/signal';
import { createProcessLocks } from '../storage/locks';
import { NewerFormatError, type RecordEdit } from './records';
import { reduceSend, type SendEvent } from './reducer';
import type { OutboxPorts, Send, TabMessage } from './types';

export interface OutboxSnapshot {
  /** False until the stored sends have been read. */
  isLoaded: boolean;
  /** Oldest first. A send that hasn't changed keeps its identity. */
  sends: readonly Send[];
  /** Words about storage that can't be read or written. */
  problem: string | null;
}

const STORAGE_PROBLEM =
  "This device's storage can't be used right now, so sending is on hold. Free up some space.";

/** Rounds down and stops at 99: only the server's word makes it 100. */
function percentOf(bytes: number, { clip }: Send): number {
  return clip ? Math.min(99, Math.floor((bytes * 100) / clip.sizeBytes)) : 0;
}

/** The stored sends, mirrored in memory. Every change is on disk before it shows. */
export class OutboxStore {
  snapshot: OutboxSnapshot = { isLoaded: false, sends: [], problem: null };
  readonly changes = createSignal();
  /** Emits a send's id. Progress is kept out of the snapshot, so that lists stay still. */
  readonly progressChanges = createSignal<string>();

  private stored = new Map<string, Send>();
  private readonly lingering = new Map<string, Send>();
  private readonly percents = new Map<string, number>();
  private readonly turns = createProcessLocks();
  private formatProblem: string | null = null;

  constructor(private readonly ports: OutboxPorts) {}

  /** Oldest first, and without those that only linger. */
  storedSends(): Send[] {
    return this.snapshot.sends.filter(({ id }) => this.stored.has(id));
  }

  find(id: string): Send | undefined {
    return this.stored.get(id);
  }

  /** Never rejects: a failure shows as the snapshot's `problem`. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const { sends, hasNewer } = await this.ports.records.load();
      this.stored = new Map(sends.map(send => [send.id, this.known(send)]));
      this.formatProblem = hasNewer ? new NewerFormatError().message : null;
    }).catch(() => undefined);
  }

  /** Changes the stored record, which another tab may have changed since. */
  write(id: string, edit: RecordEdit): Promise<Send | undefined> {
    return this.inTurn(async () => {
      const { send } = await this.ports.records.change(id, edit);
      const known = send && this.known(send);
      if (known !== this.stored.get(id)) {
        this.ports.otherTabs?.tell({ type: 'changed' });
      }
      if (known) this.stored.set(id, known);
      else this.stored.delete(id);
      return known;
    });
  }

  async dispatch(id: string, event: SendEvent): Promise<{ before?: Send }> {
    let before: Send | undefined;
    await this.write(id, record => {
      before = record.send;
      const send = before && reduceSend(before, event);
      return send === before ? record : { send };
    });
    return { before };
  }

  /** Follows what another tab does. */
  hear = async (message: TabMessage): Promise<void> => {
    if (message.type === 'changed') return this.reload();
    if (message.type === 'progress') {
      return void this.showPercent(message.id, message.percent);
    }
    // That tab is about to remove the send, which shows here until its result does.
    const { send, result } = message;
    this.lingering.set(send.id, this.known(send));
    await this.ports.onDelivered(result).catch(() => undefined);
    this.lingering.delete(send.id);
    this.publish(this.snapshot.problem);
  };

  percentSent(send: Send): number {
    return this.percents.get(send.id) ?? percentOf(send.confirmedBytes, send);
  }

  /** Shows this tab's upload in every tab. Null ends it. */
  reportProgress(send: Send, bytes: number | null): void {
    const percent = bytes === null ? null : percentOf(bytes, send);
    if (this.showPercent(send.id, percent)) {
      this.ports.otherTabs?.tell({ type: 'progress', id: send.id, percent });
    }
  }

  /** Says whether anything changed. */
  private showPercent(id: string, percent: number | null): boolean {
    if (percent === null) {
      if (!this.percents.delete(id)) return false;
    } else {
      // Bytes that a cut lost would otherwise make the bar jump back.
      if (percent <= (this.percents.get(id) ?? -1)) return false;
      this.percents.set(id, percent);
    }
    this.progressChanges.emit(id);
    return true;
  }

  private known(send: Send): Send {
    const old = this.stored.get(send.id);
    return old && JSON.stringify(old) === JSON.stringify(send) ? old : send;
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.request('store', async () => {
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
    const sends = [
      ...new Map([...this.lingering, ...this.stored]).values(),
    ].sort((a, b) => a.createdAt - b.createdAt);
    const areSame =
      sends.length === before.sends.length &&
      sends.every((send, index) => send === before.sends[index]);
    if (areSame && before.isLoaded && before.problem === problem) return;
    this.snapshot = {
      isLoaded: true,
      sends: areSame ? before.sends : sends,
      problem,
    };
    this.changes.emit();
  }
}
