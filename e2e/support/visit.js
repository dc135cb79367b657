import { bookingsIn, ok, REASON } from '@nogoya/dev/testing/bookings.js';
import { DAY, HOUR } from '@nogoya/rules';
import { test as base } from './fixtures.js';
import { shown, tap } from './phone.js';

export const test = base.extend({
  /** A patient on Home, and a doctor with a fee of 10 000 who is free at 10:00 and 11:00 in two days. */
  async visit({ world, openApp }, provide) {
    const bookings = bookingsIn(world);
    const [patient, doctor] = [await world.patient(), await world.doctor()];
    const at = hour => 2 * DAY + hour * HOUR - (world.now() % DAY);
    const slots = [await bookings.slot(doctor, at(10)), await bookings.slot(doctor, at(11))];
    const app = await openApp({ patient, language: 'en' });
    const latest = async () =>
      (await ok(patient.get('/appointments'))).items.reduce((a, b) =>
        a.createdAt > b.createdAt ? a : b,
      );

    async function openDoctor() {
      await tap(app, 'Doctors', 'tab');
      await shown(app, 'Dr Aminata Koné').click();
    }
    async function choose(time) {
      await tap(app, time, 'radio');
      await tap(app, 'Continue');
    }

    await provide({
      ...bookings,
      app,
      patient,
      slots,
      openDoctor,
      choose,
      total: app.getByRole('group', { name: 'Amount due' }),
      atCheckout: name => app.frameLocator('iframe').getByRole('link', { name, exact: true }),
      read: async () => ok(patient.get(`/appointments/${(await latest()).id}`)),
      callBack: async outcome =>
        ok(world.anonymous.post(`/dev/payments/${(await latest()).id}/${outcome}`)),
      async fillBooking() {
        await openDoctor();
        await choose('10:00');
        await app.getByLabel('Reason for the visit').fill(REASON);
      },
      async applyCode(code) {
        await app.getByLabel('Promo code').fill(code);
        await tap(app, 'Apply');
      },
    });
  },
});
