import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { LIMITS } from '@voicemail/contract';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Platform } from '../open';
import { controlAccess } from './access';
import { drainOnClose, dropStalledTransfers } from './connections';
import { answerFailure, answerFailures } from './failures';
import { guardLocalMode } from './localMode';
import { addSecurityHeaders } from './securityHeaders';
import { addServerRoutes } from './serverRoutes';
import { serveWebApp } from './webApp';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** The origin of links that people share. */
    readonly publicOrigin: string;
  }
}

/** Many clients label a request with no body too: as JSON, or as a form. */
function acceptEmptyBodies(api: Api): void {
  api.addHook('onRequest', async ({ headers }) => {
    const { 'content-length': length = '0' } = headers;
    if (length === '0' && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done)
  );
}

async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Business Video Voicemail', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform: input => {
      const { url, schema } = jsonSchemaTransform(input);
      const needsNoToken = input.route.config?.access !== undefined;
      return {
        url,
        schema: needsNoToken ? { ...schema, security: [] } : schema,
      };
    },
  });
}

/** Everything about HTTP that no feature owns. */
export async function createApi(platform: Platform): Promise<Api> {
  const { config } = platform;
  const api: Api = Fastify({
    loggerInstance: platform.log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, which may be signed.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    connectionTimeout: config.stallTimeoutSeconds * 1000,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: answerFailure,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.decorateRequest('publicOrigin', {
    getter() {
      return config.publicUrl ?? `${this.protocol}://${this.host}`;
    },
  });
  api.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const { statusCode: status, elapsedTime } = reply;
    request.log.debug(
      { method, route: routeOptions.url, status, ms: Math.round(elapsedTime) },
      'Request'
    );
  });
  acceptEmptyBodies(api);
  answerFailures(api);
  await api.register(websocket, { options: { maxPayload: 4096 } });
  dropStalledTransfers(api);
  drainOnClose(api);
  await addSecurityHeaders(api, config);
  if (config.localMode) guardLocalMode(api, config);
  await controlAccess(api, config);
  await describeRoutes(api);
  await serveWebApp(api, config);
  addServerRoutes(api, platform);
  return api;
}
