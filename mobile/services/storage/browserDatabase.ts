import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface ClipSchema extends DBSchema {
  records: { key: [accountKey: string, id: string]; value: unknown };
  chunks: { key: [clipId: string, index: number]; value: Blob | ArrayBuffer };
}

let database: Promise<IDBPDatabase<ClipSchema>> | undefined;

export function openClipDatabase(): Promise<IDBPDatabase<ClipSchema>> {
  const forget = (): void => {
    database = undefined;
  };
  database ??= openDB<ClipSchema>('voicemail-clips', 1, {
    upgrade(created) {
      created.createObjectStore('records');
      created.createObjectStore('chunks');
    },
    // Safari drops the connection of a page that was long in the background.
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return database;
}

/** Every two-part key that starts with `first`: an array sorts after any value. */
export function keysUnder(first: string): IDBKeyRange {
  return IDBKeyRange.bound([first], [first, []]);
}
