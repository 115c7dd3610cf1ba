import { randomUUID } from 'expo-crypto';
import { clipFiles } from '../clips/clipFiles';
import { versionedRecords } from '../outbox/records';
import { deviceLocks } from '../storage/deviceLocks';
import { openRecordTable } from '../storage/recordTable';
import { createDraftStore, type DraftStore } from './draftStore';

/** One account's unsent takes, in this device's storage. */
export function openDraftStore<Details>(
  accountKey: string
): DraftStore<Details> {
  return createDraftStore({
    records: versionedRecords(openRecordTable(accountKey)),
    files: clipFiles,
    locks: deviceLocks,
    newId: randomUUID,
  });
}
