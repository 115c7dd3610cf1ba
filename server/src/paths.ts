import { fileURLToPath } from 'node:url';

// This file is one folder below both: server/src in a checkout, and
// dist/server once it is bundled.
export const MIGRATIONS_DIR = fileURLToPath(
  new URL('../migrations', import.meta.url)
);
export const BUNDLED_WEB_DIR = fileURLToPath(
  new URL('../web', import.meta.url)
);
