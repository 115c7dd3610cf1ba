import { createDecipheriv, createHash } from 'node:crypto';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  CHECKSUM_BLOCK_BYTES,
  mergeRanges,
  newRanges,
  Refusal,
  type ByteRange,
} from '@voicemail/contract';
import { eq, inArray } from 'drizzle-orm';
import {
  MissingObject,
  type Platform,
  type Storage,
  type Transaction,
} from '../../platform';
import { openForWriting } from '../../platform/files';
import { partKey } from '../files';
import {
  fileSource,
  type FileSlice,
  type Source,
  type Workspace,
} from '../processing/ffmpeg';
import { changeVideo, findVideo, isSettled } from '../records';
import { uploadParts, videos, type VideoRow } from '../tables';

/** ffmpeg holds every slice open at once, and macOS allows few open files. */
const MOST_SLICES_IN_PLACE = 200;
const JOINED_FILE = 'original';

/** A head start leaves hundreds of small parts, and each is a round trip to S3. */
const READ_AHEAD_SLICES = 8;
const SMALL_SLICE_BYTES = 2 * 1024 * 1024;

interface ObjectSlice {
  key: string;
  start: number;
  end: number;
}

/** Opens the uploaded file for ffmpeg: in place on a disk, or else as one joined, decrypted copy. */
export async function openOriginal(
  { db, storage }: Platform,
  { id, storageKey, sizeBytes, seal }: VideoRow,
  { folder, signal }: Workspace
): Promise<Source> {
  const parts = await db
    .select()
    .from(uploadParts)
    .where(eq(uploadParts.videoId, id))
    .orderBy(uploadParts.number);
  const slices = layOutPieces(parts).map(({ part, start, end }) => ({
    key: partKey(storageKey, part.id),
    start,
    end,
  }));
  const held = slices.reduce((sum, { start, end }) => sum + end - start, 0);
  if (held < sizeBytes) throw new MissingObject(partKey(storageKey, ''));

  const onDisk = slices.flatMap(({ key, start, end }): FileSlice[] => {
    const path = storage.localPath(key);
    return path ? [{ path, start, end }] : [];
  });
  if (!seal && onDisk.length > 0 && onDisk.length <= MOST_SLICES_IN_PLACE) {
    return onDisk;
  }
  const joined = join(folder, JOINED_FILE);
  const bytes = readSlices(storage, slices);
  await pipeline(
    seal ? unseal(bytes, seal) : bytes,
    await openForWriting(joined, { highWaterMark: 2 * SMALL_SLICE_BYTES }),
    { signal }
  );
  return fileSource(joined);
}

async function* readSlices(
  storage: Storage,
  slices: ObjectSlice[]
): AsyncGenerator<Buffer> {
  const readAhead = new Map<ObjectSlice, Promise<Buffer>>();
  for (const [index, slice] of slices.entries()) {
    for (const next of slices.slice(index, index + READ_AHEAD_SLICES)) {
      const { key, start, end } = next;
      if (readAhead.has(next) || end - start > SMALL_SLICE_BYTES) continue;
      const reading = storage
        .read(key, [start, end])
        .then(async body => Buffer.concat(await body.toArray()));
      // Its failure is thrown when its turn comes.
      reading.catch(() => undefined);
      readAhead.set(next, reading);
    }
    const early = readAhead.get(slice);
    readAhead.delete(slice);
    if (early) yield await early;
    else yield* await storage.read(slice.key, [slice.start, slice.end]);
  }
}

export function sealMismatch(): Refusal {
  return new Refusal(
    'processing_failed',
    'The sealed upload does not match its key, size or checksum. Upload the video again, unsealed.'
  );
}

/** Decrypts the whole file. At its end, refuses one that is not what the sender has. */
async function* unseal(
  sealed: AsyncIterable<Buffer>,
  { key, checksum }: NonNullable<VideoRow['seal']>
): AsyncGenerator<Buffer> {
  const firstCounter = Buffer.alloc(16);
  const cipher = createDecipheriv(
    'aes-256-ctr',
    Buffer.from(key, 'hex'),
    firstCounter
  );
  const whole = createHash('sha256');
  let block = createHash('sha256');
  let room = CHECKSUM_BLOCK_BYTES;
  for await (const chunk of sealed) {
    const plain = cipher.update(chunk);
    for (let at = 0; at < plain.length;) {
      if (room === 0) {
        whole.update(block.digest());
        [block, room] = [createHash('sha256'), CHECKSUM_BLOCK_BYTES];
      }
      const inBlock = plain.subarray(at, at + room);
      block.update(inBlock);
      at += inBlock.length;
      room -= inBlock.length;
    }
    yield plain;
  }
  if (whole.update(block.digest()).digest('hex') !== checksum)
    throw sealMismatch();
}

/** The file that the parts make, as stretches of each part's own object. An earlier part wins an overlap. */
export function layOutPieces<
  Part extends { startByte: number; endByte: number },
>(
  earliestFirst: readonly Part[]
): { part: Part; start: number; end: number }[] {
  const pieces = [];
  let covered: ByteRange[] = [];
  for (const part of earliestFirst) {
    const { startByte, endByte } = part;
    for (const [from, to] of newRanges(covered, [startByte, endByte])) {
      pieces.push({ part, start: from - startByte, end: to - startByte });
    }
    covered = mergeRanges([...covered, [startByte, endByte]]);
  }
  return pieces.sort(
    (a, b) => a.part.startByte + a.start - (b.part.startByte + b.start)
  );
}

/** Lets go of the parts and the key. `tidyFiles` then removes their objects. */
export async function forgetOriginal(
  tx: Transaction,
  video: VideoRow
): Promise<void> {
  await tx.delete(uploadParts).where(eq(uploadParts.videoId, video.id));
  await tx.update(videos).set({ seal: null }).where(eq(videos.id, video.id));
}

/** For parts whose objects are lost: an unfinished upload asks for those bytes again. */
export async function forgetParts(
  tx: Transaction,
  partIds: string[]
): Promise<void> {
  const lost = await tx
    .delete(uploadParts)
    .where(inArray(uploadParts.id, partIds))
    .returning();
  for (const videoId of new Set(lost.map(part => part.videoId))) {
    const video = await findVideo(tx, videoId);
    if (!video) continue;
    if (isSettled(video)) {
      // An original with a hole is of no use to a repair.
      await forgetOriginal(tx, video);
      continue;
    }
    const left = await tx
      .select()
      .from(uploadParts)
      .where(eq(uploadParts.videoId, videoId));
    // `partCount` stays, since it numbers the next part.
    await changeVideo(tx, video, {
      status: left.length > 0 ? 'uploading' : 'queued',
      received: mergeRanges(left.map(part => [part.startByte, part.endByte])),
      partBytes: left.reduce((sum, p) => sum + p.endByte - p.startByte, 0),
    });
  }
}
