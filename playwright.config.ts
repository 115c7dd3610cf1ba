import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE } from './e2e/support/chromium';

const CORE_SPECS = [
  'corePath.spec.ts',
  'mailLoop.spec.ts',
  'acceptance/*.spec.ts',
];
const SOAK_SPECS = '*.soak.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'core', testMatch: CORE_SPECS },
    { name: 'screens', testIgnore: [...CORE_SPECS, SOAK_SPECS] },
    { name: 'soak', testMatch: SOAK_SPECS, timeout: 900_000 },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test spends much of its time waiting, so two cores can carry two.
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    actionTimeout: 30_000,
  },
});
