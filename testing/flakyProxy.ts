import { once } from 'node:events';
import {
  Agent,
  createServer,
  request,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** How much of a body crosses a limited link at a time. */
const SLICE_BYTES = 16 * 1024;
/** How far the link may catch up after a late timer, so that the rate holds. */
const CATCH_UP_MS = 20;

export interface ProxiedCall {
  method: string;
  path: string;
  /** The length of the request's body. */
  bytes: number;
  /** How much of that has crossed the link. */
  carriedBytes: number;
  isOpen: boolean;
}

export type Fault =
  /** The server never hears of the call. */
  | { kind: 'block' }
  /** The call is held up on its way, and then goes through. */
  | { kind: 'hold'; until: Promise<unknown> }
  /** The server carries out the call, and its reply is lost. */
  | { kind: 'dropReply' }
  /** The connection is cut once this much of the body has gone through. */
  | { kind: 'cut'; afterBytes: number }
  /** The same, but as with a lost signal, the server's end stays open. */
  | { kind: 'silentCut'; afterBytes: number }
  /** Reading stops at this point, and nothing is closed. */
  | { kind: 'stall'; afterBytes: number }
  /** The rest is read and thrown away, so a client that leaves is noticed. */
  | { kind: 'swallow'; afterBytes: number };

export interface LinkOptions {
  /** Each way, shared by all connections. */
  bitsPerSecond?: number;
  /** Added to each request's round trip. */
  latencyMs?: number;
  /** Sees every request's head, and each slice of its body. */
  onTraffic?: (call: ProxiedCall, bytes: Buffer, isHead: boolean) => void;
  /** Chooses each call's fault, if any. */
  fault?: (call: ProxiedCall) => Fault | undefined;
}

export interface FlakyProxy {
  url: string;
  /** May be changed at any time. */
  link: LinkOptions;
  calls: ProxiedCall[];
  /** Bytes of PUT bodies that have crossed the link. */
  uploadedBytes: number;
  /** Cuts every open connection, as a lost signal does. */
  cutAll(): void;
  close(): Promise<void>;
}

/** A repeatable stream of numbers from 0 up to 1. */
export function seededRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Cuts that share of uploads, and loses the request or reply of as many other calls. */
export function seededFaults(
  seed: number,
  share: number
): (call: ProxiedCall) => Fault | undefined {
  const random = seededRandom(seed);
  return ({ method, bytes }) => {
    if (random() >= share) return undefined;
    if (random() < 0.4) return { kind: 'dropReply' };
    return method === 'PUT'
      ? { kind: 'cut', afterBytes: Math.floor(random() * bytes) }
      : { kind: 'block' };
  };
}

/** One direction of the link: yields a body no faster than the rate allows. */
function createLane(bitsPerSecond: () => number | undefined) {
  let busyUntil = 0;
  return async function* (body: AsyncIterable<Buffer>) {
    for await (const chunk of body) {
      const rate = bitsPerSecond();
      if (!rate) yield chunk;
      for (let at = 0; rate && at < chunk.length; at += SLICE_BYTES) {
        const slice = chunk.subarray(at, at + SLICE_BYTES);
        const now = performance.now();
        busyUntil = Math.max(busyUntil, now - CATCH_UP_MS);
        busyUntil += (slice.length * 8000) / rate;
        if (busyUntil > now) await sleep(busyUntil - now);
        yield slice;
      }
    }
  };
}

/** A bad network between a client and a server on this machine. */
export async function startFlakyProxy(
  serverUrl: string,
  link: LinkOptions = {}
): Promise<FlakyProxy> {
  const port = Number(new URL(serverUrl).port);
  const host = '127.0.0.1';
  const agent = new Agent({ keepAlive: true });
  const sockets = new Set<Socket>();
  const upLane = createLane(() => proxy.link.bitsPerSecond);
  const downLane = createLane(() => proxy.link.bitsPerSecond);

  async function relay(incoming: IncomingMessage, reply: ServerResponse) {
    const { method = 'GET', url: path = '/', headers, socket } = incoming;
    const bytes = Number(headers['content-length'] ?? 0);
    const call = { method, path, bytes, carriedBytes: 0, isOpen: true };
    reply.on('close', () => (call.isOpen = false));
    proxy.calls.push(call);
    const head = Buffer.from([path, ...incoming.rawHeaders].join('\n'));
    proxy.link.onTraffic?.(call, head, true);
    const fault = proxy.link.fault?.(call);
    if (fault?.kind === 'block') return socket.destroy();
    if (fault?.kind === 'hold') await fault.until;
    if (proxy.link.latencyMs) await sleep(proxy.link.latencyMs);
    if (socket.destroyed) return;

    const outgoing = request({ host, port, method, path, headers, agent });
    const gone = new AbortController();
    const { signal } = gone;
    outgoing.on('error', () => socket.destroy());
    reply.on('close', () => {
      gone.abort();
      if (reply.writableFinished && outgoing.writableEnded) return;
      if (fault?.kind === 'silentCut') return;
      // What has crossed the link still reaches the server.
      if (outgoing.socket?.connecting === false) outgoing.socket.end();
      else outgoing.destroy();
    });
    outgoing.on('response', answer => {
      const relayAnswer = async () => {
        if (fault?.kind === 'dropReply') throw new Error('Reply dropped');
        reply.writeHead(answer.statusCode ?? 502, answer.headers);
        for await (const slice of downLane(answer)) {
          if (!reply.write(slice)) await once(reply, 'drain', { signal });
        }
        reply.end();
      };
      relayAnswer().catch(() => {
        answer.destroy();
        socket.destroy();
      });
    });

    let room = fault && 'afterBytes' in fault ? fault.afterBytes : Infinity;
    for await (const whole of upLane(incoming)) {
      signal.throwIfAborted();
      const slice = whole.subarray(0, room);
      room -= slice.length;
      call.carriedBytes += slice.length;
      proxy.link.onTraffic?.(call, slice, false);
      if (method === 'PUT') proxy.uploadedBytes += slice.length;
      await new Promise(written => outgoing.write(slice, written));
      if (room > 0 || fault?.kind === 'swallow') continue;
      if (fault?.kind === 'stall') await once(signal, 'abort');
      return socket.destroy();
    }
    if (room > 0) outgoing.end();
  }

  const server = createServer({ requestTimeout: 0 }, (incoming, reply) => {
    const { socket } = incoming;
    relay(incoming, reply).catch(() => socket.destroy());
  });
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  // The live connection is cut with the rest, but is never slowed.
  server.on('upgrade', ({ url: path = '/', headers }, client) => {
    const call = {
      method: 'GET',
      path,
      bytes: 0,
      carriedBytes: 0,
      isOpen: true,
    };
    if (proxy.link.fault?.(call)) return client.destroy();
    const upstream = connect(port, host);
    const lines = Object.entries(headers).map(pair => pair.join(': '));
    upstream.write([`GET ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    client.pipe(upstream).pipe(client);
    for (const end of [client, upstream]) {
      end.on('error', () => undefined);
      end.on('close', () => [client, upstream].forEach(one => one.destroy()));
    }
  });
  await once(server.listen(0, host), 'listening');

  const proxy: FlakyProxy = {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    link,
    calls: [],
    uploadedBytes: 0,
    cutAll: () => sockets.forEach(socket => socket.destroy()),
    async close() {
      proxy.cutAll();
      agent.destroy();
      await once(server.close(), 'close');
    },
  };
  return proxy;
}
