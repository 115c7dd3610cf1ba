// Usage: seed.ts DATA_FOLDER SAMPLE_CLIP_NAME
import { copyFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '../../server/src/platform/config';
import { startServer } from '../../server/src/server';
import { addSampleBusinesses } from './sampleBusinesses';
import { generateLeakVideo } from './sampleVideos';

const [dataDir = '', sampleClipName = ''] = process.argv.slice(2);

// An interrupted first run must not leave half a demo behind.
const draftDir = `${dataDir}.draft`;
await rm(draftDir, { recursive: true, force: true });

const server = await startServer(
  readConfig(
    { DATA_DIR: draftDir, PORT: '0', LOG_LEVEL: 'warn' },
    { local: true }
  )
);
try {
  await addSampleBusinesses(`http://127.0.0.1:${server.port}`);
} finally {
  await server.stop();
}
await copyFile(await generateLeakVideo(), join(draftDir, sampleClipName));
await rename(draftDir, dataDir);
