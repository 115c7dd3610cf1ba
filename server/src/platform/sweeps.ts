import type { Clock } from './clock';
import type { Logger } from './log';

export const FIRST_UPKEEP_MS = 50_000;
const STEADY_MS = 5 * 60_000;
const MOST_DRIFT_MS = 60_000;

/** The signal fires when the server stops. */
type Run = (stopping: AbortSignal) => Promise<unknown>;

interface Sweep {
  name: string;
  everyMs: number;
  run: Run;
  mayEraseByAge: boolean;
  timer?: NodeJS.Timeout;
  latestRun?: Promise<unknown>;
}

/**
 * Recurring housekeeping. Every node runs it, so two runs may overlap.
 * Not pg-boss's schedules: a clock that was once ahead stops those until that date.
 */
export class Sweeps {
  private readonly sweeps: Sweep[] = [];
  private readonly catchUps: { name: string; run: Run }[] = [];
  private readonly stopping = new AbortController();

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger
  ) {}

  /** It may erase by age: it believes a start, or a jump of the clock, only after five minutes. */
  add(name: string, everyMs: number, run: Run): void {
    this.sweeps.push({ name, everyMs, run, mayEraseByAge: true });
  }

  /** For work that erases nothing by age. It first runs soon after the start. */
  addUpkeep(name: string, everyMs: number, run: Run): void {
    this.sweeps.push({ name, everyMs, run, mayEraseByAge: false });
  }

  /** Brings an older release's data up to date, at each start and after a restore. */
  catchUp(name: string, run: Run): void {
    this.catchUps.push({ name, run });
  }

  async runCatchUps(): Promise<void> {
    for (const { name, run } of this.catchUps) {
      this.log.debug({ name }, 'Catching up');
      await run(this.stopping.signal);
    }
  }

  /** Runs each one now, in the order they were added. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps) await sweep.run(this.stopping.signal);
  }

  start(): void {
    for (const sweep of this.sweeps) {
      this.schedule(sweep, sweep.mayEraseByAge ? STEADY_MS : FIRST_UPKEEP_MS);
    }
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    for (const sweep of this.sweeps) clearTimeout(sweep.timer);
    await Promise.all(this.sweeps.map(sweep => sweep.latestRun));
  }

  private schedule(sweep: Sweep, delayMs: number): void {
    const { signal } = this.stopping;
    if (signal.aborted) return;
    const { name, everyMs, run, mayEraseByAge } = sweep;
    const dueAt = this.clock.now().getTime() + delayMs;
    sweep.timer = setTimeout(() => {
      // Timers don't follow the clock, so they show when it has jumped.
      const jumpMs = this.clock.now().getTime() - dueAt;
      if (mayEraseByAge && Math.abs(jumpMs) > MOST_DRIFT_MS) {
        this.log.warn({ sweep: name }, 'The clock jumped, so a sweep waits');
        return this.schedule(sweep, STEADY_MS);
      }
      sweep.latestRun = run(signal)
        .catch(err => {
          if (!signal.aborted)
            this.log.error({ err, sweep: name }, 'Sweep failed');
        })
        .then(() => this.schedule(sweep, everyMs));
    }, delayMs);
  }
}
