import { CALENDAR_DAYS, DAY, HOUR, MINUTE, MODES, shift, startOfDay } from '@nogoya/rules';
import { addDoctors } from '@nogoya/server/directory/doctor.js';
import { addSlots } from '@nogoya/server/directory/slots.js';
import { preparePortrait, savePortrait } from '@nogoya/server/portraits/portrait.js';
import { DOCTORS, HOSPITALS } from './doctors.js';
import { drawPortrait } from './portraits.js';

// prettier-ignore
const HOURS = {
  morning: [[8, 12]],
  afternoon: [[14, 17.5]],
  evening: [[17.5, 23.5]],
  late: [[10, 12], [19, 22]],
  day: [[8.5, 12], [14.5, 17]],
  chatOnly: [[9, 12]],
  onCall: [[0, 24]],
};
const LONG_VISITS = ['Psychiatrie', 'Neurologie', 'Gynécologie', 'Cardiologie'];
const SLOT_EVERY_MS = 30 * MINUTE;
const SUNDAY = 0;

const licenceOf = index => String(90_113 + index * 37);

let drawn;

function drawPortraits() {
  const counts = { F: 0, M: 0 };
  return Promise.all(
    DOCTORS.map(([, sex]) => drawPortrait(sex, counts[sex]++).then(preparePortrait)),
  );
}

export async function seedDirectory(ctx) {
  const hospitals = await ctx.db
    .insertInto('hospitals')
    .values(
      Object.values(HOSPITALS).map(([name, city, region]) => ({
        name,
        city,
        region,
        accredited: true,
      })),
    )
    .returningAll()
    .execute();

  const doctors = await addDoctors(
    ctx,
    DOCTORS.map(([fullName, sex, specialty, hospital, feeXof, languages, hours, bio], index) => ({
      hospitalId: hospitals.find(({ name }) => name === HOSPITALS[hospital][0]).id,
      fullName,
      sex,
      specialty,
      licenceNo: licenceOf(index),
      bio,
      languages: ['Français', ...languages],
      modes: hours === 'chatOnly' ? ['chat'] : MODES,
      feeXof,
    })),
  );
  const portraits = await (drawn ??= drawPortraits());
  for (const [index, { id }] of doctors.entries()) await savePortrait(ctx, id, portraits[index]);
}

function* startTimes(hours, dayOff, now) {
  for (let ahead = 0; ahead <= CALENDAR_DAYS; ahead++) {
    const day = shift(startOfDay(now), ahead * DAY);
    if (hours !== 'onCall' && [SUNDAY, dayOff].includes(day.getUTCDay())) continue;
    for (const [from, until] of HOURS[hours]) {
      for (let ms = from * HOUR; ms < until * HOUR; ms += SLOT_EVERY_MS) yield shift(day, ms);
    }
  }
}

/** Gives each seeded doctor their slots to the end of the calendar. Other doctors keep their own. */
export async function topUpSlots(ctx) {
  const licences = DOCTORS.map((doctor, index) => licenceOf(index));
  const doctors = await ctx.db
    .selectFrom('doctors')
    .selectAll()
    .where('licenceNo', 'in', licences)
    .where('active', '=', true)
    .execute();
  const slots = doctors.flatMap(({ id, licenceNo, specialty }) => {
    const index = licences.indexOf(licenceNo);
    const durationMin = LONG_VISITS.includes(specialty) ? 30 : 15;
    return [...startTimes(DOCTORS[index][6], 6 - (index % 6), ctx.now)]
      .filter(startsAt => startsAt > ctx.now)
      .map(startsAt => ({ doctorId: id, startsAt, durationMin }));
  });
  await addSlots(ctx, slots);
}
