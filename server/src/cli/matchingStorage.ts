import { buffer } from 'node:stream/consumers';
import { desc, isNotNull } from 'drizzle-orm';
import type { Platform } from '../platform';
import { MissingObject, OperatorError } from '../platform/errors';
import { mediaKey } from '../videos/files';
import { videos } from '../videos/tables';

/** More than one, so that a single lost file doesn't prevent every backup. */
const VIDEOS_LOOKED_FOR = 5;

/** Given DATABASE_URL alone, a backup would copy an empty ./data and succeed. */
export async function requireMatchingStorage({
  db,
  storage,
}: Platform): Promise<void> {
  const newest = await db
    .select({ storageKey: videos.storageKey, playable: videos.playable })
    .from(videos)
    .where(isNotNull(videos.playable))
    .orderBy(desc(videos.declaredSeq))
    .limit(VIDEOS_LOOKED_FOR);
  if (newest.length === 0) return;
  for (const { storageKey, playable } of newest) {
    try {
      const key = mediaKey(storageKey, playable?.id ?? '', 'jpg');
      await buffer(await storage.read(key));
      return;
    } catch (error) {
      if (!(error instanceof MissingObject)) throw error;
    }
  }
  throw new OperatorError(
    "The storage holds none of the database's newest videos. Use the same DATA_DIR and S3_* settings as the server."
  );
}
