import { PLAN_NOTICE_KINDS } from '@nogoya/rules';
import { create } from 'zustand';
import { useLocked } from './lock';

/** The call that is open on this phone, if any, how it shows, and where its sound goes. */
export const useCurrentCall = create(() => ({
  call: null,
  phase: 'idle',
  /** From Join until camera and microphone are released. */
  isUnderWay: false,
  /** False while the call floats over another screen. */
  isFull: false,
  /** The full call may show while the app is locked. */
  isOverLock: false,
  /** The id of the appointment that the phone is ringing for. */
  ringingFor: null,
  /** The id of an appointment to join, if the patient agrees to leave this call for it. */
  wantedNext: null,
  isSpeakerOn: true,
  hasHeadset: false,
}));

/** Whether the call covers the app's screens. */
export const isCallShown = ({ call, isFull, isOverLock }, isLocked) =>
  Boolean(call) && isFull && (!isLocked || isOverLock);

/** Whether an open app already shows what a notice says, in the ring or on the call's own page. */
export function isToldByCall({ kind, appointmentId }) {
  const current = useCurrentCall.getState();
  if (current.ringingFor === appointmentId) return kind === 'doctor_waiting';
  if (current.call?.appointmentId !== appointmentId || !current.isFull || useLocked.getState())
    return false;
  if (current.phase === 'ended') return kind !== 'prescription_revoked';
  return PLAN_NOTICE_KINDS.includes(kind);
}
