import {
  bytesInRanges,
  mergeRanges,
  missingRanges,
  splitRange,
  type ByteRange,
  type DeclaredVideo,
  type Video,
} from '@voicemail/contract';
import { isRefusal, Unreachable } from '../../utils/failures';
import { sleep, unlessAborted, type Clock } from '../../utils/waiting';
import type { Api } from '../api';
import { failureOfReply } from '../api/http';
import { ClipUnreadableError, type LocalClip } from '../clips/clipTypes';
import type * as network from '../network';

const MIB = 1024 * 1024;
const PART_BYTES = 8 * MIB;
/** A sealed part is held in memory, and Send breaks off those on their way. */
const SEALED_PART_BYTES = MIB;

const STALL_TICK_MS = 5_000;
const STALL_TICKS = 6;

/** After a cut, the link may still be dead, or another node still storing the part. */
const RECHECK_WAITS_MS = [0, 25, 50, 100, 200, 400, 800];
const RECHECK_LIMIT_MS = 5_000;

/** All that an upload touches outside itself. */
export interface UploadPorts {
  api: Api;
  transport: PartTransport;
  clock: Clock;
  device: Pick<
    typeof network,
    'isOnline' | 'isForeground' | 'onOnlineChange' | 'onForegroundChange'
  >;
}

/** Sends byte ranges of a stored clip. */
export interface PartTransport {
  partsAtOnce: number;
  /** The system carries the parts on while the app is suspended or offline. */
  runsInBackground: boolean;
  /** Resolves on any reply. Rejects when there is none, and on an abort. */
  put(part: PartRequest): Promise<PartReply>;
}

export interface PartRequest extends Pick<
  Upload,
  'clip' | 'sealKey' | 'signal'
> {
  range: ByteRange;
  /** As the server gave it. */
  url: string;
  headers: Record<string, string>;
  /** Bytes of this part that have been handed to the network. */
  onProgress(sentBytes: number): void;
}

export type PartReply = { status: number; body: string; retryAfter?: string };

interface Upload {
  clip: Pick<LocalClip, 'id' | 'sizeBytes'>;
  video: DeclaredVideo;
  /** Encrypts the parts. Only a browser has one. */
  sealKey?: string;
  signal: AbortSignal;
  /** Often: confirmed bytes, plus those on their way. */
  onProgress?(bytes: number): void;
  /** What the server has: at the start, and at the end however that comes. */
  onConfirmed(received: ByteRange[]): Promise<void> | void;
}

/** One pass over what the server lacks. It throws at a cut, and the caller decides what follows. */
export async function uploadMissingParts(
  ports: UploadPorts,
  upload: Upload
): Promise<void> {
  const { clip, video, sealKey, signal } = upload;
  let received: ByteRange[] = [];
  const learn = (latest: Video): ByteRange[] =>
    (received =
      latest.status === 'ready' || latest.status === 'failed'
        ? [[0, clip.sizeBytes]]
        : mergeRanges([...received, ...latest.received]));
  const isDone = (): boolean => bytesInRanges(received) >= clip.sizeBytes;
  await upload.onConfirmed(learn(video));
  if (isDone()) return;

  const parts = missingRanges(received, clip.sizeBytes).flatMap(range =>
    splitRange(range, sealKey ? SEALED_PART_BYTES : PART_BYTES)
  );
  /** The bytes that have left, for each part that has no reply yet. */
  const unconfirmed = new Map<ByteRange, ByteRange>();
  const errors: unknown[] = [];
  const pass = new AbortController();
  const endPass = (): void => pass.abort();
  const stall = watchForStall(ports, ports.transport.runsInBackground, () => {
    errors.push(new Unreachable('The upload stopped moving.'));
    endPass();
  });
  signal.addEventListener('abort', endPass);
  if (signal.aborted) endPass();

  async function uploadPart(range: ByteRange): Promise<void> {
    const onProgress = (sentBytes: number): void => {
      if (pass.signal.aborted || sentBytes === 0) return;
      stall.sawProgress();
      unconfirmed.set(range, [range[0], range[0] + sentBytes]);
      upload.onProgress?.(
        bytesInRanges([...received, ...unconfirmed.values()])
      );
    };
    // A sealed clip may still be growing.
    const total = sealKey ? '*' : clip.sizeBytes;
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${range[0]}-${range[1] - 1}/${total}`,
    };
    const part = {
      clip,
      range,
      sealKey,
      headers,
      onProgress,
      url: video.uploadUrl,
    };
    const reply = await unlessAborted(pass.signal, () =>
      ports.transport.put({ ...part, signal: pass.signal })
    );
    stall.sawProgress();
    unconfirmed.delete(range);
    learn(readPartReply(reply));
    // Parts that an earlier launch left with iOS may have filled the rest.
    if (isDone()) endPass();
  }

  // After an error no more parts start, but those on their way may end.
  const length = Math.min(ports.transport.partsAtOnce, parts.length);
  await Promise.all(
    Array.from({ length }, async () => {
      for (let part; errors.length === 0 && (part = parts.shift());) {
        await uploadPart(part).catch((error: unknown) => errors.push(error));
      }
    })
  );
  stall.stop();
  signal.removeEventListener('abort', endPass);

  const [error = new Unreachable()] = errors;
  const wasCut = !isRefusal(error) && !(error instanceof ClipUnreadableError);
  if (wasCut && !isDone() && !signal.aborted) {
    await askWhatArrived(ports, upload, [...unconfirmed.keys()], learn);
  }
  await upload.onConfirmed(received);
  if (!isDone()) throw error;
}

function readPartReply({ status, body, retryAfter }: PartReply): Video {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    throw new Unreachable();
  }
  if (status < 300) return json as Video;
  // The signed URL has expired, not the sign-in. The next attempt gets another.
  if (status === 401 || status === 403) throw new Unreachable();
  throw failureOfReply(status, json, retryAfter);
}

/** Asking too early would send the bytes of a cut-off part a second time. */
async function askWhatArrived(
  { api, clock }: UploadPorts,
  { video, signal }: Upload,
  cutParts: ByteRange[],
  learn: (latest: Video) => ByteRange[]
): Promise<void> {
  const deadline = clock.now() + RECHECK_LIMIT_MS;
  for (const wait of RECHECK_WAITS_MS) {
    await sleep(clock, wait);
    try {
      const received = learn(
        await unlessAborted(signal, () => api.resumeVideo(video.id))
      );
      const isKept = ([first]: ByteRange): boolean =>
        received.some(([start, end]) => start <= first && first < end);
      if (cutParts.every(isKept)) return;
    } catch (error) {
      if (isRefusal(error)) throw error;
      if (signal.aborted || clock.now() > deadline) return;
    }
  }
}

/**
 * Calls `onStall` after 30 s without progress. It counts ticks rather than
 * reading the time, so that a spell of suspension is not taken for a stall.
 */
export function watchForStall(
  { clock, device }: Pick<UploadPorts, 'clock' | 'device'>,
  runsInBackground: boolean,
  onStall: () => void
): { sawProgress(): void; stop(): void } {
  let quietTicks = 0;
  let stopTimer = clock.after(STALL_TICK_MS, tick);

  function tick(): void {
    const isLeftToSystem =
      runsInBackground && !(device.isForeground() && device.isOnline());
    quietTicks = isLeftToSystem ? 0 : quietTicks + 1;
    if (quietTicks >= STALL_TICKS) onStall();
    else stopTimer = clock.after(STALL_TICK_MS, tick);
  }

  return { sawProgress: () => void (quietTicks = 0), stop: () => stopTimer() };
}
