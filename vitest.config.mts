import { defineConfig } from 'vitest/config';

const withDatabase = { globalSetup: 'tests/support/template-database.ts', testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // A file may run three servers with a pool of 16 each, while PostgreSQL allows 100 connections.
    maxWorkers: 2,
    // Importing the server takes longer than most files' tests, so a worker does it once. No test may mock a module.
    isolate: false,
    unstubEnvs: true,
    env: { TZ: 'UTC' },
    expect: { poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: 'rules', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      { extends: true, test: { name: 'api', include: ['{server,dev,tests/api}/**/*.test.ts'], ...withDatabase } },
      { extends: true, test: { name: 'reference', include: ['tests/reference/**/*.test.ts'], ...withDatabase } },
    ],
  },
});
