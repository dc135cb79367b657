import {
  dayFirst,
  formatAddress,
  formatMoney,
  formatVerifyCode,
  html,
  timeOf,
} from '@nogoya/rules';

const PROVIDERS = { wave: 'Wave', orange_money: 'Orange Money' };
const WORDS = {
  fr: {
    title: 'Dossier Nogoya',
    consultations: 'Rendez-vous',
    documents: 'Documents',
    conclusion: 'Conclusion du médecin',
    warningSigns: 'Signes d’alerte :',
    tests: 'Examens à faire :',
    referral: 'À voir en personne :',
    followUpOn: 'Suivi vers le',
    prescription: 'Ordonnance',
    revoked: 'Révoquée, ne pas utiliser',
    validUntil: 'valable jusqu’au',
    days: 'j',
    receipt: 'Reçu n°',
    fee: 'Consultation',
    discount: 'remise',
    total: 'total',
    patient: 'Moi',
    doctor: 'Médecin',
    requested: 'remboursement demandé',
    paid: 'remboursé',
  },
  en: {
    title: 'Nogoya record',
    consultations: 'Appointments',
    documents: 'Documents',
    conclusion: 'Doctor’s conclusion',
    warningSigns: 'Warning signs:',
    tests: 'Tests to have done:',
    referral: 'To be seen in person:',
    followUpOn: 'Follow-up around',
    prescription: 'Prescription',
    revoked: 'Revoked, do not use',
    validUntil: 'valid until',
    days: 'd',
    receipt: 'Receipt no.',
    fee: 'Fee',
    discount: 'discount',
    total: 'total',
    patient: 'Me',
    doctor: 'Doctor',
    requested: 'refund requested',
    paid: 'refunded',
  },
};

const line = (...parts) => html`<p>${parts.filter(Boolean).join(' · ')}</p>`;

const prescriptionPart = (words, { verifyCode, revokedAt, validUntil, items }) => [
  html`<h4>
    ${words.prescription} ${formatVerifyCode(verifyCode)}
    (${revokedAt ? words.revoked : `${words.validUntil} ${dayFirst(validUntil)}`})
  </h4>`,
  items.map(item =>
    line(
      item.drugName,
      item.dosage,
      item.frequency,
      `${item.durationDays} ${words.days}`,
      item.instructions,
    ),
  ),
];

function conclusionPart(words, { advice, warningSigns, tests, referral, followUpOn }) {
  const more = {
    warningSigns,
    tests: tests.join(' · '),
    referral,
    followUpOn: followUpOn && dayFirst(followUpOn),
  };
  return [
    html`<h4>${words.conclusion}</h4>`,
    line(advice),
    Object.entries(more).map(([name, text]) => text && html`<p><b>${words[name]}</b> ${text}</p>`),
  ];
}

function appointmentPart(words, record, appointment) {
  const { id, startsAt, personName, doctor, reason, receiptNo, priceXof, discountXof, totalXof } =
    appointment;
  const its = rows => rows.filter(({ appointmentId }) => appointmentId === id);
  return [
    html`<h3>${dayFirst(startsAt)} ${timeOf(startsAt)} · ${personName}</h3>`,
    line(`Dr ${doctor.fullName}`, doctor.specialty, doctor.hospitalName),
    line(reason),
    its(record.messages).map(
      ({ senderRole, body }) => html`<p><b>${words[senderRole]}</b> ${body}</p>`,
    ),
    its(record.conclusions).map(conclusion => conclusionPart(words, conclusion)),
    its(record.prescriptions).map(prescription => prescriptionPart(words, prescription)),
    html`<h4>${words.receipt} ${receiptNo}</h4>`,
    line(
      `${words.fee} ${formatMoney(priceXof)}`,
      `${words.discount} ${formatMoney(discountXof)}`,
      `${words.total} ${formatMoney(totalXof)}`,
    ),
    its(record.payments).map(payment =>
      line(
        PROVIDERS[payment.provider],
        formatMoney(payment.amountXof),
        payment.providerRef,
        words[payment.refundStatus],
      ),
    ),
  ];
}

/** The record as one page that a person can read: people, conversations, prescriptions, receipts. */
export function summaryPage(record) {
  const { patient, dependants, appointments, documents } = record;
  const words = WORDS[patient.language];
  return String(
    html`<!doctype html>
      <html lang="${patient.language}">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title}</title>
        <style>
          body {
            max-width: 720px;
            margin: auto;
            padding: 16px;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          h3 {
            padding-top: 12px;
            border-top: 1px solid;
          }
          p,
          h4 {
            margin: 6px 0;
            white-space: pre-line;
          }
        </style>
        <h1>${words.title}</h1>
        ${[patient, ...dependants].map(person => line(person.fullName, dayFirst(person.birthDate), person.phone && formatAddress(person.phone), person.notes))}
        <h2>${words.documents}</h2>
        ${documents.map(({ path, title, createdAt }) => html`<p>${dayFirst(createdAt)} · <a href="${path}">${title}</a></p>`)}
        <h2>${words.consultations}</h2>
        ${appointments.map(appointment => appointmentPart(words, record, appointment))}
      </html>`,
  );
}
