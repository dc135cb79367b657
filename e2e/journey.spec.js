import { expectFlowing, watchMedia } from './support/call.js';
import { expect, test as base } from './support/fixtures.js';
import { shown, SLOT_TIME, tap } from './support/phone.js';
import { field } from './support/signIn.js';
import { write } from './support/thread.js';

const frameOf = async (page, file) =>
  (await page.locator(`iframe[src$="${file}"]`).elementHandle()).contentFrame();

// These tests use nothing but the page that `npm run dev` prints.
const test = base.extend({
  seeded: true,
  desk: async ({ openPage }, provide) =>
    provide(
      await openPage('', {
        viewport: { width: 1440, height: 900 },
        locale: 'fr-CI',
        timezoneId: 'Africa/Abidjan',
        reducedMotion: 'reduce',
      }),
    ),
  app: async ({ desk }, provide) => provide(await frameOf(desk, 'app.html')),
  doctor: async ({ desk }, provide) => provide(await frameOf(desk, 'doctor.html')),
});

async function meetByVideo({ desk, app, doctor }) {
  await Promise.all([watchMedia(app), watchMedia(doctor)]);
  await tap(desk, 'Jump to my appointment');
  await tap(app, 'Rejoindre');
  await expect(doctor.getByText('confirmed')).toBeVisible();
  await tap(doctor, 'Join the call');
  await expectFlowing([app, doctor]);
}

test('a new patient goes from Welcome to a prescription', async ({ desk, app, doctor }) => {
  test.slow();
  await tap(app, 'Continuer avec mon numéro');
  await field(app, 'Numéro de téléphone').click();
  await tap(desk, '07 00 00 90 02');
  await tap(app, 'Recevoir le code');
  await field(app, 'Code à 6 chiffres').click();
  await tap(desk, /^\d{6}$/);

  await tap(app, 'Non, créer mon dossier');
  await field(app, 'Nom complet').fill('Koffi Yao');
  await field(app, 'Date de naissance').fill('12/05/1984');
  await tap(app, 'Homme', 'radio');
  await field(app, /^Allergies/).fill('Sulfamides');
  await app.getByRole('checkbox').click();
  await tap(app, 'Enregistrer');

  await tap(app, 'Trouver un médecin');
  await app.getByRole('searchbox').fill('cardiologue nguessan');
  await tap(app, /Paul N'Guessan/);
  await app.getByRole('radio', { name: SLOT_TIME }).first().click();
  await tap(app, 'Continuer');
  await field(app, /^Motif/).fill('Palpitations le soir depuis une semaine');
  await field(app, /^Code promo/).fill('santé 20');
  await tap(app, 'Appliquer');
  await tap(app, 'Payer 12 000 FCFA');
  await tap(app.frameLocator('iframe'), 'Pay', 'link');
  await tap(app, 'Activer les rappels');
  await expect(shown(app, /le téléphone sonne/)).toBeVisible();
  await tap(app, 'Voir le rendez-vous');

  await expect(doctor.getByRole('region', { name: 'Person seen' })).toContainText(
    /Koffi Yao.*Sulfamides.*Palpitations/,
  );
  await meetByVideo({ desk, app, doctor });

  await tap(app, /^Messages/);
  await write(app, 'Mon pouls est à 96', 'Envoyer');
  await expect(doctor.getByText('Mon pouls est à 96')).toBeVisible();
  await field(doctor, 'Message').fill('Je vous envoie une ordonnance');
  await tap(doctor, 'Send');
  await expect(shown(app, 'Je vous envoie une ordonnance')).toBeVisible();

  await field(doctor, 'Drug').fill('Bisoprolol 2,5 mg');
  await tap(doctor, 'Issue prescription');
  const code = await doctor
    .getByRole('region', { name: 'Prescriptions' })
    .getByRole('link')
    .textContent();
  await tap(app, /^Ordonnance/);
  await expect(shown(app, 'Bisoprolol 2,5 mg')).toBeVisible();
  await expect(shown(app, code)).toBeVisible();
  await tap(doctor, 'Complete');
  await expect(doctor.getByText('completed', { exact: true })).toBeVisible();
});

test('a newcomer reaches a live call in four clicks', async ({ desk, app, doctor }) => {
  await tap(desk, 'Sign in as Awa Traoré');
  await expect(shown(app, 'Prochain rendez-vous')).toBeVisible();
  await meetByVideo({ desk, app, doctor });
  await expect(doctor.getByRole('region', { name: 'Prescriptions' })).toContainText('Amlodipine');
  await expect(doctor.getByText('Allergie à la pénicilline')).toBeVisible();
});
