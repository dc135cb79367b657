import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Vignette from '@components/art/Vignette';
import { Button, Outcome, Screen, TopBar } from '@components/ui';
import MoneyNews from '../appointments/MoneyNews';
import Summary from '../appointments/Summary';

/** A hold that ran out, was released, or whose slot was withdrawn. */
export default function BookingClosed({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, statusEvent, confirmedAt, doctorId, mode } = appointment;
  const isExpired = !confirmedAt && status !== 'cancelled';
  const title = isExpired
    ? 'status.expired'
    : confirmedAt
      ? `status.${status}`
      : `story.${statusEvent}`;

  return (
    <Screen
      head={<TopBar title={t('booking.title')} />}
      footer={
        <Button
          label={t('booking.closed.chooseAgain')}
          onPress={() => navigation.popTo('Doctor', { doctorId, mode })}
        />
      }
    >
      <Outcome
        picture={<Vignette of={isExpired ? 'clock' : 'calendar'} />}
        title={t(`appointments.${title}`)}
        hint={isExpired && t('booking.closed.expired')}
      />
      <MoneyNews appointment={appointment} />
      <Summary appointment={appointment} />
    </Screen>
  );
}
