import { mdiTrayArrowUp } from '@mdi/js';
import { DOCUMENT_TYPES, readChoice, readDocumentTitle } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import FailureNotice from '@components/FailureNotice';
import FilePicture from '@components/FilePicture';
import OfflineNotice from '@components/OfflineNotice';
import { Button, Card, Choices, FormField, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { useReadForm } from '@hooks/useReadForm';
import { formatFile } from '@i18n/formatFile';
import { queueUpload } from '@services/outbox';
import { discardPicked } from '@services/files/pick';
import { usePeople } from './usePeople';

export default function AddDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { file, preset } = route.params;
  const { appointmentId, taskId } = preset;
  const people = usePeople();
  const asksWho = people.length > 1 && !appointmentId && !preset.person;
  const form = useReadForm(
    {
      title: readDocumentTitle,
      type: readChoice,
      person: asksWho ? readChoice : () => preset.person ?? 'self',
    },
    { title: preset.title ?? file.title, type: preset.type ?? null, person: null },
  );
  const upload = useMutation({
    mutationFn: ({ person, ...details }) =>
      queueUpload(file, {
        ...details,
        appointmentId,
        taskId,
        dependantId: person === 'self' ? undefined : person,
      }),
    onSuccess: () => navigation.goBack(),
  });
  useEffect(() => () => void discardPicked([file]), [file]);

  return (
    <Screen
      head={<TopBar title={t('record.upload')} />}
      footer={
        <>
          <FailureNotice error={upload.error} />
          <Button
            icon={mdiTrayArrowUp}
            label={t(appointmentId ? 'chat.composer.send' : 'record.add.submit')}
            busy={upload.isPending}
            onPress={form.submit(upload.mutate)}
          />
        </>
      }
    >
      <OfflineNotice text={t('record.add.later')} />
      <Card>
        <Row>
          <FilePicture file={file} size={56} />
          <Stack grow>
            <Text variant="smallStrong">{formatFile(file)}</Text>
            <Text variant="note" color="soft">
              {t('record.add.private')}
            </Text>
          </Stack>
        </Row>
      </Card>
      <FormField
        form={form}
        name="title"
        label={t('record.add.title')}
        placeholder={t('record.add.example')}
        selectTextOnFocus
      />
      <FormField
        form={form}
        name="type"
        as={Choices}
        label={t('record.add.type')}
        options={DOCUMENT_TYPES.map(value => ({ value, label: t(`record.types.${value}`) }))}
      />
      {asksWho && (
        <FormField
          form={form}
          name="person"
          as={Choices}
          label={t('record.add.person')}
          options={people}
        />
      )}
    </Screen>
  );
}
