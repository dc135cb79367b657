import { joinState } from '@nogoya/rules';
import { findAppointment, reportAttempt } from '@api/appointments';
import { serverNow } from '@store/settings';
import { UNSENT } from '@store/vault';

const NAME = `${UNSENT}attempts`;
const FINAL_STATUSES = [404, 409];

let keep = async () => {};

/** Notes that the patient is trying to reach her doctor, so that a dead network makes her no no-show. */
export function noteAttempt(appointmentId) {
  const appointment = findAppointment(appointmentId);
  if (appointment?.status === 'confirmed' && joinState(appointment, serverNow()) === 'open')
    keep(appointmentId, new Date(serverNow()).toISOString());
}

/** Keeps each appointment's first attempt on the phone until the server has answered for it. */
export async function startAttempts({ vault, onCatchUp }) {
  const unsent = (await vault.get(NAME)) ?? {};
  const noted = new Set(Object.keys(unsent));
  // A full phone can still report from memory.
  const save = () =>
    (Object.keys(unsent).length > 0 ? vault.set(NAME, unsent) : vault.remove(NAME)).catch(() => {});

  const report = onCatchUp(async () => {
    for (const [id, at] of Object.entries(unsent)) {
      await reportAttempt(id, at).catch(error => {
        if (!FINAL_STATUSES.includes(error.status)) throw error;
      });
      delete unsent[id];
      await save();
    }
  });

  keep = async (id, at) => {
    if (noted.has(id)) return;
    noted.add(id);
    unsent[id] = at;
    await save();
    report();
  };
  return [() => (keep = async () => {})];
}
