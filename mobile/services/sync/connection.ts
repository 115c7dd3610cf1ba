import {
  LIVE_HEARTBEAT_MS,
  LIVE_UNAUTHORIZED_CODE,
  type LiveEvent,
} from '@voicemail/contract';
import { serverUrl } from '../../config/server';
import { createSignal, type Unsubscribe } from '../../utils/signal';
import type { Credentials } from '../api/http';
import { isOnline, onForegroundChange, onOnlineChange } from '../network';

const SILENCE_LIMIT_MS = 2 * LIVE_HEARTBEAT_MS + 5_000;
const OPENING_LIMIT_MS = 15_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

export interface LiveConnection {
  /** `ready` arrives on every connect: events before it may have been missed. */
  subscribe: (listener: (event: LiveEvent) => void) => Unsubscribe;
  /** A socket that worked has stopped, or the first one never opened. */
  onDrop: (listener: () => void) => Unsubscribe;
  /** Stays connected until the returned function is called. */
  open: () => () => void;
}

export function createLiveConnection({
  token,
  onRefused,
}: Credentials): LiveConnection {
  const events = createSignal<LiveEvent>();
  const drops = createSignal();
  let socket: WebSocket | undefined;
  // Waits for a word from the server while there is a socket, or else to retry.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function schedule(action: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retryLater(): void {
    disconnect();
    if (failures === 0) drops.emit();
    const delayMs = Math.min(
      FIRST_RETRY_MS * 2 ** failures++,
      LONGEST_RETRY_MS
    );
    // Spread out, so that a restarted server isn't met by everyone at once.
    schedule(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    disconnect();
    if (!isOnline()) return;
    socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/live`);
    schedule(retryLater, OPENING_LIMIT_MS);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failures = 0;
      schedule(retryLater, SILENCE_LIMIT_MS);
      events.emit(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code !== LIVE_UNAUTHORIZED_CODE) return retryLater();
      disconnect();
      onRefused();
    };
  }

  return {
    subscribe: events.subscribe,
    onDrop: drops.subscribe,
    open: () => {
      const stops = [
        onOnlineChange(connect),
        // A suspended app's socket can be dead without having closed.
        onForegroundChange(foreground => foreground && connect()),
        disconnect,
      ];
      connect();
      return () => stops.forEach(stop => stop());
    },
  };
}
