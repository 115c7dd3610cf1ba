import { createDecipheriv, createHash } from 'node:crypto';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  CHECKSUM_BLOCK_BYTES,
  mergeRanges,
  newRanges,
  Refusal,
  splitRange,
  type ByteRange,
} from '@voicemail/contract';
import { eq, inArray } from 'drizzle-orm';
import { MissingObject, type Transaction } from '../../platform';
import { openForWriting } from '../../platform/files';
import { partKey } from '../files';
import { fileSource, type Source } from '../processing/ffmpeg/run';
import type { Task } from '../processing/queues';
import { changeVideo, findVideo, isSettled } from '../records';
import { uploadParts, videos, type VideoRow } from '../tables';

/** ffmpeg holds every slice open at once, and macOS allows few open files. */
const MOST_SLICES_IN_PLACE = 200;

/** A head start leaves hundreds of small parts, and each read is a round trip to S3. */
const READS_AT_ONCE = 8;
const READ_BYTES = 2 * 1024 * 1024;

/** Opens the uploaded file for ffmpeg: in place on a disk, or else as one joined, decrypted copy. */
export async function openOriginal(task: Task): Promise<Source> {
  const { db, storage } = task.platform;
  const { id, storageKey, sizeBytes, seal } = task.video;
  const parts = await db
    .select()
    .from(uploadParts)
    .where(eq(uploadParts.videoId, id))
    .orderBy(uploadParts.number);
  const slices = layOutPieces(parts).map(({ part, start, end }) => {
    const key = partKey(storageKey, part.id);
    return { key, path: storage.localPath(key) ?? '', start, end };
  });
  const held = slices.reduce((sum, { start, end }) => sum + end - start, 0);
  if (held < sizeBytes) throw new MissingObject(partKey(storageKey, ''));
  const isOnDisk = slices.every(({ path }) => path !== '');
  if (!seal && isOnDisk && slices.length <= MOST_SLICES_IN_PLACE) return slices;

  const reads = slices.flatMap(({ key, start, end }) =>
    splitRange([start, end], READ_BYTES).map(range => ({ key, range }))
  );
  const bytes = Readable.from(reads).map(
    async ({ key, range }: (typeof reads)[number]) =>
      Buffer.concat(await (await storage.read(key, range)).toArray()),
    { concurrency: READS_AT_ONCE }
  );
  const joined = join(task.folder, 'original');
  await pipeline(
    seal ? unseal(bytes, seal) : bytes,
    await openForWriting(joined, { highWaterMark: 2 * READ_BYTES }),
    { signal: task.signal }
  );
  return fileSource(joined);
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
  const secret = Buffer.from(key, 'hex');
  const cipher = createDecipheriv('aes-256-ctr', secret, firstCounter);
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
  Part extends Record<'startByte' | 'endByte', number>,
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
