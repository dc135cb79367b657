import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppointment, useHoldSlot } from '@api/appointments';
import { ConfirmSheet, Notice } from '@components/ui';
import { formatDoctor, formatWhen } from '@i18n/format';
import { carryDraftOver, forgetDraft, useBookingDraft } from '@services/booking/draft';
import { hasOpenPayment } from '@services/booking/steps';

/**
 * Holds a slot of a `calendar` and opens its booking. `question` is the sheet that first asks
 * about the account's other hold, or about a payment that is still being checked. `dependantId`
 * is given when the person is already known, null being the account holder.
 */
export function useStartBooking({ hold, now, refresh }, dependantId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const holdSlot = useHoldSlot();
  const [asked, setAsked] = useState(null);
  const draft = useBookingDraft();
  const before = useAppointment(hold?.id ?? draft?.appointmentId).data;
  const isPaying = before && !before.confirmedAt && hasOpenPayment(before);

  function book(choice) {
    setAsked(null);
    holdSlot.mutate(choice, {
      onError: refresh,
      onSuccess({ id, doctorId }) {
        if (hold?.doctorId === doctorId) carryDraftOver(draft);
        else if (hold) forgetDraft();
        navigation.navigate('Booking', { appointmentId: id, dependantId });
      },
    });
  }

  const topic = hold ? 'doctors.replace' : 'doctors.stillPaying';
  return {
    holdSlot,
    start: choice => ((hold ? hold.slotId !== choice.slotId : isPaying) ? setAsked : book)(choice),
    question: before && (
      <ConfirmSheet
        open={Boolean(asked && (hold || isPaying))}
        variant="main"
        title={t(`${topic}.title`)}
        text={t(`${topic}.text`, {
          doctor: formatDoctor(before.doctor),
          when: formatWhen(before.startsAt, now),
        })}
        confirmLabel={t(`${topic}.confirm`)}
        keepLabel={t(`${topic}.keep`)}
        onConfirm={() => book(asked)}
        onClose={() => setAsked(null)}
      >
        {isPaying && <Notice tone="waiting" text={t(`${topic}.payment`)} />}
      </ConfirmSheet>
    ),
  };
}
