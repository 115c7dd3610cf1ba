import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from './clock';
import type { Logger } from './log';

const FIRST_UPKEEP_MS = 30_000;
const STEADY_FOR_MS = 5 * 60_000;
const MOST_DRIFT_MS = 60_000;

type Run = () => Promise<unknown>;

interface Sweep {
  name: string;
  everyMs: number;
  run: Run;
  waitUntilDue: () => Promise<unknown>;
}

/**
 * Recurring housekeeping. Every node runs it, so two runs may overlap.
 * Not pg-boss's schedules: a clock that was once ahead stops those until that date.
 */
export class Sweeps {
  private readonly sweeps: Sweep[] = [];
  private readonly catchUps: { name: string; run: Run }[] = [];
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger
  ) {
    setMaxListeners(0, this.stopping.signal);
  }

  /** It may erase by age: each run waits until the clock has been steady for five minutes. */
  add(name: string, everyMs: number, run: Run): void {
    const waitUntilDue = (): Promise<void> => this.waitForSteadyClock();
    this.sweeps.push({ name, everyMs, run, waitUntilDue });
  }

  /** For work that erases nothing by age. It first runs soon after the start. */
  addUpkeep(name: string, everyMs: number, run: Run): void {
    const waitUntilDue = (): Promise<void> => this.wait(FIRST_UPKEEP_MS);
    this.sweeps.push({ name, everyMs, run, waitUntilDue });
  }

  /** Brings an older release's data up to date, at each start and after a restore. */
  catchUp(name: string, run: Run): void {
    this.catchUps.push({ name, run });
  }

  async runCatchUps(): Promise<void> {
    for (const { name, run } of this.catchUps) {
      this.log.debug({ name }, 'Catching up');
      await run();
    }
  }

  /** Runs each one now, in the order they were added. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps) await sweep.run();
  }

  start(): void {
    // A loop ends only by its wait being aborted.
    this.loops = this.sweeps.map(sweep => this.repeat(sweep).catch(() => {}));
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
  }

  private async repeat(sweep: Sweep): Promise<void> {
    const { name, everyMs, run, waitUntilDue } = sweep;
    for (;;) {
      const waitBegan = performance.now();
      await waitUntilDue();
      await run().catch(err => this.log.error({ err, name }, 'Sweep failed'));
      await this.wait(Math.max(everyMs - (performance.now() - waitBegan), 0));
    }
  }

  /** Timers don't follow the clock, so they show when it has jumped. */
  private async waitForSteadyClock(): Promise<void> {
    for (;;) {
      const expected = this.clock.now().getTime() + STEADY_FOR_MS;
      await this.wait(STEADY_FOR_MS);
      const driftMs = this.clock.now().getTime() - expected;
      if (Math.abs(driftMs) < MOST_DRIFT_MS) return;
      this.log.warn({ driftMs }, 'The clock jumped, so a sweep waits');
    }
  }

  private wait(ms: number): Promise<void> {
    return sleep(ms, undefined, { signal: this.stopping.signal });
  }
}
