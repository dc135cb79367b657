import { readBirthDate } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@i18n/format';
import { serverNow } from '@store/settings';
import { Field } from './ui';

function inWords(typed) {
  try {
    return formatDate(readBirthDate(typed, serverNow()));
  } catch {
    return null;
  }
}

/** Puts in the slashes as digits are typed one by one. Anything pasted or edited stays as it is. */
function withSlashes(typed, before) {
  if (typed.slice(0, -1) !== before) return typed;
  // A separator after four digits that are no day and month: the year came first.
  const yearFirst = typed.match(/^(\d\d)\/(\d\d[-. ])$/);
  if (yearFirst && /^(19|20)$/.test(yearFirst[1])) return yearFirst[1] + yearFirst[2];
  return typed.replace(/^(\d\d|\d\d?\/\d\d)(\d)$/, '$1/$2');
}

/** A date typed day first, and shown back in words so that a slip is seen. */
export default function BirthDateField({ value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('common.person.birthDate')}
      placeholder={t('common.person.birthDatePattern')}
      hint={inWords(value)}
      inputMode="numeric"
      autoComplete="off"
      value={value}
      onChange={typed => onChange(withSlashes(typed, value))}
      {...props}
    />
  );
}
