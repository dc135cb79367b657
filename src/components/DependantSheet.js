import { readWeight } from '@nogoya/rules';
import { useTranslation } from 'react-i18next';
import { useSaveDependant } from '@api/dependants';
import { useReadForm } from '@hooks/useReadForm';
import { formatDate, formatDecimal } from '@i18n/format';
import FailureNotice from './FailureNotice';
import PersonFields, { PERSON_READERS, personDefaults } from './PersonFields';
import { Button, FormField, Sheet, Text } from './ui';

/** Adds a dependant, or changes the one given. Closing it keeps what was typed. */
export default function DependantSheet({ dependant, open, onClose, onSaved, children }) {
  const { t } = useTranslation();
  const save = useSaveDependant(dependant?.id);
  const form = useReadForm(
    { ...PERSON_READERS, weightKg: readWeight },
    {
      ...personDefaults(dependant),
      weightKg: dependant?.weightKg ? formatDecimal(dependant.weightKg) : '',
    },
  );

  function onSuccess(saved) {
    if (!dependant) form.reset();
    onSaved?.(saved);
    onClose();
  }

  return (
    <Sheet
      open={open}
      title={dependant?.fullName ?? t('common.person.addDependant')}
      onClose={onClose}
    >
      <PersonFields form={form}>
        <FormField
          form={form}
          name="weightKg"
          label={t('common.person.weight')}
          hint={
            dependant?.weighedOn
              ? t('common.person.weighedOn', { date: formatDate(dependant.weighedOn) })
              : t('common.person.weightWhy')
          }
          inputMode="decimal"
          after={<Text color="soft">kg</Text>}
        />
      </PersonFields>
      <FailureNotice error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={form.submit(values => save.mutate(values, { onSuccess }))}
      />
      {children}
    </Sheet>
  );
}
