import {
  ANDROID_SIGN_IN_PATH,
  type ServerInfo,
  type SignInBody,
} from '@voicemail/contract';
import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { serverUrl } from '../../config/server';
import {
  createGoogleRequest,
  GOOGLE,
  googleFailure,
  IMPLICIT_FLOW,
  readGoogleResult,
} from './googleRequest';

/** Google offers Android's own clients no redirect, so Android uses the web's. */
export function googleClientId(server: ServerInfo): string | null {
  return Platform.OS === 'android'
    ? server.googleWebClientId
    : process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || null;
}

/** Returns by an App Link, since any app could claim a custom scheme. */
async function askOnAndroid(
  clientId: string,
  secret: string
): Promise<string | undefined> {
  const redirectUri = serverUrl() + ANDROID_SIGN_IN_PATH;
  const config = { clientId, redirectUri, ...IMPLICIT_FLOW };
  const request = await createGoogleRequest(config, secret);
  return readGoogleResult(await request.promptAsync(GOOGLE))?.id_token;
}

async function askOnIos(
  clientId: string,
  secret: string
): Promise<string | undefined> {
  const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
  const request = await createGoogleRequest({ clientId, redirectUri }, secret);
  const code = readGoogleResult(await request.promptAsync(GOOGLE))?.code;
  if (!code) return undefined;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams },
    GOOGLE
  ).catch(() => null);
  if (!tokens?.idToken) throw googleFailure();
  return tokens.idToken;
}

/** Resolves to null if the user backs out. */
export async function startGoogleSignIn(
  clientId: string
): Promise<SignInBody | null> {
  const secret = randomUUID();
  const ask = Platform.OS === 'android' ? askOnAndroid : askOnIos;
  const idToken = await ask(clientId, secret);
  return idToken ? { idToken, nonce: secret } : null;
}

/** Only the web leaves the app to sign in, and has something to resume. */
export function isBackFromGoogle(): boolean {
  return false;
}

export async function resumeGoogleSignIn(): Promise<SignInBody | null> {
  return null;
}
