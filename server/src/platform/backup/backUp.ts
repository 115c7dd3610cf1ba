import { chmod, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { currentFormatVersion } from '../database/format';
import { errorCode, OperatorError } from '../errors';
import {
  makeDurableFolder,
  openForWriting,
  syncPath,
  syncTree,
} from '../files';
import type { Platform } from '../open';
import {
  checksumOfFile,
  CHECKSUMS_FILE,
  writeChecksums,
  type Checksums,
} from './checksums';
import {
  Copier,
  type CopyTarget,
  type ExpectedFile,
  type FileRecords,
} from './copier';
import { dumpTables } from './dumpTables';
import {
  manifestPath,
  OBJECTS,
  PRIVATE_FILE,
  PRIVATE_FOLDER,
  tableFile,
  type Manifest,
  type OnProgress,
  type Outcome,
} from './layout';

/**
 * Files are copied before the tables, since a running server removes some, and
 * afterwards those that the tables name and that came in between.
 */
export async function backUp(
  platform: Platform,
  records: FileRecords,
  folder: string,
  onProgress: OnProgress
): Promise<Outcome> {
  const { db, storage, clock } = platform;
  await prepareFolder(folder);
  const createdAt = clock.now().toISOString();
  const copier = new Copier(storage, objectsIn(folder), onProgress);

  await copier.copyNew();
  // The first pass may take hours. What was erased meanwhile stays erased.
  const stillStored = await copier.copyNew();
  for (const key of copier.copied.keys()) {
    if (!stillStored.has(key)) await copier.drop(key);
  }
  const { expected, ...dump } = await db.transaction(
    async tx => ({
      ...(await dumpTables(tx, folder, onProgress)),
      expected: await Readable.from(records.list(tx)).toArray(),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  );
  await copier.copyNew(expected);

  const manifest: Manifest = {
    formatVersion: currentFormatVersion(),
    createdAt,
    ...dump,
    objects: copier.totals,
    checksums: CHECKSUMS_FILE,
  };
  onProgress('Writing it all to the disk');
  await finishFolder(folder, manifest, copier);
  const faults = await findFaults(expected, copier, records.list(db));
  return { manifest, faults };
}

async function prepareFolder(folder: string): Promise<void> {
  await makeDurableFolder(folder);
  if ((await readdir(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  }
  // Another user's folder can't be closed, but all that goes into it is private too.
  await chmod(folder, PRIVATE_FOLDER.mode).catch((error: unknown) => {
    if (errorCode(error) !== 'EPERM') throw error;
  });
  await mkdir(join(folder, OBJECTS), PRIVATE_FOLDER);
}

function objectsIn(folder: string): CopyTarget {
  const pathOf = (key: string): string => join(folder, OBJECTS, key);
  return {
    async put(key, body) {
      await mkdir(dirname(pathOf(key)), PRIVATE_FOLDER);
      await pipeline(body, await openForWriting(pathOf(key)));
    },
    remove: key => rm(pathOf(key), { force: true }),
  };
}

async function finishFolder(
  folder: string,
  manifest: Manifest,
  { copied }: Copier
): Promise<void> {
  const checksums: Checksums = new Map();
  for (const file of Object.keys(manifest.tables).map(tableFile)) {
    checksums.set(file, await checksumOfFile(join(folder, file)));
  }
  for (const [key, { sha256 }] of copied) checksums.set(OBJECTS + key, sha256);
  await writeChecksums(folder, checksums);
  await syncTree(folder);
  await writeFile(manifestPath(folder), JSON.stringify(manifest, null, 2), {
    ...PRIVATE_FILE,
    flush: true,
  });
  await syncPath(folder);
}

/** A file that the server has let go of since the tables were copied is no fault. */
async function findFaults(
  expected: ExpectedFile[],
  copier: Copier,
  expectedNow: AsyncIterable<ExpectedFile>
): Promise<string[]> {
  if (!expected.some(file => copier.faultOf(file))) return [];
  const keys = new Set(expected.map(file => file.key));
  const faults: string[] = [];
  for await (const file of expectedNow) {
    const fault = keys.has(file.key) && copier.faultOf(file);
    if (fault) faults.push(`${file.key} is ${fault}.`);
  }
  return faults;
}
