import {
  bytesInRanges,
  mergeRanges,
  missingRanges,
  type ByteRange,
  type DeclaredVideo,
  type Video,
} from '@voicemail/contract';
import { isRefusal, Unreachable } from '../../utils/failures';
import { failureOfReply } from '../api/http';
import { ClipUnreadableError, type LocalClip } from '../clips/clipTypes';
import type { PartReply } from './partTypes';
import type { OutboxPorts } from '../outbox/ports';
import { watchForStall } from './stallWatch';
import { sleep, unlessAborted } from '../outbox/waiting';

const PART_BYTES = 8 * 1024 * 1024;

/** After a cut, the link may still be dead, or another node still storing the part. */
const RECHECK_WAITS_MS = [0, 25, 50, 100, 200, 400, 800];
const RECHECK_LIMIT_MS = 5_000;

export interface UploadJob {
  ports: OutboxPorts;
  signal: AbortSignal;
  /** Often: confirmed bytes, plus those on their way. */
  onProgress(bytes: number): void;
  /** Seldom: after each cut, and at the end. */
  onConfirmed(bytes: number): Promise<void>;
}

function splitIntoParts(ranges: ByteRange[]): ByteRange[] {
  return ranges.flatMap(([start, end]) =>
    Array.from(
      { length: Math.ceil((end - start) / PART_BYTES) },
      (_, index): ByteRange => [
        start + index * PART_BYTES,
        Math.min(end, start + (index + 1) * PART_BYTES),
      ]
    )
  );
}

function readPartReply({ status, body }: PartReply): Video {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    throw new Unreachable();
  }
  if (status < 300) return json as Video;
  const failure = failureOfReply(status, json);
  // The signed URL has expired, not the sign-in. The next attempt gets another.
  throw status === 401 || status === 403 ? new Unreachable() : failure;
}

/** Sends whatever the server lacks of one clip, resuming after each cut. */
export class ClipUpload {
  private received: ByteRange[] = [];
  /** The bytes that have left, for each part that has no reply yet. */
  private readonly unconfirmed = new Map<ByteRange, ByteRange>();

  constructor(
    private readonly job: UploadJob,
    private readonly clip: LocalClip,
    private readonly video: DeclaredVideo
  ) {}

  /** Throws as soon as a round gets nothing new through. */
  async run(): Promise<void> {
    this.learn(this.video);
    await this.job.onConfirmed(this.confirmedBytes());
    while (this.confirmedBytes() < this.clip.sizeBytes) {
      const before = this.confirmedBytes();
      const [error] = await this.sendMissingParts();
      const isFinal =
        this.job.signal.aborted ||
        isRefusal(error) ||
        error instanceof ClipUnreadableError;
      if (error && !isFinal) await this.askWhatArrived();
      this.unconfirmed.clear();
      await this.job.onConfirmed(this.confirmedBytes());
      if (isFinal || this.confirmedBytes() === before) {
        throw error ?? new Unreachable();
      }
    }
  }

  private confirmedBytes(): number {
    return bytesInRanges(this.received);
  }

  private learn({ status, received }: Video): void {
    this.received =
      status === 'ready' || status === 'failed'
        ? [[0, this.clip.sizeBytes]]
        : mergeRanges([...this.received, ...received]);
  }

  /** One round. After an error it starts no more parts, but lets the rest end. */
  private async sendMissingParts(): Promise<unknown[]> {
    const { ports, signal } = this.job;
    const parts = splitIntoParts(
      missingRanges(this.received, this.clip.sizeBytes)
    );
    const errors: unknown[] = [];
    const round = new AbortController();
    const endRound = (): void => round.abort();
    const stall = watchForStall(ports, () => {
      errors.push(new Unreachable('The upload stopped moving.'));
      endRound();
    });
    signal.addEventListener('abort', endRound);
    if (signal.aborted) endRound();

    const sendInTurn = async (): Promise<void> => {
      for (let part; errors.length === 0 && (part = parts.shift());) {
        await this.sendPart(part, round.signal, stall.sawProgress).catch(
          (error: unknown) => errors.push(error)
        );
        // Parts that an earlier launch left with iOS may have filled the rest.
        if (this.confirmedBytes() === this.clip.sizeBytes) return endRound();
      }
    };
    const length = Math.min(ports.transport.partsAtOnce, parts.length);
    await Promise.all(Array.from({ length }, sendInTurn));
    stall.stop();
    signal.removeEventListener('abort', endRound);
    return this.confirmedBytes() === this.clip.sizeBytes ? [] : errors;
  }

  private async sendPart(
    range: ByteRange,
    signal: AbortSignal,
    sawProgress: () => void
  ): Promise<void> {
    const onProgress = (sentBytes: number): void => {
      if (signal.aborted || sentBytes === 0) return;
      sawProgress();
      this.unconfirmed.set(range, [range[0], range[0] + sentBytes]);
      this.job.onProgress(
        bytesInRanges([...this.received, ...this.unconfirmed.values()])
      );
    };
    const { clip, video } = this;
    const reply = await unlessAborted(signal, () =>
      this.job.ports.transport.put({
        clip,
        range,
        uploadUrl: video.uploadUrl,
        signal,
        onProgress,
      })
    );
    sawProgress();
    this.unconfirmed.delete(range);
    this.learn(readPartReply(reply));
  }

  /** Asking too early would send the bytes of a cut-off part a second time. */
  private async askWhatArrived(): Promise<void> {
    const { ports, signal } = this.job;
    const isKept = ([first]: ByteRange): boolean =>
      this.received.some(([start, end]) => start <= first && first < end);
    const deadline = ports.clock.now() + RECHECK_LIMIT_MS;
    for (const wait of RECHECK_WAITS_MS) {
      await sleep(ports.clock, wait);
      try {
        this.learn(
          await unlessAborted(signal, () =>
            ports.api.resumeVideo(this.video.id)
          )
        );
        if ([...this.unconfirmed.keys()].every(isKept)) return;
      } catch (error) {
        if (isRefusal(error)) throw error;
        if (signal.aborted || ports.clock.now() > deadline) return;
      }
    }
  }
}
