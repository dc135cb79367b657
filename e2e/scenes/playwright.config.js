import { defineConfig } from '@playwright/test';
import suite from '../playwright.config.js';

const LOOKS = ['fr', 'en'].flatMap(language => [
  { name: `${language}-390`, language, width: 390, fontScale: 1 },
  { name: `${language}-320`, language, width: 320, fontScale: 1 },
  { name: `${language}-320-large`, language, width: 320, fontScale: 2 },
]);

export default defineConfig({
  ...suite,
  testMatch: '*.scene.js',
  outputDir: '../../test-results',
  globalSetup: '../support/buildPreview.js',
  projects: LOOKS.map(({ name, ...look }) => ({ name, use: { look } })),
});
