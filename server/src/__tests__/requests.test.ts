import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiClient } from '../../../testing/apiClient';
import { signIn, type Account } from '../../../testing/scenarios';
import { startTestServer, type TestServer } from '../../testing';
import { forThisTest } from '../../testing/temporary';

const JSON_TYPE = { 'content-type': 'application/json' };

describe('a request', () => {
  let server: TestServer;
  let user: Account;
  beforeAll(async () => {
    server = await startTestServer({ env: { STALL_TIMEOUT_SECONDS: '2' } });
    user = await signIn(server.url);
  });
  afterAll(() => server.stop());

  async function beginUpload(sizeBytes: number) {
    const id = randomUUID();
    await user.ok('POST', '/videos', { id, sizeBytes });
    const upload = request(`${server.url}/videos/${id}/content`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'video/mp4',
        'content-length': sizeBytes,
      },
    });
    const received = async () =>
      (await user.ok('GET', `/videos/${id}`)).received;
    return { upload, received };
  }

  it('needs a token on every route that does not say otherwise', async () => {
    const stranger = new ApiClient(server.url, 'not-a-token');
    const { paths } = await stranger.ok('GET', '/openapi.json');
    const open: string[] = [];
    for (const [path, methods] of Object.entries<any>(paths)) {
      for (const [method, { security }] of Object.entries<any>(methods)) {
        if (security?.length === 0) {
          open.push(path);
          continue;
        }
        const url = path.replace(/{\w+}/g, randomUUID());
        const reply = await stranger.call(method.toUpperCase(), url);
        expect([path, reply.status]).toEqual([path, 401]);
      }
    }
    expect(open.join()).not.toMatch(/\/(me|threads|greetings)\b/);
    expect(paths).toHaveProperty('/threads');
  });

  it('may have 64 KB of JSON and no more', async () => {
    const padded = (bytes: number) => Buffer.from('{}'.padEnd(bytes));
    const put = (bytes: number) =>
      user.call('PUT', '/me', padded(bytes), JSON_TYPE);
    expect((await put(65_536)).status).toBe(200);
    expect(await put(65_537)).toMatchObject({
      status: 413,
      body: { code: 'invalid', message: 'The body is over the 64 KB limit.' },
    });
  });

  it.each([
    ['{"role": 7}', 'application/json', 400, /^role: /],
    ['{"role": ', 'application/json', 400, /JSON/],
    ['', 'application/json', 400, /^body: /],
    ['role=caller', 'application/x-www-form-urlencoded', 415, /Content-Type/],
  ])('explains the body %s', async (body, type, status, message) => {
    expect(
      await user.call('PUT', '/me', Buffer.from(body), { 'content-type': type })
    ).toMatchObject({
      status,
      body: { code: 'invalid', message: expect.stringMatching(message) },
    });
  });

  // axios, curl and Python all label an empty POST as a form.
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'with no body may be labelled %s',
    async type => {
      const id = randomUUID();
      await user.ok('POST', '/videos', { id, sizeBytes: 10 });
      const call = (method: string, path: string) =>
        user.call(method, path, undefined, { 'content-type': type });
      expect((await call('POST', `/videos/${id}/complete`)).body.code).toBe(
        'upload_incomplete'
      );
      expect((await call('DELETE', `/videos/${id}`)).status).toBe(204);
    }
  );

  it.each([
    ['/no-such-path', 404, 'not_found'],
    ['/companies/%E0%A4%A', 400, 'invalid'],
  ])('for %s gets a refusal of the usual shape', async (path, status, code) => {
    expect(await user.call('GET', path)).toMatchObject({
      status,
      body: { code, message: expect.any(String) },
    });
  });

  it('is dropped when it stalls, and what arrived is kept', async () => {
    const { upload, received } = await beginUpload(1000);
    upload.write(Buffer.alloc(400));
    await expect(once(upload, 'response')).rejects.toThrow('socket hang up');
    await expect.poll(received).toEqual([[0, 400]]);
  });

  it('may take longer than the stall limit while bytes keep coming', async () => {
    const { upload, received } = await beginUpload(30);
    const replied = once(upload, 'response');
    for (let byte = 0; byte < 30; byte++) {
      upload.write('x');
      await sleep(100);
    }
    upload.end();
    const [response] = (await replied) as [IncomingMessage];
    expect(response.resume().statusCode).toBe(200);
    expect(await received()).toEqual([[0, 30]]);
  });
});

it('limits each account, and each address before sign-in', async () => {
  const { url } = await forThisTest(
    startTestServer({ env: { REQUESTS_PER_MINUTE: '5' } })
  );
  const [busy, quiet] = [await signIn(url), await signIn(url)];
  const statuses = async (client: ApiClient, count: number) => {
    const replies = [];
    while (count-- > 0) replies.push((await client.call('GET', '/me')).status);
    return replies;
  };

  expect(await statuses(busy, 5)).toEqual([200, 200, 200, 200, 429]);
  const refused = await busy.call('GET', '/me');
  expect(refused.body.code).toBe('rate_limited');
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);

  const guesser = new ApiClient(url, 'wrong-token');
  expect(await statuses(guesser, 4)).toEqual([401, 401, 401, 429]);
  expect(await statuses(quiet, 1)).toEqual([200]);
});
