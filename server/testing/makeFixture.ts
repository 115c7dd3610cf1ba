// Run `npx tsx server/testing/makeFixture.ts` when a release adds a migration.
import { mkdirSync, rmSync } from 'node:fs';
import { currentFormatVersion } from '../src/platform/database/format';
import { addSampleData } from './addSampleData';
import { EMBEDDED } from './backing';
import { makeTempFolder } from './checkout';
import { startTestServer } from './startTestServer';
import { FIXTURES, packFixture } from './storedData';

const dataDir = makeTempFolder();
const server = await startTestServer({ dataDir, env: EMBEDDED });
const sample = await addSampleData(server.url);
await server.stop();

const name = `format-${currentFormatVersion()}.tar.br`;
mkdirSync(FIXTURES, { recursive: true });
packFixture(dataDir, sample, name);
rmSync(dataDir, { recursive: true });
console.log(`Wrote server/testing/fixtures/${name}`);
