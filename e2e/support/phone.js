import { expect } from '@playwright/test';

const LOCALES = { fr: 'fr-CI', en: 'en-GB' };

const stored = values =>
  Object.entries(values).map(([name, value]) => ({ name, value: JSON.stringify(value) }));

/**
 * The browser context of one phone: a fresh install, or signed in as `patient`.
 * `switches` are those of dev/preview/phone/phone.js.
 */
export async function phoneContext(
  world,
  { patient, language = 'fr', width = 360, height = 760, switches = {}, ...more } = {},
) {
  const session = patient && {
    'async-storage/installed': true,
    'keystore/session': { ...(await patient.tokens()), hasProfile: true },
  };
  const localStorage = stored({ 'phone/switches': { state: switches, version: 0 }, ...session });
  return {
    viewport: { width, height },
    locale: LOCALES[language],
    timezoneId: 'Africa/Abidjan',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
    ...more,
  };
}

export const setSwitches = (page, switches) =>
  page.evaluate(changes => window.phone.setState(changes), switches);

export const readSwitches = page => page.evaluate(() => window.phone.getState());

export const pressBack = page => page.evaluate(() => window.pressBack());

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

/** Text on the screen in front. Screens further down the stack stay in the page, hidden. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

/** Lets the app finish what it is fetching, then kills it and starts it with no network. */
export async function restartOffline(page) {
  const answersSoFar = () =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => !name.includes('/dev/'))
          .length,
    );
  let before;
  await expect
    .poll(async () => before === (before = await answersSoFar()), { intervals: [2000] })
    .toBe(true);
  await setSwitches(page, { online: false });
  await page.reload();
}

/** The name of a time in a doctor's calendar, in either language. */
export const SLOT_TIME = /^\d+(:|\sh\s)\d\d$/;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
