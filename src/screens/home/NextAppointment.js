import { mdiMessageTextOutline, mdiVideoOutline } from '@mdi/js';
import { HOUR, joinOpensAt, SECOND, toMs } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DoctorLine from '@components/DoctorLine';
import DoctorNews from '@components/DoctorNews';
import JoinButton from '@components/JoinButton';
import { Button, Icon, Row, Stack, Text } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatSpan, formatWhen } from '@i18n/format';
import Spotlight from '../doctors/Spotlight';

const GET_READY_MS = HOUR;

function Action({ appointment, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVideo = appointment.mode === 'video';
  const isOpen = appointment.status === 'in_progress' || now >= joinOpensAt(appointment);
  if (isOpen && isVideo) return <JoinButton appointment={appointment} variant="light" />;

  const isNear = isVideo && toMs(appointment.startsAt) - now <= GET_READY_MS;
  const screen = isOpen ? 'Thread' : isNear ? 'DeviceCheck' : 'Appointment';
  return (
    <Button
      variant="light"
      label={t(`home.next.${screen}`)}
      onPress={() => navigation.navigate(screen, { appointmentId: appointment.id })}
    />
  );
}

/** Counts down to the next appointment, with the one thing to do about it now. */
export default function NextAppointment({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND);
  const { id, doctor, mode, status, startsAt, durationMin, dependantId, personName } = appointment;
  const leftMs = appointment.isDoctorWaiting ? 0 : toMs(appointment.expectedAt ?? startsAt) - now;
  const countdown =
    leftMs > 0 ? t('common.time.in', { span: formatSpan(leftMs) }) : t('home.next.now');

  return (
    <Spotlight
      title={t('home.next.title')}
      badge={status === 'in_progress' ? t('home.next.underWay') : countdown}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      summary={
        <>
          <DoctorLine doctor={doctor} dark />
          <Row gap="sm">
            <Icon
              path={mode === 'video' ? mdiVideoOutline : mdiMessageTextOutline}
              size={20}
              color="inverse"
            />
            <Stack grow>
              <Text variant="smallStrong" color="inverse">
                {`${formatWhen(startsAt, now)} · ${t('common.time.minutes', { minutes: durationMin })}`}
              </Text>
              {dependantId && (
                <Text variant="note" color="mist">
                  {t('home.next.for', { name: personName })}
                </Text>
              )}
            </Stack>
          </Row>
        </>
      }
    >
      <DoctorNews appointment={appointment} />
      <Action appointment={appointment} now={now} />
    </Spotlight>
  );
}
