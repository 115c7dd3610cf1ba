import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type { SampleData } from './addSampleData';
import { ROOT } from './checkout';

/** One archive for each released format, of what that release itself stored. */
export const FIXTURES = join(ROOT, 'server/testing/fixtures');

/** The same data, as a data folder, as a backup and as PostgreSQL held it. */
export function fixturePaths(folder: string) {
  return {
    dataDir: join(folder, 'data'),
    backup: join(folder, 'backup'),
    postgresDump: join(folder, 'postgres.sql'),
    sample: join(folder, 'sample.json'),
  };
}

export function packFixture(folder: string, formatVersion: number): string {
  const names = 'data/database data/objects backup postgres.sql sample.json';
  const archive = execFileSync(
    'tar',
    ['-c', '-C', folder, ...names.split(' ')],
    { maxBuffer: Infinity }
  );
  // A window this wide finds the near-identical template databases.
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 10,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  };
  const path = join(FIXTURES, `format-${formatVersion}.tar.br`);
  writeFileSync(path, brotliCompressSync(archive, { params }));
  return path;
}

export function unpackFixture(name: string, folder: string) {
  execFileSync('tar', ['-x', '-C', folder], {
    input: brotliDecompressSync(readFileSync(join(FIXTURES, name))),
  });
  const paths = fixturePaths(folder);
  const sample: SampleData & { queuedThreadId: string } = JSON.parse(
    readFileSync(paths.sample, 'utf8')
  );
  return { ...paths, sample };
}
