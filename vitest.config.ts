import { defineConfig } from 'vitest/config';

const SOAK_TESTS = '**/*.soak.test.ts';
/** `npm run check` leaves these out: they drive ffmpeg hard, or start many servers. */
const SLOW_TESTS = [
  'server/src/videos/processing/**',
  'server/src/cli/__tests__/command.test.ts',
  'server/src/__tests__/{backup,erasedTraces,storedData}.test.ts',
  'server/src/greetings/__tests__/lineup.property.test.ts',
  'mobile/services/outbox/__tests__/{commands,faults}.node.test.ts',
];
const isQuick = process.env.QUICK === '1';
const isSoak = process.env.SOAK === '1';

export default defineConfig({
  test: {
    include: isSoak
      ? [SOAK_TESTS]
      : ['{contract,scripts,server}/**/*.test.ts', 'mobile/**/*.node.test.ts'],
    exclude: [
      '**/node_modules/**',
      ...(isSoak ? [] : [SOAK_TESTS]),
      ...(isQuick ? SLOW_TESTS : []),
    ],
    // Files that share a worker load the server's code, and PGlite's, once.
    isolate: isSoak,
    globalSetup: 'server/testing/globalSetup.ts',
    testTimeout: isSoak ? 900_000 : 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: isSoak ? 2 : '100%',
  },
});
