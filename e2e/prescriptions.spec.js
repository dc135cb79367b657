import { makeJpeg } from '@nogoya/dev/testing/files.js';
import { consultationIn, DRUG, prescribe } from '@nogoya/dev/testing/history.js';
import { formatVerifyCode } from '@nogoya/rules';
import { run } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { readSwitches, setSwitches, shown, tap } from './support/phone.js';

async function exportPdf(app) {
  await tap(app, 'Share as PDF');
  await expect.poll(async () => (await readSwitches(app)).shared).toBeTruthy();
  return readSwitches(app);
}

test('acceptance check 10: The doctor issues a prescription: open Prescriptions. It lists the drug lines and the verification code, and a PDF can be exported.', async ({
  world,
  openApp,
}) => {
  const appointment = await world.appointment({ status: 'in_progress', startsInMs: 0 });
  const app = await openApp({ patient: appointment.patient, language: 'en' });
  await tap(app, 'Record', 'tab');
  await tap(app, /^My prescriptions/);
  await expect(shown(app, 'No prescriptions yet')).toBeVisible();

  const { id, verifyCode } = await prescribe(appointment);
  await tap(app, new RegExp(DRUG.drugName));
  await setSwitches(app, { online: false });
  for (const text of [
    'Treatment for 7 days',
    DRUG.drugName,
    '1 gélule · matin et soir · 7 days',
    formatVerifyCode(verifyCode),
  ])
    await expect(shown(app, text)).toBeVisible();
  expect((await exportPdf(app)).shared).toMatchObject({
    type: 'application/pdf',
    path: expect.stringMatching(`/${verifyCode}.pdf$`),
  });

  await appointment.doctor.post(`/clinic/prescriptions/${id}/revoke`);
  await setSwitches(app, { online: true });
  await expect(shown(app, 'Revoked, do not use')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Share as PDF' })).toHaveCount(0);
});

test('a prescription shows its doctor’s portrait', async ({ world, openApp }) => {
  const { patient, doctor } = await consultationIn(world);
  const form = new FormData();
  form.set('file', new Blob([await makeJpeg({ width: 300, height: 300 })]));
  const staff = await world.staff();
  const { body } = await staff.put(`/staff/doctors/${doctor.id}/portrait`, form);
  const app = await openApp({ patient, language: 'en' });
  await tap(app, 'Record', 'tab');
  await tap(app, /^My prescriptions/);
  await tap(app, new RegExp(DRUG.drugName));
  await expect(shown(app, 'Share as PDF')).toBeVisible();
  await expect(app.locator(`img[src$="${body.portraitId}"]:visible`)).toHaveCount(1);
});

test('a PDF of 25 lines keeps all its text, and its QR leads to a page that verifies it', async ({
  world,
  openApp,
}, testInfo) => {
  const consultation = await consultationIn(world);
  const items = Array.from({ length: 25 }, (_, index) => ({
    ...DRUG,
    drugName: `Artéméther <b>& luméfantrine n° ${index + 1}`,
    instructions: 'À prendre au cœur d’un repas gras.',
  }));
  await prescribe(consultation, items);
  const app = await openApp({ patient: consultation.patient, language: 'en' });
  await tap(app, /^Latest prescription/);
  const { printed } = await exportPdf(app);

  const paper = await app.context().newPage();
  const path = testInfo.outputPath('prescription.pdf');
  await paper.setContent(printed.html);
  await paper.pdf({ path, preferCSSPageSize: true });
  const text = run('pdftotext', '-layout', path, '-');
  for (const { drugName } of items) expect(text).toContain(`${drugName}\n`);
  expect(run('pdfinfo', path)).toContain('(A4)');

  const lastPage = text.match(/\f/g).length;
  run('pdftoppm', '-png', '-r', '110', path, path);
  await paper.goto(run('zbarimg', '--raw', '-q', '--nodbus', `${path}-${lastPage}.png`).trim());
  await expect(paper.getByText('Valid prescription')).toBeVisible();
  await paper.getByLabel(/Date of birth/).fill('03/04/1990');
  await tap(paper, 'Show the drugs');
  await expect(paper.getByRole('listitem')).toContainText(items.map(({ drugName }) => drugName));
});
