import { LIVE_HEARTBEAT_MS, LIVE_UNAUTHORIZED_CODE } from '@voicemail/contract';
import { liveHelloShape } from '@voicemail/contract/shapes';
import type { WebSocket } from 'ws';
import type { Api, Platform } from '../platform';
import {
  Audience,
  RECONNECT_CODE,
  TOO_MANY_CODE,
  tell,
  type Listener,
} from './audience';
import { LIVE_TOPIC, type LiveNotice } from './events';

const HELLO_WAIT_MS = 10_000;
export const MOST_SILENT_PER_ADDRESS = 100;

export function registerLive(
  api: Api,
  { bus, clock, log }: Platform,
  identify: (token: string) => Promise<Listener | null>
): void {
  const audience = new Audience();
  /** How many sockets from each address have yet to say hello. */
  const silent = new Map<string, number>();
  const heartbeat = setInterval(
    () => audience.beat(clock.now()),
    LIVE_HEARTBEAT_MS
  ).unref();
  bus.subscribe<LiveNotice[]>(LIVE_TOPIC, notices =>
    notices.forEach(notice => audience.relay(notice))
  );
  bus.onReconnect(() => audience.askAllToReconnect());
  api.addHook('onClose', async () => clearInterval(heartbeat));

  async function greet(socket: WebSocket, hello: string): Promise<void> {
    const token = readToken(hello);
    const listener = token && (await identify(token));
    if (listener) audience.admit(socket, listener);
    // Asked twice, since a sign-out just before `admit` found no socket to close.
    if (listener && (await identify(token))) tell(socket, { type: 'ready' });
    else socket.close(LIVE_UNAUTHORIZED_CODE);
  }

  async function countUntilHello(ip: string, socket: WebSocket): Promise<void> {
    silent.set(ip, (silent.get(ip) ?? 0) + 1);
    await new Promise(done => socket.once('message', done).once('close', done));
    const left = (silent.get(ip) ?? 0) - 1;
    if (left > 0) silent.set(ip, left);
    else silent.delete(ip);
  }

  api.get(
    '/live',
    {
      websocket: true,
      config: { access: 'public' },
      schema: { summary: 'A WebSocket of events. Send {token} first' },
    },
    (socket, { ip }) => {
      if ((silent.get(ip) ?? 0) >= MOST_SILENT_PER_ADDRESS) {
        return socket.close(TOO_MANY_CODE, 'Too many connections are opening.');
      }
      void countUntilHello(ip, socket);
      const patience = setTimeout(
        () => socket.close(RECONNECT_CODE),
        HELLO_WAIT_MS
      );
      socket.once('close', () => clearTimeout(patience));
      socket.once('message', hello => {
        clearTimeout(patience);
        greet(socket, String(hello)).catch(err => {
          log.error({ err }, 'A live connection could not be signed in');
          socket.close(RECONNECT_CODE);
        });
      });
    }
  );
}

function readToken(hello: string): string | null {
  try {
    return liveHelloShape.parse(JSON.parse(hello)).token;
  } catch {
    return null;
  }
}
