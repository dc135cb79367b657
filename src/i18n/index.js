import './pluralRules';
import { DEFAULT_LANGUAGE } from '@nogoya/rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as fr from './fr';

export const LANGUAGE_NAMES = { fr: 'Français', en: 'English' };

const frenchSpacing = {
  type: 'postProcessor',
  name: 'frenchSpacing',
  // Keeps ? ! : ; and quotation marks on the line of the word that they belong to.
  process: text => text.replace(/ ([?!:;»])/g, '\u00a0$1').replace(/« /g, '«\u00a0'),
};

export const i18n = createInstance().use(initReactI18next).use(frenchSpacing);

i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { fr: { translation: { ...fr } }, en: { translation: { ...en } } },
  interpolation: { escapeValue: false },
  postProcess: frenchSpacing.name,
  initAsync: false,
});
