import { mdiCalendarRemoveOutline, mdiClockOutline } from '@mdi/js';
import { earliestBookableAt, MINUTE, toMs } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';

export default function NextSlot({ at }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (!at)
    return <Badge tone="neutral" icon={mdiCalendarRemoveOutline} label={t('doctors.full')} />;
  // A saved copy may name a slot that has passed.
  if (toMs(at) < earliestBookableAt(now)) return <Badge label={t('doctors.seeSlots')} />;
  return <Badge tone="good" icon={mdiClockOutline} label={formatWhen(at, now)} />;
}
