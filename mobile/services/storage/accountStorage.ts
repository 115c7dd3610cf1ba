import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverUrl } from '../../config/server';

/** Names one user of one server. It is safe in a file or database name. */
export function accountKeyOf(userId: string): string {
  return `${serverUrl()}-${userId}`.replace(/[^a-z0-9]+/gi, '-');
}

/** An AsyncStorage key whose value is erased when its account signs out. */
export function accountStorageKey(accountKey: string, name: string): string {
  return `account/${accountKey}/${name}`;
}

export async function clearAccountStorage(accountKey: string): Promise<void> {
  const prefix = accountStorageKey(accountKey, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(prefix)));
}
