import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { startTestServer } from '../../testing';
import { EMBEDDED } from '../../testing/backing';
import { expectSampleData } from '../../testing/expectSampleData';
import { FIXTURES, unpackFixture } from '../../testing/storedData';
import { forThisTest, tempFolder } from '../../testing/temporary';
import { currentFormatVersion } from '../platform/database/format';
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
