import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountStorageKey } from '../storage/accountStorage';

function draftKey(accountKey: string, threadId: string): string {
  return accountStorageKey(accountKey, `draft/${threadId}`);
}

export async function loadDraft(
  accountKey: string,
  threadId: string
): Promise<string> {
  return (await AsyncStorage.getItem(draftKey(accountKey, threadId))) ?? '';
}

export function saveDraft(
  accountKey: string,
  threadId: string,
  text: string
): Promise<void> {
  const key = draftKey(accountKey, threadId);
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}
