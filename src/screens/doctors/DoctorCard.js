import { mdiCalendarRemoveOutline, mdiClockOutline } from '@mdi/js';
import { earliestBookableAt, MINUTE, toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import { Amount, Badge, Card, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatWhen } from '@i18n/format';

function NextSlot({ at }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (!at)
    return <Badge tone="neutral" icon={mdiCalendarRemoveOutline} label={t('doctors.full')} />;
  // A saved copy may name a slot that has passed.
  if (toMs(at) < earliestBookableAt(now)) return <Badge label={t('doctors.seeSlots')} />;
  return <Badge tone="good" icon={mdiClockOutline} label={formatWhen(at, now)} />;
}

export default memo(function DoctorCard({ doctor }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Doctor', { doctorId: doctor.id })}>
      <DoctorLine doctor={doctor} />
      <Row spread gap="sm">
        <NextSlot at={doctor.nextSlotAt} />
        <Amount xof={doctor.feeXof} />
      </Row>
    </Card>
  );
});
