import { mdiSend, mdiTrayArrowUp } from '@mdi/js';
import { DOCUMENT_TYPES, readChoice, readDocumentTitle } from '@nogoya/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependants } from '@api/dependants';
import FailureNotice from '@components/FailureNotice';
import FilePicture from '@components/FilePicture';
import OfflineNotice from '@components/OfflineNotice';
import { Button, Card, Choices, FormField, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import { useReadForm } from '@hooks/useReadForm';
import { formatFile } from '@i18n/formatFile';
import { discardPicked } from '@services/files/pick';
import { discardPages } from '@services/files/scans';
import { A_RELATIVE, fileUpload } from '@services/record/filing';
import LeaveSheet from './LeaveSheet';

/** Names a file, then queues it for the thread or the record that `preset` gives. */
export default function AddDocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { file, source, preset } = route.params;
  const {
    title = file.title ?? '',
    type = null,
    person: presetPerson,
    scanKey,
    ...destination
  } = preset;
  const place = destination.appointmentId ? 'thread' : 'record';
  const known = usePeople();
  const people = useDependants().data
    ? known
    : [...known, { value: A_RELATIVE, label: t('family.aRelative') }];
  const asksWho = people.length > 1 && place === 'record' && !presetPerson;
  const form = useReadForm(
    {
      title: readDocumentTitle,
      type: readChoice,
      person: asksWho ? readChoice : () => presetPerson ?? 'self',
    },
    { title, type, person: null },
  );
  const { resetField } = form;
  const choices = people.map(({ value }) => value).join();
  // Her choice may be among the options no more.
  useEffect(() => resetField('person'), [choices, resetField]);

  const queuing = useMutation({
    async mutationFn(details) {
      await fileUpload(file, { ...details, ...destination });
      if (file.pages) await discardPages(preset);
    },
  });
  const isDone = queuing.isSuccess;
  useEffect(() => {
    if (isDone) navigation.pop(file.pages ? 2 : 1);
  }, [isDone, file, navigation]);
  useEffect(() => () => void discardPicked([file]), [file]);

  return (
    <Screen
      head={<TopBar title={t(`documents.add.${place}.title`)} />}
      footer={
        <>
          <FailureNotice error={queuing.error} />
          <Button
            icon={place === 'thread' ? mdiSend : mdiTrayArrowUp}
            label={t(`documents.add.${place}.submit`)}
            busy={queuing.isPending || isDone}
            onPress={form.submit(queuing.mutate)}
          />
        </>
      }
    >
      <OfflineNotice text={t('documents.add.later')} />
      <Card>
        <Row>
          <FilePicture file={file} size={56} />
          <Stack grow>
            <Text variant="smallStrong">{formatFile(file)}</Text>
            <Text variant="note" color="soft">
              {t(`documents.add.${place}.hint`)}
            </Text>
          </Stack>
        </Row>
      </Card>
      <FormField
        form={form}
        name="title"
        label={t('documents.add.title')}
        placeholder={t('documents.add.example')}
        selectTextOnFocus
      />
      <FormField
        form={form}
        name="type"
        as={Choices}
        label={t('documents.add.type')}
        options={DOCUMENT_TYPES.map(value => ({ value, label: t(`record.types.${value}`) }))}
      />
      {asksWho && (
        <FormField
          form={form}
          name="person"
          as={Choices}
          label={t('documents.add.person')}
          options={people}
        />
      )}
      <LeaveSheet loss={source === 'camera' && !isDone && t('documents.leave.photo')} />
    </Screen>
  );
}
