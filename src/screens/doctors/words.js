import { searchKey } from '@nogoya/rules';
import { i18n } from '@i18n';
import { capitalised } from '@i18n/format';

// French writes the name of a language with no capital.
function nameOf(language) {
  const name = i18n.t(`doctors.language.${searchKey(language)}`, { defaultValue: '' }) || language;
  return i18n.language === 'fr' ? name.toLowerCase() : capitalised(name);
}

/** "Français, dioula" */
export const formatLanguages = ({ languages }) => capitalised(languages.map(nameOf).join(', '));

/** "CHU de Cocody, Abidjan", but "CHR de Man" alone. */
export const formatPlace = ({ hospitalName, city }) =>
  hospitalName.includes(city) ? hospitalName : `${hospitalName}, ${city}`;
