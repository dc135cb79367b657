import {
  dayFirst,
  formatAddress,
  formatMoney,
  formatVerifyCode,
  html,
  PROVIDER_NAMES,
  timeOf,
} from '@nogoya/rules';
import { WORDS } from './words.js';

const line = (...parts) => html`<p>${parts.filter(Boolean).join(' · ')}</p>`;

const dayAndTime = instant => `${dayFirst(instant)} ${timeOf(instant)}`;

const linkTo = (words, { path, title }) =>
  path ? html`<a href="${path}">${title}</a>` : html`${title} <b>(${words.fileLost})</b>`;

const personPart = (words, { fullName, birthDate, sex, weightKg, weighedOn, phone, notes }) => [
  html`<h3>${fullName}</h3>`,
  line(
    `${words.born} ${dayFirst(birthDate)}`,
    words.sexes[sex],
    weightKg && `${String(weightKg).replace('.', words.decimalMark)} kg (${dayFirst(weighedOn)})`,
    phone && formatAddress(phone),
  ),
  notes && html`<p><b>${words.notes}</b> ${notes}</p>`,
];

function documentPart(words, { patient, dependants }, document) {
  const { createdAt, type, dependantId } = document;
  const owner = dependants.find(({ id }) => id === dependantId) ?? patient;
  const about = `${words.types[type]} · ${owner.fullName}`;
  return html`<p>${dayFirst(createdAt)} · ${linkTo(words, document)} · ${about}</p>`;
}

function messagePart(
  words,
  { documents },
  { senderRole, sentAt, body, attachmentId, withdrawnAt },
) {
  const file = documents.find(({ id }) => id === attachmentId);
  const content = withdrawnAt
    ? html`<i>${words.withdrawn}</i>`
    : [file && linkTo(words, file), ' ', body];
  return html`<p>${dayAndTime(sentAt)} <b>${words[senderRole]}</b> ${content}</p>`;
}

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
    html`<h3>${dayAndTime(startsAt)} · ${personName}</h3>`,
    line(words.statuses[appointment.status], words.modes[appointment.mode]),
    line(`Dr ${doctor.fullName}`, doctor.specialty, doctor.hospitalName),
    line(reason),
    its(record.messages).map(message => messagePart(words, record, message)),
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
        PROVIDER_NAMES[payment.provider],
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
        ${[patient, ...dependants].map(person => personPart(words, person))}
        <h2>${words.documents}</h2>
        ${documents.map(document => documentPart(words, record, document))}
        <h2>${words.consultations}</h2>
        ${appointments.map(appointment => appointmentPart(words, record, appointment))}
      </html>`,
  );
}
