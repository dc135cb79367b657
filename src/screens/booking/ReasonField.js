import { cleanText, countCharacters, REASON_LENGTH } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip, Field, Stack, Text } from '@components/ui';
import { capitalised } from '@i18n/format';
import { complaintsFor, DURATIONS, nameOfComplaint, readChips, writeReason } from './reasonWords';

/** The reason for the visit, which chips write and she can edit. */
export default function ReasonField({ specialty, error, ...field }) {
  const { t } = useTranslation();
  const offered = complaintsFor(specialty);
  const chips = readChips(field.value, offered);
  const change = changes => field.onChange(writeReason({ ...chips, ...changes }));
  const toggle = key =>
    change({ complaints: offered.filter(one => chips.complaints.includes(one) !== (one === key)) });

  return (
    <Stack gap="xs">
      <Stack>
        <Text variant="label" color="soft">
          {t('booking.reason.question')}
        </Text>
        <ChipStrip>
          {offered.map(key => (
            <Chip
              key={key}
              role="checkbox"
              label={capitalised(nameOfComplaint(key))}
              selected={chips.complaints.includes(key)}
              onPress={() => toggle(key)}
            />
          ))}
        </ChipStrip>
        <Stack role="radiogroup" aria-label={t('booking.reason.howLong')}>
          <ChipStrip>
            {DURATIONS.map(key => (
              <Chip
                key={key}
                role="radio"
                label={t(`booking.reason.duration.${key}`)}
                selected={key === chips.duration}
                onPress={() => change({ duration: key === chips.duration ? undefined : key })}
              />
            ))}
          </ChipStrip>
        </Stack>
      </Stack>
      <Field
        multiline
        isShort
        aria-label={t('booking.reason.label')}
        placeholder={t('booking.reason.example')}
        hint={t('booking.reason.hint', {
          length: countCharacters(cleanText(field.value)),
          max: REASON_LENGTH.max,
        })}
        error={error && (field.value.trim() ? error : t('booking.reason.missing'))}
        {...field}
      />
    </Stack>
  );
}
