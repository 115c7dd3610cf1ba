import {
  AuthRequest,
  type AuthRequestConfig,
  type AuthSessionResult,
} from 'expo-auth-session';
import { Refusal } from '@voicemail/contract';

export { discovery as GOOGLE } from 'expo-auth-session/providers/google';

export function createGoogleRequest(
  config: AuthRequestConfig,
  nonce: string
): AuthRequest {
  return new AuthRequest({
    ...config,
    scopes: ['openid', 'profile', 'email'],
    extraParams: { nonce, prompt: 'select_account' },
  });
}

export function googleFailure(): Refusal {
  return new Refusal(
    'unauthorized',
    "Google didn't complete the sign-in. Please try again."
  );
}

/** Google's answer, or null if the user backed out. */
export function readGoogleResult(
  result: AuthSessionResult
): Record<string, string> | null {
  if (result.type === 'success') return result.params;
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw googleFailure();
  }
  return null;
}
