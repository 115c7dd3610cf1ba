import { createHash } from 'node:crypto';
import {
  HASHED_NONCE_MARK,
  Refusal,
  readDisplayName,
  readEmail,
  type SignInBody,
} from '@voicemail/contract';
import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { JOSEError, JWKSNoMatchingKey } from 'jose/errors';
import type { Platform } from '../platform';

const LOCAL_PREFIX = 'local:';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 60;

const FIXED_TEST_USERS = new Map([
  ['customer', 'Test Customer'],
  ['business', 'Test Business'],
]);

/** Who an ID token says that someone is. */
export interface Identity {
  authSubject: string;
  displayName: string;
  /** Null unless Google has verified that it is theirs. */
  email: string | null;
  isLocal: boolean;
}

export function createIdentityCheck(
  platform: Platform
): (body: SignInBody) => Promise<Identity> {
  const { localMode, googleClientIds } = platform.config;
  const checkGoogleToken = createGoogleCheck(platform);
  return async ({ idToken, nonce }) => {
    const isLocal = idToken.startsWith(LOCAL_PREFIX);
    if (isLocal && localMode) {
      return localIdentity(idToken.slice(LOCAL_PREFIX.length));
    }
    if (!isLocal && googleClientIds.length > 0) {
      return checkGoogleToken(idToken, nonce);
    }
    throw new Refusal(
      'unauthorized',
      isLocal
        ? 'This server has no test users. Sign in with Google.'
        : 'This server is in local mode and has test users only.'
    );
  };
}

function localIdentity(typedName: string): Identity {
  const { value: name, problem } = readDisplayName(typedName);
  if (problem !== undefined) {
    throw new Refusal('unauthorized', `That test user's name won't do.`);
  }
  return {
    authSubject: `${LOCAL_PREFIX}${name}`,
    displayName: FIXED_TEST_USERS.get(name) ?? name,
    email: `${name.replace(/[^\p{L}\p{N}._+-]+/gu, '-')}@example.test`,
    isLocal: true,
  };
}

/**
 * A token that comes back in a URL can be read on the way. Its nonce is then a
 * marked hash, and the token is worthless without the secret behind it.
 */
function provesNonce(given: string | undefined, inToken: unknown): boolean {
  if (!String(inToken).startsWith(HASHED_NONCE_MARK)) {
    return given === undefined || given === inToken;
  }
  if (given === undefined) return false;
  const hash = createHash('sha256').update(given).digest('hex');
  return inToken === HASHED_NONCE_MARK + hash;
}

function createGoogleCheck({
  config,
  clock,
  log,
}: Platform): (idToken: string, nonce?: string) => Promise<Identity> {
  const googleKeys = createRemoteJWKSet(new URL(config.googleKeysUrl));

  // Failing to fetch the keys says nothing against the token.
  const findKey: JWTVerifyGetKey = (header, token) =>
    googleKeys(header, token).catch(err => {
      if (err instanceof JWKSNoMatchingKey) throw err;
      log.error({ err }, "Google's signing keys could not be fetched");
      throw new Refusal('unavailable', "Can't reach Google. Try again soon.");
    });

  return async (idToken, nonce) => {
    const refusal = new Refusal(
      'unauthorized',
      'That Google sign-in is not valid here, or has expired. Try again.'
    );
    const { payload } = await jwtVerify(idToken, findKey, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: config.googleClientIds,
      requiredClaims: ['sub', 'exp'],
      currentDate: clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch(error => {
      throw error instanceof JOSEError ? refusal : error;
    });
    if (!provesNonce(nonce, payload.nonce)) throw refusal;
    const email = readEmail(String(payload.email ?? '')).value;
    return {
      authSubject: `google:${payload.sub}`,
      displayName:
        readDisplayName(String(payload.name ?? '')).value ?? 'Customer',
      email: (payload.email_verified === true && email) || null,
      isLocal: false,
    };
  };
}
