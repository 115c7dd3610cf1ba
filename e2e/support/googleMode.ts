import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { startTestServer } from '../../server/testing';
import { test as base } from './fixtures';

const CLIENT_ID = 'web-client.apps.example';
const KEY = { alg: 'RS256', kid: 'one' };
const keyPair = generateKeyPair(KEY.alg);

/** Its `product` runs as in production, with Google's keys served on loopback. */
export const testWithGoogle = base.extend({
  async product({ serverEnv }, provide) {
    const key = { ...(await exportJWK((await keyPair).publicKey)), ...KEY };
    const keys = createServer((_, reply) =>
      reply.end(JSON.stringify({ keys: [key] }))
    );
    await once(keys.listen(0, '127.0.0.1'), 'listening');
    const product = await startTestServer({
      env: { GOOGLE_CLIENT_IDS: CLIENT_ID, ...serverEnv },
      googleKeysUrl: `http://127.0.0.1:${(keys.address() as AddressInfo).port}`,
      webDir: process.env.WEB_DIR ?? 'dist/web',
    });
    await provide(product);
    await product.stop();
    keys.close();
  },
});

export async function googleIdToken(claims: JWTPayload = {}): Promise<string> {
  return new SignJWT({
    name: 'Neighbor',
    sub: '1001',
    aud: CLIENT_ID,
    ...claims,
  })
    .setProtectedHeader(KEY)
    .setIssuer('https://accounts.google.com')
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign((await keyPair).privateKey);
}
