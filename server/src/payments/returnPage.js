import { CHECKOUT_RETURN_PATH, html } from '@nogoya/rules';

const WORDING = {
  fr: [
    'Vous pouvez fermer cette page',
    'Si le paiement a abouti, le rendez-vous apparaîtra confirmé dans l’application Nogoya du patient. Ne payez pas une seconde fois.',
  ],
  en: [
    'You can close this page',
    'If the payment went through, the appointment will show as confirmed in the patient’s Nogoya app. Do not pay again.',
  ],
};

export default {
  method: 'GET',
  url: CHECKOUT_RETURN_PATH,
  summary: 'Where a checkout ends. It is the same for everyone, and confirms nothing',
  access: ['public'],

  handle({ language }, request, reply) {
    const [title, text] = WORDING[language];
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
