import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './e2e/support/chromium';

const SOAK_SPECS = '**/*.soak.spec.ts';
const isSoak = process.env.SOAK === '1';

export default defineConfig({
  testDir: 'e2e',
  testMatch: isSoak ? SOAK_SPECS : '**/*.spec.ts',
  testIgnore: isSoak ? [] : SOAK_SPECS,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test spends much of its time waiting, so two cores can carry two.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: isSoak ? 900_000 : 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
});
