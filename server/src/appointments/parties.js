import { SEXES, threadState } from '@nogoya/rules';
import { day, nullable, number, oneOf, record, text } from '../platform/input/shapes.js';
import { findPersonSeen } from './personSeen.js';

/** The person seen and the doctor, as they were when a prescription or a conclusion was written. */
export const PARTIES = {
  person: record({ fullName: text, birthDate: day, sex: oneOf(SEXES), weightKg: nullable(number) }),
  doctor: record({
    fullName: text,
    specialty: text,
    licenceNo: text,
    hospitalName: text,
    city: text,
  }),
};

/** Gives nothing when neither may be written: before the start, or once the thread has closed. */
export async function findParties(ctx, appointment) {
  const isOpen = appointment.status !== 'confirmed' && threadState(appointment, ctx.now) === 'open';
  const person = isOpen && (await findPersonSeen(ctx, appointment));
  if (!person) return undefined;

  const { fullName, birthDate, sex, weightKg } = person;
  const doctor = await ctx.db
    .selectFrom('doctors')
    .innerJoin('hospitals', 'hospitals.id', 'doctors.hospitalId')
    .select([
      'fullName',
      'specialty',
      'licenceNo',
      'hospitals.name as hospitalName',
      'hospitals.city',
    ])
    .where('doctors.id', '=', appointment.doctorId)
    .executeTakeFirstOrThrow();
  return { person: { fullName, birthDate, sex, weightKg }, doctor };
}
