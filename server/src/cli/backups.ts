import { basename } from 'node:path';
import type { Platform } from '../platform';
import { backUp } from '../platform/backup/backUp';
import type { FileRecords } from '../platform/backup/copier';
import { summarize, type OnProgress } from '../platform/backup/layout';
import { restore } from '../platform/backup/restore';
import { OperatorError } from '../platform/errors';
import { listVideoFiles } from '../videos';
import { forgetParts } from '../videos/upload/original';

const videoFiles: FileRecords = {
  async *list(db) {
    for await (const file of listVideoFiles(db)) {
      yield { ...file, isPart: file.key.startsWith('uploads/') };
    }
  },
  forgetParts: (tx, keys) =>
    forgetParts(
      tx,
      keys.map(key => basename(key))
    ),
};

export async function runBackup(
  platform: Platform,
  folder: string,
  onProgress: OnProgress
): Promise<string> {
  const outcome = await backUp(platform, videoFiles, folder, onProgress);
  const { manifest, faults } = outcome;
  const summary = `Backed up ${summarize(manifest)} to ${folder}.`;
  if (faults.length === 0) return summary;
  const advice =
    manifest.objects.count === 0
      ? 'The storage holds no video at all. Use the same DATA_DIR and S3_* settings as the server.'
      : 'The files above are not sound in the storage, so keep the older backups.';
  throw new OperatorError([...faults, summary, advice].join('\n'));
}

export async function runRestore(
  platform: Platform,
  folder: string,
  onProgress: OnProgress
): Promise<string> {
  const outcome = await restore(platform, videoFiles, folder, onProgress);
  const { manifest, faults } = outcome;
  const summary = `Restored ${summarize(manifest)}, as of ${manifest.createdAt}.`;
  if (faults.length === 0) return summary;
  const advice =
    'The files above were left out. Another backup may have them, under the same names in objects/.';
  throw new OperatorError([...faults, summary, advice].join('\n'));
}
