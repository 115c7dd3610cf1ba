import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { mergeRanges } from '@voicemail/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Platform, Transaction } from '../../platform';
import {
  fileSource,
  slicedSource,
  type FileSlice,
  type Source,
  type Workspace,
} from '../processing/ffmpeg';
import { openForWriting } from '../../platform/files';
import { partKey } from '../files';
import { changeVideo, findVideo, isSettled } from '../records';
import { layOutPieces } from './pieces';
import { uploadParts, type VideoRow } from '../tables';

/** ffmpeg holds every slice open at once, and macOS allows few open files. */
const MOST_SLICES_IN_PLACE = 200;
const JOINED_FILE = 'original';

interface ObjectSlice {
  key: string;
  start: number;
  end: number;
}

async function findSlices(
  { db }: Platform,
  { id, storageKey }: VideoRow
): Promise<ObjectSlice[]> {
  const parts = await db
    .select()
    .from(uploadParts)
    .where(eq(uploadParts.videoId, id))
    .orderBy(uploadParts.number);
  return layOutPieces(parts).map(({ part, start, end }) => ({
    key: partKey(storageKey, part.id),
    start,
    end,
  }));
}

/** Opens the uploaded file for ffmpeg: in place on a disk, or else as one joined copy. */
export async function openOriginal(
  platform: Platform,
  video: VideoRow,
  { folder, signal }: Workspace
): Promise<Source> {
  const { storage } = platform;
  const slices = await findSlices(platform, video);
  const onDisk = slices.flatMap(({ key, start, end }): FileSlice[] => {
    const path = storage.localPath(key);
    return path ? [{ path, start, end }] : [];
  });
  if (onDisk.length > 0 && onDisk.length <= MOST_SLICES_IN_PLACE) {
    return slicedSource(onDisk);
  }

  const joined = join(folder, JOINED_FILE);
  await pipeline(
    async function* () {
      for (const { key, start, end } of slices) {
        yield* await storage.read(key, [start, end]);
      }
    },
    await openForWriting(joined),
    { signal }
  );
  return fileSource(joined);
}

/** Lets go of the parts. `tidyFiles` then removes their objects. */
export async function forgetOriginal(
  tx: Transaction,
  video: VideoRow
): Promise<void> {
  await tx.delete(uploadParts).where(eq(uploadParts.videoId, video.id));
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
    if (!video || isSettled(video)) continue;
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
