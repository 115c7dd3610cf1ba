import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountStorageKey } from '../storage/accountStorage';
import { notifier } from './notifier';

const mutedKey = (accountKey: string): string =>
  accountStorageKey(accountKey, 'notificationsMuted');

/** On once the system permits them, until the user turns them off. */
export async function areNotificationsOn(accountKey: string): Promise<boolean> {
  const isMuted = (await AsyncStorage.getItem(mutedKey(accountKey))) === 'true';
  return !isMuted && notifier.isPermitted();
}

export function setNotificationsMuted(
  accountKey: string,
  muted: boolean
): Promise<void> {
  return AsyncStorage.setItem(mutedKey(accountKey), String(muted));
}
