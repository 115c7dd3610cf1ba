import { once } from 'node:events';
import type { LiveEvent } from '@voicemail/contract';
import { WebSocket } from 'ws';

export interface LiveClient {
  /** Everything after `ready`, heartbeats aside. */
  events: LiveEvent[];
  /** Resolves with the close code. */
  closed: Promise<number>;
}

/** Resolves once the server has answered the hello, or closed the socket. */
export async function connectLive(
  { url, token }: { url: string; token?: string },
  hello = JSON.stringify({ token })
): Promise<LiveClient> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events: LiveEvent[] = [];
  const closed = once(socket, 'close').then(([code]) => code as number);
  socket.on('message', data => {
    const event: LiveEvent = JSON.parse(String(data));
    if (event.type !== 'ready' && event.type !== 'heartbeat')
      events.push(event);
  });
  await once(socket, 'open');
  socket.send(hello);
  await Promise.race([once(socket, 'message'), closed]);
  return { events, closed };
}
