import { mdiCalendarPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';
import { cachePath, writeText } from '@device/files';
import { shareFile } from '@device/share';
import { toCalendarFile } from '@services/reminders/calendar';
import { showFailure } from '@services/navigation/toast';
import { serverNow } from '@store/settings';

async function shareEvent(appointment) {
  const path = cachePath('nogoya.ics');
  await writeText(path, toCalendarFile(appointment, serverNow()));
  await shareFile({ path, type: 'text/calendar' });
}

export default function CalendarButton({ appointment, ...props }) {
  const { t } = useTranslation();
  if (appointment.status !== 'confirmed') return null;
  return (
    <Button
      variant="tinted"
      icon={mdiCalendarPlus}
      label={t('reminders.calendar.add')}
      onPress={() => shareEvent(appointment).catch(showFailure)}
      {...props}
    />
  );
}
