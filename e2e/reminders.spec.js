import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { HOUR, MINUTE } from '@nogoya/rules';
import { expect, test } from './support/fixtures.js';
import { pressBack, readSwitches, setSwitches, shown, tap } from './support/phone.js';

const ALLOWED = { asked: { notifications: true } };

const notificationOn = app =>
  app.getByRole('region', { name: 'Notification' }).getByRole('button').first();
const alarmCount = app => app.evaluate(() => Object.keys(window.tray.getState().alarms).length);

const TAPS = {
  'in front': app => notificationOn(app).click(),
  async 'in the background'(app) {
    await setSwitches(app, { inFront: false });
    await notificationOn(app).click();
  },
  async 'closed, with an expired token'(app, world) {
    await setSwitches(app, { online: false });
    await world.advance(20 * MINUTE);
    await app.evaluate(() =>
      window.tray.setState(tray => ({ launchedBy: Object.values(tray.shown)[0], shown: {} })),
    );
    await app.reload();
    await setSwitches(app, { online: true });
  },
};

for (const [state, tapReminder] of Object.entries(TAPS)) {
  test(`a reminder tapped with the app ${state} opens its appointment once`, async ({
    world,
    openApp,
    jump,
  }) => {
    const { patient } = await bookingsIn(world).paid({ startsInMs: 25 * HOUR });
    const app = await openApp({ patient, switches: ALLOWED });
    await expect.poll(() => alarmCount(app)).toBe(3);
    await jump(HOUR);
    await expect(notificationOn(app)).toHaveText(/Rappel de rendez-vous.*\d\d\/\d\d\/\d{4} à 10 h/);

    await tapReminder(app, world);
    await expect(shown(app, 'Affiché')).toBeVisible();
    await expect(shown(app, 'Prévu', { exact: true })).toBeVisible();
    await pressBack(app);
    await expect(app.getByRole('tab', { name: 'Accueil', selected: true })).toBeVisible();
  });
}

test('the 15-minute reminder leads to the device check, and Home counts down to Join', async ({
  world,
  openApp,
  jump,
}) => {
  const { patient } = await bookingsIn(world).paid({ startsInMs: 3 * HOUR + 15 * MINUTE });
  const app = await openApp({ patient, switches: ALLOWED });
  await expect(shown(app, 'Dans 3 h')).toBeVisible();
  await tap(app, 'Voir le rendez-vous');
  await tap(app, 'Ajouter à mon agenda');
  await expect.poll(async () => (await readSwitches(app)).opened).toMatch(/\.ics$/);
  await setSwitches(app, { inFront: true });
  await pressBack(app);

  await jump(3 * HOUR);
  await notificationOn(app).click();
  await expect(shown(app, 'Micro', { exact: true })).toBeVisible();
  await pressBack(app);
  await jump(11 * MINUTE);
  await expect(app.getByRole('button', { name: 'Rejoindre' })).toBeEnabled();
});

test('with notifications denied Home shows the banner, and the settings lead to each fix', async ({
  world,
  openApp,
}) => {
  const { patient } = await world.appointment();
  const app = await openApp({
    patient,
    switches: { notifications: false, exactAlarms: false, batterySaving: true },
  });
  await tap(app, /^Rappel de rendez-vous · .* à 9\sh/);
  await expect(shown(app, '3 réglages à faire')).toBeVisible();

  await setSwitches(app, { notifications: true });
  await tap(app, /^Notifications.*Régler/);
  await tap(app, 'Tester un rappel');
  await expect(shown(app, 'Il peut mettre une heure à sonner')).toBeVisible();
  await tap(app, /^Alarmes à l’heure/);
  expect((await readSwitches(app)).opened).toBe('settings:alarms');
  await setSwitches(app, { exactAlarms: true, inFront: true });
  await tap(app, /^Économie de batterie/);
  await expect(shown(app, /Battery Lab/)).toBeVisible();
  await tap(app, 'Ouvrir les réglages');
  await setSwitches(app, { batterySaving: false, inFront: true });
  await tap(app, 'Fermer');
  await expect(shown(app, 'Tout est prêt')).toBeVisible();

  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await app.route('**/me', route => answered.then(() => route.continue()));
  for (const name of [/^SMS de secours/, /^Messages du médecin/]) await tap(app, name, 'switch');
  await expect(app.getByRole('switch', { checked: false })).toHaveCount(2);
  answer();
  await expect
    .poll(async () => (await patient.get('/me')).body)
    .toMatchObject({ smsReminders: false, messageNotices: false });

  await tap(app, 'Tester un rappel');
  await expect.poll(() => alarmCount(app)).toBe(2);
  await app.clock.setSystemTime(Date.now() + MINUTE);
  await expect(notificationOn(app)).toHaveText(/Essai de rappel/);
});

test('a sheet gives way to a tapped reminder, and Reschedule closes at a cancellation', async ({
  world,
  openApp,
  jump,
}) => {
  const { patient, act } = await bookingsIn(world).paid({ startsInMs: 25 * HOUR });
  const app = await openApp({ patient, switches: ALLOWED });
  await tap(app, 'Voir le rendez-vous');
  await tap(app, /^Reçu/);
  await expect(shown(app, 'Total payé')).toBeVisible();
  await jump(HOUR);
  await notificationOn(app).click();
  await expect(shown(app, 'Total payé')).toBeHidden();

  await tap(app, 'Déplacer');
  await expect(shown(app, 'Actuellement')).toBeVisible();
  await act('cancel');
  await expect(shown(app, /^Annulé\. Remboursement/)).toBeVisible();
});

test('the phone rings at the start, unless the thread has been opened on any phone', async ({
  world,
  openApp,
  jump,
}) => {
  const { paid } = bookingsIn(world);
  const { patient } = await paid({ mode: 'chat', startsInMs: 12 * MINUTE });
  const app = await openApp({ patient, switches: ALLOWED });
  const other = await openApp({ patient, switches: ALLOWED });
  const late = await openApp({
    patient: (await paid({ mode: 'chat', startsInMs: 12 * MINUTE })).patient,
    switches: ALLOWED,
  });
  await expect.poll(() => alarmCount(other)).toBe(1);
  await jump(8 * MINUTE);
  await tap(app, /^Ouvrir/);
  for (const phone of [app, other]) await expect.poll(() => alarmCount(phone)).toBe(0);

  await jump(4 * MINUTE);
  await expect(notificationOn(late)).toHaveText(/C’est l’heure/);
  await notificationOn(late).click();
  await expect(late.getByRole('textbox')).toBeVisible();
  await expect(notificationOn(other)).toBeHidden();
});
