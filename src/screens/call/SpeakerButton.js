import { mdiHeadphones, mdiPhoneInTalk, mdiVolumeHigh } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/ui';
import { setSpeaker } from '@services/call/phone';
import { useCurrentCall } from '@store/call';

export default function SpeakerButton() {
  const { t } = useTranslation();
  const { isSpeakerOn, hasHeadset } = useCurrentCall();
  const privateIcon = hasHeadset ? mdiHeadphones : mdiPhoneInTalk;
  return (
    <IconButton
      role="switch"
      aria-checked={isSpeakerOn}
      label={t('call.control.speaker')}
      icon={isSpeakerOn ? mdiVolumeHigh : privateIcon}
      variant="plainOnDark"
      onPress={() => setSpeaker(!isSpeakerOn)}
    />
  );
}
