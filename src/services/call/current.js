import { api } from '@api/client';
import { socket } from '@api/socket';
import { rtc } from '@device/webrtc';
import { useCurrentCall } from '@store/call';
import { useLocked } from '@store/lock';
import { noteAttempt } from '../booking/attempts';
import { navigationRef, openScreen } from '../navigation/navigator';
import { createCall } from './engine/createCall';
import { isUnderWay } from './engine/phases';
import { sayGoodbye } from './engine/room';
import { recall, remember, rememberChat } from './memory';
import { takeOverPhone } from './phone';

const { getState: get, setState: set } = useCurrentCall;

/** The server notes each of these as an attempt to join, so the patient is never a no-show. */
export const requestJoin = appointmentId => api.post(`/appointments/${appointmentId}/join`);

/** An appointment's call, if it is the one under way. */
export const callUnderWay = appointmentId =>
  get().isUnderWay && get().call.appointmentId === appointmentId ? get().call : null;

/** Ends the current call, if there is one, and forgets it. */
export function closeCall() {
  get().call?.hangUp();
  set({ call: null, isFull: false, wantedNext: null });
}

export const expandCall = () => set({ isFull: true, isOverLock: useLocked.getState() });

/** Gives the screen back to the app. A call that goes on floats over it. */
export function shrinkCall() {
  if (!get().isUnderWay) return closeCall();
  set({ isFull: false, wantedNext: null });
  get().call.choose({ showing: false });
}

/** Shows an appointment's call from its start, in place of any other. Its screen joins it. */
export function openCall(appointmentId) {
  get().call?.hangUp();
  const call = createCall({
    ...recall(appointmentId),
    appointmentId,
    role: 'patient',
    rtc,
    socket,
    requestJoin: () => requestJoin(appointmentId),
  });

  let giveBackPhone;
  call.store.subscribe(({ phase, stream }, before) => {
    if (phase !== before.phase) set({ phase, isUnderWay: isUnderWay(phase) });
    if (stream && !before.stream) giveBackPhone = takeOverPhone(call, stream);
    if (!stream && before.stream) giveBackPhone();
  });
  remember(call);
  set({ call, phase: 'idle', wantedNext: null });
  expandCall();
  return call;
}

/** What Join and Rejoin do. With another call under way, the patient is asked first. */
export function joinCall(appointmentId) {
  noteAttempt(appointmentId);
  if (!get().isUnderWay) return void openCall(appointmentId);
  if (!callUnderWay(appointmentId)) set({ wantedNext: appointmentId });
  expandCall();
}

/** Opens a screen of the app under the call. While the app is locked, that asks for the PIN. */
export function leaveCallFor(name, params) {
  if (get().isFull) shrinkCall();
  openScreen(name, params);
}

/** The same, for one errand: the call takes the screen again when that one closes. */
export function stepOutFor(name, params) {
  let hasOpened = false;
  const stop = navigationRef.addListener('state', () => {
    const isOpen = navigationRef.getRootState()?.routes.some(route => route.name === name);
    if (isOpen) return void (hasOpened = true);
    stop();
    if (hasOpened && get().isUnderWay) expandCall();
  });
  leaveCallFor(name, params);
}

/** Goes on in writing, and tells the doctor, whether or not this phone was in the call. */
export function switchToChat(appointmentId) {
  noteAttempt(appointmentId);
  rememberChat(appointmentId);
  if (get().call?.appointmentId === appointmentId) {
    get().call.switchToChat();
    closeCall();
  } else {
    sayGoodbye(socket, { appointmentId, reason: 'chat' });
  }
  leaveCallFor('Thread', { appointmentId });
}
