import { DEFAULT_LANGUAGE, LANGUAGES } from '@nogoya/rules';
import Negotiator from 'negotiator';

export const languageOf = request =>
  new Negotiator(request).language(LANGUAGES) ?? DEFAULT_LANGUAGE;
