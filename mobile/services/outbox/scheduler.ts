import { withLock } from '../storage/processLocks';
import type { Courier } from './courier';
import type { OutboxStore } from './store';
import type { OutboxPorts } from './ports';
import { dueSends, retryTimeOf } from './queue';
import type { Send } from './types';
import { sleep } from './waiting';

/** How long an item rests after the device's own storage has failed. */
const STORAGE_REST_MS = 30_000;

interface Run {
  controller: AbortController;
  isCancel: boolean;
}

function isCanceling({ state }: Send): boolean {
  return state.status === 'canceling';
}

/** Decides when each item is attempted. One runner lasts for one sign-in. */
export class Scheduler {
  private readonly runs = new Map<string, Run>();
  private stopTimer = (): void => {};
  private isStopped = false;

  constructor(
    private readonly ports: OutboxPorts,
    private readonly store: OutboxStore,
    private readonly courier: Courier
  ) {}

  /** Starts what is due and stops what is not. Call it after any change. */
  review = (): void => {
    if (this.isStopped) return;
    const { clock, device, transport } = this.ports;
    const items = this.store.storedSends();
    const now = clock.now();
    const isOnline = device.isOnline();
    const canRun = (item: Send): boolean =>
      isOnline || (isCanceling(item) && !item.announced);

    for (const item of items) {
      const run = this.runs.get(item.id);
      if (!run) continue;
      const isLeftToSystem =
        transport.runsInBackground &&
        item.clip !== null &&
        item.state.status === 'sending';
      const isOvertaken = isCanceling(item) && !run.isCancel;
      if (isOvertaken || !(canRun(item) || isLeftToSystem)) {
        run.controller.abort();
      }
    }
    for (const item of dueSends(items, this.runs, now).filter(canRun)) {
      void this.run(item);
    }

    this.stopTimer();
    const next = Math.min(
      ...items.map(item => retryTimeOf(item) ?? 0).filter(time => time > now)
    );
    if (next < Infinity) this.stopTimer = clock.after(next - now, this.review);
  };

  stop(): void {
    this.isStopped = true;
    this.stopTimer();
    this.runs.forEach(run => run.controller.abort());
  }

  private async run(item: Send): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.runs.set(item.id, { controller, isCancel: isCanceling(item) });
    try {
      // A second tab waits here, and so takes over when the first one closes.
      const result = await withLock(
        this.ports.locks,
        `send/${item.id}`,
        async () => signal.aborted || this.courier.trip(item.id, signal)
      );
      if (result === 'signedOut') this.stop();
    } catch {
      // The ledger has reported it.
      await sleep(this.ports.clock, STORAGE_REST_MS);
    }
    this.runs.delete(item.id);
    this.review();
  }
}
