import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, Refusal } from '@voicemail/contract';
import type { VideoRow } from '../tables';

const SILENCE_MS = 1_000;
const LONGEST_WAIT_MS = 10_000;

const MOST_OPEN_PER_ACCOUNT = 512;
/** On top of twice the video's size, which iOS can reach after a relaunch. */
const SPARE_OPEN_BYTES = 16 * 1024 * 1024;

interface OpenPart {
  videoId: string;
  request: IncomingMessage;
  socket: Socket;
  /** Resolves once the part is stored, or has failed. */
  ended: Promise<unknown>;
  /** Set once it may write to the disk. */
  admitted?: { ownerUserId: string; bytes: number };
}

function bytesOf(parts: OpenPart[]): number {
  return parts.reduce((sum, part) => sum + (part.admitted?.bytes ?? 0), 0);
}

async function awaitEnd({ request, socket, ended }: OpenPart): Promise<void> {
  for (let waited = 0; waited < LONGEST_WAIT_MS; waited += SILENCE_MS) {
    const { bytesRead } = socket;
    if (await Promise.race([ended.then(() => true), sleep(SILENCE_MS)])) return;
    // With bytes unread, or the whole body in, the delay is the server's own.
    const awaitsSender = request.readableLength === 0 && !request.complete;
    if (awaitsSender && socket.bytesRead === bytesRead) socket.destroy();
  }
}

/** The parts that this node is reading or storing. One that was cut off outlasts its connection. */
export class OpenParts {
  private readonly open = new Map<IncomingMessage, OpenPart>();

  track<Result>(
    videoId: string,
    request: IncomingMessage,
    storing: Promise<Result>
  ): Promise<Result> {
    const ended = Promise.allSettled([storing]);
    this.open.set(request, { videoId, request, socket: request.socket, ended });
    return storing.finally(() => this.open.delete(request));
  }

  /** An open part takes scratch space before any row counts it, so it is limited here. */
  admit(request: IncomingMessage, video: VideoRow, bytes: number): void {
    const { id, ownerUserId, sizeBytes } = video;
    const ofAccount = [...this.open.values()].filter(
      ({ admitted }) => admitted?.ownerUserId === ownerUserId
    );
    const ofVideo = ofAccount.filter(({ videoId }) => videoId === id);
    if (
      ofAccount.length >= MOST_OPEN_PER_ACCOUNT ||
      bytesOf(ofAccount) + bytes > LIMITS.unfinishedUploadBytes ||
      bytesOf(ofVideo) > 2 * sizeBytes + SPARE_OPEN_BYTES
    ) {
      throw new Refusal(
        'rate_limited',
        'Too many parts are uploading at once. Let some finish first.',
        1
      );
    }
    const part = this.open.get(request);
    if (part) part.admitted = { ownerUserId, bytes };
  }

  /**
   * Waits until a video's parts are stored. A lost signal closes nothing, so a
   * part that has gone silent is cut off here, and keeps what arrived.
   */
  async settle(videoId: string): Promise<void> {
    const parts = [...this.open.values()];
    await Promise.all(
      parts.filter(part => part.videoId === videoId).map(awaitEnd)
    );
  }

  async allEnded(): Promise<void> {
    await Promise.all([...this.open.values()].map(({ ended }) => ended));
  }
}
