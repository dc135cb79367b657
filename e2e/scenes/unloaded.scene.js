import { consultationIn } from '@nogoya/dev/testing/history.js';
import { setSwitches, tap } from '../support/phone.js';
import { scene, upset } from '../support/scenes.js';

// Each screen that waits on the server: its route and params.
const screensOf = ({ id: appointmentId, doctorId, document, prescription }) => ({
  home: ['Tabs'],
  doctors: ['Tabs', { screen: 'Doctors' }],
  appointments: ['Tabs', { screen: 'Appointments' }],
  inbox: ['Tabs', { screen: 'Inbox' }],
  record: ['Tabs', { screen: 'Record' }],
  doctor: ['Doctor', { doctorId }],
  booking: ['Booking', { appointmentId }],
  appointment: ['Appointment', { appointmentId }],
  thread: ['Thread', { appointmentId }],
  document: ['Document', { documentId: document.id }],
  prescriptions: ['Prescriptions'],
  prescription: ['Prescription', { prescriptionId: prescription.id }],
  profile: ['Profile'],
  notifications: ['Notifications'],
  dependants: ['Dependants'],
  'access-log': ['AccessLog'],
});

scene(
  'Screens with nothing saved: offline, failed and loading',
  async ({ world, openApp, shoot, t }) => {
    scene.slow();
    const consultation = await consultationIn(world);
    await world.db.deleteFrom('notices').execute();

    for (const [name, route] of Object.entries(screensOf(consultation))) {
      const app = await openApp({ patient: consultation.patient, switches: { online: false } });
      await app.evaluate(screen => window.openScreen(...screen), route);
      await shoot(app, `unloaded-${name}-offline`, t('common.offline.title'));
      await upset(app, /^\/(?!preview)/, 'error');
      await setSwitches(app, { online: true });
      await shoot(app, `unloaded-${name}-error`, t('common.failure.title'));
      await upset(app, /^\/(?!preview)/, 'loading');
      await tap(app, t('common.retry'));
      await shoot(app, `unloaded-${name}-loading`);
      await app.close();
    }
  },
);
