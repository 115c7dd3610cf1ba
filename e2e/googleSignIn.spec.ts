import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { startTestServer } from '../server/testing';
import { finishOnboarding, tap, welcome } from './support/account';
import { chromiumLaunchOptions } from './support/chromium';
import { expect, test as base } from './support/fixtures';

const CLIENT_ID = 'web-client.apps.example';
const keyPair = generateKeyPair('RS256');

const test = base.extend({
  // Google's page is answered by the test, and no other name resolves.
  launchOptions: chromiumLaunchOptions([
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ]),

  async product({}, provide) {
    const key = {
      ...(await exportJWK((await keyPair).publicKey)),
      kid: 'one',
      alg: 'RS256',
    };
    const keys = createServer((_, reply) =>
      reply.end(JSON.stringify({ keys: [key] }))
    );
    await once(keys.listen(0, '127.0.0.1'), 'listening');
    const product = await startTestServer({
      env: { GOOGLE_CLIENT_IDS: CLIENT_ID },
      googleKeysUrl: `http://127.0.0.1:${(keys.address() as AddressInfo).port}`,
      webDir: process.env.WEB_DIR ?? 'dist/web',
    });
    await provide(product);
    await product.stop();
    keys.close();
  },
});

async function idTokenFor(request: URLSearchParams): Promise<string> {
  return new SignJWT({ name: 'Neighbor', nonce: request.get('nonce') })
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .setIssuer('https://accounts.google.com')
    .setAudience(request.get('client_id')!)
    .setSubject('1001')
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign((await keyPair).privateKey);
}

test("Google sign-in returns to the link, and refuses an answer that it didn't ask for", async ({
  page,
  product,
}) => {
  let changes: Record<string, string> = {};
  await page.route('https://accounts.google.com/**', async route => {
    const request = new URL(route.request().url()).searchParams;
    expect(request.get('response_type')).toBe('id_token');
    expect(request.get('redirect_uri')).toBe(`${product.url}/app/signed-in`);
    const answer = new URLSearchParams({
      state: request.get('state')!,
      ...('error' in changes ? {} : { id_token: await idTokenFor(request) }),
      ...changes,
    });
    await route.fulfill({
      contentType: 'text/html',
      body: `<a href="${request.get('redirect_uri')}#${answer}">Answer</a>`,
    });
  });
  const signInWith = async (answerChanges: typeof changes) => {
    changes = answerChanges;
    await tap(page, 'Sign in with Google');
    await page.getByRole('link', { name: 'Answer' }).click();
    await expect(page).toHaveURL('/c/some-company');
  };

  await page.goto('/c/some-company');
  await signInWith({ error: 'access_denied' });
  await expect(welcome(page)).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Sign in with Google/]);
  await expect(page.getByRole('alert')).toBeHidden();

  await signInWith({ state: 'another-attempt' });
  await expect(page.getByRole('alert')).toContainText(
    "Google didn't complete the sign-in"
  );

  await signInWith({});
  await expect(page.getByLabel('Your name')).toHaveValue('Neighbor');
  await finishOnboarding(page);
  await expect(page.getByText('Company not found')).toBeVisible();
});
