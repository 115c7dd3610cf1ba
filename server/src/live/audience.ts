import { LIVE_UNAUTHORIZED_CODE, type LiveEvent } from '@voicemail/contract';
import type { WebSocket } from 'ws';
import type { LiveNotice } from './events';

/** Asks the client to connect again, which makes it catch up. */
export const RECONNECT_CODE = 1012;

/** With a reason in words. The client may try again later. */
export const TOO_MANY_CODE = 4429;
export const MOST_SOCKETS_PER_USER = 50;

const MOST_UNSENT_BYTES = 256 * 1024;

export interface Listener {
  userId: string;
  tokenHash: string;
  expiresAt: Date;
}

/** The sockets on this node, by user. */
export class Audience {
  private readonly byUser = new Map<string, Map<WebSocket, Listener>>();
  private readonly awaitingPong = new WeakSet<WebSocket>();

  admit(socket: WebSocket, listener: Listener): void {
    if (socket.readyState !== socket.OPEN) return;
    const sockets = this.byUser.get(listener.userId) ?? new Map();
    if (sockets.size >= MOST_SOCKETS_PER_USER) {
      return socket.close(
        TOO_MANY_CODE,
        `One account can have ${MOST_SOCKETS_PER_USER} live connections.`
      );
    }
    socket.on('pong', () => this.awaitingPong.delete(socket));
    this.byUser.set(listener.userId, sockets.set(socket, listener));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.byUser.delete(listener.userId);
    });
  }

  relay(notice: LiveNotice): void {
    for (const [socket, listener] of this.byUser.get(notice.userId) ?? []) {
      if ('event' in notice) {
        tell(socket, notice.event);
      } else if ([null, listener.tokenHash].includes(notice.endedSignIn)) {
        socket.close(LIVE_UNAUTHORIZED_CODE);
      }
    }
  }

  /**
   * A sign-in past its date may have been renewed: a new hello will tell.
   * A phone that changes network leaves a dead socket, which must not keep its place.
   */
  beat(now: Date): void {
    for (const [socket, { expiresAt }] of this.everyone()) {
      if (this.awaitingPong.has(socket)) socket.terminate();
      else if (expiresAt <= now) socket.close(RECONNECT_CODE);
      else {
        this.awaitingPong.add(socket);
        socket.ping();
        tell(socket, { type: 'heartbeat' });
      }
    }
  }

  askAllToReconnect(): void {
    for (const [socket] of this.everyone()) socket.close(RECONNECT_CODE);
  }

  private *everyone(): Iterable<[WebSocket, Listener]> {
    for (const sockets of this.byUser.values()) yield* sockets;
  }
}

/** A client that stops reading is dropped, so that its events don't pile up. */
export function tell(socket: WebSocket, event: LiveEvent): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}
