import { builtPreview } from '@nogoya/dev/preview/serve.js';
import { seedArea } from '@nogoya/dev/seed/index.js';
import { createTestDatabase } from '@nogoya/dev/testing/postgres.js';
import { startWorld } from '@nogoya/dev/testing/world.js';
import { DAY, HOUR, startOfDay } from '@nogoya/rules';
import { test as base, expect } from '@playwright/test';
import { PREVIEW_FOLDER } from './buildPreview.js';
import { watchLog } from './logWatch.js';
import { phoneContext } from './phone.js';

export { expect };

export const test = base.extend({
  /** `test.use({ seeded: true })` fills the database as `npm run dev` does. */
  seeded: [false, { option: true }],

  /** The test's own server, with its clock moved on to 09:00. Its log must stay clean. */
  async world({ seeded }, provide) {
    const { log, findLeaks, faults } = watchLog();
    const database = await createTestDatabase();
    const world = await startWorld({
      log,
      databaseUrl: database.url,
      areas: [builtPreview(PREVIEW_FOLDER), ...(seeded ? [seedArea] : [])],
    });
    await world.advance(startOfDay(world.now()) - world.now() + DAY + 9 * HOUR);
    await provide(world);
    const leaks = await findLeaks(world.db);
    await world.close();
    await database.drop();
    expect({ leaks, faults: faults() }, 'the server’s log').toEqual({ leaks: [], faults: [] });
  },

  /** Opens a page of the preview. An error that it does not catch fails the test. */
  async openPage({ browser, world }, provide) {
    const pages = [];
    const errors = [];
    async function openPage(path, options) {
      const page = await (await browser.newContext(options)).newPage();
      page.on('pageerror', error => errors.push(error.stack));
      // React logs, and does not throw, what an error boundary has caught.
      page.on('console', line => /^\w*Error: /.test(line.text()) && errors.push(line.text()));
      pages.push(page);
      await page.goto(`${world.url}/preview/${path}`);
      return page;
    }
    await provide(Object.assign(openPage, { pages }));
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },

  /** Opens the app on a phone of its own. For the options, see `phoneContext`. */
  openApp: ({ openPage, world }, provide) =>
    provide(async options => openPage('app.html', await phoneContext(world, options))),

  openDoctorPage: ({ openPage }, provide) =>
    provide(({ id }) =>
      openPage(`doctor.html?appointment=${id}`, { viewport: { width: 900, height: 900 } }),
    ),

  /** Moves the server's clock on, and has every open phone notice. */
  jump: ({ openPage, world }, provide) =>
    provide(async ms => {
      await world.advance(ms);
      for (const page of openPage.pages.filter(open => !open.isClosed())) {
        await page.evaluate(() =>
          window.phone?.setState(({ clockJumps }) => ({ clockJumps: clockJumps + 1 })),
        );
      }
    }),
});
