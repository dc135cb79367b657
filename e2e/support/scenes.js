import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { serverFault } from '@nogoya/server/platform/refusals.js';
import { createInstance } from 'i18next';
import { runnerImport } from 'vite';
import { expect, test } from './fixtures.js';
import { shown } from './phone.js';

const fromRoot = path => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** A scene walks through screens and takes their pictures, once for each look of the config. */
export const scene = test.extend({
  look: [{ language: 'fr', width: 390, fontScale: 1 }, { option: true }],

  /** The app's own wording, in the look's language. */
  async t({ look: { language } }, provide) {
    const { module } = await runnerImport(fromRoot(`src/i18n/${language}/index.js`));
    const resources = { [language]: { translation: { ...module } } };
    await provide(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  openApp: ({ openApp, look: { language, width, fontScale } }, provide) =>
    provide(options =>
      openApp({
        language,
        width,
        height: width === 320 ? 640 : 800,
        ...options,
        switches: { fontScale, ...options?.switches },
      }),
    ),

  /** Saves a picture, and fails the scene on a serious accessibility fault. */
  // eslint-disable-next-line no-empty-pattern
  shoot: ({}, provide, { project }) =>
    provide(async (page, name, awaitedText) => {
      if (awaitedText) await expect(shown(page, awaitedText).first()).toBeVisible();
      await page.screenshot({
        path: fromRoot(`screenshots/${project.name}/${name}.png`),
        animations: 'disabled',
      });
      const { violations } = await new AxeBuilder({ page })
        .exclude('#system')
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${name}: ${id} at ${nodes[0].html.slice(0, 200)}`);
      expect.soft(serious).toEqual([]);
    }),
});

/** Makes the app's requests for a path, or a pattern of paths, hang ('loading'), or fail ('error'). Gives the undo. */
export async function upset(page, path, state) {
  const isIt = ({ pathname }) => path.test?.(pathname) ?? pathname === path;
  await page.route(isIt, async route => {
    if (state === 'loading') return;
    const response = await route.fetch();
    const language = route.request().headers()['accept-language'];

    await route.fulfill({ response, status: 500, json: serverFault().bodyIn(language) });
  });
  return () => page.unroute(isIt);
}

/** The seed's long-standing patient, for `openApp`. */
export async function regularPatient(world) {
  const { body } = await world.anonymous.post('/dev/logins/regular');
  return { tokens: () => body };
}
