import { MINUTE } from '@nogoya/rules';
import { addDocument } from '@nogoya/server/documents/addDocument.js';
import { makeJpeg } from './files.js';
import { ok } from './bookings.js';

export const DRUG = {
  drugName: 'Amoxicilline 500 mg',
  dosage: '1 gélule',
  frequency: 'matin et soir',
  durationDays: 7,
  instructions: 'Pendant le repas',
};

export const prescribe = ({ id, doctor }, items = [DRUG], more) =>
  ok(doctor.post(`/clinic/appointments/${id}/prescriptions`, { items, ...more }));

export const ADVICE = {
  advice: 'Faites-le boire souvent.',
  warningSigns: 'Allez à l’hôpital s’il devient somnolent.',
  tests: ['Goutte épaisse'],
  referral: 'Pédiatrie, CHU de Bouaké',
};

export const conclude = ({ id, doctor }, changes) =>
  ok(doctor.put(`/clinic/appointments/${id}/conclusion`, { ...ADVICE, ...changes }));

export const tasksOf = async patient => (await ok(patient.get('/tasks'))).items;

/** A consultation under way, with a message, a prescription and a document of the person seen. */
export async function consultationIn(world, fields) {
  const appointment = await world.appointment({
    status: 'in_progress',
    startedAt: world.now(),
    startsInMs: -5 * MINUTE,
    ...fields,
  });
  const { id, patientId, dependantId } = appointment;
  const socket = await appointment.patient.socket();
  socket.send({
    type: 'message',
    appointmentId: id,
    clientTempId: 'first',
    body: 'Les boutons me démangent',
  });
  const { message } = await socket.next('ack');
  await socket.close();

  const bytes = await makeJpeg();
  const document = await addDocument(world.newContext(), {
    bytes,
    patientId,
    dependantId,
    title: 'Sérologie <b>&',
    type: 'lab',
    uploadedBy: 'patient',
  });
  const complete = () => ok(appointment.doctor.post(`/clinic/appointments/${id}/complete`));
  return {
    ...appointment,
    message,
    document,
    prescription: await prescribe(appointment),
    complete,
  };
}

export const addChild = patient =>
  ok(
    patient.post('/dependants', {
      fullName: 'Issa Traoré',
      birthDate: '2022-08-12',
      sex: 'M',
      weightKg: 16.5,
      notes: 'Arachide',
    }),
  );

export const noticesOf = async patient =>
  (await ok(patient.get('/notices', { 'nogoya-app': '1.1.0' }))).items;
