import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '@components/ui';

export default function AppointmentsScreen() {
  const { t } = useTranslation();
  return <Screen head={<TopBar large title={t('common.tabs.Appointments')} />} />;
}
