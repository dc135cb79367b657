import { randomUUID } from 'node:crypto';
import { MINUTE, prescriptionState, shift } from '@nogoya/rules';

const GENDERS = { F: 'female', M: 'male', other: 'other' };
const ENCOUNTER_STATUSES = {
  confirmed: 'planned',
  in_progress: 'in-progress',
  completed: 'finished',
};
const REQUEST_STATUSES = { valid: 'active', expired: 'completed', revoked: 'cancelled' };
const UCUM = 'http://unitsofmeasure.org';

const to = id => ({ reference: `urn:uuid:${id}` });
const subjectOf = ({ dependantId, patientId }) => to(dependantId ?? patientId);
const loinc = (code, display) => ({ coding: [{ system: 'http://loinc.org', code, display }] });

function* personResources({ id, fullName, birthDate, sex, phone, notes, weightKg, weighedOn }) {
  yield {
    resourceType: 'Patient',
    id,
    name: [{ text: fullName }],
    birthDate,
    gender: GENDERS[sex],
    telecom: phone && [{ system: 'phone', value: phone }],
  };
  // The field holds any remark, so it is not stated as a confirmed allergy.
  if (notes)
    yield {
      resourceType: 'Observation',
      status: 'final',
      subject: to(id),
      code: { text: 'Allergies ou remarques déclarées' },
      valueString: notes,
    };
  if (weightKg) {
    yield {
      resourceType: 'Observation',
      status: 'final',
      category: [
        {
          coding: [
            {
              system: 'http://terminology.hl7.org/CodeSystem/observation-category',
              code: 'vital-signs',
            },
          ],
        },
      ],
      subject: to(id),
      code: loinc('29463-7', 'Body weight'),
      effectiveDateTime: weighedOn,
      valueQuantity: { value: weightKg, unit: 'kg', system: UCUM, code: 'kg' },
    };
  }
}

const practitioner = ({ id, fullName, specialty }) => ({
  resourceType: 'Practitioner',
  id,
  name: [{ text: fullName, prefix: ['Dr'] }],
  qualification: [{ code: { text: specialty } }],
});

const encounter = appointment => ({
  resourceType: 'Encounter',
  id: appointment.id,
  status: ENCOUNTER_STATUSES[appointment.status] ?? 'cancelled',
  class: {
    system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode',
    code: 'VR',
    display: 'virtual',
  },
  subject: subjectOf(appointment),
  participant: [{ individual: to(appointment.doctorId) }],
  serviceProvider: { display: appointment.doctor.hospitalName },
  period: {
    start: appointment.startedAt ?? appointment.startsAt,
    end: appointment.startedAt
      ? appointment.completedAt
      : shift(appointment.startsAt, appointment.durationMin * MINUTE),
  },
  reasonCode: appointment.reason && [{ text: appointment.reason }],
});

const medicationRequests = (prescription, { now, settings }) =>
  prescription.items.map(({ drugName, dosage, frequency, durationDays, instructions }) => ({
    resourceType: 'MedicationRequest',
    groupIdentifier: { system: `${settings.publicUrl}/verify`, value: prescription.verifyCode },
    status: REQUEST_STATUSES[prescriptionState(prescription, now)],
    intent: 'order',
    medicationCodeableConcept: { text: drugName },
    subject: subjectOf(prescription),
    encounter: to(prescription.appointmentId),
    requester: {
      ...to(prescription.doctorId),
      identifier: { value: prescription.doctor.licenceNo },
    },
    authoredOn: prescription.issuedAt,
    dosageInstruction: [
      {
        text: `${dosage}, ${frequency}`,
        patientInstruction: instructions,
        timing: {
          repeat: { boundsDuration: { value: durationDays, unit: 'd', system: UCUM, code: 'd' } },
        },
      },
    ],
    dispenseRequest: { validityPeriod: { end: prescription.validUntil } },
  }));

/** A conclusion is a plan, whose tests, referral and follow-up are each a request. */
function conclusionResources(conclusion, appointment) {
  const { advice, warningSigns, tests, referral, followUpOn, writtenAt } = conclusion;
  const common = {
    status: 'active',
    subject: subjectOf(appointment),
    encounter: to(appointment.id),
  };
  const request = (category, text, occurrenceDateTime) => ({
    resourceType: 'ServiceRequest',
    id: randomUUID(),
    ...common,
    intent: 'order',
    category: [{ text: category }],
    code: { text },
    occurrenceDateTime,
    authoredOn: writtenAt,
    requester: to(appointment.doctorId),
  });
  const requests = [
    ...tests.map(test => request('Examen', test)),
    referral && request('Orientation', referral),
    followUpOn && request('Suivi', 'Consultation de suivi', followUpOn),
  ].filter(Boolean);
  const plan = {
    resourceType: 'CarePlan',
    ...common,
    intent: 'plan',
    title: 'Conclusion du médecin',
    description: advice,
    created: writtenAt,
    author: to(appointment.doctorId),
    activity: requests.length > 0 ? requests.map(({ id }) => ({ reference: to(id) })) : null,
    note: warningSigns && [{ text: `Signes d’alerte : ${warningSigns}` }],
  };
  return [plan, ...requests];
}

const documentReference = document => ({
  resourceType: 'DocumentReference',
  id: document.id,
  status: 'current',
  type: { text: document.type },
  subject: subjectOf(document),
  date: document.createdAt,
  content: [
    {
      attachment: {
        contentType: document.mimeType,
        url: document.path,
        size: document.sizeBytes,
        title: document.title,
      },
    },
  ],
  context: document.appointmentId && { encounter: [to(document.appointmentId)] },
});

/** The record as the JSON of a FHIR R4 collection. An attachment's address is its path in the zip. */
export function toFhirBundle(ctx, record) {
  const { patient, dependants, appointments, conclusions, prescriptions, documents } = record;
  const doctors = new Map(appointments.map(({ doctor }) => [doctor.id, doctor]));
  const resources = [
    ...[patient, ...dependants].flatMap(person => [...personResources(person)]),
    ...[...doctors.values()].map(practitioner),
    ...appointments.map(encounter),
    ...conclusions.flatMap(conclusion =>
      conclusionResources(
        conclusion,
        appointments.find(({ id }) => id === conclusion.appointmentId),
      ),
    ),
    ...prescriptions.flatMap(prescription => medicationRequests(prescription, ctx)),
    ...documents.map(documentReference),
  ];
  const entry = resources.map(({ id = randomUUID(), ...resource }) => ({
    fullUrl: to(id).reference,
    resource: { ...resource, id },
  }));
  // FHIR has no null: what is unknown is left out.
  return JSON.stringify(
    { resourceType: 'Bundle', type: 'collection', timestamp: ctx.now, entry },
    (key, value) => value ?? undefined,
    2,
  );
}
