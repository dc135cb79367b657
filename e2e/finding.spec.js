import { DAY, GENERAL_PRACTICE, HOUR, MINUTE } from '@nogoya/rules';
import { expect } from './support/fixtures.js';
import { shown, tap } from './support/phone.js';
import { test } from './support/visit.js';

test('the search forgives typing, filters by city and loads more as it scrolls', async ({
  world,
  visit,
}) => {
  const { app } = visit;
  const cards = app.getByRole('button', { name: 'FCFA' });
  await world.doctor({
    fullName: "Paul N'Guessan",
    specialty: 'Cardiologie',
    hospital: { name: 'CHU de Bouaké', city: 'Bouaké' },
  });
  for (let count = 0; count < 20; count++)
    await visit.slot(await world.doctor({ fullName: 'Yao Kouassi' }), 3 * DAY);

  // A busy browser is never idle.
  await app.addInitScript(() => {
    window.requestIdleCallback = (work, { timeout } = {}) => timeout && setTimeout(work, timeout);
  });
  await app.reload();
  await tap(app, 'Doctors', 'tab');
  await expect(cards.first()).toContainText('Aminata Koné');
  await cards.first().hover();
  await expect(async () => {
    await app.mouse.wheel(0, 600);
    expect(await cards.last().textContent()).toContain("N'Guessan");
  }).toPass();

  await app.getByRole('searchbox').fill('dr n guessan');
  await expect(cards).toHaveText([/CardiologyCHU de Bouaké/]);
  await tap(app, 'City');
  await tap(app, 'Abidjan', 'radio');
  await tap(app, 'Show all doctors');
  await expect(cards.first()).toContainText('Aminata Koné');
});

test('she finds a doctor by her own words, language and sex, and is offered a generalist when there is none', async ({
  world,
  visit,
}) => {
  const { app } = visit;
  const cards = app.getByRole('button', { name: /CHU.*FCFA/s });
  await world.doctor({ fullName: 'Jean Bamba', sex: 'M', languages: ['Baoulé'] });
  await world.doctor({ fullName: 'Adjoua Konan', sex: 'F', languages: ['Baoulé'] });
  const generalist = await world.doctor({ fullName: 'Mariam Soro', specialty: GENERAL_PRACTICE });
  const [taken, next] = [
    await visit.slot(generalist, HOUR),
    await visit.slot(generalist, 2 * HOUR),
  ];
  await app.reload();

  await tap(app, 'Doctors', 'tab');
  await app.getByRole('searchbox').fill('my child has a fever');
  await expect(cards).toHaveCount(3);
  await tap(app, 'Language');
  await tap(app, 'Baoulé', 'radio');
  await tap(app, 'Woman or man');
  await tap(app, 'A woman', 'radio');
  await expect(cards).toHaveText([/Adjoua Konan/]);

  await tap(app, 'Home', 'tab');
  await tap(app, 'Not sure');
  await expect(app.getByRole('searchbox')).toHaveValue('');
  await expect(cards).toHaveText([/Mariam Soro/]);

  await app.getByRole('searchbox').fill('dentist');
  await expect(shown(app, 'No doctor found')).toBeVisible();
  await app.route(
    '**/appointments',
    route => visit.hold({ slot: taken }).then(() => route.continue()),
    { times: 1 },
  );
  await tap(app, 'Book');
  await expect(app.getByRole('alert')).toHaveText('This slot was just taken');
  await expect(shown(app, /^Today at 11:0/).last()).toBeVisible();
  await tap(app, 'Book');
  await expect(shown(app, /^(9|10).min to pay/)).toBeVisible();
  expect((await visit.read()).slotId).toBe(next.id);
});

test('a calendar pins no button until a time is chosen, and gains its new last day at midnight', async ({
  world,
  visit,
  jump,
}) => {
  const { app, slots } = visit;
  const untilMidnight = DAY - (world.now() % DAY);
  await visit.slot({ id: slots[0].doctorId }, untilMidnight + 13 * DAY + 9 * HOUR);
  await jump(untilMidnight - 5 * MINUTE);
  await app.clock.install();
  await app.reload();
  await visit.openDoctor();
  const lastDay = app.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();
  await expect(lastDay).toBeDisabled();
  await expect(app.getByRole('button', { name: 'Continue' })).toBeHidden();

  await world.advance(6 * MINUTE);
  await app.clock.fastForward(6 * MINUTE);
  await expect(lastDay).toBeEnabled();
});
