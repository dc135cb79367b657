import { ok } from '@nogoya/dev/testing/bookings.js';
import { serverUnderTest } from '@nogoya/dev/testing/serverUnderTest.js';
import { expect, it } from 'vitest';

const world = serverUnderTest();

it.each([
  ['/privacy', 'fr', /Ce que Nogoya conserve[^]*jamais enregistrés/],
  ['/privacy', 'en', /never recorded/],
  ['/delete-account', 'fr', /Sans l’application[^]*L’hôpital conserve vos ordonnances/],
  ['/delete-account?lang=en', 'fr', /Without the app[^]*prescriptions/],
])('serves %s to anybody who reads %s, with the support number', async (path, language, words) => {
  const page = await ok(world.anonymous.get(path, { 'accept-language': language }));
  expect(page).toMatch(words);
  expect(page).toContain('tel:+2252700000000');
});
