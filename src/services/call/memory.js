import { SECOND } from '@nogoya/rules';
import { shallow } from 'zustand/vanilla/shallow';
import { socket } from '@api/socket';
import { savePreferences, usePreferences } from '@store/preferences';
import { serverNow, useSettings } from '@store/settings';
import { sayGoodbye } from './engine/room';

const CALLS_KEPT = 3;
const SAVE_EVERY_MS = 3 * SECOND;

const recentCalls = () => usePreferences.getState().recentCalls ?? [];
const lasting = ({ muted, cameraOff }) => ({ muted, cameraOff });
// A full phone still remembers until it is killed.
const save = changes => savePreferences(changes).catch(() => {});

/** The `{ choices, totals }` that an appointment's call starts from. */
export function recall(appointmentId) {
  const { saveData, soundOnly } = useSettings.getState();
  const { choices, totals } = recentCalls().find(one => one.appointmentId === appointmentId) ?? {};
  return { totals, choices: { ...choices, saveData, soundOnly } };
}

/** Keeps a call's choices, time and data for a rejoin, even after the app was killed. */
export function remember({ appointmentId, store }) {
  let savedMs = store.getState().talkedMs;
  store.subscribe(({ choices, talkedMs, bytes, phase }, before) => {
    const isTimeDue = talkedMs - savedMs >= (phase === 'live' ? SAVE_EVERY_MS : 1);
    if (!isTimeDue && shallow(lasting(choices), lasting(before.choices))) return;
    savedMs = talkedMs;
    const latest = { appointmentId, choices: lasting(choices), totals: { talkedMs, bytes } };
    const others = recentCalls().filter(one => one.appointmentId !== appointmentId);
    save({ recentCalls: [latest, ...others].slice(0, CALLS_KEPT) });
  });
}

/** Keeps her switch to chat until the server has heard of it. */
export const rememberChat = appointmentId =>
  save({ untoldChat: { appointmentId, reason: 'chat', at: new Date(serverNow()).toISOString() } });

/** Tells of one that a kill has left untold. Gives the function that stops. */
export function tellRememberedChat() {
  const untold = () => usePreferences.getState().untoldChat;
  if (untold()) sayGoodbye(socket, untold());
  return socket.on('pong', () => untold() && save({ untoldChat: null }));
}
