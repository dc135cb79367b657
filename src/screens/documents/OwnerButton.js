import { mdiAccountSwitchOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditDocument } from '@api/documents';
import { Button } from '@components/ui';
import { showFailure, showToast } from '@services/navigation/toast';
import { dependantIdOf } from '@services/record/filing';
import PersonSheet from './PersonSheet';

/** Says which of the `people` an upload is filed under, and moves it to another. */
export default function OwnerButton({ document, people, dark }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const edit = useEditDocument(document.id);
  const owner = people.find(({ value }) => dependantIdOf(value) === document.dependantId);

  function moveTo(person) {
    setAsking(false);
    if (person === owner?.value) return;
    edit.mutate(
      { dependantId: dependantIdOf(person) },
      { onSuccess: () => showToast(t('family.moved')), onError: showFailure },
    );
  }

  return (
    <>
      <Button
        icon={mdiAccountSwitchOutline}
        variant={dark ? 'onDark' : 'tinted'}
        label={t('family.whose', { name: owner?.label ?? t('family.aRelative') })}
        busy={edit.isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <PersonSheet
          options={people}
          value={owner?.value}
          onChange={moveTo}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
