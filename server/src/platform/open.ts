import { access, constants } from 'node:fs/promises';
import { join } from 'node:path';
import { openBus, type Bus } from './bus';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openEmbedded } from './database/embedded';
import { prepareDatabase } from './database/format';
import { openPostgres } from './database/postgres';
import type { Database } from './database/types';
import { errorCode, OperatorError } from './errors';
import { makeDurableFolder } from './files';
import { Jobs, startBoss } from './jobs';
import { bringJobsBackToNow } from './jobTimes';
import { createLog, type Logger } from './log';
import { openScratch, type Scratch } from './scratch';
import { openSigner, type Signer } from './signer';
import { openDiskStorage } from './storage/disk';
import { openS3Storage } from './storage/s3';
import type { Storage } from './storage/types';
import { Sweeps } from './sweeps';

const UPKEEP_EVERY_MS = 10 * 60_000;
const JOB_TIMES_EVERY_MS = 60_000;
const JOB_DRAIN_MS = 5000;

export interface Platform {
  config: Config;
  clock: Clock;
  db: Database;
  storage: Storage;
  scratch: Scratch;
  jobs: Jobs;
  sweeps: Sweeps;
  bus: Bus;
  signer: Signer;
  log: Logger;
}

export interface OpenPlatform extends Platform {
  close(): Promise<void>;
}

export type PlatformParts = Partial<
  Pick<Platform, 'clock' | 'storage' | 'log'>
>;

async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await makeDurableFolder(dataDir);
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `DATA_DIR ${dataDir} is not a folder that can be written to (${errorCode(error)}).`
    );
  }
}

/** Opens and migrates the data. Jobs and sweeps wait to be started. */
export async function openPlatform(
  config: Config,
  parts: PlatformParts = {}
): Promise<OpenPlatform> {
  const { clock = systemClock, log = createLog(config.logLevel) } = parts;
  const closers: (() => Promise<void>)[] = [];
  const close = async (): Promise<void> => {
    while (closers.length > 0) {
      await closers
        .pop()?.()
        .catch(err => log.warn({ err }, 'Something did not close cleanly'));
    }
  };

  try {
    await prepareDataDir(config.dataDir);
    const connection = config.databaseUrl
      ? await openPostgres(config.databaseUrl, log)
      : await openEmbedded(config.dataDir);
    closers.push(connection.close);
    await prepareDatabase(connection);

    const scratch = await openScratch(config.dataDir);
    closers.push(scratch.close);
    const storage =
      parts.storage ??
      (config.s3
        ? await openS3Storage(config.s3, scratch)
        : await openDiskStorage(join(config.dataDir, 'objects'), scratch));

    const boss = await startBoss(connection, log);
    const jobs = new Jobs(boss, log);
    closers.push(() => jobs.stop(JOB_DRAIN_MS));
    const bus = await openBus(boss);
    closers.push(bus.close);
    const sweeps = new Sweeps(clock, log);
    closers.push(() => sweeps.stop());
    const { db } = connection;
    sweeps.addUpkeep('database', UPKEEP_EVERY_MS, connection.upkeep);
    sweeps.addUpkeep('job times', JOB_TIMES_EVERY_MS, () =>
      bringJobsBackToNow(db)
    );

    const signer = await openSigner({ db, bus, log });
    return {
      config,
      clock,
      db,
      storage,
      scratch,
      jobs,
      sweeps,
      bus,
      signer,
      log,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
