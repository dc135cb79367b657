import { useTranslation } from 'react-i18next';
import { usePersonForm } from '@hooks/usePersonForm';
import FailureNotice from './FailureNotice';
import PersonFields, { WeightField } from './PersonFields';
import { Button, Notice, Sheet } from './ui';

/** Adds a dependant, or changes the one given. Closing it keeps what was typed for a new one. */
export default function DependantSheet({ dependant, open, onClose, onSaved }) {
  const { t } = useTranslation();
  const { form, before, hasMet, error, isSaving, submit, startAgain } = usePersonForm(dependant, {
    onSaved(saved) {
      onSaved?.(saved);
      finish();
    },
  });

  function finish() {
    startAgain();
    onClose();
  }

  const footer = (
    <>
      {hasMet && !error && (
        <Notice role="alert" text={t(dependant ? 'family.changedElsewhere' : 'family.known')} />
      )}
      <FailureNotice error={error} />
      <Button label={t('common.save')} busy={isSaving} onPress={submit} />
    </>
  );

  return (
    <Sheet
      open={open}
      title={before?.fullName ?? t('common.person.addDependant')}
      footer={footer}
      onClose={hasMet ? finish : onClose}
    >
      <PersonFields form={form}>
        <WeightField form={form} person={before} />
      </PersonFields>
    </Sheet>
  );
}
