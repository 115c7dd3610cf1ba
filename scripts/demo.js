import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { prepareToRun, runTypeScript, serve } from './setup/steps.js';

const DEMO_DIR = 'data-demo';
const SAMPLE_CLIP = 'sample-clip.mp4';

prepareToRun();
if (!existsSync(DEMO_DIR)) {
  console.log('Making the sample businesses…');
  runTypeScript('scripts/demo/seed.ts', DEMO_DIR, SAMPLE_CLIP);
}

// The demo must never open real data, whatever this shell has set.
for (const name of Object.keys(process.env)) {
  if (/^(DATABASE_URL|GOOGLE_CLIENT_IDS|S3_.*)$/.test(name))
    delete process.env[name];
}
process.env.DATA_DIR = DEMO_DIR;
process.env.SAMPLE_CLIP = join(DEMO_DIR, SAMPLE_CLIP);
await serve();
