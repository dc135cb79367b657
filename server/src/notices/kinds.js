import { DAY, JOIN_LATE_MS, MINUTE } from '@nogoya/rules';

/** The order in which waiting SMS leave. The last are also held from 21:00 to 07:00. */
export const URGENCY = { live: 0, near: 1, news: 2, early: 3, daytime: 4 };

const REMINDER = { afterMs: 30 * MINUTE, unlessShown: true, setting: 'smsReminders' };
const DOCUMENT = { afterMs: 10 * MINUTE, unlessShown: true, urgency: 'daytime' };

/**
 * How each kind falls back to SMS: `afterMs` from when it is due, `unlessShown` by a phone,
 * `mostSends` times for one appointment, and not at all when the patient's `setting` is off.
 * One that `replaces` takes the place of the appointment's last, and one that `isAlarmOnly` is
 * neither pushed nor sent.
 */
const RULES = {
  h24: { ...REMINDER, urgency: 'early' },
  min15: { ...REMINDER, afterMs: 2 * MINUTE, urgency: 'near' },
  starting: { isAlarmOnly: true, lifeMs: JOIN_LATE_MS },
  follow_up: { ...REMINDER, urgency: 'daytime' },
  renewal: { ...REMINDER, urgency: 'daytime' },
  doctor_late: {
    afterMs: 2 * MINUTE,
    unlessShown: true,
    urgency: 'near',
    replaces: true,
    mostSends: 1,
  },
  doctor_waiting: { afterMs: MINUTE, lifeMs: 30 * MINUTE, urgency: 'live', mostSends: 2 },
  message: {
    afterMs: 10 * MINUTE,
    urgency: 'daytime',
    setting: 'messageNotices',
    pressing: { afterMs: 2 * MINUTE, urgency: 'live' },
  },
  prescription: DOCUMENT,
  conclusion: { ...DOCUMENT, replaces: true },
  slot_withdrawn: { afterMs: 2 * MINUTE, unlessShown: true },
  patient_absent: { afterMs: 30 * MINUTE, unlessShown: true, urgency: 'daytime' },
  problem_decided: { afterMs: 30 * MINUTE, unlessShown: true, urgency: 'daytime' },
};

// A closed app cannot learn of any other kind, so its SMS always goes, and at once.
const ALWAYS = { afterMs: 0, lifeMs: 7 * DAY, urgency: 'news' };

export const ruleOf = (kind, isPressing) => ({
  ...ALWAYS,
  ...RULES[kind],
  ...(isPressing && RULES[kind].pressing),
});

export const KINDS_ENDED_BY_SHOWING = Object.keys(RULES).filter(kind => RULES[kind].unlessShown);

const DAY_HOURS = { from: 7, until: 21 };

export function urgenciesSentAt(now) {
  const isDaytime = now.getUTCHours() >= DAY_HOURS.from && now.getUTCHours() < DAY_HOURS.until;
  return Object.values(URGENCY).filter(urgency => isDaytime || urgency !== URGENCY.daytime);
}
