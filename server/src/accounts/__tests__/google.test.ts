import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SignJWT, UnsecuredJWT, exportJWK, generateKeyPair } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../../testing/apiClient';
import { SUBSCRIPTION, outcome, startProduct } from '../../../testing/product';
import { setPlanByOperator } from '../../subscriptions';
import { createIdentityCheck } from '../identities';
import { signIn } from '../signIns';

const googleKey = await generateKeyPair('RS256');
const otherKey = await generateKeyPair('RS256');
const publishedKey = { ...(await exportJWK(googleKey.publicKey)), kid: 'one' };

let keyServerFault: 'hang up' | 'error page' | null = null;
const keyServer = createServer((request, response) => {
  if (keyServerFault === 'hang up') request.socket.destroy();
  else if (keyServerFault) response.writeHead(500).end('Oops');
  else response.end(JSON.stringify({ keys: [publishedKey] }));
}).listen(0, '127.0.0.1');
await once(keyServer, 'listening');
afterAll(() => void keyServer.close());

const product = await startProduct({
  env: { GOOGLE_CLIENT_IDS: 'web.client,ios.client' },
  googleKeysUrl: `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`,
});

const secondsFromNow = (seconds: number) =>
  Math.floor(product.clock.now().getTime() / 1000) + seconds;

const usualClaims = () => ({
  iss: 'https://accounts.google.com',
  aud: 'web.client',
  sub: '1001',
  name: ' Test  Customer ',
  exp: secondsFromNow(3600),
});

const idToken = (claims = {}, key = googleKey.privateKey, kid = 'one') =>
  new SignJWT({ ...usualClaims(), ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key);

const post = async (token: string | Promise<string>, nonce?: string) =>
  new ApiClient(product.url).call('POST', '/auth/google', {
    idToken: await token,
    nonce,
  });

async function signedIn(sub: string) {
  return new ApiClient(product.url, (await post(idToken({ sub }))).body.token);
}

describe('Google sign-in', () => {
  // First, because the keys are cached once they have been fetched.
  test.each(['hang up', 'error page'] as const)(
    'a key server that answers with %s is an outage, not a refusal',
    async fault => {
      keyServerFault = fault;
      const reply = await post(idToken());
      keyServerFault = null;
      expect([reply.status, reply.body.code]).toEqual([503, 'unavailable']);
    }
  );

  test('one Google account is one user, from any of our clients', async () => {
    const first = await post(idToken());
    const second = await post(
      idToken({ aud: 'ios.client', iss: 'accounts.google.com', name: 'Other' })
    );
    const stranger = await post(idToken({ sub: '1002', name: undefined }));

    expect(first.body.user).toMatchObject({
      displayName: 'Test Customer',
      role: 'caller',
      phone: null,
    });
    expect(second.body.user).toEqual(first.body.user);
    expect(stranger.body.user.id).not.toBe(first.body.user.id);
    expect(stranger.body.user.displayName).toBe('Customer');
  });

  test.each<[string, () => string | Promise<string>]>([
    ["another key's signature", () => idToken({}, otherKey.privateKey)],
    ['an unknown key id', () => idToken({}, otherKey.privateKey, 'two')],
    ['no signature', () => new UnsecuredJWT(usualClaims()).encode()],
    ['another issuer', () => idToken({ iss: 'https://example.com' })],
    ["another app's audience", () => idToken({ aud: 'their.client' })],
    ['a past expiry', () => idToken({ exp: secondsFromNow(-120) })],
    ['no expiry', () => idToken({ exp: undefined })],
    ['no subject', () => idToken({ sub: undefined })],
    ['no structure', () => 'not a token'],
    ["a test user's name", () => 'local:customer'],
  ])('a token with %s is refused', async (_what, token) => {
    expect(await outcome(post(token()))).toBe('unauthorized');
  });

  test('a nonce, when given, must be the one in the token', async () => {
    expect(await outcome(post(idToken({ nonce: 'a' }), 'a'))).toBe(200);
    expect(await outcome(post(idToken({ nonce: 'a' }), 'b'))).toBe(
      'unauthorized'
    );
    expect(await outcome(post(idToken(), 'a'))).toBe('unauthorized');
  });

  test('a token with a hashed nonce is refused without its secret', async () => {
    const nonce = `sha256.${createHash('sha256').update('kept').digest('hex')}`;
    expect(await outcome(post(idToken({ nonce }), 'kept'))).toBe(200);
    for (const given of [undefined, '', 'guess', nonce, nonce.slice(7)]) {
      expect(await outcome(post(idToken({ nonce }), given))).toBe(
        'unauthorized'
      );
    }
  });

  test.each([
    [{ email: 'Pat@Example.com', email_verified: true }, 'pat@example.com'],
    [{ email: 'pat@example.com', email_verified: false }, null],
    [{ email: 'pat@example.com' }, null],
    [{ email: 'a@example.com, b@example.com', email_verified: true }, null],
    [{}, null],
  ])('the claims %j give the address %s', async (claims, email) => {
    const check = createIdentityCheck(product.platform);
    expect(await check({ idToken: await idToken(claims) })).toMatchObject({
      email,
    });
  });

  test('a sign-in left over from local mode is refused', async () => {
    const { token } = await signIn(product.platform, {
      authSubject: 'local:business',
      displayName: 'Test Business',
      email: null,
      isLocal: true,
    });
    const leftover = new ApiClient(product.url, token);
    expect(await outcome(leftover.call('GET', '/me'))).toBe('unauthorized');
  });
});

describe('with test purchases off', () => {
  test('only the operator starts or extends a plan, and the holder may cancel', async () => {
    const holder = await signedIn('2001');
    const { slug } = await holder.ok('PUT', '/me/company', {
      name: 'Pilot Plumbing',
      serviceType: 'Plumbing',
      city: 'Tulsa',
      state: 'OK',
    });
    const call = (method: string, body: object) =>
      outcome(holder.call(method, SUBSCRIPTION, body));
    expect(await call('POST', { plan: 'tree' })).toBe('forbidden');

    const order = { slug, plan: 'single', endsAt: null } as const;
    await setPlanByOperator(product.platform, order);
    expect(await call('POST', { plan: 'tree' })).toBe('forbidden');
    expect(await call('PATCH', { renewalFails: false })).toBe('forbidden');
    expect(await call('PATCH', { renews: false })).toBe(200);
    expect(await call('PATCH', { renews: true })).toBe(200);

    const endsAt = new Date(secondsFromNow(86_400) * 1000);
    await setPlanByOperator(product.platform, { ...order, endsAt });
    expect(await call('PATCH', { renews: false })).toBe(200);
    expect(await call('PATCH', { renews: true })).toBe('forbidden');
  });
});
