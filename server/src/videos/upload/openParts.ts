import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const SILENCE_MS = 1_000;
const LONGEST_WAIT_MS = 10_000;

interface Arrival {
  videoId: string;
  request: IncomingMessage;
  socket: Socket;
  /** Resolves once the part is stored, or has failed. */
  ended: Promise<unknown>;
}

async function awaitEnd({ request, socket, ended }: Arrival): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS; waited += SILENCE_MS) {
    const { bytesRead } = socket;
    if (await Promise.race([ended.then(() => true), sleep(SILENCE_MS)])) return;
    // With bytes unread, or the whole body in, the delay is the server's own.
    const awaitsSender = request.readableLength === 0 && !request.complete;
    if (awaitsSender && socket.bytesRead === bytesRead) socket.destroy();
  }
}

/** The parts that this node is reading or storing. One that was cut off outlasts its connection. */
export class Arrivals {
  private readonly open = new Set<Arrival>();

  track<Result>(
    videoId: string,
    request: IncomingMessage,
    storing: Promise<Result>
  ): Promise<Result> {
    const ended = Promise.allSettled([storing]);
    const arrival = { videoId, request, socket: request.socket, ended };
    this.open.add(arrival);
    return storing.finally(() => this.open.delete(arrival));
  }

  /**
   * Waits until a video's parts are stored. A lost signal closes nothing, so a
   * part that has gone silent is cut off here, and keeps what arrived.
   */
  async settle(videoId: string): Promise<void> {
    const parts = [...this.open].filter(part => part.videoId === videoId);
    await Promise.all(parts.map(awaitEnd));
  }

  async allEnded(): Promise<void> {
    await Promise.all([...this.open].map(({ ended }) => ended));
  }
}
