import { keysUnder, openClipDatabase } from './browserDatabase';
import type { RecordTable } from './recordTable';

export function openRecordTable(accountKey: string): RecordTable {
  return {
    async all() {
      const database = await openClipDatabase();
      return database.getAll('records', keysUnder(accountKey));
    },
    async change(id, edit) {
      const database = await openClipDatabase();
      const { store, done } = database.transaction('records', 'readwrite', {
        durability: 'strict',
      });
      const write = async (): Promise<unknown> => {
        const before = await store.get([accountKey, id]);
        const after = edit(before);
        if (after === before) return after;
        if (after === undefined) await store.delete([accountKey, id]);
        else await store.put(after, [accountKey, id]);
        return after;
      };
      const [after] = await Promise.all([write(), done]);
      return after;
    },
  };
}
