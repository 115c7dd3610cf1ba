import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from './checkout';
import { startCommand, waitForPort } from './command';

const CACHE = join(ROOT, '.cache/test-database');

function schemaHash(): string {
  const migrations = join(ROOT, 'server/migrations');
  const readMigrations = () =>
    readdirSync(migrations)
      .filter(name => name.endsWith('.sql'))
      .map(name => readFileSync(join(migrations, name), 'utf8'));
  const { dependencies } = JSON.parse(
    readFileSync(join(ROOT, 'package.json'), 'utf8')
  );
  return createHash('sha256')
    .update(readFileSync(join(migrations, 'meta/_journal.json')))
    .update(JSON.stringify(readMigrations()))
    .update(dependencies['@electric-sql/pglite'] + dependencies['pg-boss'])
    .digest('hex')
    .slice(0, 16);
}

async function buildTemplate(template: string): Promise<void> {
  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(join(CACHE, 'draft-'));
  const server = startCommand(['--local'], { DATA_DIR: draft, PORT: '0' });
  await waitForPort(server);
  server.child.kill('SIGTERM');
  await server.exited;
  await rename(join(draft, 'database'), template).catch(error => {
    // Another test process may have got there first.
    if (!existsSync(template)) throw error;
  });
  await rm(draft, { recursive: true });
}

/** Copying an empty, migrated database is several times faster than making one. */
export async function seedDatabase(dataDir: string): Promise<void> {
  const folder = join(dataDir, 'database');
  if (existsSync(folder)) return;
  const template = join(CACHE, schemaHash());
  if (!existsSync(template)) await buildTemplate(template);
  await cp(template, folder, { recursive: true });
}
