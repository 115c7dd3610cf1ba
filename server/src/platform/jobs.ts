import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { fromDrizzle, PgBoss, type Job, type SendOptions } from 'pg-boss';
import type { Connection, Database } from './database/types';
import { errorCode } from './errors';
import type { Logger } from './log';

const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 20,
  expireInSeconds: 8 * 60 * 60,
  // Days of retries, so that no outage drops a job. A handler gives up by returning.
  retryLimit: 50_000,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 15,
  // Or a clock that runs weeks ahead for a moment would drop every waiting job.
  retentionSeconds: 365 * 24 * 60 * 60,
  deleteAfterSeconds: 60 * 60,
};

// Polling finds retries; new jobs wake a worker at once.
const WORKER_OPTIONS = {
  heartbeatRefreshSeconds: 5,
  pollingIntervalSeconds: 2,
  notifyPollingIntervalSeconds: 2,
};

export interface JobContext {
  /** Fires when the server stops, or when another node has taken the job over. */
  signal: AbortSignal;
  /** From 1. Crashes, restarts and outages count too. */
  attempt: number;
}

export type JobHandler<Data> = (
  data: Data,
  context: JobContext
) => Promise<void>;

/** Both are counted on each node. */
export interface WorkerLimits {
  concurrency: number;
  /** For the jobs that were queued with one `group`. */
  groupConcurrency?: number;
}

interface Worker extends WorkerLimits {
  queue: string;
  handle: JobHandler<never>;
}

export async function startBoss(
  connection: Connection,
  log: Logger
): Promise<PgBoss> {
  const boss = new PgBoss({
    ...connection.bossOptions,
    useListenNotify: true,
    schedule: false,
    registerInstance: false,
    monitorVacuum: false,
    superviseIntervalSeconds: 10,
    monitorIntervalSeconds: 5,
  });
  boss.on('error', ({ message }) =>
    log.warn({ reason: message }, 'The job queue had an error')
  );
  return boss.start();
}

/** Durable background work. A job runs again until its handler returns. */
export class Jobs {
  private readonly workers: Worker[] = [];
  private readonly running = new Set<Promise<unknown>>();

  constructor(
    private readonly boss: PgBoss,
    private readonly log: Logger
  ) {}

  /** Call while wiring the server. */
  work<Data extends object>(
    queue: string,
    limits: WorkerLimits,
    handle: JobHandler<Data>
  ): void {
    this.workers.push({ queue, ...limits, handle });
  }

  /** The job exists if and only if `tx` commits. */
  async enqueue(
    tx: Database,
    queue: string,
    data: object,
    options: SendOptions = {}
  ): Promise<void> {
    await this.boss.send(queue, data, { ...options, db: fromDrizzle(tx, sql) });
  }

  async prepareQueue(queue: string): Promise<void> {
    await this.boss.createQueue(queue, QUEUE_OPTIONS);
    // An earlier release may have made it with other options.
    await this.boss.updateQueue(queue, QUEUE_OPTIONS);
    // A lookup caches the queue, so that `enqueue` needs no second connection.
    await this.boss.findJobs(queue, { id: randomUUID() });
  }

  async start({ isOnlyNode }: { isOnlyNode: boolean }): Promise<void> {
    for (const { queue } of this.workers) {
      await this.prepareQueue(queue);
      if (isOnlyNode) await this.retryOrphans(queue);
    }
    for (const worker of this.workers) {
      for (let slot = 0; slot < worker.concurrency; slot++) {
        await this.startSlot(worker);
      }
    }
  }

  /** Jobs that outlast the wait are aborted and put back in their queue. */
  async stop(waitMs: number): Promise<void> {
    await this.boss.stop({ timeout: waitMs });
    await Promise.allSettled(this.running);
  }

  /** With no other node, an active job is a crash's leftover and needn't wait out its heartbeat. */
  private async retryOrphans(queue: string): Promise<void> {
    for (const job of await this.boss.findJobs(queue)) {
      if (job.state === 'active') await this.boss.fail(queue, job.id);
    }
  }

  private async startSlot(worker: Worker): Promise<void> {
    const slotId: string = await this.boss.work<never>(
      worker.queue,
      { ...WORKER_OPTIONS, localGroupConcurrency: worker.groupConcurrency },
      async jobs => {
        // The embedded database never waits for I/O, so a backlog would hold up every request.
        await letOthersRun();
        try {
          for (const job of jobs) await this.run(worker, job);
        } finally {
          // Or it would sleep until the next poll while jobs wait.
          this.boss.notifyWorker(slotId);
        }
      }
    );
  }

  private async run(worker: Worker, job: Job<never>): Promise<void> {
    const attempt = job.retryCount + 1;
    const run = worker.handle(job.data, { signal: job.signal, attempt });
    this.running.add(run);
    try {
      await run;
    } catch (err) {
      this.log.warn({ err, queue: worker.queue, attempt }, 'A job will retry');
      // pg-boss stores what is thrown, and a message may quote a user's data.
      throw new Error(errorCode(err) ?? 'failed');
    } finally {
      this.running.delete(run);
    }
  }
}
