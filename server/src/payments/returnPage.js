import { CHECKOUT_RETURN_PATH, html } from '@nogoya/rules';
import { fields, text } from '../platform/input/shapes.js';

const WORDING = {
  fr: {
    unknown: [
      'Vous pouvez fermer cette page',
      'Si le paiement a abouti, le rendez-vous apparaîtra confirmé dans l’application Nogoya du patient. Sinon, elle lui proposera de réessayer.',
    ],
    failed: [
      'Le paiement n’a pas abouti',
      'Le patient peut réessayer depuis son application Nogoya, ou vous envoyer un nouveau lien.',
    ],
  },
  en: {
    unknown: [
      'You can close this page',
      'If the payment went through, the appointment will show as confirmed in the patient’s Nogoya app. If not, the app will offer another try.',
    ],
    failed: [
      'The payment did not go through',
      'The patient can try again from their Nogoya app, or send you a new link.',
    ],
  },
};

export default {
  method: 'GET',
  url: CHECKOUT_RETURN_PATH,
  summary: 'Where a checkout ends. It names no booking, and confirms nothing',
  access: ['public'],
  query: fields({}, { outcome: text }),

  handle({ language }, { query }, reply) {
    const [title, text] = WORDING[language][query.outcome === 'failed' ? 'failed' : 'unknown'];
    reply.type('text/html; charset=utf-8');
    return String(
      html`<!doctype html>
        <html lang="${language}">
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>Nogoya</title>
          <body
            style="font: 16px/1.5 system-ui; color: #1a2b32; max-width: 26em; margin: 20vh auto; padding: 0 24px"
          >
            <strong style="color: #0b7285">Nogoya</strong>
            <h1 style="font-size: 24px">${title}</h1>
            <p>${text}</p>
          </body>
        </html>`,
    );
  },
};
