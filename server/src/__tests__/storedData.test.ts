import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { signIn } from '../../../testing/scenarios';
import { startTestServer, type TestServer } from '../../testing';
import { clusterEnv, EMBEDDED, testCluster } from '../../testing/backing';
import { expectSampleData } from '../../testing/expectSampleData';
import {
  describeSchema,
  findTraces,
  readStatistics,
  runNextUpkeep,
} from '../../testing/inspectData';
import { runPostgresProgram } from '../../testing/services';
import { FIXTURES, unpackFixture } from '../../testing/storedData';
import { seedDatabase } from '../../testing/template';
import { forThisTest, tempFolder } from '../../testing/temporary';
import { runOperation } from '../cli/operations';
import { openEmbedded } from '../platform/database/embedded';
import {
  currentFormatVersion,
  prepareDatabase,
} from '../platform/database/format';
import { installation } from '../platform/tables';

describe.each(readdirSync(FIXTURES))('what a release stored in %s', name => {
  const unpack = () => unpackFixture(name, tempFolder());

  async function expectEverything(
    { url, clock }: TestServer,
    sample: ReturnType<typeof unpack>['sample']
  ) {
    clock.set(sample.addedAt);
    await expectSampleData(url, sample);
    const sender = await signIn(url, 'queued');
    await expect
      .poll(() => sender.call('GET', `/threads/${sample.queuedThreadId}`))
      .toMatchObject({ status: 200 });
  }

  it('opens as a data folder, and keeps no trace of accounts erased then', async () => {
    const { dataDir, sample } = unpack();
    const traces = [
      '4155550132',
      '5125550147',
      'north" side',
      'Ridgeline Roofing',
    ];
    const server = await forThisTest(
      startTestServer({ dataDir, env: EMBEDDED })
    );
    await expectEverything(server, sample);

    expect(findTraces(dataDir, traces)).not.toEqual([]);
    for (const user of ['queued', 'customer', 'business']) {
      await (await signIn(server.url, user)).ok('DELETE', '/me');
    }
    await runNextUpkeep(server);
    expect(findTraces(dataDir, traces)).toEqual([]);
  });

  it.runIf(testCluster())('opens as a PostgreSQL database', async () => {
    const { dataDir, postgresDump, sample } = unpack();
    const { DATABASE_URL = '' } = await clusterEnv(testCluster()!, dataDir);
    runPostgresProgram('psql', ['-1', '-f', postgresDump, DATABASE_URL]);
    runPostgresProgram('psql', ['-c', 'ANALYZE', DATABASE_URL]);
    const server = await forThisTest(
      startTestServer({ dataDir, env: { DATABASE_URL } })
    );
    await expectEverything(server, sample);
    expect(await readStatistics(server.platform.db)).not.toContain(
      '4155550132'
    );
  });

  it('is restored from its backup into a running server', async () => {
    const { backup: folder, sample } = unpack();
    const server = await forThisTest(startTestServer());
    const { db, sweeps } = server.platform;
    const schema = await describeSchema(db);
    const catchUps = vi.spyOn(sweeps, 'runCatchUps');
    await runOperation(server.platform, { command: 'restore', folder });
    await expect.poll(() => catchUps).toHaveResolved();

    expect(await describeSchema(db)).toEqual(schema);
    expect(await db.select().from(installation)).toMatchObject([
      { formatVersion: currentFormatVersion() },
    ]);
    await expectEverything(server, sample);
  });
});

it('checks a backup with no checksums by its counts and sizes', async () => {
  const { backup: folder } = unpackFixture('format-1.tar.br', tempFolder());
  const objects = join(folder, 'objects');
  const key = readdirSync(objects, { recursive: true, encoding: 'utf8' }).find(
    name => name.endsWith('.mp4')
  )!;
  truncateSync(join(objects, key), 100);
  const { platform } = await forThisTest(startTestServer());
  await expect(
    runOperation(platform, { command: 'restore', folder })
  ).rejects.toThrow(RegExp(`should hold .*\\n${key} is damaged.\\nRestored`));
});

it('gives each install a secret of its own, and keeps it', async () => {
  const dataDir = tempFolder();
  await seedDatabase(dataDir);
  const connection = await openEmbedded(dataDir);
  onTestFinished(connection.close);
  const { db } = connection;
  const start = async () => {
    await prepareDatabase(connection);
    return (await db.select().from(installation))[0]!.signingSecret;
  };
  // A first start finds no row. Making two databases would take seconds.
  const install = () => db.delete(installation).then(start);

  const secrets = [await start(), await install(), await install()];
  expect(new Set(secrets).size).toBe(3);
  expect(secrets[2]).toMatch(/^[0-9a-f]{64}$/);
  expect(await start()).toBe(secrets[2]);
});

it('refuses data of a newer format, and leaves it as it was', async () => {
  const dataDir = tempFolder();
  const formatVersion = currentFormatVersion() + 1;
  const server = await startTestServer({ dataDir });
  await server.platform.db.update(installation).set({ formatVersion });
  await server.stop();

  for (let start = 0; start < 2; start++) {
    await expect(startTestServer({ dataDir })).rejects.toThrow(
      `format ${formatVersion}, from a newer version`
    );
  }
});
