import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@nogoya/dev/testing/chromium.js';

const OF_THE_SERVER = ['serverPackage.spec.js', 'backup.spec.js', 'proxy.spec.js'];
const OF_CALLS = ['call*.spec.js', 'journey.spec.js'];

export default defineConfig({
  projects: [
    // Calls side by side starve each other of processor time.
    { name: 'calls', testMatch: OF_CALLS, workers: 1 },
    { name: 'package', testMatch: OF_THE_SERVER },
    { name: 'git', testMatch: 'serverPackage.spec.js' },
    { name: 'app', testMatch: '*.spec.js', testIgnore: [...OF_CALLS, ...OF_THE_SERVER] },
  ],
  outputDir: '../test-results',
  globalSetup: './support/buildPreview.js',
  reporter: 'list',
  workers: availableParallelism() < 4 ? 2 : 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
