import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../../testing/apiClient';
import { declareVideo, type Account } from '../../../testing/scenarios';
import { makeTempFolder } from '../../testing/checkout';
import { outcome, startProduct, threadBody } from '../../testing/product';

const registered = new Set<string>();
subscribe('fastify.initialization', message => {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat()) {
      if (verb !== 'HEAD') registered.add(`${verb} ${url}`);
    }
  });
});

const webDir = makeTempFolder();
await writeFile(join(webDir, 'index.html'), '<!doctype html>');
afterAll(() => rm(webDir, { recursive: true }));

const product = await startProduct({ webDir });
const company = { name: 'Private Plumbing', contactPhone: '512 555 0188' };
const business = await product.openBusiness({ company });
const { holder } = business;
const caller = await product.signIn(undefined, { phone: '212 555 0177' });
const thread = await product.startThread(caller, business, 'Private note');
const upload = await declareVideo(caller);
const [{ video }] = (await caller.ok('GET', `/threads/${thread.id}/messages`))
  .items;

const SECRETS = [
  '+15125550188',
  '+12125550177',
  'Private note',
  thread.id,
  video.id,
];
const threadPath = `/threads/${thread.id}`;
const companyPath = `/companies/${business.company.slug}`;
const forgedUnsubscribe = `/unsubscribe/${caller.user.id}/${'A'.repeat(43)}`;
const greetingPath = `/greetings/${business.greetings[0].id}`;
const uploadPath = `/videos/${upload.id}`;

interface Row {
  path?: string;
  body?: unknown;
  /** Left out, `unauthorized`. */
  signedOut?: string | number;
  /** Someone with a company of their own, and no part in the above. */
  stranger: string | number;
  /** The other party, reaching for what is not theirs. */
  wrongParty?: [Account, string];
}

const open = (result: string | number, rest?: Partial<Row>): Row => ({
  signedOut: result,
  stranger: result,
  ...rest,
});
const callersOwn = (path: string, body?: unknown): Row => ({
  path,
  body,
  stranger: 'not_found',
  wrongParty: [holder, 'not_found'],
});
const holdersOwn = (path: string, body?: unknown): Row => ({
  ...callersOwn(path, body),
  wrongParty: [caller, 'not_found'],
});

const ROUTES: Record<string, Row> = {
  'GET /': open(200),
  'GET /*': open(200, { path: '/index.html' }),
  'GET /app/*': open(200),
  'GET /c/*': open(200, { path: `/c/${business.company.slug}` }),
  'GET /C/*': open(200, { path: `/C/${business.company.slug}` }),
  'GET /T/*': open(200, { path: `/T/${thread.id}` }),
  'GET /t/*': open(200, { path: `/t/${thread.id}` }),
  'GET /health': open(200),
  'GET /server': open(200),
  'GET /openapi.json': open(200),
  'GET /.well-known/apple-app-site-association': open('not_found'),
  'GET /.well-known/assetlinks.json': open('not_found'),
  'GET /live': open(404),
  'POST /auth/google': open(200, { body: { idToken: 'local:neighbor' } }),
  'GET /companies/:slug/qr.png': open(200, {
    path: business.company.qrCodeUrl,
  }),
  'GET /logos/:id/logo.webp': open('not_found', {
    path: `/logos/${randomUUID()}/logo.webp`,
  }),
  'GET /media/:use/:id/:fileId/:signInId/:expires/:signature.:extension': open(
    'not_found',
    {
      path: business.greetings[0].video.playbackUrl.replace(
        business.greetings[0].video.id,
        video.id
      ),
    }
  ),
  'GET /companies/:slug/sign': open(200, { path: `${companyPath}/sign` }),
  'GET /companies/:slug/preview': open(200, { path: `${companyPath}/preview` }),
  'GET /companies/:slug/card.png': open(200, {
    path: `${companyPath}/card.png`,
  }),
  'GET /unsubscribe/:userId/:signature': open(404, { path: forgedUnsubscribe }),
  'POST /unsubscribe/:userId/:signature': open(404, {
    path: forgedUnsubscribe,
  }),

  'GET /me': { stranger: 200 },
  'PUT /me': {
    body: { id: caller.user.id, displayName: 'Changed' },
    stranger: 200,
  },
  'DELETE /me': { stranger: 204 },
  'DELETE /auth/session': { stranger: 204 },
  'POST /devices': { body: { token: 'push', platform: 'web' }, stranger: 204 },
  'GET /me/inbox': { stranger: 200 },
  'GET /me/unread': { stranger: 200 },
  'POST /me/inbox/erased': { body: { threadIds: [] }, stranger: 200 },

  'GET /me/company': holdersCompany(200),
  'PUT /me/company': {
    body: {
      id: business.company.id,
      ownerUserId: holder.user.id,
      city: 'Changed',
    },
    stranger: 200,
    wrongParty: [caller, 'invalid'],
  },
  'PUT /me/company/logo': holdersCompany('invalid', Buffer.from('no picture')),
  'DELETE /me/company/logo': holdersCompany(200),
  'GET /me/company/subscription': holdersCompany(200),
  'POST /me/company/subscription': holdersCompany(200, { plan: 'single' }),
  'PATCH /me/company/subscription': holdersCompany(200, { renews: false }),
  'GET /companies': { stranger: 200 },
  'GET /companies/:slug': { path: companyPath, stranger: 200 },
  'POST /companies/:slug/report': {
    path: `${companyPath}/report`,
    body: { reason: 'Spam' },
    stranger: 204,
  },

  'POST /videos': {
    body: { id: upload.id, sizeBytes: 1 },
    stranger: 'invalid',
    wrongParty: [holder, 'invalid'],
  },
  'GET /videos/:id': callersOwn(`/videos/${video.id}`),
  'DELETE /videos/:id': callersOwn(uploadPath),
  'PUT /videos/:id/content': callersOwn(
    `${uploadPath}/content`,
    Buffer.from('x')
  ),
  'POST /videos/:id/resume': callersOwn(`${uploadPath}/resume`),
  'POST /videos/:id/complete': callersOwn(`${uploadPath}/complete`),

  'GET /greetings': { stranger: 200 },
  'POST /greetings': callersOwn('/greetings', {
    id: randomUUID(),
    videoId: upload.id,
    categoryName: 'Borrowed',
  }),
  'PATCH /greetings/:id': holdersOwn(greetingPath, { categoryName: 'Changed' }),
  'DELETE /greetings/:id': holdersOwn(greetingPath),

  'GET /threads': {
    path: `/threads?companyId=${business.company.id}&q=private`,
    stranger: 200,
  },
  'POST /threads': callersOwn('/threads', threadBody(business, upload.id)),
  'GET /threads/:id': { path: threadPath, stranger: 'not_found' },
  'PATCH /threads/:id': {
    path: threadPath,
    body: { status: 'closed', read: false, blocked: true },
    stranger: 'not_found',
    wrongParty: [caller, 'forbidden'],
  },
  'POST /threads/:id/report': {
    path: `${threadPath}/report`,
    body: { reason: 'Spam' },
    stranger: 'not_found',
  },
  'GET /threads/:id/messages': {
    path: `${threadPath}/messages`,
    stranger: 'not_found',
  },
  'POST /threads/:id/messages': {
    path: `${threadPath}/messages`,
    body: { id: randomUUID(), text: 'Hello' },
    stranger: 'not_found',
  },
};

function holdersCompany(stranger: string | number, body?: unknown): Row {
  return { body, stranger, wrongParty: [caller, 'not_found'] };
}

const readEverything = () =>
  Promise.all([
    ...['/me', threadPath, uploadPath].map(path => caller.ok('GET', path)),
    ...[
      '/me',
      '/me/company',
      '/me/company/subscription',
      '/greetings',
      '/threads',
    ].map(path => holder.ok('GET', path)),
  ]);
const untouched = await readEverything();

test('every registered route is in the table', () => {
  expect(Object.keys(ROUTES).sort()).toEqual([...registered].sort());
});

describe.each(Object.entries(ROUTES))('%s', (route, row) => {
  const [method, pattern] = route.split(' ');
  const call = (who: ApiClient) =>
    who.call(method, row.path ?? pattern, row.body);

  test('holds when signed out, against a stranger and against the wrong party', async () => {
    const { holder: stranger } = await product.openBusiness({ categories: [] });
    for (const [who, expected] of [
      [new ApiClient(product.url), row.signedOut ?? 'unauthorized'],
      [
        new ApiClient(product.url, 'not-a-token'),
        row.signedOut ?? 'unauthorized',
      ],
      [stranger, row.stranger],
    ] as const) {
      const reply = await call(who);
      expect(reply.body?.code ?? reply.status).toBe(expected);
      expect(SECRETS.filter(secret => reply.bytes.includes(secret))).toEqual(
        []
      );
    }
    if (row.wrongParty) {
      expect(await outcome(call(row.wrongParty[0]))).toBe(row.wrongParty[1]);
    }
  });
});

test("none of it changed the caller's or the holder's data", async () => {
  expect(await readEverything()).toEqual(untouched);
});
