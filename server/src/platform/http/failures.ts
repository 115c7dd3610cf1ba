import { LIMITS, Refusal, REFUSALS } from '@voicemail/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, isOutage } from '../errors';
import type { Api } from './api';

// PostgreSQL's codes for a NUL, in text and in JSON.
const UNSTORABLE_TEXT = ['22021', '22P05'];

function nameBadField(error: FastifyError): string {
  const [issue] = error.validation ?? [];
  const field = issue?.instancePath.slice(1).replaceAll('/', '.');
  return `${field || error.validationContext}: ${issue?.message}`;
}

function explainBadRequest(error: FastifyError, bodyLimit: number): string {
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return bodyLimit === LIMITS.jsonBodyBytes
        ? `The body is over the ${bodyLimit / 1024} KB limit.`
        : `The body is over the ${bodyLimit / 1e6} MB limit.`;
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return 'This call does not take that Content-Type.';
    default:
      return error.validation ? nameBadField(error) : error.message;
  }
}

/** Every failure leaves as `{code, message}`. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const send = (
    { code, message, retryAfterSeconds }: Refusal,
    status: number = REFUSALS[code].status
  ): void => {
    if (retryAfterSeconds) void reply.header('retry-after', retryAfterSeconds);
    // A route's own response shapes and content type don't apply to a refusal.
    void reply
      .code(status)
      .type('application/json')
      .send(JSON.stringify({ code, message }));
  };
  const { statusCode = 500 } = error;
  const { bodyLimit, url: route } = request.routeOptions;

  if (error instanceof Refusal) return send(error);
  if (UNSTORABLE_TEXT.includes(errorCode(error) ?? '')) {
    return send(new Refusal('invalid', 'Text cannot hold a NUL character.'));
  }
  if (statusCode < 500) {
    const message = explainBadRequest(error, bodyLimit);
    return send(new Refusal('invalid', message), statusCode);
  }
  request.log.error({ err: error, route }, 'A request failed');
  send(new Refusal('unavailable'), isOutage(error) ? 503 : 500);
}

export function answerFailures(api: Api): void {
  api.setErrorHandler(answerFailure);
  api.setNotFoundHandler(async () => {
    throw new Refusal('not_found');
  });
}
