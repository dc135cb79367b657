import { mdiHeadset } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useService } from '@api/service';
import { callNumber } from '@services/navigation/phoneCall';
import { Button } from './ui';

export default function SupportLink() {
  const { t } = useTranslation();
  const phone = useService()?.supportPhone;
  if (!phone) return null;
  return (
    <Button
      variant="link"
      icon={mdiHeadset}
      label={t('common.support.label', { phone })}
      onPress={() => callNumber(phone)}
    />
  );
}
