import { SECOND } from '@nogoya/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment } from '@api/appointments';
import NotLoaded from '@components/NotLoaded';
import { Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import BookingClosed from './BookingClosed';
import BookingForm from './BookingForm';
import Confirmation from './Confirmation';
import PaymentState from './PaymentState';
import { hasOpenPayment, stepOf } from '@services/booking/steps';
import { usePayment } from './usePayment';

const POLL_MS = { pending_payment: 3 * SECOND, expired: 15 * SECOND };

const POLLING = {
  staleTime: 0,
  refetchInterval: ({ state: { data } }) =>
    (data && hasOpenPayment(data) && POLL_MS[data.status]) || false,
};

function HeldBooking({ appointment, step }) {
  const [isEditing, setEditing] = useState(false);
  const payment = usePayment(appointment, () => setEditing(false));
  return step === 'form' || isEditing ? (
    <BookingForm appointment={appointment} payment={payment} />
  ) : (
    <PaymentState appointment={appointment} payment={payment} onEdit={() => setEditing(true)} />
  );
}

/** Shows the step that the server's copy calls for, so it resumes rightly after any interruption. */
export default function BookingScreen({ route }) {
  const { t } = useTranslation();
  const now = useNow(2 * SECOND);
  const query = useAppointment(route.params.appointmentId, POLLING);
  const appointment = query.data;

  if (!appointment?.payments) {
    return (
      <Screen head={<TopBar title={t('booking.title')} />}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const step = stepOf(appointment, now);
  if (step === 'confirmed') return <Confirmation appointment={appointment} />;
  if (step === 'closed') return <BookingClosed appointment={appointment} />;
  return <HeldBooking key={appointment.id} appointment={appointment} step={step} />;
}
