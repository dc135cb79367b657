import { MODES, proseReader } from '@nogoya/rules';
import { sql } from 'kysely';
import { whenDuplicate } from '../platform/database/postgres.js';
import { lineReader, readFields } from '../platform/input/readers.js';
import {
  arrayOf,
  flag,
  instant,
  nullable,
  oneOf,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { hospitalUnknown, licenceTaken } from './refusals.js';

export const DOCTOR_SEXES = ['F', 'M'];

export const DOCTOR_FIELDS = {
  hospitalId: uuid,
  fullName: text,
  specialty: text,
  licenceNo: text,
  languages: arrayOf(text, { maxItems: 20 }),
  modes: arrayOf(oneOf(MODES), { minItems: 1, uniqueItems: true }),
  feeXof: whole,
};
export const OPTIONAL_DOCTOR_FIELDS = {
  bio: text,
  active: flag,
  sex: nullable(oneOf(DOCTOR_SEXES)),
};

export const DOCTOR = record({
  id: uuid,
  ...DOCTOR_FIELDS,
  ...OPTIONAL_DOCTOR_FIELDS,
  hospitalName: text,
  city: text,
  nextSlotAt: nullable(instant),
  portraitId: nullable(uuid),
});

/** What names and pictures a doctor inside another record, and its SQL for a JSON object. */
export const DOCTOR_IN_BRIEF = {
  id: uuid,
  fullName: text,
  specialty: text,
  portraitId: nullable(uuid),
};
export const BRIEF_PAIRS = sql`'id', id, 'fullName', full_name, 'specialty', specialty, 'portraitId', portrait_id`;

const readName = lineReader('fullName');
const readBio = proseReader({ name: 'bio', label: { fr: 'La bio', en: 'The bio' }, max: 2000 });

const TITLES =
  /^((dre?|docteure?|doctor|(pre?|prof|professeure?|professor)(\.? ag(r[ée]g[ée]e?)?)?)(\. ?| ))+(?=.)/i;

// The app puts the title back, so a stored one would show twice.
export const withoutTitle = name => name.replace(TITLES, '');

const READERS = {
  fullName: typed => withoutTitle(readName(typed)),
  specialty: lineReader('specialty'),
  licenceNo: lineReader('licenceNo'),
  languages: languages => languages.map(lineReader('languages')),
  bio: typed => readBio(typed) ?? '',
};

export const selectDoctors = ({ db }) =>
  db
    .selectFrom('doctors')
    .innerJoin('hospitals', 'hospitals.id', 'doctors.hospitalId')
    .select(['doctors.id', ...Object.keys({ ...DOCTOR_FIELDS, ...OPTIONAL_DOCTOR_FIELDS })])
    .select(['nextSlotAt', 'portraitId', 'name as hospitalName', 'city']);

/** Patients are offered the active doctors of accredited hospitals. */
export const isListed = eb => eb.and([eb.ref('active'), eb.ref('accredited')]);

async function toRows({ db }, doctors) {
  const hospitals = await db
    .selectFrom('hospitals')
    .select('id')
    .where('id', 'in', [...new Set(doctors.map(doctor => doctor.hospitalId))])
    .execute();
  return doctors.map(given => {
    if (!hospitals.some(({ id }) => id === given.hospitalId.toLowerCase())) throw hospitalUnknown();
    return readFields(READERS, given);
  });
}

/** Adds any number of doctors in one statement, and gives their rows. */
export const addDoctors = async (ctx, doctors) =>
  ctx.db
    .insertInto('doctors')
    .values(await toRows(ctx, doctors))
    .returningAll()
    .execute()
    .catch(whenDuplicate(licenceTaken));

export async function updateDoctor(ctx, { id, hospitalId }, changes) {
  const [row] = await toRows(ctx, [{ hospitalId, ...changes }]);
  await ctx.db
    .updateTable('doctors')
    .set(row)
    .where('id', '=', id)
    .execute()
    .catch(whenDuplicate(licenceTaken));
}
