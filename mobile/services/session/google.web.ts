// The whole page goes to Google and back, since phones' browsers block popups.
import type { ServerInfo, SignInBody } from '@voicemail/contract';
import type { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { serverUrl } from '../../config/server';
import { rememberPath, restorePath, RETURN_PATH } from '../links/signInReturn';

export { isBackFromGoogle } from '../links/signInReturn';

const ATTEMPT_KEY = 'signIn.googleAttempt';

interface Attempt {
  clientId: string;
  secret: string;
  state: string;
}

const loadGoogle = (): Promise<typeof import('./googleRequest')> =>
  import('./googleRequest');

async function requestOf({ secret, ...config }: Attempt): Promise<AuthRequest> {
  const { createGoogleRequest, IMPLICIT_FLOW } = await loadGoogle();
  const redirectUri = serverUrl() + RETURN_PATH;
  return createGoogleRequest(
    { ...config, ...IMPLICIT_FLOW, redirectUri },
    secret
  );
}

export function googleClientId(server: ServerInfo): string | null {
  return server.googleWebClientId;
}

export async function startGoogleSignIn(clientId: string): Promise<null> {
  const attempt = { clientId, secret: randomUUID(), state: randomUUID() };
  const request = await requestOf(attempt);
  const { GOOGLE } = await loadGoogle();
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  rememberPath();
  window.location.assign(await request.makeAuthUrlAsync(GOOGLE));
  return null;
}

export async function resumeGoogleSignIn(): Promise<SignInBody | null> {
  const returnUrl = window.location.href;
  const attempt: Attempt | null = JSON.parse(
    sessionStorage.getItem(ATTEMPT_KEY) ?? 'null'
  );
  sessionStorage.removeItem(ATTEMPT_KEY);
  restorePath();
  if (!attempt) return null;
  const request = await requestOf(attempt);
  const { readGoogleResult } = await loadGoogle();
  const idToken = readGoogleResult(request.parseReturnUrl(returnUrl))?.id_token;
  return idToken ? { idToken, nonce: attempt.secret } : null;
}
