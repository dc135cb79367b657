import { mdiTimerOutline } from '@mdi/js';
import { SECOND, toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import { Badge, Button, Card, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatTimer, formatWhen } from '@i18n/format';

export default function UnfinishedBooking({ appointment: { id, doctor, startsAt, heldUntil } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND);
  const leftMs = toMs(heldUntil) - now;
  if (leftMs <= 0) return null;

  return (
    <Card>
      <Row>
        <Badge
          tone="waiting"
          icon={mdiTimerOutline}
          label={t('home.hold.left', { timer: formatTimer(leftMs) })}
        />
      </Row>
      <DoctorLine doctor={doctor} detail={formatWhen(startsAt, now)} />
      <Button
        label={t('home.hold.finish')}
        onPress={() => navigation.navigate('Booking', { appointmentId: id })}
      />
    </Card>
  );
}
