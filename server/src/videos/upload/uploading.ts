import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  LIMITS,
  mergeRanges,
  Refusal,
  type ByteRange,
} from '@voicemail/contract';
import { tryLockAccount } from '../../accounts/acting';
import { errorCode, type Platform, type Transaction } from '../../platform';
import { partKey, tidyFiles } from '../files';
import { readPartRange, wantedBytes } from './partBody';
import { newRanges } from './pieces';
import { queueProcessing } from '../processing/processVideo';
import {
  changeVideo,
  findByStorageKey,
  hasEveryByte,
  isSettled,
  noSuchVideo,
} from '../records';
import { uploadParts, type VideoRow } from '../tables';

/** Overlapping parts are stored whole, so they need a limit of their own. */
const SPARE_PART_BYTES = 256 * 1024 * 1024;

interface Recording {
  video: VideoRow | undefined;
  isKept: boolean;
}

let lastTurn = Promise.resolve();

/** Parts often finish together, and a run of their commits would hold up every other request. */
function waitForTurn(): Promise<void> {
  return (lastTurn = lastTurn.then(() => letOthersRun()));
}

function refuseAnotherPart(video: VideoRow): Refusal | null {
  if (video.partCount >= LIMITS.partsPerUpload) {
    return new Refusal(
      'upload_limit',
      `An upload can have ${LIMITS.partsPerUpload} parts. Start again with larger ones.`
    );
  }
  return video.partBytes > 2 * video.sizeBytes + SPARE_PART_BYTES
    ? new Refusal('upload_limit', 'The parts of that upload overlap too much.')
    : null;
}

async function recordPart(
  platform: Platform,
  tx: Transaction,
  { ownerUserId, storageKey }: VideoRow,
  id: string,
  range: ByteRange
): Promise<Recording> {
  await tryLockAccount(tx, ownerUserId);
  const before = await findByStorageKey(tx, storageKey);
  if (!before || newRanges(before.received, range).length === 0) {
    return { video: before, isKept: false };
  }
  const refusal = refuseAnotherPart(before);
  if (refusal) throw refusal;

  const [startByte, endByte] = range;
  const number = before.partCount + 1;
  await tx
    .insert(uploadParts)
    .values({ id, videoId: before.id, number, startByte, endByte });
  const video = await changeVideo(tx, before, {
    status: 'uploading',
    received: mergeRanges([...before.received, range]),
    partCount: number,
    partBytes: before.partBytes + endByte - startByte,
    lastActiveAt: platform.clock.now(),
  });
  if (hasEveryByte(video)) await queueProcessing(platform, tx, storageKey);
  return { video, isKept: true };
}

/** The object first and then its row, so that a row always has its bytes. */
async function storePart(
  platform: Platform,
  video: VideoRow,
  start: number,
  bytes: AsyncIterable<Buffer>
): Promise<VideoRow | undefined> {
  const { db, storage } = platform;
  const id = randomUUID();
  const key = partKey(video.storageKey, id);
  const discard = async (): Promise<void> => {
    await storage.remove(key);
    await tidyFiles(platform, video.storageKey);
  };

  try {
    const size = await storage.put(key, bytes);
    await waitForTurn();
    const recording = await db.transaction(tx =>
      recordPart(platform, tx, video, id, [start, start + size])
    );
    if (!recording.isKept) await discard();
    return recording.video;
  } catch (error) {
    // After any other error the row may have been committed, so the object stays.
    if (error instanceof Refusal) await discard();
    if (errorCode(error) !== 'ENOENT') throw error;
    // The video ended, and its folder was removed, just as this part arrived.
    const latest = await findByStorageKey(db, video.storageKey);
    if (latest && !isSettled(latest)) throw error;
    return latest;
  }
}

/** Stores what is new in one PUT, and gives the video as it then stands. */
export async function receivePart(
  platform: Platform,
  video: VideoRow,
  request: IncomingMessage
): Promise<VideoRow> {
  const range = readPartRange(request.headers, video.sizeBytes);
  const fresh = newRanges(video.received, range).flat();
  const [start, end] = [fresh[0], fresh.at(-1)];
  if (start === undefined || end === undefined) {
    // Some clients read no reply until they have sent everything.
    await finished(request.resume()).catch(() => undefined);
    return video;
  }
  const refusal = refuseAnotherPart(video);
  if (refusal) throw refusal;

  const bytes = wantedBytes(request, range, [start, end]);
  const after = await storePart(platform, video, start, bytes);
  if (!after) throw noSuchVideo();
  return after;
}
