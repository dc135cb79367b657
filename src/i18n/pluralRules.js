import getPluralRules from 'intl-pluralrules/factory';

const SELECTORS = {
  fr: count => (Number(count) < 2 ? 'one' : 'other'),
  en: count => (Number(count) === 1 ? 'one' : 'other'),
};

// Hermes has no plural rules, and the whole polyfill holds those of 200 languages.
Intl.PluralRules ??= getPluralRules(
  Intl.NumberFormat,
  language => SELECTORS[language],
  () => ['one', 'other'],
  () => () => 'other',
);
