import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: process.env.WITH_REAL_FILES ? [] : '*.real.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: [['list']],
  // Node runs the server's sources by itself, as it does in production.
  build: { external: ['**/apps/**', '**/packages/**'] },
  use: {
    ...PHONE,
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // A film of every journey would cost more than it tells.
    trace: { mode: 'retain-on-failure', screenshots: false },
  },
});
