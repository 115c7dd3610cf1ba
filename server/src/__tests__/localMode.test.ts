import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { ApiClient } from '../../../testing/apiClient';
import { startTestServer, type TestServer } from '../../testing';
import { PAIRING_GUESSES } from '../platform/http/localMode';

let server: TestServer;

const trySignIn = (headers = {}, pairingCode?: string) =>
  new ApiClient(server.url).call(
    'POST',
    '/auth/google',
    { idToken: 'local:customer', pairingCode },
    headers
  );

async function openSocket(headers: Record<string, string>) {
  const socket = new WebSocket(`${server.url}/live`, { headers });
  await once(socket, 'open');
  socket.close();
}

describe('--local', () => {
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());

  it.each([
    [{ forwarded: 'for=203.0.113.9' }, 'proxy'],
    [{ 'x-forwarded-for': '127.0.0.1' }, 'proxy'],
    [{ 'x-forwarded-host': 'localhost' }, 'proxy'],
    [{ 'x-real-ip': '203.0.113.9' }, 'proxy'],
    [{ via: '1.1 tunnel' }, 'proxy'],
    [{ host: 'videos.example.com' }, 'Host'],
    [{ host: 'localhost.example.com' }, 'Host'],
    [{ host: '127.0.0.1.example.com' }, 'Host'],
    [{ host: '192.168.1.20:8080' }, 'Host'],
    [{ origin: 'https://example.com' }, 'Origin'],
    [{ origin: 'null' }, 'Origin'],
  ])('refuses %o and says why', async (headers, reason) => {
    expect(await trySignIn(headers)).toMatchObject({
      status: 403,
      body: { code: 'forbidden', message: expect.stringContaining(reason) },
    });
  });

  it.each([
    { host: 'localhost:8080', origin: 'http://localhost:8080' },
    { host: 'LOCALHOST' },
    { host: '[::1]:8080', origin: 'http://127.0.0.1:8081' },
  ])('answers %o', async headers => {
    expect((await trySignIn(headers)).body.user.displayName).toBe(
      'Test Customer'
    );
  });

  it.each(['/health', '/server', '/no-such-path'])(
    'guards %s too',
    async path => {
      const reply = await new ApiClient(server.url).call(
        'GET',
        path,
        undefined,
        {
          host: 'example.com',
        }
      );
      expect(reply.status).toBe(403);
    }
  );

  it("refuses another site's WebSocket", async () => {
    await openSocket({ origin: server.url });
    await expect(openSocket({ origin: 'https://example.com' })).rejects.toThrow(
      '403'
    );
  });
});

describe('--lan', () => {
  const PHONE = { host: '192.168.1.20:8080' };
  let code: string;
  beforeAll(async () => {
    server = await startTestServer({ lan: true });
    code = server.platform.config.pairingCode!;
  });
  afterAll(() => server.stop());

  it('asks for the pairing code, and takes it as people type it', async () => {
    const info = await new ApiClient(server.url).ok('GET', '/server');
    expect(info.pairingRequired).toBe(true);
    expect(Object.values(info)).not.toContain(code);

    expect((await trySignIn(PHONE)).body.message).toContain('pairing code');
    const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `;
    expect((await trySignIn(PHONE, typed)).status).toBe(200);
  });

  it("takes Android's WebSocket, whose Origin is the server's own address", async () => {
    await openSocket({ ...PHONE, origin: `http://${PHONE.host}` });
    await expect(
      openSocket({ ...PHONE, origin: 'http://192.168.1.99' })
    ).rejects.toThrow('403');
  });

  it.each([{ host: 'videos.example.com' }, { 'x-forwarded-for': '10.0.0.2' }])(
    'still refuses %o',
    async headers => {
      expect((await trySignIn(headers, code)).status).toBe(403);
    }
  );

  it('stops pairing after too many wrong guesses', async () => {
    for (let guess = 0; guess < PAIRING_GUESSES; guess++) {
      expect((await trySignIn(PHONE, code)).status).toBe(200);
      expect((await trySignIn(PHONE, `${guess}`)).status).toBe(403);
    }
    expect((await trySignIn(PHONE, code)).body.message).toContain('Restart');
  });
});
