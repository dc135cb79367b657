import { CHECKOUT_RETURN_PATH, html } from '@nogoya/rules';
import { textPage } from '../platform/http/textPage.js';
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
  answers: 'text/html',
  access: ['public'],
  query: fields({}, { outcome: text }),

  handle({ language }, { query }, reply) {
    const [title, text] = WORDING[language][query.outcome === 'failed' ? 'failed' : 'unknown'];
    return textPage(reply, { language, title }, html`<p>${text}</p>`);
  },
};
