import type { ServerInfo, SignInBody } from '@voicemail/contract';
import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import {
  createGoogleRequest,
  GOOGLE,
  googleFailure,
  readGoogleResult,
} from './googleRequest';

export function googleClientId(_server: ServerInfo): string | null {
  return (
    Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }) || null
  );
}

/** Resolves to null if the user backs out. */
export async function startGoogleSignIn(
  clientId: string
): Promise<SignInBody | null> {
  const nonce = randomUUID();
  // The app's id is the same on both platforms.
  const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  const request = createGoogleRequest({ clientId, redirectUri }, nonce);
  const code = readGoogleResult(await request.promptAsync(GOOGLE))?.code;
  if (!code) return null;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams },
    GOOGLE
  ).catch(() => null);
  if (!tokens?.idToken) throw googleFailure();
  return { idToken: tokens.idToken, nonce };
}

/** Only the web leaves the app to sign in, and has something to resume. */
export function isBackFromGoogle(): boolean {
  return false;
}

export async function resumeGoogleSignIn(): Promise<SignInBody | null> {
  return null;
}
