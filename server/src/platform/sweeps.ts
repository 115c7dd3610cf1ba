import type { Logger } from './log';

const FIRST_RUN_MS = 60_000;

interface Sweep {
  name: string;
  everyMs: number;
  run: () => Promise<unknown>;
  timer?: NodeJS.Timeout;
  latestRun?: Promise<unknown>;
}

/** Recurring housekeeping. Every node runs it, so two runs may overlap. */
export class Sweeps {
  private readonly sweeps: Sweep[] = [];
  private isRunning = false;

  constructor(private readonly log: Logger) {}

  add(name: string, everyMs: number, run: () => Promise<unknown>): void {
    this.sweeps.push({ name, everyMs, run });
  }

  /** Runs each one now, in the order they were added. */
  async runAll(): Promise<void> {
    for (const sweep of this.sweeps) await sweep.run();
  }

  start(): void {
    this.isRunning = true;
    for (const sweep of this.sweeps) {
      this.schedule(sweep, Math.min(sweep.everyMs, FIRST_RUN_MS));
    }
  }

  async stop(): Promise<void> {
    this.isRunning = false;
    for (const sweep of this.sweeps) clearTimeout(sweep.timer);
    await Promise.all(this.sweeps.map(sweep => sweep.latestRun));
  }

  private schedule(sweep: Sweep, delayMs: number): void {
    if (!this.isRunning) return;
    sweep.timer = setTimeout(() => {
      sweep.latestRun = sweep
        .run()
        .catch(err =>
          this.log.error({ err, sweep: sweep.name }, 'Sweep failed')
        )
        .then(() => this.schedule(sweep, sweep.everyMs));
    }, delayMs);
  }
}
