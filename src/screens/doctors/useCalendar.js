import { dayOf, earliestBookableAt, isHoldLapsed, isOverlapping, toMs } from '@nogoya/rules';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppointments } from '@api/appointments';
import { useFreeSlots } from '@api/doctors';
import { itemsOf } from '@api/queryClient';
import { useNow } from '@hooks/useNow';

/**
 * A doctor's slots as this account may choose them. `movingId` is an appointment being moved. It
 * opens on the free day that is nearest to `aroundDay`.
 */
export function useCalendar(doctorId, { movingId, aroundDay } = {}) {
  const now = useNow();
  // Read again each time that the screen comes to the front, and never behind another.
  const query = useFreeSlots(doctorId, { enabled: useIsFocused() });
  const upcoming = itemsOf(useAppointments('upcoming').data);
  const [choice, setChoice] = useState({});

  const hold = upcoming.find(one => one.status === 'pending_payment' && !isHoldLapsed(one, now));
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
    hold,
    slots,
    day: slots.some(slot => slot.day === choice.day) ? choice.day : nearest?.day,
    slot: slots.find(slot => slot.id === choice.id && !slot.isBusy),
    choose: setChoice,
    refresh: () => void query.refetch(),
  };
}
