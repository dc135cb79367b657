import { RING_MS, toMs, wordNotice } from '@nogoya/rules';
import { findAppointment, noteAppointment, watchAppointments } from '@api/appointments';
import { socket } from '@api/socket';
import { isInFront } from '@device/appState';
import { startRinger } from '@device/ringer';
import { i18n } from '@i18n';
import { isCallShown, useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import { serverNow } from '@store/settings';
import { noteAttempt } from '../booking/attempts';
import { callUnderWay, expandCall, openCall, switchToChat } from './current';
import { isAnswered } from './engine/phases';

const tellDoctor = (appointmentId, ringing) =>
  socket.send({ type: 'call.ring', appointmentId, ringing });

let hush = () => {};

function stopRing(appointmentId = useCurrentCall.getState().ringingFor) {
  if (appointmentId !== useCurrentCall.getState().ringingFor) return;
  hush();
  hush = () => {};
  useCurrentCall.setState({ ringingFor: null });
}

/** Ends the ring with no answer. The doctor is still there to be joined. */
export function ignoreRing() {
  const { ringingFor } = useCurrentCall.getState();
  if (ringingFor) tellDoctor(ringingFor, false);
  stopRing();
}

function ring(appointmentId, forMs) {
  ignoreRing();
  const stopRinger = startRinger(forMs, wordNotice({ kind: 'doctor_waiting' }, i18n.language));
  const timer = setTimeout(ignoreRing, forMs);
  hush = () => (clearTimeout(timer), stopRinger());
  useCurrentCall.setState({ ringingFor: appointmentId });
  tellDoctor(appointmentId, true);
}

export function answerRing(appointmentId, choices) {
  stopRing();
  noteAttempt(appointmentId);
  const call = callUnderWay(appointmentId) ?? openCall(appointmentId);
  call.choose({ showing: false, ...choices });
  expandCall();
  call.answer();
}

export function answerInWriting(appointmentId) {
  stopRing();
  switchToChat(appointmentId);
}

function isAboutToJoin(appointmentId) {
  const current = useCurrentCall.getState();
  const isInView = isInFront() && isCallShown(current, useLocked.getState());
  return isInView && current.phase === 'idle' && current.call.appointmentId === appointmentId;
}

/** Rings when the doctor enters: for a waiting room that nobody is watching, or for none at all. */
export function startRings() {
  const lastHeard = new Map();

  function followAppointment({ id, ringsUntil }) {
    const isNews = ringsUntil !== lastHeard.get(id);
    lastHeard.set(id, ringsUntil);
    // A waiting room rings by itself, and a consultation is not rung over.
    if (callUnderWay(id) || isAnswered(useCurrentCall.getState().phase)) return;
    const leftMs = ringsUntil ? toMs(ringsUntil) - serverNow() : 0;
    if (leftMs <= 0) stopRing(id);
    else if (isNews && !isAboutToJoin(id)) ring(id, Math.min(leftMs, RING_MS));
  }

  function followFrame({ appointmentId: id, isDoctorWaiting, ringsUntil }) {
    followAppointment({ id, ringsUntil });
    noteAppointment({ ...findAppointment(id), isDoctorWaiting, ringsUntil });
  }

  function followCall({ call, phase }, before) {
    if (phase === before.phase) return;
    if (phase === 'ringing') ring(call.appointmentId, RING_MS);
    if (before.phase === 'ringing') stopRing(before.call.appointmentId);
  }

  return [
    socket.on('call.waiting', followFrame),
    watchAppointments(followAppointment),
    useCurrentCall.subscribe(followCall),
    () => stopRing(),
  ];
}
