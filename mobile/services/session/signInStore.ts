import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignIn } from '@voicemail/contract';
import * as SecureStore from 'expo-secure-store';
import { accountKeyOf } from '../storage/accountStorage';
import type { SignInStore } from './types';

// The default level can't be read while the phone is locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

// The token is in the keychain, and the user in ordinary storage. The iOS
// keychain outlives an uninstall, but a token without its user is never used.
const tokenKey = (): string => accountKeyOf('token');
const userKey = (): string => accountKeyOf('user');
const signOutsKey = (): string => accountKeyOf('signOuts');

async function forget(): Promise<void> {
  await AsyncStorage.removeItem(userKey());
  await SecureStore.deleteItemAsync(tokenKey(), KEYCHAIN);
}

export const signInStore: SignInStore = {
  load: async (): Promise<SignIn | null> => {
    const user = await AsyncStorage.getItem(userKey());
    if (!user) {
      await SecureStore.deleteItemAsync(tokenKey(), KEYCHAIN);
      return null;
    }
    const token = await SecureStore.getItemAsync(tokenKey(), KEYCHAIN);
    return token ? { token, user: JSON.parse(user) } : null;
  },
  save: async ({ token, user }) => {
    await SecureStore.setItemAsync(tokenKey(), token, KEYCHAIN);
    await AsyncStorage.setItem(userKey(), JSON.stringify(user));
  },
  updateUser: user => AsyncStorage.setItem(userKey(), JSON.stringify(user)),
  forget,
  forgetToken: forget,
  onForgotten: () => () => {},
  loadSignOuts: async () =>
    JSON.parse(
      (await SecureStore.getItemAsync(signOutsKey(), KEYCHAIN)) ?? '[]'
    ),
  saveSignOuts: signOuts =>
    signOuts.length > 0
      ? SecureStore.setItemAsync(
          signOutsKey(),
          JSON.stringify(signOuts),
          KEYCHAIN
        )
      : SecureStore.deleteItemAsync(signOutsKey(), KEYCHAIN),
};
