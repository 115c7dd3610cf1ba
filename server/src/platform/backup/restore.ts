import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RESTORED } from '../bus';
import { refuseNewerFormat } from '../database/format';
import type { Transaction } from '../database/types';
import { vacuumOwnTables } from '../database/upkeep';
import { OperatorError } from '../errors';
import type { Platform } from '../open';
import { openDiskStorage } from '../storage/disk';
import { checksumOfFile, readChecksums, type Checksums } from './checksums';
import { Copier, type FileRecords } from './copier';
import {
  manifestPath,
  manifestShape,
  OBJECTS,
  tableFile,
  type Manifest,
  type OnProgress,
  type Outcome,
} from './layout';
import { loadTables, requireEmptyDatabase } from './loadTables';

/** The rows arrive last and in one transaction, so a restore that stops early can be run again. */
export async function restore(
  { db, storage, scratch, jobs, bus }: Platform,
  records: FileRecords,
  folder: string,
  onProgress: OnProgress
): Promise<Outcome> {
  const manifest = await readManifest(folder);
  const checksums: Checksums = manifest.checksums
    ? await readChecksums(folder)
    : new Map();
  await requireEmptyDatabase(db);
  await requireSoundTables(folder, manifest, checksums);

  const source = await openDiskStorage(join(folder, OBJECTS), scratch);
  const copier = new Copier(source, storage, onProgress);
  await copier.copyNew();
  const faults = manifest.checksums
    ? await checkAgainstChecksums(copier, checksums)
    : checkAgainstTotals(copier, manifest);

  for (const queue of new Set(manifest.jobs.map(job => job.queue))) {
    await jobs.prepareQueue(queue);
  }
  await db.transaction(async tx => {
    await loadTables(tx, folder, manifest, onProgress);
    await checkAgainstRows(tx, records, copier, faults);
    for (const job of manifest.jobs) {
      await jobs.enqueue(tx, job.queue, job.data, job.options);
    }
    await bus.publish(tx, RESTORED, null);
  });
  onProgress('Vacuuming');
  await vacuumOwnTables(db);
  return {
    manifest: { ...manifest, objects: copier.totals },
    faults: [...faults].map(([what, fault]) => `${what} is ${fault}.`),
  };
}

async function readManifest(folder: string): Promise<Manifest> {
  const json: unknown = await readFile(manifestPath(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  const stated = manifestShape.pick({ formatVersion: true }).safeParse(json);
  if (stated.data) refuseNewerFormat('The backup', stated.data.formatVersion);

  const { data: manifest } = manifestShape.safeParse(json);
  if (manifest) return manifest;
  throw new OperatorError(
    `${folder} is not a finished backup: its manifest.json is missing or damaged.`
  );
}

/** Rows depend on each other, so there is no loading only the sound ones. */
async function requireSoundTables(
  folder: string,
  { tables }: Manifest,
  checksums: Checksums
): Promise<void> {
  for (const file of Object.keys(tables).map(tableFile)) {
    const found = await checksumOfFile(join(folder, file)).catch(() => null);
    if (found && found === (checksums.get(file) ?? found)) continue;
    throw new OperatorError(
      `${file} is ${found ? 'damaged' : 'missing'}, so nothing was restored.`
    );
  }
}

/** What is wrong with each file. */
type Faults = Map<string, string>;

async function checkAgainstChecksums(
  copier: Copier,
  checksums: Checksums
): Promise<Faults> {
  const faults: Faults = new Map();
  for (const [path, sha256] of checksums) {
    if (!path.startsWith(OBJECTS)) continue;
    const key = path.slice(OBJECTS.length);
    const fault = copier.faultOf({ key, sha256 });
    if (!fault) continue;
    faults.set(key, fault);
    await copier.drop(key);
  }
  return faults;
}

function checkAgainstTotals({ totals }: Copier, { objects }: Manifest): Faults {
  const isWhole =
    totals.count === objects.count && totals.bytes === objects.bytes;
  const fault = `damaged: it should hold ${objects.count} files of ${objects.bytes} bytes, and holds ${totals.count} of ${totals.bytes}`;
  return new Map(isWhole ? [] : [['The backup', fault]]);
}

/** An upload that lacks a part, as one in flight during the backup may, asks for it again. */
async function checkAgainstRows(
  tx: Transaction,
  records: FileRecords,
  copier: Copier,
  faults: Faults
): Promise<void> {
  const lostParts: string[] = [];
  for await (const file of records.list(tx)) {
    const fault = copier.faultOf(file);
    if (!fault) continue;
    if (file.isPart) lostParts.push(file.key);
    else if (!faults.has(file.key)) faults.set(file.key, fault);
    await copier.drop(file.key);
  }
  await records.forgetParts(tx, lostParts);
}
