/**
 * Records that a doctor or a staff member reached a patient's data. A patient's own reads are not
 * logged. `action` is 'appointment', 'thread', 'document' or 'prescription' for a medical read.
 */
export async function logAccess({ db, caller, now }, { action, patientId, subjectId }) {
  if (caller.role === 'patient') return;
  await db
    .insertInto('accessLog')
    .values({
      credentialId: caller.sessionId,
      doctorId: caller.role === 'doctor' ? caller.id : null,
      patientId,
      action,
      subjectId,
      at: now,
    })
    .execute();
}

export const logStaffAction = (ctx, action, subjectId) => logAccess(ctx, { action, subjectId });
