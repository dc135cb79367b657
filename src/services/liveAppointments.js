import { refreshAppointments } from '@api/appointments';
import { socket } from '@api/socket';

/** Follows changes as the server announces them, and catches up on those missed while away. */
export function startLiveAppointments() {
  const stops = [
    socket.on('status', ({ appointmentId }) => refreshAppointments(appointmentId)),
    socket.on('ready', () => refreshAppointments()),
  ];
  return () => stops.forEach(stop => stop());
}
