// Usage: buildWeb.ts OUTPUT_FOLDER [--quick]. A quick build is not compressed.
import { execFileSync } from 'node:child_process';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;

const [output = 'dist/web', ...flags] = process.argv.slice(2);
const webDir = resolve(output);

function exportApp(): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', webDir],
    {
      cwd: resolve(import.meta.dirname, '../mobile'),
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

await rm(webDir, { recursive: true, force: true });
exportApp();
const files = await readdir(webDir, { recursive: true });
if (!flags.includes('--quick')) {
  await Promise.all(
    files
      .filter(file => COMPRESSIBLE.test(file))
      .map(file => precompress(join(webDir, file)))
  );
}
