// At each release, run `npx tsx server/testing/makeFixture.ts <its bin/voicemail.js>`.
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { generateClip } from '../../testing/clips';
import { signIn } from '../../testing/scenarios';
import { addSampleData } from './addSampleData';
import { clusterEnv } from './backing';
import { makeTempFolder } from './checkout';
import { runCommand, startCommand, waitForPort, type Env } from './command';
import { runPostgresProgram, startPostgres } from './services';
import { fixturePaths, packFixture } from './storedData';

const FIRST_UPKEEP_MS = 65_000;

const release = [process.execPath, resolve(process.argv[2]!)];
const folder = makeTempFolder();
const paths = fixturePaths(folder);

async function run(args: string[], env: Env) {
  const { code, output } = await runCommand(args, env, release);
  if (code !== 0) throw new Error(output);
}

/** Resolves once every byte is stored, and before the video can be ready. */
async function leaveJobQueued(url: string, slug: string) {
  const caller = await signIn(url, 'queued');
  const company = await caller.ok('GET', `/companies/${slug}`);
  const clip = readFileSync(await generateClip({ seconds: 1 }));
  const [threadId, videoId] = [randomUUID(), randomUUID()];
  await caller.ok('POST', '/videos', { id: videoId, sizeBytes: clip.length });
  await caller.ok('POST', '/threads', {
    id: threadId,
    companyId: company.id,
    greetingId: company.greetings[0].id,
    message: { id: randomUUID(), videoId },
  });
  await caller.ok('PUT', `/videos/${videoId}/content`, clip);
  return threadId;
}

const env = { DATA_DIR: paths.dataDir, PORT: '0' };
const server = startCommand(['--local'], env, release);
const url = `http://127.0.0.1:${await waitForPort(server)}`;
const sample = await addSampleData(url);
await sleep(FIRST_UPKEEP_MS);
const queuedThreadId = await leaveJobQueued(url, sample.slug);
server.child.kill('SIGKILL');
await server.exited;
await run(['backup', paths.backup], env);

const postgres = await startPostgres();
const { DATABASE_URL } = await clusterEnv(postgres.env, 'fixture');
const DATA_DIR = join(folder, 'unused');
await run(['restore', paths.backup], { DATABASE_URL, DATA_DIR });
runPostgresProgram('pg_dump', ['-O', '-f', paths.postgresDump, DATABASE_URL!]);
await postgres.discard();

writeFileSync(paths.sample, JSON.stringify({ ...sample, queuedThreadId }));
const { formatVersion, jobs } = JSON.parse(
  readFileSync(join(paths.backup, 'manifest.json'), 'utf8')
);
if (jobs.length === 0) throw new Error('The job ended too soon. Try again.');
console.log(`Wrote ${packFixture(folder, formatVersion)}`);
rmSync(folder, { recursive: true });
