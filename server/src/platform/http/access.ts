import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@voicemail/contract';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import type { Api } from './api';

/** Resolves with the id of the token's user, or null. */
type Authenticate = (token: string) => Promise<string | null>;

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
    signedInUserId: string | null;
    /** Reading it refuses the request as `unauthorized` if nobody is signed in. */
    readonly userId: string;
  }
}

function requireUserId(request: FastifyRequest): string {
  if (request.signedInUserId === null) throw new Refusal('unauthorized');
  return request.signedInUserId;
}

/** Signs a request in and counts it, before any of its body is read. */
export async function controlAccess(api: Api, config: Config): Promise<void> {
  let authenticate: Authenticate = async () => null;
  api.decorate('authenticateWith', (given: Authenticate) => {
    authenticate = given;
  });
  api.decorateRequest('signedInUserId', null);
  api.decorateRequest('userId', {
    getter() {
      return requireUserId(this);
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
    keyGenerator: request => request.signedInUserId ?? request.ip,
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    const needsUser = access === undefined && !request.is404;
    const token = request.bearerToken;
    if (token && (needsUser || access === 'optional')) {
      request.signedInUserId = await authenticate(token);
    }
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded) {
      reply.header('retry-after', count.ttlInSeconds);
      throw new Refusal('rate_limited');
    }
    if (needsUser) requireUserId(request);
  });
}
