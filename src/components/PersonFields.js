import { readBirthDate, SEXES } from '@nogoya/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate, formatSex } from '@i18n/format';
import { serverNow } from '@store/settings';
import BirthDateField from './BirthDateField';
import { Choices, FormField, Text } from './ui';

function SexChoices({ control, ...props }) {
  const typed = useWatch({ control, name: 'birthDate' });
  let birthDate;
  try {
    birthDate = readBirthDate(typed, serverNow());
  } catch {
    // Until there is a date, the words are an adult's.
  }
  const optionOf = sex => ({ value: sex, label: formatSex({ sex, birthDate }, serverNow()) });
  return <Choices options={SEXES.map(optionOf)} {...props} />;
}

export function WeightField({ form, person }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="weightKg"
      label={t('common.person.weight')}
      hint={
        person?.weighedOn
          ? t('common.person.weighedOn', { date: formatDate(person.weighedOn) })
          : t('common.person.weightWhy')
      }
      inputMode="decimal"
      after={<Text color="soft">kg</Text>}
    />
  );
}

/** What a doctor needs of anyone seen. `children` are further fields, before the allergies. */
export default function PersonFields({ form, isSelf, children }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="fullName"
        label={t('common.person.fullName')}
        hint={t('common.person.fullNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isSelf ? 'name' : 'off'}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <FormField form={form} name="birthDate" as={BirthDateField} />
      <FormField
        form={form}
        name="sex"
        as={SexChoices}
        control={form.control}
        label={t('common.person.sex')}
      />
      {children}
      <FormField
        form={form}
        name="notes"
        label={t('common.person.notes')}
        placeholder={t('common.person.notesExample')}
        multiline
      />
    </>
  );
}
