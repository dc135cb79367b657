import { SECOND } from '@nogoya/rules';
import { shallow } from 'zustand/vanilla/shallow';
import { savePreferences, usePreferences } from '@store/preferences';
import { useSettings } from '@store/settings';

const CALLS_KEPT = 3;
const SAVE_EVERY_MS = 3 * SECOND;

const recentCalls = () => usePreferences.getState().recentCalls ?? [];
const lasting = ({ muted, cameraOff }) => ({ muted, cameraOff });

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
    // A full phone loses only the count.
    savePreferences({ recentCalls: [latest, ...others].slice(0, CALLS_KEPT) }).catch(() => {});
  });
}
