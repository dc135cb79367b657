import { dayFirst, readBirthDate, readFullName, readNotes, readChoice, SEXES } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import BirthDateField from './BirthDateField';
import { Choices, FormField } from './ui';

export const PERSON_READERS = {
  fullName: readFullName,
  birthDate: readBirthDate,
  sex: readChoice,
  notes: readNotes,
};

export const personDefaults = person => ({
  fullName: person?.fullName ?? '',
  birthDate: person ? dayFirst(person.birthDate) : '',
  sex: person?.sex ?? null,
  notes: person?.notes ?? '',
});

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
        as={Choices}
        label={t('common.person.sex')}
        options={SEXES.map(value => ({ value, label: t(`common.sex.${value}`) }))}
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
