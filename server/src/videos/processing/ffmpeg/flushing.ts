import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const FLUSH_EVERY_MS = 40;

/** Flushes a file as another process writes it, so that the sync which stores it is short. */
export async function whileFlushing<Result>(
  path: string,
  write: () => Promise<Result>
): Promise<Result> {
  const file = await open(path, 'w');
  let isWriting = true;
  const writing = write().finally(() => (isWriting = false));
  const flush = async (): Promise<void> => {
    while (isWriting) {
      await Promise.race([writing, sleep(FLUSH_EVERY_MS)]);
      await file.datasync();
    }
  };
  try {
    await flush();
    return await writing;
  } finally {
    await Promise.allSettled([writing, file.close()]);
  }
}
