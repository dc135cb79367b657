import { mdiClockAlertOutline, mdiPhoneRing } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { formatHour } from '@i18n/format';
import { useOnline } from '@store/connection';
import { Notice } from './ui';

/** Says that the doctor is waiting in the call, or else when one who is late is expected. */
export default function DoctorNews({ appointment: { status, expectedAt, isDoctorWaiting } }) {
  const { t } = useTranslation();
  // A saved copy cannot know that the doctor is still there.
  if (useOnline() && isDoctorWaiting)
    return <Notice tone="good" icon={mdiPhoneRing} title={t('call.doctorWaiting')} />;
  if (status !== 'confirmed' || !expectedAt) return null;
  const title = t('call.expected', { time: formatHour(expectedAt) });
  return <Notice tone="waiting" icon={mdiClockAlertOutline} title={title} />;
}
