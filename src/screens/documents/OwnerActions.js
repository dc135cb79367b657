import { mdiDeleteOutline, mdiPencilOutline } from '@mdi/js';
import { readDocumentTitle } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDocument, useEditDocument } from '@api/documents';
import FailureNotice from '@components/FailureNotice';
import { Button, ConfirmSheet, FormField, Row, Sheet } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { eraseDocument } from '@services/files/downloads';
import { showToast } from '@services/navigation/toast';

/** Rename and Delete, for an upload of the patient's that no doctor has been sent. */
export default function OwnerActions({ document, dark }) {
  const { id, title } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const variant = dark ? 'onDark' : 'tinted';
  const close = () => setSheet(null);

  const form = useReadForm({ title: readDocumentTitle }, { title });
  const renaming = useEditDocument(id);
  const rename = form.submit(changes => renaming.mutate(changes, { onSuccess: close }));

  const removing = useMutation({
    mutationFn: () => deleteDocument(id),
    onSuccess() {
      close();
      if (navigation.isFocused()) navigation.goBack();
      showToast(t('documents.remove.done'));
      return eraseDocument(id);
    },
  });

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          grow
          icon={mdiPencilOutline}
          variant={variant}
          label={t('documents.rename.action')}
          onPress={() => setSheet('rename')}
        />
        <Button
          grow
          icon={mdiDeleteOutline}
          variant={variant}
          label={t('documents.remove.action')}
          onPress={() => setSheet('remove')}
        />
      </Row>
      <Sheet
        open={sheet === 'rename'}
        title={t('documents.rename.title')}
        footer={<Button label={t('common.save')} busy={renaming.isPending} onPress={rename} />}
        onClose={close}
      >
        <FormField
          form={form}
          name="title"
          label={t('documents.rename.field')}
          enterKeyHint="done"
          onSubmitEditing={rename}
        />
        <FailureNotice error={renaming.error} />
      </Sheet>
      <ConfirmSheet
        open={sheet === 'remove'}
        title={t('documents.remove.title')}
        text={t('documents.remove.text', { title })}
        confirmLabel={t('documents.remove.confirm')}
        busy={removing.isPending}
        onConfirm={() => removing.mutate()}
        onClose={close}
      >
        <FailureNotice error={removing.error} />
      </ConfirmSheet>
    </>
  );
}
