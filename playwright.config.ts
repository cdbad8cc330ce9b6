import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/support/browser-setup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: { launchOptions: { executablePath: chromiumPath() } },
});
