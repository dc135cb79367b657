import { refreshAppointments } from '@api/appointments';
import { queryClient } from '@api/queryClient';
import { socket } from '@api/socket';
import { forgetConfirmedDraft } from './bookingDraft';

/** Follows changes as the server announces them, and catches up on those missed while away. */
export function startLiveAppointments() {
  const stops = [
    socket.on('status', ({ appointmentId }) => refreshAppointments(appointmentId)),
    socket.on('ready', () => refreshAppointments()),
    queryClient.getQueryCache().subscribe(({ action }) => {
      if (action?.type === 'success') forgetConfirmedDraft();
    }),
  ];
  return () => stops.forEach(stop => stop());
}
