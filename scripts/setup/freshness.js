import { createHash } from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';

const NOT_AN_INPUT =
  /^(\..*|node_modules|dist|ios|android|testing|__tests__|__mocks__)$/;

/** @param {string} path @returns {string[]} */
function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(name => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

/**
 * Calls `make` unless the stamp shows that it last ran on these same inputs.
 * @param {string} stampPath inside what `make` writes, so that both go together
 * @param {string[]} inputs files and folders
 * @param {() => void} make
 */
export function makeIfStale(stampPath, inputs, make) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === stamp)
    return;
  rmSync(stampPath, { force: true });
  make();
  writeFileSync(stampPath, stamp);
}
