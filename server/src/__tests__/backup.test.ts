import { sql } from 'drizzle-orm';
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { declareVideo, signIn, type Account } from '../../../testing/scenarios';
import { startTestServer, type TestServer } from '../../testing';
import { addSampleData, type SampleData } from '../../testing/addSampleData';
import { EMBEDDED } from '../../testing/backing';
import { makeTempFolder } from '../../testing/checkout';
import { expectSampleData } from '../../testing/expectSampleData';
import { forThisTest, tempFolder } from '../../testing/temporary';
import { runOperation } from '../cli/operations';
import { backUp } from '../platform/backup/backUp';
import { restore } from '../platform/backup/restore';
import { RESTORED } from '../platform/bus';
import { createMemoryStorage } from '../platform/storage/memory';
import { installation } from '../platform/tables';
import { videos } from '../videos';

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
  await backUp(source.platform, backup);
});
afterAll(async () => {
  await Promise.all([source.stop(), target.stop()]);
  rmSync(backup, { recursive: true });
});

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
    'damaged: it should hold',
    folder => rmSync(join(folder, 'objects/uploads'), { recursive: true }),
  ],
  [
    'damaged: messages should have 2 rows',
    folder => writeFileSync(join(folder, 'tables/messages.jsonl'), ''),
  ],
])('says that a backup is "%s", and loads no row', async (problem, spoil) => {
  const copy = tempFolder();
  cpSync(backup, copy, { recursive: true });
  spoil(copy);
  await expect(restore(target.platform, copy)).rejects.toThrow(problem);
  expect(await target.platform.db.select().from(videos)).toEqual([]);
});

async function describeSchema({ platform: { db } }: TestServer) {
  const { rows } = await db.execute(
    sql`SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' UNION ALL
        SELECT pg_get_constraintdef(oid) FROM pg_constraint
        WHERE connamespace = 'public'::regnamespace ORDER BY 1`
  );
  return rows;
}

it('restores whole into a running server, sign-ins and signed URLs included', async () => {
  const schema = await describeSchema(target);
  await restore(target.platform, backup);
  expect(await describeSchema(target)).toEqual(schema);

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

it("won't back up a database without its videos", async () => {
  const storage = createMemoryStorage();
  await expect(
    runOperation(
      { ...source.platform, storage },
      { command: 'backup', folder: tempFolder() }
    )
  ).rejects.toThrow(/holds none of the database's newest videos.*DATA_DIR/);
});

it('overwrites neither a folder nor a database', async () => {
  const before = readdirSync(backup, { recursive: true });
  await expect(backUp(source.platform, backup)).rejects.toThrow('not empty');
  await expect(restore(source.platform, backup)).rejects.toThrow(
    'restore never overwrites'
  );
  expect(readdirSync(backup, { recursive: true })).toEqual(before);
});

it('carries a video that is being processed, though its parts go meanwhile', async () => {
  const { storage, db } = source.platform;
  const { videoId, restBase64, restRange } = sample.unfinished;
  const status = async (url: string) =>
    (await caller.ok('GET', `${url}/videos/${videoId}`)).status;

  // The job is held until the tables are copied, and finishes before the last pass.
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const putFile = storage.putFile;
  vi.spyOn(storage, 'putFile').mockImplementation(async (...args) => {
    await released;
    return putFile(...args);
  });
  await caller.ok(
    'PUT',
    `/videos/${videoId}/content`,
    Buffer.from(restBase64, 'base64'),
    {
      'content-range': restRange,
    }
  );
  const transaction: typeof db.transaction = async (...args) => {
    const result = await db.transaction(...args);
    release();
    await expect
      .poll(() => storage.list('uploads/')[Symbol.asyncIterator]().next())
      .toMatchObject({ done: true });
    return result;
  };
  const folder = tempFolder();
  const manifest = await backUp(
    { ...source.platform, db: { transaction } as typeof db },
    folder
  );
  expect(manifest.jobs).toHaveLength(1);

  const restored = await forThisTest(startTestServer());
  await restore(restored.platform, folder);
  await expect.poll(() => status(restored.url)).toBe('ready');
});
