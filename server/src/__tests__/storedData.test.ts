import { readdirSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../testing';
import { EMBEDDED } from '../../testing/backing';
import { expectSampleData } from '../../testing/expectSampleData';
import { FIXTURES, unpackFixture } from '../../testing/storedData';
import { seedDatabase } from '../../testing/template';
import { forThisTest, tempFolder } from '../../testing/temporary';
import { openEmbedded } from '../platform/database/embedded';
import {
  currentFormatVersion,
  prepareDatabase,
} from '../platform/database/format';
import { installation } from '../platform/tables';

const fixtures = readdirSync(FIXTURES);

it('has a fixture of the current format', () => {
  expect(fixtures).toContain(`format-${currentFormatVersion()}.tar.br`);
});

it.each(fixtures)('opens the data folder in %s', async name => {
  const dataDir = tempFolder();
  const sample = unpackFixture(name, dataDir);
  const server = await forThisTest(startTestServer({ dataDir, env: EMBEDDED }));
  server.clock.set(sample.addedAt);
  await expectSampleData(server.url, sample);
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
