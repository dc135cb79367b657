import { toMs } from '@nogoya/rules';
import { serverNow } from '@store/settings';
import { currentScreen, openScreen } from '../navigation/navigator';

/** Where a follow-up or a renewal is booked: that doctor's slots, for that person. */
export const slotsFor = ({ kind, doctorId, dependantId, dueOn }) => [
  'Doctor',
  // A treatment is best renewed on the first free day.
  { doctorId, dependantId, day: kind === 'follow_up' ? dueOn : undefined },
];

function screenOf({ kind, appointmentId, details, expiresAt }) {
  const isCurrent = toMs(expiresAt) > serverNow();
  if (details.prescriptionId) return ['Prescription', { prescriptionId: details.prescriptionId }];
  if (details.taskId) return slotsFor({ kind, ...details });
  if (!appointmentId) return ['Profile'];
  if (kind === 'message' || (kind === 'starting' && isCurrent && details.mode === 'chat'))
    return ['Thread', { appointmentId }];
  if (kind === 'min15' && isCurrent && details.mode === 'video')
    return ['DeviceCheck', { appointmentId }];
  return ['Appointment', { appointmentId }];
}

export const openNotice = notice => openScreen(...screenOf(notice));

function isOn(name, params) {
  const screen = currentScreen();
  return (
    screen?.name === name && Object.keys(params).every(key => screen.params[key] === params[key])
  );
}

export const isInItsThread = ({ appointmentId }) => isOn('Thread', { appointmentId });

/** At the start, looking at the appointment is not yet being there. The server sees her join. */
export const isOnItsScreen = notice =>
  notice.kind === 'starting' ? isInItsThread(notice) : isOn(...screenOf(notice));
