import { useTranslation } from 'react-i18next';
import { Screen, TopBar } from '@components/ui';

export default function DoctorsScreen() {
  const { t } = useTranslation();
  return <Screen head={<TopBar large title={t('common.tabs.Doctors')} />} />;
}
