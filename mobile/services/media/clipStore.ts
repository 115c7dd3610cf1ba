import { randomUUID } from 'expo-crypto';
import { clipFiles } from './clipFiles';
import { versionedRecords } from './clipRecords';
import { deviceLocks } from './deviceLocks';
import { openRecordTable } from './recordTable';
import { createTakeStore, type TakeStore } from './takeStore';

/** One account's unsent takes, in this device's storage. */
export function openClipStore<Draft>(accountKey: string): TakeStore<Draft> {
  return createTakeStore({
    records: versionedRecords(openRecordTable(accountKey)),
    files: clipFiles,
    locks: deviceLocks,
    newId: randomUUID,
  });
}
