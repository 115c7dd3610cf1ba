import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type { SampleData } from './addSampleData';
import { ROOT } from './checkout';

/** One data folder for each released format. Later versions must open them all. */
export const FIXTURES = join(ROOT, 'server/testing/fixtures');

export function packFixture(dataDir: string, sample: SampleData, name: string) {
  writeFileSync(join(dataDir, 'sample.json'), JSON.stringify(sample));
  const archive = execFileSync(
    'tar',
    ['-c', '-C', dataDir, 'database', 'objects', 'sample.json'],
    { maxBuffer: Infinity }
  );
  // A window this wide finds the near-identical template databases.
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 10,
    [constants.BROTLI_PARAM_LGWIN]: 24,
  };
  writeFileSync(join(FIXTURES, name), brotliCompressSync(archive, { params }));
}

export function unpackFixture(name: string, dataDir: string): SampleData {
  execFileSync('tar', ['-x', '-C', dataDir], {
    input: brotliDecompressSync(readFileSync(join(FIXTURES, name))),
  });
  return JSON.parse(readFileSync(join(dataDir, 'sample.json'), 'utf8'));
}
