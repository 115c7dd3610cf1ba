import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { makeTempFolder } from './checkout';
import type { Env } from './command';
import { seedDatabase } from './template';

/** Where a test's servers keep their data. */
export interface Backing {
  dataDir: string;
  env: Env;
  /** Removes the folder, unless the test brought its own. */
  discard(): Promise<void>;
}

/** The TEST_* settings of a PostgreSQL and an S3 server that tests may fill. */
export type Cluster = Env;

/** Keeps a server on the embedded database and the disk, even when the suite runs on a cluster. */
export const EMBEDDED: Env = { DATABASE_URL: undefined };

export function testCluster(): Cluster | null {
  return process.env.TEST_DATABASE_URL ? process.env : null;
}

/** A database and a bucket for `name`, made if they aren't there yet. */
export async function clusterEnv(cluster: Cluster, name: string): Promise<Env> {
  // Loaded here because jest can't load them, and never needs to.
  const { provision } = await import('./provision');
  const hash = createHash('sha256').update(name).digest('hex').slice(0, 16);
  return provision(cluster, `test${hash}`);
}

/** The same `dataDir` gives the same data again, on either kind of backing. */
export async function prepareBacking(
  givenDir: string | undefined,
  givenEnv: Env
): Promise<Backing> {
  const dataDir = givenDir ?? makeTempFolder();
  const cluster = 'DATABASE_URL' in givenEnv ? null : testCluster();
  const env = {
    DATA_DIR: dataDir,
    ...(cluster && (await clusterEnv(cluster, dataDir))),
    ...givenEnv,
  } as Env;
  if (!env.DATABASE_URL) await seedDatabase(dataDir);
  return {
    dataDir,
    env,
    async discard() {
      if (!givenDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
}
