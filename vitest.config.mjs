import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import aliases from './tools/aliases.js';

// Rules, server and dev tooling run on Node. The app's own tests run on Jest.
export default defineConfig({
  resolve: { alias: aliases },
  test: {
    include: ['{packages,server,dev,tools,bench}/**/*.test.{js,mjs}'],
    globalSetup: 'dev/testing/prepareImage.js',
    // Each file starts its own server, so files can share a worker and its compiled PGlite.
    isolate: false,
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Optimising PGlite's WebAssembly costs more than a test file's queries win back.
    execArgv: ['--liftoff-only'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Far from Abidjan, so that any use of local time shows.
    env: { TZ: 'Pacific/Kiritimati' },
  },
});
