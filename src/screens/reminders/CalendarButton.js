import { mdiCalendarPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';
import { cachePath, openInReader, writeText } from '@device/files';
import { toCalendarFile } from '@services/reminders/calendar';
import { showFailure, showToast } from '@services/navigation/toast';
import { serverNow } from '@store/settings';

/** Calendar apps answer a request to view the file, and are not offered in a share. */
async function openEvent(appointment) {
  const path = cachePath('nogoya.ics');
  await writeText(path, toCalendarFile(appointment, serverNow()));
  await openInReader(path, 'text/calendar');
}

export default function CalendarButton({ appointment, ...props }) {
  const { t } = useTranslation();
  if (appointment.status !== 'confirmed') return null;

  const explain = error =>
    error.code === 'ENOAPP'
      ? showToast(t('reminders.calendar.noApp'), { tone: 'danger' })
      : showFailure(error);
  return (
    <Button
      variant="tinted"
      icon={mdiCalendarPlus}
      label={t('reminders.calendar.add')}
      onPress={() => openEvent(appointment).catch(explain)}
      {...props}
    />
  );
}
