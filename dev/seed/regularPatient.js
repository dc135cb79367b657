import { DAY, dayOf, HOUR, MINUTE, shift, startOfDay } from '@nogoya/rules';
import { saveConclusion } from '@nogoya/server/consultation/writeConclusion.js';
import { addDocument } from '@nogoya/server/documents/addDocument.js';
import issuePrescription from '@nogoya/server/prescriptions/issuePrescription.js';
import { makeLabSheet } from '../testing/files.js';
import { addPaidAppointment, insertOne } from './paidAppointment.js';

export const REGULAR = { fullName: 'Awa Traoré', phone: '+2250700009001', birthDate: '1990-04-03' };

const PAST_VISITS = [
  {
    daysAgo: 66,
    doctorName: 'Fatou Diallo',
    mode: 'chat',
    reason: 'Nez qui coule et éternuements depuis le début de l’harmattan.',
    said: [
      ['doctor', 'Bonjour Madame Traoré. Avez-vous de la fièvre ou du mal à respirer ?'],
      ['patient', 'Non, seulement le nez et les yeux qui piquent.'],
      ['doctor', 'C’est une rhinite due à la poussière. Je vous envoie une ordonnance.'],
      ['patient', 'Merci docteur'],
    ],
    items: [
      {
        drugName: 'Cétirizine 10 mg',
        dosage: '1 comprimé',
        frequency: 'le soir',
        durationDays: 10,
      },
    ],
  },
  {
    daysAgo: 35,
    doctorName: 'Aminata Koné',
    mode: 'video',
    isForChild: true,
    reason: 'Rhume et petite fièvre depuis hier soir.',
    said: [
      ['doctor', 'Faites-le boire souvent, et écrivez-moi si la fièvre dure plus de trois jours.'],
    ],
    items: [
      {
        drugName: 'Paracétamol sirop',
        dosage: '240 mg',
        frequency: 'toutes les 6 heures',
        durationDays: 3,
        instructions: 'Seulement en cas de fièvre.',
      },
      {
        drugName: 'Sérum physiologique',
        dosage: '1 dosette',
        frequency: '3 fois par jour',
        durationDays: 5,
      },
    ],
  },
  {
    daysAgo: 3,
    doctorName: "Paul N'Guessan",
    mode: 'video',
    reason: 'Tension à 15/9 plusieurs fois ce mois-ci, avec des maux de tête.',
    said: [
      ['patient', 'Bonjour docteur, ma tension était à 13/8 tout à l’heure.'],
      ['doctor', 'C’est mieux. Vos analyses sont normales.', 'unread'],
      ['doctor', 'Notez vos mesures matin et soir pendant une semaine.', 'unread'],
    ],
    items: [
      {
        drugName: 'Amlodipine 5 mg',
        dosage: '1 comprimé',
        frequency: 'le matin',
        durationDays: 30,
        instructions: 'Réduire le sel et les cubes de bouillon.',
      },
    ],
    conclusion: {
      advice: 'Prenez le comprimé chaque matin, même si tout va bien. Marchez 30 minutes par jour.',
      warningSigns:
        'Appelez le 185 en cas de douleur dans la poitrine, de trouble de la vue ou de faiblesse d’un côté.',
      tests: ['Électrocardiogramme'],
      followUpDays: 14,
    },
  },
];

async function addPastVisit(
  ctx,
  { patient, child },
  { daysAgo, isForChild, said, items, conclusion, ...fields },
) {
  const startsAt = shift(startOfDay(ctx.now), 10 * HOUR - daysAgo * DAY);
  const appointment = await addPaidAppointment(ctx, {
    ...fields,
    startsAt,
    patientId: patient.id,
    dependantId: isForChild ? child.id : null,
  });
  const { id, doctorId, completedAt } = appointment;

  for (const [index, [senderRole, body, isUnread]] of said.entries()) {
    const sentAt = shift(startsAt, (index + 1) * 4 * MINUTE);
    await insertOne(ctx, 'messages', {
      appointmentId: id,
      seq: index + 1,
      clientTempId: `seed-${index}`,
      senderRole,
      body,
      sentAt,
      readAt: isUnread ? null : sentAt,
    });
  }
  const asDoctor = ctx.with({ now: completedAt, caller: { role: 'doctor', id: doctorId } });
  await issuePrescription.handle(asDoctor, { params: { id }, body: { items } });
  if (!conclusion) return;
  const followUpOn = dayOf(shift(startsAt, conclusion.followUpDays * DAY));
  await saveConclusion(asDoctor, appointment, { ...conclusion, followUpOn });
}

/** The long-standing test patient, with a child, past consultations and a document. */
export async function seedRegularPatient(ctx) {
  const createdAt = shift(ctx.now, -400 * DAY);
  const patient = await insertOne(ctx, 'patients', {
    ...REGULAR,
    signInPhone: REGULAR.phone,
    sex: 'F',
    notes: 'Allergie à la pénicilline',
    language: 'fr',
    consentVersion: 'seed',
    consentedAt: createdAt,
    createdAt,
  });
  const child = await insertOne(ctx, 'dependants', {
    patientId: patient.id,
    fullName: 'Issa Traoré',
    birthDate: dayOf(shift(ctx.now, -1600 * DAY)),
    sex: 'M',
    weightKg: 16,
    weighedOn: dayOf(shift(ctx.now, -36 * DAY)),
    notes: 'Allergie à l’arachide',
    createdAt,
  });

  for (const visit of PAST_VISITS) await addPastVisit(ctx, { patient, child }, visit);
  await ctx.db
    .deleteFrom('notices')
    .where('patientId', '=', patient.id)
    .where('sendAt', '<=', ctx.now)
    .execute();
  await addDocument(ctx, {
    patientId: patient.id,
    uploadedBy: 'patient',
    createdAt: shift(ctx.now, -5 * DAY),
    title: 'Analyse de sang',
    type: 'lab',
    bytes: await makeLabSheet(),
  });
}
