import { COUNTRY_PREFIX, readPhone } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { Field, Text } from './ui';

// As long as the text, since a mask that cut off an extra digit would hide the mistake.
const inPairs = text => [...text].flatMap(() => [/\d/, /\d/, ' ']);

/** A whole number loses its +225, which the field shows already. What is not digits stays as typed. */
export function maskPhone(typed) {
  let text = typed;
  try {
    text = readPhone(typed).slice(COUNTRY_PREFIX.length);
  } catch {
    // Still being typed, or wrong: the form says which when it is sent.
  }
  return /^[\d ]+$/.test(text) ? formatWithMask({ text, mask: inPairs }).masked : text;
}

export default function PhoneField({ onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('common.person.phone')}
      placeholder="07 00 00 00 00"
      inputMode="tel"
      autoComplete="tel"
      before={<Text variant="strong">{COUNTRY_PREFIX}</Text>}
      onChange={typed => onChange(maskPhone(typed))}
      {...props}
    />
  );
}
