import { mdiDialpad } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useService } from '@api/service';
import { Notice, Touchable } from '@components/ui';
import { callNumber } from '@services/navigation/phoneCall';

/** For Orange Money, says how to get the payment code. A tap opens the dialler on it. */
export default function OrangeHint({ provider, isBrief }) {
  const { t } = useTranslation();
  const ussd = useService()?.orangeUssd;
  if (provider !== 'orange_money' || !ussd) return null;
  return (
    <Touchable onPress={() => callNumber(ussd)}>
      <Notice
        icon={mdiDialpad}
        title={t('booking.orange.dial', { ussd })}
        text={!isBrief && t('booking.orange.why')}
      />
    </Touchable>
  );
}
