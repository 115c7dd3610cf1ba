import helmet from '@fastify/helmet';
import type { IncomingMessage } from 'node:http';
import type { Config } from '../config';
import type { Api } from './api';

const SELF = "'self'";

/** Safari before 15.4 doesn't count a page's own WebSocket as 'self'. */
function ownSocket({ headers: { host = '' } }: IncomingMessage): string {
  return /^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : '';
}

export async function addSecurityHeaders(
  api: Api,
  config: Config
): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      // The defaults would upgrade to https, which a LAN address doesn't have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:', ownSocket],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: config.publicUrl?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
    // It costs a link's first paint a new browser process, and we open no popups.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });
  api.addHook('onRequest', async (_request, reply) => {
    // Routes that may be cached say so themselves.
    reply.header('cache-control', 'no-store');
  });
}
