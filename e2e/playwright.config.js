import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@nogoya/dev/testing/chromium.js';

export default defineConfig({
  projects: [
    { name: 'package', testMatch: 'serverPackage.spec.js' },
    { name: 'git', testMatch: 'serverPackage.spec.js' },
    { name: 'app', testMatch: '*.spec.js', testIgnore: 'serverPackage.spec.js' },
  ],
  outputDir: '../test-results',
  globalSetup: './support/buildPreview.js',
  reporter: 'list',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
