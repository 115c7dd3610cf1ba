import type { Api } from './api';

const REQUEST_DRAIN_MS = 15_000;

/** A request has no time limit, since an upload may take hours. Silence has one. */
export function manageConnections(api: Api): void {
  let isClosing = false;

  api.addHook('onRequest', async (request, reply) => {
    // Once the body is in and no reply has begun, the silence is the server's own.
    reply.raw.on('timeout', () => {
      if (!request.raw.complete || reply.raw.headersSent) {
        request.raw.socket.destroy();
      }
    });
  });

  api.addHook('onResponse', async () => {
    if (isClosing) api.server.closeIdleConnections();
  });

  api.addHook('preClose', async () => {
    isClosing = true;
    const deadline = setTimeout(() => {
      api.server.closeAllConnections();
      for (const client of api.websocketServer.clients) client.terminate();
    }, REQUEST_DRAIN_MS);
    api.server.once('close', () => clearTimeout(deadline));
    deadline.unref();
  });
}
