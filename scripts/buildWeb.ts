// Usage: buildWeb.ts OUTPUT_FOLDER [--quick]. A quick build is not compressed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';

const APP_DIR = resolve(import.meta.dirname, '../mobile');
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;

const [output = 'dist/web', ...flags] = process.argv.slice(2);
const webDir = resolve(output);

async function exportApp(): Promise<string[]> {
  await rm(webDir, { recursive: true, force: true });
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', webDir],
    {
      cwd: APP_DIR,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  await rm(join(webDir, 'metadata.json'));
  const entries = await readdir(webDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();
}

/** The worker names every file of this build, which it keeps for offline starts. */
async function buildServiceWorker(paths: string[]): Promise<void> {
  const version = createHash('sha1');
  for (const path of paths) version.update(await readFile(path));
  const files = paths.map(path =>
    `/${relative(webDir, path)}`.replace(/^\/index\.html$/, '/')
  );
  await build({
    entryPoints: [join(APP_DIR, 'serviceWorker.ts')],
    outfile: join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    define: {
      APP_SHELL: JSON.stringify({ version: version.digest('hex'), files }),
    },
  });
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

const paths = await exportApp();
await buildServiceWorker(paths);
if (!flags.includes('--quick')) {
  await Promise.all(
    paths.filter(path => COMPRESSIBLE.test(path)).map(precompress)
  );
}
