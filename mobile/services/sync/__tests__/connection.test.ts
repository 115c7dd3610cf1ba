import { LIVE_HEARTBEAT_MS, LIVE_UNAUTHORIZED_CODE } from '@voicemail/contract';
import { phoneNetwork, setAppState } from '../../../testing/phone';
import { createLiveConnection } from '../connection';

let sockets: StandInSocket[];

class StandInSocket {
  isClosed = false;
  sent: string[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor() {
    sockets.push(this);
  }
  send(text: string) {
    this.sent.push(text);
  }
  close() {
    this.isClosed = true;
  }
  hear(type: string) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

const latest = () => sockets.at(-1)!;
const onRefused = jest.fn();
let close: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  onRefused.mockClear();
  sockets = [];
  Object.assign(globalThis, { WebSocket: StandInSocket });
  close = createLiveConnection({ token: 'secret', onRefused }).open();
  latest().onopen?.();
  latest().hear('ready');
});

afterEach(() => {
  close();
  expect(jest.getTimerCount()).toBe(0);
  expect(sockets.filter(socket => !socket.isClosed)).toEqual([]);
  jest.useRealTimers();
});

test('heartbeats keep the connection, and silence replaces it', () => {
  expect(latest().sent).toEqual(['{"token":"secret"}']);
  for (let beat = 0; beat < 10; beat++) {
    jest.advanceTimersByTime(LIVE_HEARTBEAT_MS);
    latest().hear('heartbeat');
  }
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(2.5 * LIVE_HEARTBEAT_MS);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('a server that stays down is tried less often, but never given up on', () => {
  const waits = Array.from({ length: 12 }, () => {
    const start = Date.now();
    latest().onclose?.({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - start;
  });
  expect(sockets).toHaveLength(13);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits[11]).toBeGreaterThan(5_000);
  expect(waits[11]).toBeLessThanOrEqual(15_000);
});

test('it waits while offline, and connects at once on a network or a return to the app', async () => {
  phoneNetwork.setConnected(false);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true]);
  phoneNetwork.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(2);
  setAppState('background');
  setAppState('active');
  expect(sockets).toHaveLength(3);
  // The second look at the network finds nothing new.
  await jest.advanceTimersByTimeAsync(5_000);
  expect(sockets).toHaveLength(3);
});

test('a refused sign-in is reported, and not retried', () => {
  latest().onclose?.({ code: LIVE_UNAUTHORIZED_CODE });
  jest.advanceTimersByTime(600_000);
  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
