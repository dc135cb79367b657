import { dayFirst, html } from '@nogoya/rules';
import { doctorsPage } from '../files/doctorsPage';

const STYLE = html`<style>
  h2 {
    margin: 5mm 0 1mm;
    font-size: 12pt;
    break-after: avoid;
    page-break-after: avoid;
  }
  .written {
    white-space: pre-line;
  }
  .warning {
    padding: 2mm 4mm;
    border-left: 3pt solid;
    font-weight: bold;
  }
</style>`;

const part = (title, content) =>
  content &&
  html`<h2>${title}</h2>
    ${content}`;
const written = (text, look) => text && html`<p class="written ${look}">${text}</p>`;

/** The page to take to a lab or a hospital. */
export function conclusionPrintout(conclusion) {
  const { advice, warningSigns, tests, referral, followUpOn, version, writtenAt } = conclusion;
  return doctorsPage(conclusion, {
    title: `Conclusion du ${dayFirst(writtenAt)}`,
    heading: 'CONCLUSION DE CONSULTATION',
    dates: `${version > 1 ? 'Mise à jour' : 'Rédigée'} le ${dayFirst(writtenAt)}`,
    foot: 'Ne vaut pas ordonnance',
    style: STYLE,
    body: [
      part('Conseils', written(advice)),
      part('Signes d’alerte', written(warningSigns, 'warning')),
      part(
        'Examens à faire',
        tests.length > 0 &&
          html`<ol>
            ${tests.map(test => html`<li>${test}</li>`)}
          </ol>`,
      ),
      part('À voir en personne', written(referral)),
      part('Suivi', written(followUpOn && `À revoir vers le ${dayFirst(followUpOn)}`)),
    ],
  });
}
