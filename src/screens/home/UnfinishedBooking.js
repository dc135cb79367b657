import { mdiTimerOutline } from '@mdi/js';
import { SECOND, toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import { Badge, Button, Card, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatTimeToPay, formatWhen } from '@i18n/format';

export default function UnfinishedBooking({ appointment: { id, doctor, startsAt, heldUntil } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND);
  if (toMs(heldUntil) <= now) return null;

  return (
    <Card>
      <Row>
        <Badge tone="waiting" icon={mdiTimerOutline} label={formatTimeToPay({ heldUntil }, now)} />
      </Row>
      <DoctorLine doctor={doctor} detail={formatWhen(startsAt, now)} />
      <Button
        label={t('booking.finish')}
        onPress={() => navigation.navigate('Booking', { appointmentId: id })}
      />
    </Card>
  );
}
