import type { Socket } from 'node:net';
import type { Api } from './api';

// A player asks again from where it was, so a read needs less time than an upload.
const READ_DRAIN_MS = 1000;
const WRITE_DRAIN_MS = 15_000;

/** A request has no time limit, since an upload may take hours. Silence has one. */
export function dropStalledTransfers(api: Api): void {
  api.addHook('onRequest', async (request, reply) => {
    // Once the body is in and no reply has begun, the silence is the server's own.
    reply.raw.on('timeout', () => {
      if (!request.raw.complete || reply.raw.headersSent) {
        request.raw.socket.destroy();
      }
    });
  });
}

/** Node alone would wait for ever on a paused player, or a browser's spare connection. */
export function drainOnClose(api: Api): void {
  const allowances = new Map<Socket, number>();
  const allow = (socket: Socket, ms: number): void => {
    if (!socket.destroyed) allowances.set(socket, ms);
  };

  api.server.on('connection', socket => {
    allow(socket, 0);
    socket.once('close', () => allowances.delete(socket));
  });
  api.addHook('onRequest', async ({ method, raw: { socket } }, reply) => {
    allow(socket, method === 'GET' ? READ_DRAIN_MS : WRITE_DRAIN_MS);
    reply.raw.once('finish', () => allow(socket, 0));
  });

  api.addHook('preClose', async () => {
    const startedAt = performance.now();
    const timer = setInterval(() => {
      for (const [socket, ms] of allowances) {
        if (performance.now() - startedAt > ms) socket.destroy();
      }
    }, 25).unref();
    api.server.once('close', () => clearInterval(timer));
  });
}
