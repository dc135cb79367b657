import { setTimeout as sleep } from 'node:timers/promises';
import { ok } from '@nogoya/dev/testing/bookings.js';
import { createClient } from '@nogoya/dev/testing/client.js';
import { makeJpeg } from '@nogoya/dev/testing/files.js';
import { ADVICE, conclude, prescribe } from '@nogoya/dev/testing/history.js';
import { DAY, dayOf, HOUR, shift } from '@nogoya/rules';
import { expectFlowing, watchMedia } from '../support/call.js';
import { choose } from '../support/files.js';
import { expect } from '../support/fixtures.js';
import { restartOffline, setSwitches, shown, SLOT_TIME, tap } from '../support/phone.js';
import { scene } from '../support/scenes.js';
import { enterCode, field } from '../support/signIn.js';
import { bubbles, write } from '../support/thread.js';

const ROUND_TRIP_MS = 700;
const isApi = ({ pathname }) => !/^\/(preview|dev)\//.test(pathname);

scene.use({ seeded: true });

scene(
  'A first visit for a child, on a weak link that is cut at every step',
  async ({ world, openApp, openDoctorPage, jump, shoot, t }) => {
    scene.slow();
    await world.advance(12 * HOUR);
    const app = await openApp({ height: 568 });
    await app.route(isApi, route => sleep(ROUND_TRIP_MS).then(() => route.continue()));

    /** Restarts the app with no network, finds `text` after `goBackTo`, and brings the network back. */
    async function cut(name, text, goBackTo) {
      await restartOffline(app);
      await goBackTo?.();
      await shown(app, text).first().scrollIntoViewIfNeeded();
      await shoot(app, `visit-${name}`);
      await setSwitches(app, { online: true });
    }
    const finishBooking = () => tap(app, new RegExp(t('booking.finish')));

    await tap(app, t('auth.phone.start'));
    await enterCode(world, app, '+2250700000012');
    await tap(app, t('auth.twin.no'));
    await cut('sign-up', t('profile.setup.title'), () => tap(app, t('auth.twin.no')));
    await field(app, t('common.person.fullName')).fill('Aya Kouamé');
    await field(app, t('common.person.birthDate')).fill('1994');
    await tap(app, t('common.sex.F'), 'radio');
    await app.getByRole('checkbox').click();
    await tap(app, t('common.save'));
    await expect(shown(app, t('doctors.firstFree.title'))).toBeVisible();
    await cut('home', t('home.empty.first'));

    await tap(app, t('doctors.firstFree.book'));
    await shown(app, t('booking.person.add')).click();
    await field(app, t('common.person.fullName')).fill('Yao Kouamé');
    await field(app, t('common.person.birthDate')).fill('3/4/23');
    await tap(app, t('common.childSex.M'), 'radio');
    await tap(app, t('common.save'));
    await app.getByRole('checkbox', { name: t('booking.reason.complaint.fever') }).click();
    await cut('booking', t('booking.person.beside'), finishBooking);
    await expect(field(app, t('booking.reason.label'))).toHaveValue(
      new RegExp(t('booking.reason.complaint.fever'), 'i'),
    );

    await app.getByRole('button', { name: /^Pay(er)?\s\d/ }).click();
    await expect(app.frameLocator('iframe').getByRole('link').first()).toBeVisible();
    const { id, doctorId, startsAt } = await world.db
      .selectFrom('appointments')
      .selectAll()
      .where('status', '=', 'pending_payment')
      .executeTakeFirstOrThrow();
    await cut('paying', 'Yao Kouamé', async () => {
      await finishBooking();
      await ok(world.anonymous.post(`/dev/payments/${id}/succeeded`));
    });
    await tap(app, t('reminders.setup.allow'));
    await cut('confirmed', t('home.next.title'));

    await jump(startsAt - world.now());
    await tap(app, t('call.join.open'));
    await expect(shown(app, t('call.waiting.room')).first()).toBeVisible();
    await cut('waiting', t('call.join.offline'));
    const desk = await openDoctorPage({ id });
    await Promise.all([watchMedia(app), watchMedia(desk)]);
    await tap(desk, 'Join the call');
    await tap(app, t('call.ring.answer'));
    await expectFlowing([app, desk]);
    await cut('call', t('chat.state.queued'), async () => {
      await app.getByRole('tab', { name: /^Messages/ }).click();
      await app.getByRole('button', { name: /^Dr .*,/ }).click();
      await write(app, 'Ça a coupé', t('chat.composer.send'));
    });
    await expect(desk.getByText('Ça a coupé')).toBeVisible();
    await expect(bubbles(app)).toHaveCount(1);

    const { accessToken } = await ok(
      world.anonymous.post('/dev/token', { role: 'doctor', doctorId }),
    );
    const visit = { id, doctor: createClient(world.url, () => accessToken) };
    await prescribe(visit);
    await conclude(visit, { followUpOn: dayOf(shift(world.now(), 5 * DAY)) });
    await tap(desk, 'Complete');
    await cut('conclusion', ADVICE.warningSigns, async () => {
      await tap(app, t('common.tabs.Record'), 'tab');
      await tap(app, new RegExp(ADVICE.advice));
    });

    await cut('result', t('conclusion.toDo'), async () => {
      await tap(app, new RegExp(`^${t('home.toDo.result')}`));
      await choose(app, t('documents.attach.library'), { 'photo.jpg': await makeJpeg() });
      await tap(app, t('documents.add.thread.submit'));
    });
    await expect(desk.getByRole('region', { name: 'Chat' }).getByRole('img')).toBeVisible();

    await cut('follow-up', t('conclusion.toDo'));
    await expect(shown(app, t('home.toDo.result'))).toBeHidden();
    await tap(app, new RegExp(`^${t('home.toDo.seeAgain', { doctor: 'Dr .*' })}`));
    await app.getByRole('radio', { name: SLOT_TIME }).first().click();
    await tap(app, t('common.continue'));
    await expect(app.getByRole('radio', { name: /^Yao/ })).toBeChecked();
  },
);
