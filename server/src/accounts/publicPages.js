import { html, LANGUAGES, PRIVACY } from '@nogoya/rules';
import { textPage } from '../platform/http/textPage.js';
import { fields, oneOf } from '../platform/input/shapes.js';

const WORDS = {
  fr: {
    name: 'Français',
    support: 'Assistance',
    inApp: {
      title: 'Dans l’application',
      text: 'Ouvrez votre profil depuis l’accueil, puis touchez « Supprimer mon compte ». La suppression est immédiate et définitive. Les sauvegardes s’effacent sous 30 jours.',
    },
    byPhone: {
      title: 'Sans l’application',
      text: 'Appelez l’assistance. Elle vérifie votre identité, puis supprime votre compte.',
    },
  },
  en: {
    name: 'English',
    support: 'Support',
    inApp: {
      title: 'In the app',
      text: 'Open your profile from Home, then tap "Delete my account". Deletion is immediate and final. Backups age out within 30 days.',
    },
    byPhone: {
      title: 'Without the app',
      text: 'Call support. They check your identity, then delete your account.',
    },
  },
};

const section = ({ title, text }) =>
  html`<h2 style="font-size: 18px; margin: 24px 0 4px">${title}</h2>
    <p style="margin: 0">${text}</p>`;

const page = (url, summary, topicsIn) => ({
  method: 'GET',
  url,
  summary,
  answers: 'text/html',
  access: ['public'],
  query: fields({}, { lang: oneOf(LANGUAGES) }),

  handle(ctx, { query: { lang: language = ctx.language } }, reply) {
    const { title, ...topics } = topicsIn(language);
    const { supportPhone } = ctx.settings;
    const other = LANGUAGES.find(each => each !== language);
    const support = {
      title: WORDS[language].support,
      text: html`<a href="tel:${supportPhone.replaceAll(' ', '')}">${supportPhone}</a>`,
    };
    return textPage(
      reply,
      { language, title },
      html`<a href="?lang=${other}" lang="${other}">${WORDS[other].name}</a>
        ${[...Object.values(topics), support].map(section)}`,
    );
  },
});

export default [
  page('/privacy', 'The privacy notice, for the stores', language => PRIVACY[language].notice),
  page('/delete-account', 'How to delete an account, for the stores', language => {
    const { inApp, byPhone } = WORDS[language];
    return { inApp, byPhone, ...PRIVACY[language].deletion };
  }),
];
