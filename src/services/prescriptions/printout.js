import { dayFirst, formatVerifyCode, html } from '@nogoya/rules';
import { doctorsPage } from '../files/doctorsPage';
import { drawQr } from './qr';

const STYLE = html`<style>
  .advice {
    font-style: italic;
    white-space: pre-line;
  }
  .proof {
    align-items: center;
    padding-top: 8mm;
  }
  .proof svg {
    flex: none;
    width: 38mm;
    height: 38mm;
    margin-right: 3mm;
  }
  .proof div {
    flex: 1;
    font-size: 10pt;
  }
  .code {
    font:
      bold 18pt 'Courier New',
      monospace;
  }
</style>`;

const drugLine = ({ drugName, dosage, frequency, durationDays, instructions }) =>
  html`<li>
    <b>${drugName}</b>
    <p>${dosage} · ${frequency} · pendant ${durationDays} ${durationDays > 1 ? 'jours' : 'jour'}</p>
    ${instructions && html`<p class="advice">${instructions}</p>`}
  </li>`;

/** The page for the pharmacist. */
export function prescriptionPrintout(prescription) {
  const { items, issuedAt, validUntil, verifyCode, verifyUrl } = prescription;
  const qr = drawQr(verifyUrl);
  const code = formatVerifyCode(verifyCode);

  return doctorsPage(prescription, {
    title: `Ordonnance ${code}`,
    heading: 'ORDONNANCE MÉDICALE',
    dates: `Rédigée le ${dayFirst(issuedAt)}, valable jusqu’au ${dayFirst(validUntil)}`,
    foot: `${items.length} ${items.length > 1 ? 'lignes' : 'ligne'} en tout`,
    style: STYLE,
    body: html`<ol>
        ${items.map(drugLine)}
      </ol>
      <div class="proof ends">
        <svg viewBox="${qr.viewBox}" shape-rendering="crispEdges">
          <path d="${qr.path}" />
        </svg>
        <div>
          <p>Code de vérification</p>
          <p class="code">${code}</p>
          <p>Avant de délivrer, scannez le code QR ou ouvrez cette adresse :</p>
          <p><b>${verifyUrl}</b></p>
        </div>
      </div>`,
  });
}
