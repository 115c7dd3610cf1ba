import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLocks } from './locks';

/** One account's JSON records, by the id of a draft or a send. */
export interface RecordTable {
  all(): Promise<unknown[]>;
  /** Reads and writes in one step. Undefined stands for no record. */
  change(id: string, edit: (stored: unknown) => unknown): Promise<unknown>;
}

function parse(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    // One damaged record must not hide the others.
    return json;
  }
}

export function openRecordTable(accountKey: string): RecordTable {
  const prefix = `clips/${encodeURIComponent(accountKey)}/`;
  return {
    async all() {
      const keys = await AsyncStorage.getAllKeys();
      const own = keys.filter(key => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(own);
      return pairs.map(([, json]) => parse(json));
    },
    change(id, edit) {
      const key = prefix + id;
      return deviceLocks.request(key, async () => {
        const before = parse(await AsyncStorage.getItem(key));
        const after = edit(before);
        if (after === before) return after;
        if (after === undefined) await AsyncStorage.removeItem(key);
        else await AsyncStorage.setItem(key, JSON.stringify(after));
        return after;
      });
    },
  };
}
