import { DAY, MINUTE } from '@nogoya/rules';

/**
 * How each kind falls back to SMS: `afterMs` from when it is due, `unlessShown` by a phone, held
 * overnight when it `waitsForDay`, and not at all when the patient's `setting` is off.
 */
const RULES = {
  h24: { afterMs: 30 * MINUTE, unlessShown: true, setting: 'smsReminders' },
  min15: { afterMs: 2 * MINUTE, unlessShown: true, setting: 'smsReminders' },
  doctor_waiting: { afterMs: MINUTE, lifeMs: 30 * MINUTE },
  message: {
    afterMs: 10 * MINUTE,
    waitsForDay: true,
    setting: 'messageNotices',
    pressing: { afterMs: 2 * MINUTE, waitsForDay: false },
  },
  prescription: {
    afterMs: 10 * MINUTE,
    unlessShown: true,
    waitsForDay: true,
    setting: 'messageNotices',
  },
  slot_withdrawn: { afterMs: 2 * MINUTE, unlessShown: true },
  patient_absent: {
    afterMs: 30 * MINUTE,
    unlessShown: true,
    waitsForDay: true,
    setting: 'smsReminders',
  },
  problem_decided: { afterMs: 30 * MINUTE, unlessShown: true, waitsForDay: true },
};

// A closed app cannot learn of any other kind, so its SMS always goes, and at once.
const ALWAYS = { afterMs: 0, lifeMs: 7 * DAY, waitsForDay: false };

export const ruleOf = kind => ({ ...ALWAYS, ...RULES[kind] });

export const KINDS_ENDED_BY_SHOWING = Object.keys(RULES).filter(kind => RULES[kind].unlessShown);

const DAY_HOURS = { from: 7, until: 21 };

export const isDaytime = now =>
  now.getUTCHours() >= DAY_HOURS.from && now.getUTCHours() < DAY_HOURS.until;
