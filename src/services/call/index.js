import { api } from '@api/client';
import { socket } from '@api/socket';
import { rtc } from '@device/webrtc';
import { useCurrentCall } from '@store/call';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSettings } from '@store/settings';
import { createCall } from './engine/createCall';
import { isUnderWay } from './engine/phases';
import { takeOverPhone } from './phone';

/** The server notes each of these as an attempt to join, so the patient is never a no-show. */
export const requestJoin = appointmentId => api.post(`/appointments/${appointmentId}/join`);

/** Ends the current call, if there is one, and forgets it. */
export function closeCall() {
  useCurrentCall.getState().call?.hangUp();
  useCurrentCall.setState({ call: null });
}

/** Makes an appointment's call the current one, without joining it. */
export function openCall(appointmentId) {
  const current = useCurrentCall.getState().call;
  if (current?.appointmentId === appointmentId) return current;
  closeCall();

  const { lastCall } = usePreferences.getState();
  const call = createCall({
    appointmentId,
    role: 'patient',
    rtc,
    socket,
    requestJoin: () => requestJoin(appointmentId),
    choices: {
      ...(lastCall?.appointmentId === appointmentId && lastCall.choices),
      saveData: useSettings.getState().saveData,
    },
  });

  let giveBackPhone;
  call.store.subscribe(({ phase, stream }, before) => {
    if (phase !== before.phase) useCurrentCall.setState({ isUnderWay: isUnderWay(phase) });
    if (stream && !before.stream) giveBackPhone = takeOverPhone(call, stream);
    if (!stream && before.stream) giveBackPhone();
  });
  useCurrentCall.setState({ call });
  return call;
}

/** Applies a choice of the patient's, and keeps it for a rejoin after the app was killed. */
export function makeChoice(call, changes) {
  call.choose(changes);
  const { muted, cameraOff, soundOnly, saveData } = call.store.getState().choices;
  const choices = { muted, cameraOff, soundOnly };
  useSettings.setState({ saveData });
  savePreferences({ lastCall: { appointmentId: call.appointmentId, choices } });
}

export const startCalls = () => [closeCall];
