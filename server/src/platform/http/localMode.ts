import { Refusal } from '@voicemail/contract';
import type { FastifyRequest } from 'fastify';
import { isLanHost, isLoopbackHost } from '../addresses';
import type { Config } from '../config';
import { isSameSecret } from '../signer';
import type { Api } from './api';

const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded-.*|x-real-ip|(x|true)-client-ip|cf-connecting-ip)$/;

export const PAIRING_GUESSES = 10;

function parseUrl(text: string): URL | null {
  return URL.canParse(text) ? new URL(text) : null;
}

function whyForeign(request: FastifyRequest, onLan: boolean): string | null {
  const { headers, socket } = request;
  const isNearby = onLan ? isLanHost : isLoopbackHost;

  const forwarded = Object.keys(headers).find(name =>
    FORWARDING_HEADER.test(name)
  );
  if (forwarded) return `came through a proxy (it has a ${forwarded} header)`;
  if (!isNearby(socket.remoteAddress ?? '')) return 'came from elsewhere';

  const host = parseUrl(`http://${headers.host ?? ''}`);
  if (!host || !isNearby(host.hostname)) return 'names another Host';

  // Android gives a WebSocket the server's own address as its Origin.
  if (headers.origin === undefined) return null;
  const origin = parseUrl(headers.origin);
  return origin &&
    (isLoopbackHost(origin.hostname) || origin.host === host.host)
    ? null
    : 'has the Origin of another site';
}

function requirePairing(api: Api, pairingCode: string): void {
  let wrongGuesses = 0;
  api.addHook('preHandler', async request => {
    if (request.routeOptions.config.access !== 'signIn') return;
    if (wrongGuesses >= PAIRING_GUESSES) {
      throw new Refusal(
        'forbidden',
        'Too many wrong pairing codes. Restart the server to get a new one.'
      );
    }
    const { pairingCode: typed = '' } = request.body as {
      pairingCode?: string;
    };
    const guess = typed.replace(/\D/g, '');
    if (isSameSecret(guess, pairingCode)) return;
    if (guess !== '') wrongGuesses += 1;
    throw new Refusal(
      'forbidden',
      "Enter the pairing code shown in the server's terminal."
    );
  });
}

/** Anyone who reaches a local server can be any user, so only those nearby may. */
export function guardLocalMode(api: Api, { pairingCode }: Config): void {
  const onLan = pairingCode !== null;
  api.addHook('onRequest', async request => {
    const reason = whyForeign(request, onLan);
    if (reason === null) return;
    throw new Refusal(
      'forbidden',
      `In local mode this server answers only ${onLan ? 'its own network' : 'its own machine'}, and this request ${reason}.`
    );
  });
  if (onLan) requirePairing(api, pairingCode);
}
