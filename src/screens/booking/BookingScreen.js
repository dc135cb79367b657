import { readReason, SECOND } from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment } from '@api/appointments';
import NotLoaded from '@components/NotLoaded';
import { Screen, TopBar } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { draftFor } from '@services/booking/draft';
import { hasOpenPayment, stepOf } from '@services/booking/steps';
import BookingClosed from './BookingClosed';
import BookingForm from './BookingForm';
import Confirmation from './Confirmation';
import PaymentState from './PaymentState';
import { usePayment } from './usePayment';

const POLL_MS = { pending_payment: 3 * SECOND, expired: 15 * SECOND };

const pollMs = ({ state: { data } }) =>
  (data && hasOpenPayment(data) && POLL_MS[data.status]) || false;

/** The person and the reason that she last saw, unless she left them unfinished. */
function visitOf(appointment) {
  const { reason, dependantId = appointment.dependantId } = draftFor(appointment);
  try {
    return { reason: readReason(reason), dependantId };
  } catch {
    return null;
  }
}

function HeldBooking({ appointment, step }) {
  const visit = visitOf(appointment);
  const [isEditing, setEditing] = useState(step !== 'form' && !visit);
  const payment = usePayment(appointment, () => setEditing(false));
  return step === 'form' || isEditing || !visit ? (
    <BookingForm appointment={appointment} payment={payment} />
  ) : (
    <PaymentState
      appointment={appointment}
      visit={visit}
      payment={payment}
      onEdit={() => setEditing(true)}
    />
  );
}

/** Shows the step that the server's copy calls for, so it resumes rightly after any interruption. */
function Booking({ id }) {
  const { t } = useTranslation();
  const now = useNow(2 * SECOND);
  // She may spend minutes in the wallet's page, and nothing is asked meanwhile.
  const query = useAppointment(id, {
    staleTime: 3 * SECOND,
    refetchInterval: useIsFocused() && pollMs,
  });
  const appointment = query.data;

  if (!appointment?.payments) {
    return (
      <Screen head={<TopBar title={t('booking.title')} />}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  if (appointment.replacedById) return <Booking id={appointment.replacedById} />;
  const step = stepOf(appointment, now);
  if (step === 'confirmed') return <Confirmation appointment={appointment} />;
  if (step === 'closed') return <BookingClosed appointment={appointment} />;
  return <HeldBooking key={appointment.id} appointment={appointment} step={step} />;
}

export default function BookingScreen({ route }) {
  return <Booking id={route.params.appointmentId} />;
}
