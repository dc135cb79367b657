import {
  followChange,
  noteAppointment,
  refreshAppointments,
  watchAppointments,
} from '@api/appointments';
import { socket } from '@api/socket';
import { forgetSettledDraft } from './draft';

/** Follows changes as the server announces them, and catches up on those missed while away. */
export function startAppointments({ onCatchUp }) {
  onCatchUp(refreshAppointments);
  return [
    socket.on('status', followChange),
    watchAppointments(noteAppointment),
    watchAppointments(forgetSettledDraft),
  ];
}
