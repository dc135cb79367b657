import { dayFirst, html } from '@nogoya/rules';

const SEXES = { F: 'Féminin', M: 'Masculin', other: 'Autre' };

/** An A4 page on a doctor's letterhead: black on white, and in French whatever the app's language. */
export function doctorsPage({ person, doctor }, { title, heading, dates, style, body, foot }) {
  // A table's head and foot repeat on every page, so no sheet can be taken for another's.
  return html`<!doctype html>
    <html lang="fr">
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>
        @page {
          size: A4;
          margin: 16mm;
        }
        * {
          margin: 0;
          padding: 0;
          box-sizing: border-box;
        }
        body {
          color: #000;
          font:
            11pt/1.4 Helvetica,
            Arial,
            sans-serif;
          overflow-wrap: anywhere;
        }
        table {
          width: 100%;
          table-layout: fixed;
          border-collapse: collapse;
        }
        header,
        .ends {
          display: flex;
          justify-content: space-between;
        }
        header {
          margin-bottom: 6mm;
          padding-bottom: 4mm;
          border-bottom: 1.5pt solid;
        }
        header b {
          font-size: 13pt;
        }
        .right {
          padding-left: 8mm;
          text-align: right;
        }
        h1 {
          margin: 2mm 0 1mm;
          font-size: 19pt;
          letter-spacing: 2pt;
          text-align: center;
        }
        .dates {
          text-align: center;
        }
        .person {
          margin: 6mm 0;
          padding: 4mm;
          border: 0.75pt solid;
        }
        .person b,
        li b {
          font-size: 12pt;
        }
        ol {
          padding-left: 9mm;
        }
        li {
          padding: 2.5mm 0 2.5mm 1mm;
          border-bottom: 0.5pt dotted;
        }
        li,
        .ends {
          break-inside: avoid;
          page-break-inside: avoid;
        }
        footer {
          margin-top: 6mm;
          padding-top: 2mm;
          border-top: 0.5pt solid;
          font-size: 8.5pt;
        }
      </style>
      ${style}
      <table>
        <thead>
          <tr>
            <td>
              <header>
                <div>
                  <b>${doctor.hospitalName}</b>
                  <p>${doctor.city}, Côte d’Ivoire</p>
                  <p>Téléconsultation Nogoya</p>
                </div>
                <div class="right">
                  <b>Dr ${doctor.fullName}</b>
                  <p>${doctor.specialty}</p>
                  <p>Ordre des médecins n° ${doctor.licenceNo}</p>
                </div>
              </header>
            </td>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>
              <h1>${heading}</h1>
              <p class="dates">${dates}</p>
              <div class="person">
                <b>${person.fullName}</b>
                <p>
                  Date de naissance : ${dayFirst(person.birthDate)} · Sexe : ${SEXES[person.sex]}
                  ${person.weightKg && `· Poids : ${String(person.weightKg).replace('.', ',')} kg`}
                </p>
              </div>
              ${body}
            </td>
          </tr>
        </tbody>
        <tfoot>
          <tr>
            <td>
              <footer class="ends">
                <span>${person.fullName}</span>
                <span class="right">${title} · ${foot}</span>
              </footer>
            </td>
          </tr>
        </tfoot>
      </table>
    </html>`;
}
