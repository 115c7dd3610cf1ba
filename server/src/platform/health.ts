import { setTimeout as sleep } from 'node:timers/promises';
import type { Platform } from './open';
import { installation } from './tables';

const PATIENCE_MS = 3000;

export interface Health {
  healthy: boolean;
  database: boolean;
  storage: boolean;
}

/** Asks afresh each time. Callers that overlap share one answer. */
export function createHealthCheck({
  db,
  storage,
  log,
}: Platform): () => Promise<Health> {
  let running: Promise<Health> | null = null;

  const works = (probe: Promise<unknown>): Promise<boolean> =>
    Promise.race([
      sleep(PATIENCE_MS, false, { ref: false }),
      probe.then(
        () => true,
        (err: unknown) => {
          log.warn({ err }, 'A health check failed');
          return false;
        }
      ),
    ]);

  async function check(): Promise<Health> {
    const [database, files] = await Promise.all([
      works(db.select({ id: installation.id }).from(installation)),
      works(storage.check()),
    ]);
    running = null;
    return { healthy: database && files, database, storage: files };
  }

  return () => (running ??= check());
}
