import { ofPresentPeople, ownDependants } from '../../accounts/dependant.js';
import { lockOwnProfile } from '../../accounts/patient.js';
import { selectOwnAppointments } from '../../appointments/appointment.js';
import { selectOwnConclusions } from '../../appointments/conclusion.js';

/** All that the caller's record holds, but for the bytes of its documents. */
export const gatherRecord = ctx =>
  ctx.transaction(async tx => {
    const appointmentIds = tx.own('appointments').select('id');
    return {
      patient: await lockOwnProfile(tx),
      dependants: await ownDependants(tx).execute(),
      appointments: await selectOwnAppointments(tx)
        .where('confirmedAt', 'is not', null)
        .where(ofPresentPeople('appointments'))
        .orderBy('startsAt', 'desc')
        .execute(),
      payments: await tx.db
        .selectFrom('payments')
        .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
        .select([
          'appointmentId',
          'provider',
          'providerRef',
          'payments.amountXof',
          'refunds.status as refundStatus',
        ])
        .where('appointmentId', 'in', appointmentIds)
        .where('receivedAt', 'is not', null)
        .execute(),
      messages: await tx.db
        .selectFrom('messages')
        .selectAll()
        .where('appointmentId', 'in', appointmentIds)
        .orderBy('seq')
        .execute(),
      conclusions: await selectOwnConclusions(tx).selectAll().execute(),
      prescriptions: await tx
        .own('prescriptions')
        .selectAll()
        .where(ofPresentPeople('prescriptions'))
        .orderBy('issuedAt')
        .execute(),
      documents: (await tx.own('documents').selectAll().orderBy('createdAt', 'desc').execute()).map(
        document => ({
          ...document,
          // A title is the patient's own text, so it never becomes a path.
          path: `documents/${document.id}.${document.mimeType.split('/')[1]}`,
        }),
      ),
    };
  });
