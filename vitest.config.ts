import { defineConfig } from 'vitest/config';

const SOAK_TESTS = '**/*.soak.test.ts';
const isSoak = process.env.SOAK === '1';

export default defineConfig({
  test: {
    include: isSoak
      ? [SOAK_TESTS]
      : ['{contract,scripts,server}/**/*.test.ts', 'mobile/**/*.node.test.ts'],
    exclude: ['**/node_modules/**', ...(isSoak ? [] : [SOAK_TESTS])],
    // Files that share a worker load the server's code, and PGlite's, once.
    isolate: isSoak,
    globalSetup: 'server/testing/globalSetup.ts',
    testTimeout: isSoak ? 900_000 : 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: isSoak ? 2 : '100%',
  },
});
