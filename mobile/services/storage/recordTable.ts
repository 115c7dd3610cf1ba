import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLocks } from './deviceLocks';
import { withLock } from './processLocks';
import type { RecordTable } from './types';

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
      return withLock(deviceLocks, key, async () => {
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
