import {
  AuthRequest,
  type AuthRequestConfig,
  type AuthSessionResult,
} from 'expo-auth-session';
import { HASHED_NONCE_MARK, Refusal } from '@voicemail/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export { discovery as GOOGLE } from 'expo-auth-session/providers/google';

/** Asks for the token itself, which needs no client secret. */
export const IMPLICIT_FLOW = { responseType: 'id_token', usePKCE: false };

/** Google sees only a hash of `secret`, and our server wants the secret itself. */
export async function createGoogleRequest(
  config: AuthRequestConfig,
  secret: string
): Promise<AuthRequest> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret);
  const nonce = HASHED_NONCE_MARK + hash;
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
