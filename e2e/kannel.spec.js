import { bookingsIn } from '@nogoya/dev/testing/bookings.js';
import { startRealKannel } from '@nogoya/dev/testing/realKannel.js';
import { startWorld } from '@nogoya/dev/testing/world.js';
import { HOUR, MINUTE } from '@nogoya/rules';
import { expect, test } from '@playwright/test';

let kannel, world;

test.beforeAll(async () => {
  kannel = await startRealKannel(test.info().outputPath('kannel.conf'));
  world = await startWorld({ env: kannel.env, frozenAt: '2027-03-01T09:00:00Z' });
});

test.afterAll(() => Promise.all([kannel?.close(), world?.close()]));

test('a French reminder and a sign-in code cross a real Kannel whole, each in one part', async () => {
  const { patient } = await bookingsIn(world).paid({ startsInMs: HOUR });
  const { phone: to, birthDate } = patient;
  await world.advance(47 * MINUTE);
  await expect
    .poll(kannel.received)
    .toEqual([
      `Nogoya ${to} text Nogoya : Votre rendez-vous approche. Il commence le 01/03/2027 à 10 h (heure d'Abidjan). Ouvrez l'application pour vous préparer.`,
    ]);

  await world.anonymous.post('/auth/code', { to });
  await expect.poll(kannel.received).toHaveLength(2);
  const code = kannel.received()[1].split(' text ')[1];
  expect(code).toMatch(/^Nogoya : votre code est \d{6}\..* à personne\.$/);
  expect((await world.anonymous.post('/auth/session', { to, code, birthDate })).status).toBe(200);
});
