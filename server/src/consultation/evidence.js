import { joinOpensAt } from '@nogoya/rules';
import { sql } from 'kysely';
import { selectAccount } from '../accounts/patient.js';
import { outagesSince } from './outages.js';

/** What happened since an appointment's join window opened. A span that is still open ends now. */
export async function gatherEvidence({ db, now }, appointment) {
  const opensAt = joinOpensAt(appointment);
  const its = table => db.selectFrom(table).where('appointmentId', '=', appointment.id);

  const messages = await its('messages')
    .select('senderRole')
    .where('sentAt', '>=', opensAt)
    // She was there even if she took her words back. What the doctor took back was of no use to her.
    .where(eb => eb.or([eb('senderRole', '=', 'patient'), eb('withdrawnAt', 'is', null)]))
    .orderBy('seq')
    .execute();
  const prescriptions = await its('prescriptions')
    .select('id')
    .where('revokedAt', 'is', null)
    .execute();
  const conclusions = await its('conclusions').select('version').execute();
  const { lockedOutUntil } = await selectAccount({ db }, appointment.patientId)
    .select(sql`greatest(pin_blocked_until, pin_reset_at, pin_reset_ended_at)`.as('lockedOutUntil'))
    .executeTakeFirstOrThrow();
  return {
    wasLockedOut: lockedOutUntil >= opensAt,
    writers: messages.map(message => message.senderRole),
    hasOutcome: prescriptions.length + conclusions.length > 0,
    doctorStays: await its('callStays')
      .select(['startedAt', sql`least(ended_at, ${now})`.as('endedAt')])
      .where('role', '=', 'doctor')
      .execute(),
    sounds: await db
      .selectFrom('callSounds')
      .select(['startedAt', sql`least(ended_at, lapses_at, ${now})`.as('endedAt')])
      .where('stayId', 'in', its('callStays').select('id'))
      .execute(),
    outages: await outagesSince({ db, now }, opensAt),
  };
}
