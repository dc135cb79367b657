import {
  ageInMonths,
  DAY,
  dayOf,
  formatMoney,
  HOUR,
  hourOf,
  isChild,
  MINUTE,
  SECOND,
  specialtyName,
  startOfDay,
  toMs,
} from '@nogoya/rules';
import moment from 'moment';
import 'moment/locale/fr';
import { i18n } from '.';

// Every time is shown as Abidjan's, which is UTC.
const inAbidjan = instant => moment.utc(instant).locale(i18n.language);
export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);
const twoDigits = number => String(number).padStart(2, '0');
const isThisYear = (instant, now) => inAbidjan(instant).isSame(now, 'year');
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Keeps a text on one line. */
const unbroken = text => text.replace(/ /g, '\u00a0');

/** "10:00" */
export const formatTime = instant => inAbidjan(instant).format('HH:mm');

/** A time in a sentence. */
export const formatHour = instant => unbroken(hourOf(instant, i18n.language));

/** A time among others: "8 h 00" in French, "08:00" in English. */
export const formatClock = instant => formatHour(instant).replace(/h$/, 'h\u00a000');

export function partOfDay(instant) {
  const hour = new Date(instant).getUTCHours();
  if (hour < 12) return hour < 5 ? 'night' : 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** "7 janvier 2027" */
export const formatDate = instant => inAbidjan(instant).format(i18n.t('common.time.datePattern'));

/** "7 janv.", with the year when it is not this one. */
export const formatShortDate = (instant, now) =>
  inAbidjan(instant).format(isThisYear(instant, now) ? 'D MMM' : 'D MMM YYYY');

/** "7 janvier", with the year when it is not this one. */
export const formatLongDate = (instant, now) =>
  isThisYear(instant, now) ? formatDate(instant).replace(/ \d{4}$/, '') : formatDate(instant);

/** "Jeudi 7 janvier" */
export const formatLongDay = (instant, now) =>
  capitalised(`${inAbidjan(instant).format('dddd')} ${formatLongDate(instant, now)}`);

/** A day to come, in a sentence: "demain", "lundi" or "le 18 janvier". */
export function formatComingDay(instant, now) {
  const days = (startOfDay(instant) - startOfDay(now)) / DAY;
  if (NEAR_DAYS[days]) return formatDay(instant, now).toLowerCase();
  return i18n.t(days < 7 ? 'common.time.onWeekday' : 'common.time.onDate', {
    weekday: inAbidjan(instant).format('dddd'),
    date: formatLongDate(instant, now),
  });
}

/** "Janvier 2027" */
export const formatMonth = instant => capitalised(inAbidjan(instant).format('MMMM YYYY'));

/** "ven" */
export const formatWeekday = instant => inAbidjan(instant).format('ddd').replace('.', '');

/** "Aujourd’hui", "Demain", "Hier" or "Ven. 8 janv." */
export function formatDay(instant, now) {
  const near = NEAR_DAYS[(startOfDay(instant) - startOfDay(now)) / DAY];
  return near
    ? i18n.t(`common.time.${near}`)
    : capitalised(`${inAbidjan(instant).format('ddd')} ${formatShortDate(instant, now)}`);
}

const isPhoneInAnotherZone = () => new Date().getTimezoneOffset() !== 0;

/** Labels a time as Abidjan's on a phone that is set to another zone. */
export const withZone = when =>
  isPhoneInAnotherZone() ? i18n.t('common.time.inAbidjan', { when }) : when;

/** "Ven. 8 janv. à 10 h", or "Ce soir à 21 h 30" */
export function formatWhen(instant, now) {
  const isTonight = partOfDay(instant) === 'evening' && dayOf(instant) === dayOf(now);
  const day = isTonight ? i18n.t('common.time.tonight') : formatDay(instant, now);
  return withZone(i18n.t('common.time.dayAt', { day, time: formatHour(instant) }));
}

/** "12 janvier à 9 h 30" */
export const formatDeadline = (instant, now) =>
  withZone(
    i18n.t('common.time.dayAt', { day: formatLongDate(instant, now), time: formatHour(instant) }),
  );

/** "4 min", "3 h" or "2 jours" */
export function formatSpan(ms) {
  if (ms >= DAY) return i18n.t('common.time.days', { count: Math.round(ms / DAY) });
  if (ms >= HOUR) return i18n.t('common.time.hours', { hours: Math.floor(ms / HOUR) });
  return i18n.t('common.time.minutes', { minutes: Math.max(1, Math.round(ms / MINUTE)) });
}

/** "il y a 5 min" */
export function formatAgo(instant, now) {
  const ms = toMs(now) - toMs(instant);
  return ms < MINUTE
    ? i18n.t('common.time.justNow')
    : i18n.t('common.time.ago', { span: formatSpan(ms) });
}

/** "9:41", for a countdown. */
export function formatTimer(ms) {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** "9 min pour payer". It never promises more time than is left. */
export function formatTimeToPay({ heldUntil }, now) {
  const ms = Math.max(0, toMs(heldUntil) - now);
  const span =
    ms < MINUTE
      ? i18n.t('common.time.seconds', { seconds: Math.floor(ms / SECOND) })
      : i18n.t('common.time.minutes', { minutes: Math.floor(ms / MINUTE) });
  return i18n.t('booking.toPay', { span });
}

/** "4 ans", or "8 mois" under two years. */
export function formatAge(birthDate, now) {
  const months = ageInMonths(birthDate, now);
  if (months < 1) return i18n.t('common.age.newborn');
  return months < 24
    ? i18n.t('common.age.months', { count: months })
    : i18n.t('common.age.years', { years: Math.floor(months / 12) });
}

/** An amount inside a sentence, where a line must not break it. Alone, it is an <Amount>. */
export const formatInlineMoney = xof => unbroken(formatMoney(xof));

export const formatSpecialty = specialty => specialtyName(specialty, i18n.language);

/** "Dr Aminata Koné" */
export const formatDoctor = ({ fullName }) => `Dr ${fullName}`;

/** "12,5" in French and "12.5" in English. */
export const formatDecimal = number =>
  String(number).replace('.', i18n.language === 'fr' ? ',' : '.');

export const formatWeight = kg => `${formatDecimal(kg)}\u00a0kg`;

/** "Femme", or "Fille" for a child. */
export const formatSex = ({ sex, birthDate }, now) =>
  i18n.t(`common.${birthDate && isChild(birthDate, now) ? 'childSex' : 'sex'}.${sex}`);
