// The whole page goes to Google and back. A popup would be blocked in the
// in-app browsers where a company's link is often opened.
import type { ServerInfo, SignInBody } from '@voicemail/contract';
import type { AuthRequestConfig } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { serverUrl } from '../../config/server';

const RETURN_PATH = '/app/signed-in';
const ATTEMPT_KEY = 'signIn.googleAttempt';

interface Attempt {
  clientId: string;
  nonce: string;
  state: string;
  /** Where the user was, such as a company's link. */
  path: string;
}

function configOf({ clientId, state }: Attempt): AuthRequestConfig {
  const redirectUri = serverUrl() + RETURN_PATH;
  return {
    clientId,
    redirectUri,
    state,
    responseType: 'id_token',
    usePKCE: false,
  };
}

export function googleClientId(server: ServerInfo): string | null {
  return server.googleWebClientId;
}

export async function startGoogleSignIn(clientId: string): Promise<null> {
  const attempt: Attempt = {
    clientId,
    nonce: randomUUID(),
    state: randomUUID(),
    path: window.location.pathname,
  };
  const { createGoogleRequest, GOOGLE } = await import('./googleRequest');
  const request = createGoogleRequest(configOf(attempt), attempt.nonce);
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  window.location.assign(await request.makeAuthUrlAsync(GOOGLE));
  return null;
}

export function isBackFromGoogle(): boolean {
  return window.location.pathname === RETURN_PATH;
}

export async function resumeGoogleSignIn(): Promise<SignInBody | null> {
  const returnUrl = window.location.href;
  const attempt: Attempt | null = JSON.parse(
    sessionStorage.getItem(ATTEMPT_KEY) ?? 'null'
  );
  sessionStorage.removeItem(ATTEMPT_KEY);
  // This also takes the token out of the address bar and the history.
  window.history.replaceState(null, '', attempt?.path ?? '/');
  if (!attempt) return null;
  const { createGoogleRequest, readGoogleResult } =
    await import('./googleRequest');
  const request = createGoogleRequest(configOf(attempt), attempt.nonce);
  const idToken = readGoogleResult(request.parseReturnUrl(returnUrl))?.id_token;
  return idToken ? { idToken, nonce: attempt.nonce } : null;
}
