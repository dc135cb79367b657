import {
  dayOf,
  earliestBookableAt,
  isHoldLapsed,
  isOverlapping,
  SECOND,
  toMs,
} from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppointments } from '@api/appointments';
import { useFreeSlots } from '@api/doctors';
import { itemsOf } from '@api/queryClient';
import { useNow } from '@hooks/useNow';

// The phone's idea of the server's time may be a little ahead.
const MIDNIGHT_MARGIN_MS = 5 * SECOND;

export const useHold = now =>
  itemsOf(useAppointments('upcoming').data).find(
    one => one.status === 'pending_payment' && !isHoldLapsed(one, now),
  );

/**
 * A doctor's slots as this account may choose them. `movingId` is an appointment being moved. It
 * opens on the free day that is nearest to `aroundDay`.
 */
export function useCalendar(doctorId, { movingId, aroundDay } = {}) {
  const now = useNow();
  const isFocused = useIsFocused();
  // Read again each time that the screen comes to the front, and never behind another.
  const query = useFreeSlots(doctorId, { enabled: isFocused });
  const upcoming = itemsOf(useAppointments('upcoming').data);
  const [choice, setChoice] = useState({});

  // Each new day brings a new last day.
  const firstDay = dayOf(now - MIDNIGHT_MARGIN_MS);
  const { refetch } = query;
  useEffect(() => {
    if (isFocused) refetch({ cancelRefetch: false });
  }, [firstDay, isFocused, refetch]);

  const hold = useHold(now);
  const booked = upcoming.filter(one => one.confirmedAt && one.id !== movingId);
  const held = hold?.doctorId === doctorId && !movingId ? [{ ...hold, id: hold.slotId }] : [];
  const slots = [...(query.data ?? []).filter(({ id }) => id !== hold?.slotId), ...held]
    .filter(({ startsAt }) => toMs(startsAt) >= earliestBookableAt(now))
    .sort((a, b) => toMs(a.startsAt) - toMs(b.startsAt))
    .map(slot => ({
      ...slot,
      day: dayOf(slot.startsAt),
      isBusy: booked.some(other => isOverlapping(other, slot)),
    }));

  const distanceOf = ({ day }) => Math.abs(toMs(day) - toMs(aroundDay ?? dayOf(now)));
  const [nearest = slots[0]] = slots
    .filter(slot => !slot.isBusy)
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  return {
    query,
    now,
    firstDay,
    hold,
    slots,
    day: slots.some(slot => slot.day === choice.day) ? choice.day : nearest?.day,
    slot: slots.find(slot => slot.id === choice.id && !slot.isBusy),
    choose: setChoice,
    refresh: () => void refetch(),
  };
}
