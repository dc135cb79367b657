import { makePdf } from '@nogoya/dev/testing/files.js';
import { choose } from '../support/files.js';
import { pressBack, setSwitches, tap } from '../support/phone.js';
import { regularPatient, scene } from '../support/scenes.js';

scene.use({ seeded: true });

const startsWith = text => new RegExp(`^${text}`);

scene('Record and prescriptions', async ({ world, openApp, shoot, t }) => {
  const toRecord = page => tap(page, t('common.tabs.Record'), 'tab');
  const toPrescriptions = page => tap(page, startsWith(t('record.myPrescriptions')));
  const patient = await regularPatient(world);
  const app = await openApp({ patient });
  await toRecord(app);
  await shoot(app, 'record-full', 'Analyse de sang');
  await tap(app, t('record.pages', { count: 2 }));
  await shoot(app, 'person-self', t('family.treatments'));
  await tap(app, 'Issa Traoré', 'radio');
  await shoot(app, 'person-child', t('family.noTreatment'));
  await pressBack(app);
  await toPrescriptions(app);
  await shoot(app, 'prescriptions-full', 'Amlodipine');
  await tap(app, /Paracétamol/);
  await shoot(app, 'prescription', t('prescriptions.share'));

  await setSwitches(app, { online: false });
  await shoot(app, 'prescription-offline');
  await pressBack(app);
  await pressBack(app);
  await tap(app, t('record.upload'));
  await choose(app, startsWith(t('documents.attach.pdf')), {
    'Radio du thorax.pdf': makePdf(240_000),
  });
  await shoot(app, 'record-add', t('documents.add.record.hint'));
  await tap(app, t('record.types.imaging'), 'radio');
  await tap(app, t('record.me'), 'radio');
  await tap(app, t('documents.add.record.submit'));
  await shoot(app, 'record-offline', t('record.myPrescriptions'));

  await world.db.updateTable('prescriptions').set({ revokedAt: world.now() }).execute();
  const revoked = await openApp({ patient });
  await tap(revoked, startsWith(t('home.latestPrescription')));
  await shoot(revoked, 'prescription-revoked', t('prescriptions.advice.revoked'));

  const fresh = await openApp({ patient: await world.patient() });
  await toRecord(fresh);
  await shoot(fresh, 'record-empty', t('record.empty'));
  await toPrescriptions(fresh);
  await shoot(fresh, 'prescriptions-empty', t('prescriptions.empty'));
});

scene('Profile', async ({ world, openApp, shoot, t }) => {
  const patient = await regularPatient(world);
  const app = await openApp({
    patient,
    switches: { asked: { notifications: true }, batterySaving: true },
  });
  const open = key => tap(app, startsWith(t(key)));
  async function visit(key, name, waitFor) {
    await open(key);
    await shoot(app, name, waitFor);
    await pressBack(app);
  }

  await open('profile.title');
  await shoot(app, 'profile', 'Issa Traoré');
  await tap(app, /^Awa Traoré/);
  await shoot(app, 'profile-edit');
  await visit('profile.number.change', 'profile-number');
  await pressBack(app);
  await open('profile.dependants.title');
  await shoot(app, 'profile-dependants');
  await tap(app, t('family.edit'));
  await shoot(app, 'profile-dependant');
  await tap(app, t('common.close'));
  await tap(app, t('family.remove'));
  await shoot(app, 'profile-dependant-removal');
  await tap(app, t('common.close'));
  await pressBack(app);
  await open('reminders.title');
  await shoot(app, 'notifications');
  await open('reminders.needs.battery.name');
  await shoot(app, 'notifications-battery');
  await tap(app, t('common.close'));
  await pressBack(app);
  await open('profile.privacy.title');
  await shoot(app, 'privacy');
  await visit('profile.accessLog.title', 'privacy-access-log', t('profile.accessLog.empty'));
  await visit('profile.notice.title', 'privacy-notice');
  await pressBack(app);
  await visit('profile.help.title', 'help');
  await visit('profile.deletion.title', 'profile-deletion');
});
