import { readFile } from 'node:fs/promises';
import { currentFormatVersion, refuseNewerFormat } from '../database/format';
import { OperatorError } from '../errors';
import type { Platform } from '../open';
import { RESTORED } from '../bus';
import { openDiskStorage } from '../storage/disk';
import type { Storage } from '../storage/types';
import { eachObject } from './eachObject';
import {
  manifestPath,
  manifestShape,
  objectsPath,
  type Manifest,
} from './layout';
import { loadTables, requireEmptyDatabase } from './loadTables';

async function readManifest(folder: string): Promise<Manifest> {
  const json: unknown = await readFile(manifestPath(folder), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  const stated = manifestShape.pick({ formatVersion: true }).safeParse(json);
  if (stated.data) refuseNewerFormat('The backup', stated.data.formatVersion);

  const { data: manifest } = manifestShape.safeParse(json);
  if (!manifest) {
    throw new OperatorError(
      `${folder} is not a finished backup: its manifest.json is missing or damaged.`
    );
  }
  if (manifest.formatVersion < currentFormatVersion()) {
    throw new OperatorError(
      `The backup has the older format ${manifest.formatVersion}. Restore it with the version that made it, then upgrade.`
    );
  }
  return manifest;
}

async function requireAllObjects(
  source: Storage,
  { objects: expected }: Manifest
): Promise<void> {
  let [count, bytes] = [0, 0];
  for await (const { size } of source.list('')) {
    count += 1;
    bytes += size;
  }
  if (count === expected.count && bytes === expected.bytes) return;
  throw new OperatorError(
    `The backup is damaged: it should hold ${expected.count} files of ${expected.bytes} bytes, and holds ${count} of ${bytes}.`
  );
}

/** The rows arrive last and in one transaction, so a restore that fails can be run again. */
export async function restore(
  { db, storage, scratch, jobs, bus }: Platform,
  folder: string
): Promise<Manifest> {
  const manifest = await readManifest(folder);
  await requireEmptyDatabase(db);
  const source = await openDiskStorage(objectsPath(folder), scratch);
  await requireAllObjects(source, manifest);

  await eachObject(source, async ({ key }) =>
    storage.put(key, await source.read(key))
  );
  for (const queue of new Set(manifest.jobs.map(job => job.queue))) {
    await jobs.prepareQueue(queue);
  }
  await db.transaction(async tx => {
    await loadTables(tx, folder, manifest);
    for (const job of manifest.jobs)
      await jobs.enqueue(tx, job.queue, job.data);
    await bus.publish(tx, RESTORED, null);
  });
  return manifest;
}
