import { watchLinks } from '@device/system';
import { openScreen } from './navigator';

// A link only ever opens a page to read. None starts a call or a payment.
const SCREENS = {
  appointments: ['Appointment', 'appointmentId'],
  doctors: ['Doctor', 'doctorId'],
  prescriptions: ['Prescription', 'prescriptionId'],
};
const LINK = new RegExp(`^nogoya://(${Object.keys(SCREENS).join('|')})/([0-9a-f-]{36})$`);

function openLink(url) {
  const [, kind, id] = url?.match(LINK) ?? [];
  if (!kind) return;
  const [screen, param] = SCREENS[kind];
  openScreen(screen, { [param]: id });
}

/** Opens links such as nogoya://appointments/<id>, once signed in and unlocked. Gives the stop. */
export const followLinks = () => watchLinks(openLink);
