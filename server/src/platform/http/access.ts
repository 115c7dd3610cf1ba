import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@voicemail/contract';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { Api } from './api';

/** Whom a reply is for. Work that no request asked for has no sign-in, and gets no media URLs. */
export interface Viewer {
  userId: string;
  signInId?: string;
}

type Authenticate = (token: string) => Promise<Viewer | null>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Left out, the route needs a bearer token. `optional` reads one if it is
     * there. `signIn` is public, but asks for the pairing code under `--lan`.
     */
    access?: 'public' | 'optional' | 'signIn';
  }
  interface FastifyInstance {
    authenticateWith(authenticate: Authenticate): void;
  }
  interface FastifyRequest {
    readonly bearerToken: string | null;
    signedIn: Viewer | null;
    /** Reading either refuses the request as `unauthorized` if nobody is signed in. */
    readonly viewer: Viewer;
    readonly userId: string;
  }
}

function requireViewer({ signedIn }: FastifyRequest): Viewer {
  if (!signedIn) throw new Refusal('unauthorized');
  return signedIn;
}

/** Signs a request in and counts it, before any of its body is read. */
export async function controlAccess(api: Api, config: Config): Promise<void> {
  let authenticate: Authenticate = async () => null;
  api.decorate('authenticateWith', (given: Authenticate) => {
    authenticate = given;
  });
  api.decorateRequest('signedIn', null);
  api.decorateRequest('viewer', {
    getter() {
      return requireViewer(this);
    },
  });
  api.decorateRequest('userId', {
    getter() {
      return requireViewer(this).userId;
    },
  });
  api.decorateRequest('bearerToken', {
    getter() {
      const header = this.headers.authorization ?? '';
      return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? null;
    },
  });

  await api.register(rateLimit, { global: false });
  const countRequest = api.createRateLimit({
    max: config.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.signedIn?.userId ?? request.ip,
  });

  api.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    const needsUser = access === undefined && !request.is404;
    const token = request.bearerToken;
    if (token && (needsUser || access === 'optional')) {
      request.signedIn = await authenticate(token);
    }
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      throw new Refusal('rate_limited', undefined, count.ttlInSeconds);
    }
    if (needsUser) requireViewer(request);
  });
}
