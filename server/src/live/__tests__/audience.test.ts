import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { Audience, RECONNECT_CODE } from '../audience';

const NOW = new Date('2027-01-01T00:00:00Z');
const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
await once(server, 'listening');
afterAll(() => {
  for (const socket of server.clients) socket.terminate();
  server.close();
});

async function join(audience: Audience, expiresAt = new Date('2028-01-01')) {
  const { port } = server.address() as AddressInfo;
  const client = new WebSocket(`ws://127.0.0.1:${port}`);
  const [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(client, 'open'),
  ]);
  audience.admit(socket, { userId: 'user', tokenHash: 'hash', expiresAt });
  return { client, socket: socket as WebSocket };
}

test('a heartbeat reaches a good sign-in, and sends an expired one to say hello again', async () => {
  const audience = new Audience();
  const good = await join(audience);
  const expired = await join(audience, NOW);
  audience.beat(NOW);
  const [[heard], [code]] = await Promise.all([
    once(good.client, 'message'),
    once(expired.client, 'close'),
  ]);
  expect(JSON.parse(String(heard))).toEqual({ type: 'heartbeat' });
  expect(code).toBe(RECONNECT_CODE);
});

test('a socket that answers no ping is dropped, and one that answers stays', async () => {
  const audience = new Audience();
  const [alive, dead] = [await join(audience), await join(audience)];
  dead.client.pause();
  audience.beat(NOW);
  await once(alive.socket, 'pong');
  audience.beat(NOW);
  await once(dead.socket, 'close');
  expect(alive.socket.readyState).toBe(WebSocket.OPEN);
  dead.client.terminate();
});

test('after events may have been missed, every client is asked to reconnect', async () => {
  const audience = new Audience();
  const joined = [await join(audience), await join(audience)];
  audience.askAllToReconnect();
  const closings = await Promise.all(
    joined.map(({ client }) => once(client, 'close'))
  );
  expect(closings.map(([code]) => code)).toEqual([
    RECONNECT_CODE,
    RECONNECT_CODE,
  ]);
});

test('a client that stops reading is dropped before its events fill memory', async () => {
  const audience = new Audience();
  const { client, socket } = await join(audience);
  client.pause();
  const event = { type: 'thread', threadId: 'x'.repeat(100_000) } as const;
  for (let sent = 0; sent < 1000 && socket.readyState === socket.OPEN; sent++) {
    audience.relay({ userId: 'user', event });
  }
  expect(socket.readyState).not.toBe(socket.OPEN);
  client.terminate();
});
