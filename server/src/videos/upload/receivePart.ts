import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  bytesInRanges,
  LIMITS,
  mergeRanges,
  newRanges,
  Refusal,
  type ByteRange,
} from '@voicemail/contract';
import { tryLockAccount } from '../../accounts/acting';
import { errorCode, type Platform, type Transaction } from '../../platform';
import { partKey, tidyFiles } from '../files';
import { queueProcessing } from '../processing/queues';
import {
  changeVideo,
  findByStorageKey,
  hasEveryByte,
  isSettled,
  noSuchVideo,
  untilOutcome,
} from '../records';
import { uploadParts, type VideoRow } from '../tables';
import { growUpload } from './declare';
import type { OpenParts } from './openParts';

const CONTENT_RANGE = /^bytes[ =]*(\d+)-(\d+)\/(\d+|\*)$/i;

/** Overlapping parts are stored whole, so they need a limit of their own. */
const SPARE_PART_BYTES = 256 * 1024 * 1024;

let lastTurn = Promise.resolve();

/** One caller goes on in each turn of the event loop, so that a crowd of parts holds up no other request. */
function waitForTurn(): Promise<void> {
  return (lastTurn = lastTurn.then(() => letOthersRun()));
}

/** Some clients read no reply until they have sent everything, so an unwanted body is read too. */
export function discardBody(body: Readable): Promise<void> {
  return body.forEach(waitForTurn).catch(() => undefined);
}

/** Stores what is new in one PUT, and gives the video as it then stands. */
export async function receivePart(
  platform: Platform,
  openParts: OpenParts,
  video: VideoRow,
  request: IncomingMessage
): Promise<VideoRow> {
  const { db, storage } = platform;
  const range = readPartRange(request.headers, video);
  const fresh = newRanges(video.received, range).flat();
  const [start, end] = [fresh[0], fresh.at(-1)];
  if (start === undefined || end === undefined) {
    await discardBody(request);
    return video;
  }
  checkPartLimits(video);
  openParts.admit(request, video, end - start);

  const id = randomUUID();
  const key = partKey(video.storageKey, id);
  const discard = async (): Promise<void> => {
    await storage.remove(key);
    await tidyFiles(platform, video.storageKey);
  };
  let latest: VideoRow | undefined;
  try {
    // The object first and then its row, so that a row always has its bytes.
    const size = await untilOutcome(platform, video.storageKey, ended =>
      storage.put(key, wantedBytes(request, range, [start, end], ended))
    );
    await waitForTurn();
    const recorded = await db.transaction(tx =>
      recordPart(platform, tx, video, id, [start, start + size])
    );
    if (!recorded.isKept) await discard();
    latest = recorded.video;
  } catch (error) {
    // After any other error the row may have been committed, so the object stays.
    if (error instanceof Refusal) await discard();
    if (errorCode(error) !== 'ENOENT') throw error;
    // The video ended, and its folder was removed, just as this part arrived.
    latest = await findByStorageKey(db, video.storageKey);
    if (latest && !isSettled(latest)) throw error;
  }
  if (!latest) throw noSuchVideo();
  return latest;
}

/** The last missing byte queues the processing, in the same transaction. */
async function recordPart(
  platform: Platform,
  tx: Transaction,
  { ownerUserId: userId, storageKey }: VideoRow,
  id: string,
  range: ByteRange
): Promise<{ video: VideoRow | undefined; isKept: boolean }> {
  await tryLockAccount(tx, userId);
  const before = await findByStorageKey(tx, storageKey);
  if (!before || newRanges(before.received, range).length === 0) {
    return { video: before, isKept: false };
  }
  checkPartLimits(before);
  const [startByte, endByte] = range;
  const received = mergeRanges([...before.received, range]);
  let { sizeBytes } = before;
  if (before.isKeyless) {
    sizeBytes = bytesInRanges(received);
    const acting = { platform, tx, userId };
    await growUpload(acting, before.id, before.sizeBytes, sizeBytes);
  } else if (endByte > sizeBytes) {
    // The size came while this part was on its way.
    throw badRange(`The video was declared as ${sizeBytes} bytes.`);
  }

  const number = before.partCount + 1;
  await tx
    .insert(uploadParts)
    .values({ id, videoId: before.id, number, startByte, endByte });
  const video = await changeVideo(tx, before, {
    status: 'uploading',
    sizeBytes,
    received,
    partCount: number,
    partBytes: before.partBytes + endByte - startByte,
    lastActiveAt: platform.clock.now(),
  });
  if (hasEveryByte(video)) await queueProcessing(platform, tx, video);
  return { video, isKept: true };
}

function checkPartLimits({ partCount, partBytes, sizeBytes }: VideoRow): void {
  if (partCount >= LIMITS.partsPerUpload) {
    throw new Refusal(
      'upload_limit',
      `An upload can have ${LIMITS.partsPerUpload} parts. Start again with larger ones.`
    );
  }
  if (partBytes > 2 * sizeBytes + SPARE_PART_BYTES) {
    throw new Refusal(
      'upload_limit',
      'The parts of that upload overlap too much.'
    );
  }
}

function badRange(problem: string): Refusal {
  return new Refusal('invalid', `Content-Range: ${problem}`);
}

function tooManyBytes(room: number): Refusal {
  return new Refusal('invalid', `The body is over the ${room} bytes declared.`);
}

/** Where in the file a PUT's body belongs. */
function readPartRange(
  { 'content-range': header, 'content-length': length }: IncomingHttpHeaders,
  { sizeBytes, isKeyless }: VideoRow
): ByteRange {
  if (header === undefined && !isKeyless) {
    if (Number(length) > sizeBytes) throw tooManyBytes(sizeBytes);
    return [0, sizeBytes];
  }
  const [, first, last, total] = CONTENT_RANGE.exec(header ?? '') ?? [];
  const [start, end] = [Number(first), Number(last) + 1];
  if (!(start < end)) throw badRange('Write it as "bytes first-last/total".');
  if (isKeyless) {
    if (end > LIMITS.clipBytes) throw new Refusal('video_too_large');
  } else if (
    end > sizeBytes ||
    (total !== '*' && Number(total) !== sizeBytes)
  ) {
    throw badRange(`The video was declared as ${sizeBytes} bytes.`);
  }
  if (length !== undefined && Number(length) !== end - start) {
    throw badRange(`It spans ${end - start} bytes, but the body is ${length}.`);
  }
  return [start, end];
}

/** Reads a body that spans `range`, and yields the bytes in `wanted`. A cut, or the video's end, only ends it. */
async function* wantedBytes(
  body: Readable,
  [start, end]: ByteRange,
  [wantedStart, wantedEnd]: ByteRange,
  ended: AbortSignal
): AsyncGenerator<Buffer> {
  let wake = (): void => {};
  const onChange = (): void => wake();
  ended.onabort = onChange;
  // Not `for await`, which can't be interrupted and drops what a cut leaves in the buffer.
  body.on('readable', onChange).on('close', onChange);
  try {
    for (let position = start; !ended.aborted;) {
      const chunk: Buffer | null = body.read();
      if (!chunk && body.destroyed) return;
      if (!chunk) {
        await new Promise<void>(resolve => (wake = resolve));
        continue;
      }
      if (position + chunk.length > end) throw tooManyBytes(end - start);
      const wanted = chunk.subarray(
        Math.max(0, wantedStart - position),
        Math.max(0, wantedEnd - position)
      );
      position += chunk.length;
      if (wanted.length > 0) yield wanted;
      // Or Node reads megabytes of each fast upload before any other request.
      await letOthersRun();
    }
  } finally {
    body.off('readable', onChange).off('close', onChange);
  }
}
