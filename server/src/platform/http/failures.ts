import { LIMITS, Refusal, REFUSALS } from '@voicemail/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DiskFull, errorCode, isOutage } from '../errors';
import type { Api } from './api';
import { plainPage } from './plainPage';

// PostgreSQL's codes for a NUL, in text and in JSON.
const UNSTORABLE_TEXT = ['22021', '22P05'];

// To a browser, a garbled path and one of the API's are no pages either.
const LEADS_NOWHERE = [400, 401, 404];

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

/** Someone who followed a link, rather than a program that called the API. */
function wantsPage({ method, headers }: FastifyRequest): boolean {
  return (
    method === 'GET' &&
    headers.authorization === undefined &&
    Boolean(headers.accept?.startsWith('text/html'))
  );
}

function failurePage(status: number, message: string): string {
  const link = { label: 'Go to Video Voicemail', href: '/' };
  return LEADS_NOWHERE.includes(status)
    ? plainPage({
        title: 'Page not found',
        text: 'The link may have been cut short, or may have expired. Check it with whoever sent it.',
        link,
      })
    : plainPage({ title: "That didn't load", text: message, link });
}

/** Every failure leaves as `{code, message}`, or for a browser as a page. */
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
    if (wantsPage(request)) {
      const page = failurePage(status, message);
      return void reply
        .code(status)
        .type('text/html; charset=utf-8')
        .send(page);
    }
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
  if (error instanceof DiskFull || errorCode(error) === 'ENOSPC') {
    return send(
      new Refusal(
        'unavailable',
        'The server is nearly out of disk space. Try again later.'
      )
    );
  }
  send(new Refusal('unavailable'), isOutage(error) ? 503 : 500);
}

export function answerFailures(api: Api): void {
  api.setErrorHandler(answerFailure);
  api.setNotFoundHandler(async () => {
    throw new Refusal('not_found');
  });
}
