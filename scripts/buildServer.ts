import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

await rm('dist/server', { recursive: true, force: true });
await rm('dist/migrations', { recursive: true, force: true });
await build({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'dist/server/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  // That leaves `contract` inlined, since it is not published.
  external: Object.keys(dependencies),
});
await cp('server/migrations', 'dist/migrations', { recursive: true });
