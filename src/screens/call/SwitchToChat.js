import { mdiMessageTextOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';

export default function SwitchToChat(props) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('call.switchToChat')}
      icon={mdiMessageTextOutline}
      variant="tinted"
      {...props}
    />
  );
}
