import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ApiClient } from '../../../testing/apiClient';
import { startTestServer, type TestServer } from '../../testing';
import { makeTempFolder } from '../../testing/checkout';
import { forThisTest } from '../../testing/temporary';

const SCRIPT = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FINGERPRINT = Array(32).fill('AB').join(':');

const folder = makeTempFolder();
let server: TestServer;
const get = (path: string, headers = {}) =>
  new ApiClient(server.url).call('GET', path, undefined, headers);

beforeAll(async () => {
  const files = {
    'private.txt': 'not for the web',
    'web/index.html': '<title>App</title>',
    'web/service-worker.js': 'worker',
    [`web${SCRIPT}`]: 'script',
    [`web${SCRIPT}.br`]: brotliCompressSync('script'),
    [`web${SCRIPT}.gz`]: gzipSync('script'),
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  server = await startTestServer({
    webDir: join(folder, 'web'),
    env: {
      GOOGLE_CLIENT_IDS: 'web.example,ios.example',
      PUBLIC_URL: 'https://videos.example.com',
      OPERATOR_CONTACT: 'plans@example.com',
      IOS_APP_IDS: 'ABCDE12345.com.example.voicemail',
      ANDROID_PACKAGE: 'com.example.voicemail',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    },
  });
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

it.each(['/', '/t/1', '/T/1?from=mail', '/app/find'])(
  'serves the app at %s, to be checked on each visit',
  async path => {
    const { bytes, headers } = await get(path);
    expect(bytes.toString()).toBe('<title>App</title>');
    expect(headers['cache-control']).toBe('no-cache');
  }
);

it.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('serves a hashed file for good, given %s', async (accepted, encoding) => {
  const { headers } = await get(SCRIPT, { 'accept-encoding': accepted });
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers['content-type']).toContain('javascript');
  expect(headers['cache-control']).toContain('immutable');
  expect(headers.vary).toMatch(/accept-encoding/i);
});

it('keeps the service worker and the API out of caches', async () => {
  const caching = async (path: string) =>
    (await get(path)).headers['cache-control'];
  expect(await caching('/service-worker.js')).toBe('no-cache');
  expect(await caching('/server')).toBe('no-store');
});

it.each(['/missing.js', '/_expo', '/..%2Fprivate.txt', '/sample-clip.mp4'])(
  'refuses %s',
  async path => {
    const { status, body } = await get(path);
    expect([400, 403, 404]).toContain(status);
    expect(body.code).toMatch(/not_found|invalid/);
  }
);

it.each(['/c', '/c/', '/about', '/threads', '/c/half%'])(
  'gives a browser a page at %s, and a program a refusal',
  async path => {
    const page = await get(path, { accept: 'text/html,*/*;q=0.8' });
    expect(page.headers['content-type']).toContain('text/html');
    expect(page.bytes.toString()).toContain('<h1>Page not found</h1>');
    const refusal = await get(path);
    expect([refusal.status, typeof refusal.body.code]).toEqual([
      page.status,
      'string',
    ]);
    expect(page.status).toBeGreaterThanOrEqual(400);
  }
);

it('sends security headers that allow no other host and no inline script', async () => {
  const { headers } = await get('/', { host: 'videos.example.com' });
  const policy = String(headers['content-security-policy']).split(';');
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self'",
      "frame-ancestors 'none'",
      "connect-src 'self' blob: data: ws://videos.example.com wss://videos.example.com",
    ])
  );
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

it('describes itself', async () => {
  expect((await get('/server')).body).toEqual({
    localMode: false,
    pairingRequired: false,
    googleWebClientId: 'web.example',
    testPurchases: false,
    operatorContact: 'plans@example.com',
    termsUrl: null,
    privacyUrl: null,
    mailOn: false,
    prices: { single: null, tree: null },
    sampleClipUrl: null,
    publicUrl: 'https://videos.example.com',
  });
});

it('lets the phone apps claim its links', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.voicemail'],
      components: [{ '/': '/c/*' }, { '/': '/t/*' }],
    },
  ]);
  const android = await get('/.well-known/assetlinks.json');
  expect(android.body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.voicemail',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

it('believes forwarding headers only from a trusted proxy', async () => {
  const forwarded = {
    'x-forwarded-proto': 'https',
    'x-forwarded-host': 'videos.example.com',
  };
  const originSeenWith = async (TRUSTED_PROXIES: string) => {
    const env = { GOOGLE_CLIENT_IDS: 'web.example', TRUSTED_PROXIES };
    const { url } = await forThisTest(startTestServer({ env }));
    return (await new ApiClient(url).ok('GET', '/server', undefined, forwarded))
      .publicUrl;
  };
  expect(await originSeenWith('127.0.0.1')).toBe('https://videos.example.com');
  expect(await originSeenWith('10.0.0.0/8')).toMatch('http://127.0.0.1:');
});
