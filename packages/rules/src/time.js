export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every rule takes an instant as a Date, an ISO string or milliseconds. */
export const toMs = instant => new Date(instant).getTime();

export const shift = (instant, ms) => new Date(toMs(instant) + ms);

/** The calendar day in Abidjan, which is on UTC all year, as YYYY-MM-DD. */
export const dayOf = instant => new Date(instant).toISOString().slice(0, 10);

export const startOfDay = instant => new Date(Math.floor(toMs(instant) / DAY) * DAY);

export function ageInMonths(birthDate, now) {
  const [bornYear, bornMonth, bornDay] = birthDate.split('-').map(Number);
  const [year, month, day] = dayOf(now).split('-').map(Number);
  return (year - bornYear) * 12 + month - bornMonth - (day < bornDay ? 1 : 0);
}

export const ageInYears = (birthDate, now) => Math.floor(ageInMonths(birthDate, now) / 12);

const ADULT_YEARS = 18;

export const isChild = (birthDate, now) => ageInYears(birthDate, now) < ADULT_YEARS;

/** "07/01/2027", for an SMS or a printed page. */
export const dayFirst = instant => dayOf(instant).split('-').reverse().join('/');

/** "10:00" in Abidjan. */
export const timeOf = instant => new Date(instant).toISOString().slice(11, 16);

/** A time in a sentence: "21 h 30" or "8 h" in French, "21:30" in English. */
export const hourOf = (instant, language) =>
  language === 'fr'
    ? timeOf(instant).replace(/^0/, '').replace(':', ' h ').replace(' 00', '')
    : timeOf(instant);
