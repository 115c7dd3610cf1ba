import { sql } from 'drizzle-orm';
import { execFileSync } from 'node:child_process';
import {
  chmodSync,
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { declareVideo, signIn, type Account } from '../../../testing/scenarios';
import { startTestServer, type TestServer } from '../../testing';
import { addSampleData, type SampleData } from '../../testing/addSampleData';
import { EMBEDDED } from '../../testing/backing';
import { makeTempFolder } from '../../testing/checkout';
import { expectSampleData } from '../../testing/expectSampleData';
import { describeSchema } from '../../testing/inspectData';
import { forThisTest, tempFolder } from '../../testing/temporary';
import { runBackup, runRestore } from '../cli/backups';
import { acceptOperations, handToServer } from '../cli/control';
import type { Platform } from '../platform';
import { RESTORED } from '../platform/bus';
import { createMemoryStorage } from '../platform/storage/memory';
import { installation } from '../platform/tables';
import { videos } from '../videos';

const progress: string[] = [];
const note = (line: string) => void progress.push(line);
const backUp = (platform: Platform, to: string) =>
  runBackup(platform, to, note);
const restore = (platform: Platform, from: string) =>
  runRestore(platform, from, note);

const backup = makeTempFolder();
let source: TestServer;
let target: TestServer;
let sample: SampleData;
let caller: Account;

beforeAll(async () => {
  source = await startTestServer({ env: EMBEDDED });
  target = await startTestServer();
  // Test servers are copies of one database, so their secrets start out alike.
  await target.platform.db.update(installation).set({ signingSecret: 'other' });
  await target.platform.bus.publish(target.platform.db, RESTORED, null);

  sample = await addSampleData(source.url);
  caller = await signIn(source.url, 'customer');
  // Once the checks are over, only the unfinished upload has a part.
  await vi.waitUntil(
    () => filesIn(source.dataDir, 'uploads').length === 1,
    60_000
  );
  await source.platform.jobs.prepareQueue('later');
  await source.platform.jobs.enqueue(
    source.platform.db,
    'later',
    {},
    {
      startAfter: new Date(Math.round(Date.now() / 1000 + 3600) * 1000),
      priority: -3,
      group: { id: 'account' },
      retryLimit: 80,
      retryBackoff: true,
      retryDelayMax: 3600,
    }
  );
  chmodSync(backup, 0o755);
  await backUp(source.platform, backup);
});
afterAll(async () => {
  await Promise.all([source.stop(), target.stop()]);
  rmSync(backup, { recursive: true });
});

/** The keys under `objects/<prefix>` of a data folder or a backup. */
function filesIn(folder: string, prefix: string, ending = '') {
  const root = join(folder, 'objects');
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter(key => key.startsWith(prefix) && key.endsWith(ending))
    .filter(key =>
      statSync(join(root, key), { throwIfNoEntry: false })?.isFile()
    );
}

function copyOfBackup() {
  const copy = tempFolder();
  cpSync(backup, copy, { recursive: true });
  return copy;
}

/** Removes one video of a data folder or a backup, and zeroes the other from `offset`. */
function spoilVideos(folder: string, offset: number) {
  const [gone, zeroed] = filesIn(folder, 'videos', '.mp4') as [string, string];
  const pathOf = (key: string) => join(folder, 'objects', key);
  rmSync(pathOf(gone));
  writeFileSync(pathOf(zeroed), readFileSync(pathOf(zeroed)).fill(0, offset));
  return [`${gone} is missing.`, `${zeroed} is damaged.`].sort();
}

async function faultsOf(command: Promise<string>) {
  const { message } = await command.then(
    answer => expect.fail(answer),
    (error: Error) => error
  );
  return message.split('\n').slice(0, -2).sort();
}

function editManifest(folder: string, changes: object) {
  const path = join(folder, 'manifest.json');
  const manifest = JSON.parse(readFileSync(path, 'utf8'));
  writeFileSync(path, JSON.stringify({ ...manifest, ...changes }));
}

it.each<[string, (folder: string) => void]>([
  ['not a finished backup', folder => rmSync(join(folder, 'manifest.json'))],
  [
    'from a newer version',
    folder => editManifest(folder, { formatVersion: 999 }),
  ],
  [
    'tables/messages.jsonl is damaged',
    folder => writeFileSync(join(folder, 'tables/messages.jsonl'), ''),
  ],
  [
    'tables/users.jsonl is missing',
    folder => rmSync(join(folder, 'tables/users.jsonl')),
  ],
  [
    'damaged: messages should have 2 rows',
    folder => {
      editManifest(folder, { checksums: undefined });
      writeFileSync(join(folder, 'tables/messages.jsonl'), '');
    },
  ],
])('says "%s", and loads no row', async (problem, spoil) => {
  const copy = copyOfBackup();
  spoil(copy);
  await expect(restore(target.platform, copy)).rejects.toThrow(problem);
  expect(await target.platform.db.select().from(videos)).toEqual([]);
});

it('is private in a folder made beforehand, and shows its progress', () => {
  const names = readdirSync(backup, { recursive: true, encoding: 'utf8' });
  expect(
    ['.', ...names].filter(name => statSync(join(backup, name)).mode & 0o077)
  ).toEqual([]);
  expect(progress).toContain('Copied 2 rows of messages');
  expect(progress.join()).toMatch(/Copied \d+ files/);
});

it('has checksums that other tools can check', () => {
  const args = ['-a', '256', '-c', 'SHA256SUMS'];
  const report = execFileSync('shasum', args, { cwd: backup }).toString();
  for (const key of filesIn(backup, '')) expect(report).toContain(`${key}: OK`);
});

it('names the files that a backup has lost, and restores the rest', async () => {
  const copy = copyOfBackup();
  const faults = spoilVideos(copy, 100);
  const { platform, url } = await forThisTest(startTestServer());
  expect(await faultsOf(restore(platform, copy))).toEqual(faults);

  const path = `/threads/${sample.threadId}/messages`;
  const [{ video }] = (await caller.ok('GET', url + path)).items;
  await expect
    .poll(async () => (await caller.call('GET', url + video.posterUrl)).status)
    .toBe(200);
});

it.each([0, 100])(
  'names the videos that the storage has lost or zeroed from byte %i, and saves the rest',
  async offset => {
    const objects = join(source.dataDir, 'objects');
    onTestFinished(() =>
      cpSync(join(backup, 'objects'), objects, { recursive: true })
    );
    const faults = spoilVideos(source.dataDir, offset);
    const folder = tempFolder();
    expect(await faultsOf(backUp(source.platform, folder))).toEqual(faults);
    expect(filesIn(folder, '').sort()).toEqual(
      filesIn(source.dataDir, '').sort()
    );
    if (offset > 0) return;
    const { platform } = await forThisTest(startTestServer());
    expect(await faultsOf(restore(platform, folder))).toEqual(faults);
  }
);

it('restores whole into a running server, sign-ins and signed URLs included', async () => {
  const schema = await describeSchema(target.platform.db);
  await restore(target.platform, backup);
  expect(await describeSchema(target.platform.db)).toEqual(schema);

  const { items } = await caller.ok(
    'GET',
    `/threads/${sample.threadId}/messages`
  );
  const statusAtTarget = async (path: string) =>
    (await caller.call('GET', target.url + path)).status;
  await expect.poll(() => statusAtTarget(items[0].video.playbackUrl)).toBe(200);
  expect(await statusAtTarget('/me')).toBe(200);
  await expectSampleData(target.url, sample);

  await declareVideo(await signIn(target.url));
  const numbers = (await target.platform.db.select().from(videos)).map(
    video => video.declaredSeq
  );
  expect(new Set(numbers).size).toBe(4);
});

it("has kept a waiting job's delay, turn and retries", async () => {
  const readJobs = async ({ platform }: TestServer) => {
    const { rows } = await platform.db.execute(
      sql`SELECT extract(epoch FROM start_after)::int AS start, priority, group_id,
            retry_limit, retry_delay_max FROM pgboss.job WHERE name = 'later'`
    );
    return rows;
  };
  expect(await readJobs(target)).toMatchObject([{ retry_limit: 80 }]);
  expect(await readJobs(target)).toEqual(await readJobs(source));
});

it("won't back up a database without its videos", async () => {
  const storage = createMemoryStorage();
  await expect(
    backUp({ ...source.platform, storage }, tempFolder())
  ).rejects.toThrow(/holds no video at all.*DATA_DIR/);
});

it('passes on the progress of long work that a running server does for a command', async () => {
  const { storage } = source.platform;
  const slowStorage: typeof storage = {
    ...storage,
    read: key => sleep(2100).then(() => storage.read(key)),
  };
  const control = await acceptOperations({
    ...source.platform,
    storage: slowStorage,
  });
  onTestFinished(control.close);
  const lines: string[] = [];
  const operation = { command: 'backup', folder: tempFolder() } as const;
  const answer = await handToServer(source.dataDir, operation, line =>
    lines.push(line)
  );
  expect(lines[0]).toMatch(/^Copied 1 files/);
  expect(answer).toMatch(/^Backed up/);
});

it('overwrites neither a folder nor a database', async () => {
  const before = readdirSync(backup, { recursive: true });
  await expect(backUp(source.platform, backup)).rejects.toThrow('not empty');
  await expect(restore(source.platform, backup)).rejects.toThrow(
    'restore never overwrites'
  );
  expect(readdirSync(backup, { recursive: true })).toEqual(before);
});

it('restores an upload whose last part came and went during the backup, which then resumes', async () => {
  const { storage, db } = source.platform;
  const { videoId, restBase64, restRange } = sample.unfinished;
  const sendRest = (url: string) =>
    caller.ok(
      'PUT',
      `${url}/videos/${videoId}/content`,
      Buffer.from(restBase64, 'base64'),
      { 'content-range': restRange }
    );

  // The job is held until the tables are copied, and finishes before the last pass.
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const putFile = storage.putFile;
  vi.spyOn(storage, 'putFile').mockImplementation(async (...args) => {
    await released;
    return putFile(...args);
  });
  const transaction: typeof db.transaction = async (...args) => {
    await sendRest(source.url);
    const result = await db.transaction(...args);
    release();
    await expect.poll(() => filesIn(source.dataDir, 'uploads')).toEqual([]);
    return result;
  };
  const folder = tempFolder();
  const slowDb = Object.assign(Object.create(db), { transaction });
  await backUp({ ...source.platform, db: slowDb }, folder);

  const restored = await forThisTest(startTestServer());
  await restore(restored.platform, folder);
  const read = () => caller.ok('GET', `${restored.url}/videos/${videoId}`);
  const { sizeBytes, received } = await read();
  expect(received).toEqual([[0, sizeBytes - 100]]);
  await sendRest(restored.url);
  await expect.poll(read).toMatchObject({ status: 'ready' });
});
