import { mdiMessageTextOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/ui';
import { switchToChat } from '@services/call/current';

export default function SwitchToChat({ call, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('call.switchToChat')}
      icon={mdiMessageTextOutline}
      variant="tinted"
      onPress={() => switchToChat(call.appointmentId)}
      {...props}
    />
  );
}
