import { toMs } from '@nogoya/rules';
import { serverNow } from '@store/settings';
import { openScreen } from '../navigation/navigator';

function screenOf({ kind, appointmentId, details, expiresAt }) {
  const isCurrent = toMs(expiresAt) > serverNow();
  if (details.prescriptionId) return ['Prescription', { prescriptionId: details.prescriptionId }];
  if (!appointmentId) return ['Profile'];
  if (kind === 'message') return ['Thread', { appointmentId }];
  if (kind === 'min15' && isCurrent && details.mode === 'video')
    return ['DeviceCheck', { appointmentId }];
  return ['Appointment', { appointmentId }];
}

export const openNotice = notice => openScreen(...screenOf(notice));
