import { readBirthDate } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@i18n/format';
import { serverNow } from '@store/settings';
import { Field } from './ui';

function inWords(typed, t) {
  try {
    const date = formatDate(readBirthDate(typed, serverNow()));
    return /^\D*\d{4}\D*$/.test(typed) ? t('common.person.yearAlone', { date }) : date;
  } catch {
    return typed ? null : t('common.person.yearIsEnough');
  }
}

/** Puts in the slashes as digits are typed one by one. Anything pasted or edited stays as it is. */
function withSlashes(typed, before) {
  // Up to its fifth digit, it may be a year.
  if (typed.slice(0, -1) !== before || /^(19|20)\d\d?$/.test(typed)) return typed;
  return typed
    .replace(/^(\d\d)(\d\d)(\d)$/, '$1/$2$3')
    .replace(/^(\d\d|\d\d?\/\d\d)(\d)$/, '$1/$2');
}

/** A date typed day first, and shown back in words so that a slip is seen. */
export default function BirthDateField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('common.person.birthDate')}
      placeholder={t('common.person.birthDatePattern')}
      hint={inWords(value, t)}
      inputMode="numeric"
      autoComplete="off"
      value={value}
      onChange={typed => onChange(withSlashes(typed, value))}
      {...props}
    />
  );
}
