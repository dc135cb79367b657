import { dayFirst, formatVerifyCode, html, initialsOf, prescriptionState } from '@nogoya/rules';

const WORDS = {
  fr: {
    title: 'Vérifier une ordonnance',
    code: 'Code de vérification',
    check: 'Vérifier',
    valid: 'Ordonnance valide',
    expired: 'Ordonnance expirée',
    revoked: 'Ordonnance révoquée, ne pas délivrer',
    issued: 'Rédigée le',
    until: 'Valable jusqu’au',
    revokedOn: 'Révoquée le',
    doctor: 'Médecin',
    licence: 'N° à l’Ordre',
    hospital: 'Établissement',
    patient: 'Initiales du patient',
    drugs: 'Médicaments',
    compare:
      'Pour comparer les médicaments avec le document présenté, entrez la date de naissance qui y figure.',
    birthDate: 'Date de naissance (JJ/MM/AAAA)',
    show: 'Afficher les médicaments',
    days: count => `${count} jour${count > 1 ? 's' : ''}`,
    another: 'Vérifier une autre ordonnance',
    dispensing: 'Cette page n’enregistre pas la délivrance des médicaments.',
  },
  en: {
    title: 'Verify a prescription',
    code: 'Verification code',
    check: 'Verify',
    valid: 'Valid prescription',
    expired: 'Expired prescription',
    revoked: 'Revoked prescription, do not dispense',
    issued: 'Issued on',
    until: 'Valid until',
    revokedOn: 'Revoked on',
    doctor: 'Doctor',
    licence: 'Licence number',
    hospital: 'Hospital',
    patient: 'Patient’s initials',
    drugs: 'Drugs',
    compare:
      'To compare the drugs with the document shown to you, enter the date of birth printed on it.',
    birthDate: 'Date of birth (DD/MM/YYYY)',
    show: 'Show the drugs',
    days: count => `${count} day${count > 1 ? 's' : ''}`,
    another: 'Verify another prescription',
    dispensing: 'This page does not record dispensing.',
  },
};

const fact = (label, value) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
const problemOf = ({ problem }) => problem && html`<p class="problem" role="alert">${problem}</p>`;

const codeForm = (words, view, root) =>
  html`<form class="card" action="${root}">
    <label for="code">${words.code}</label>
    <input
      id="code"
      name="code"
      value="${view.typedCode}"
      autocomplete="off"
      autocapitalize="characters"
      required
    />
    ${problemOf(view)}
    <button>${words.check}</button>
  </form>`;

const dateForm = (words, view, root) =>
  html`<form class="card" method="post" action="${root}/${view.prescription.verifyCode}">
    <p>${words.compare}</p>
    <label for="date">${words.birthDate}</label>
    <input
      id="date"
      name="birthDate"
      value="${view.typedDate}"
      inputmode="numeric"
      autocomplete="off"
      required
    />
    ${problemOf(view)}
    <button>${words.show}</button>
  </form>`;

const drugLines = (words, { prescription }) =>
  html`<section class="card">
    <h2>${words.drugs}</h2>
    <ol>
      ${prescription.items.map(
        item =>
          html`<li>
            <b>${item.drugName}</b>
            <p>${item.dosage} · ${item.frequency} · ${words.days(item.durationDays)}</p>
            <p class="soft lines">${item.instructions}</p>
          </li>`,
      )}
    </ol>
  </section>`;

function found(words, view, root, now) {
  const { verifyCode, issuedAt, validUntil, revokedAt, doctor, person } = view.prescription;
  const state = prescriptionState(view.prescription, now);
  return html`<p class="verdict ${state}">${words[state]}</p>
    <dl class="card">
      ${[
        fact(words.code, formatVerifyCode(verifyCode)),
        fact(words.patient, [...initialsOf(person.fullName)].map(letter => `${letter}.`).join(' ')),
        fact(words.issued, dayFirst(issuedAt)),
        revokedAt
          ? fact(words.revokedOn, dayFirst(revokedAt))
          : fact(words.until, dayFirst(validUntil)),
        fact(words.doctor, `Dr ${doctor.fullName}`),
        fact(words.licence, doctor.licenceNo),
        fact(words.hospital, `${doctor.hospitalName}, ${doctor.city}`),
      ]}
    </dl>
    ${(view.showsLines ? drugLines : dateForm)(words, view, root)}
    <a href="${root}">${words.another}</a>`;
}

/** The pharmacist's page. It needs no script, and loads nothing else. */
export function verifyPage({ language, now, settings }, view) {
  const words = WORDS[language];
  const root = `${settings.publicUrl}/verify`;
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>Nogoya · ${words.title}</title>
        <style>
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            background: #f4f7f8;
            color: #1a2b32;
            font:
              16px/1.5 system-ui,
              sans-serif;
            overflow-wrap: anywhere;
          }
          main,
          .card,
          ol {
            display: grid;
            gap: 12px;
          }
          main {
            max-width: 520px;
            margin: auto;
            padding: 24px 16px;
          }
          h1 {
            font-size: 24px;
            line-height: 1.2;
          }
          h2 {
            font-size: 18px;
          }
          a,
          .brand {
            color: #005f73;
            font-weight: 700;
          }
          a {
            padding: 12px 0;
          }
          .card {
            padding: 16px;
            border: 1px solid #e3eaed;
            border-radius: 16px;
            background: #fff;
          }
          .verdict {
            padding: 16px;
            border-radius: 16px;
            background: #e6f4e7;
            color: #276f2b;
            font-size: 20px;
            font-weight: 700;
          }
          .verdict:not(.valid) {
            background: #fdecec;
            color: #c62828;
          }
          dl div {
            display: flex;
            flex-wrap: wrap;
            justify-content: space-between;
            gap: 0 12px;
          }
          dt,
          .soft {
            color: #5c6b73;
          }
          dd,
          label {
            font-weight: 600;
          }
          ol {
            padding-left: 28px;
          }
          input,
          button {
            width: 100%;
            min-height: 52px;
            padding: 0 14px;
            border: 1px solid #7c8b93;
            border-radius: 12px;
            font: inherit;
          }
          button {
            border: 0;
            background: #0b7285;
            color: #fff;
            font-weight: 600;
          }
          .problem {
            color: #c62828;
          }
          .lines {
            white-space: pre-line;
          }
        </style>
        <main>
          <p class="brand">Nogoya</p>
          <h1>${words.title}</h1>
          ${(view.prescription ? found : codeForm)(words, view, root, now)}
          <p class="soft">${words.dispensing}</p>
        </main>
      </html>`,
  );
}
