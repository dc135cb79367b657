import { mdiAlertCircleOutline, mdiClose, mdiLineScan, mdiRefresh, mdiTrayArrowUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependants } from '@api/dependants';
import { Button, IconButton, ListRow, Row, RowGroup, Stack } from '@components/ui';
import { usePeople } from '@hooks/usePeople';
import { useUnsentScans } from '@services/files/scans';
import { discardUnsent, redirectUpload, retryUnsent, usePendingUploads } from '@services/outbox';
import { canRetry } from '@services/outbox/failures';
import { dependantIdOf, needsPerson } from '@services/record/filing';
import { useOnline } from '@store/connection';
import PersonSheet from '@screens/documents/PersonSheet';

function OwnerQuestion({ upload }) {
  const { t } = useTranslation();
  const people = usePeople();
  const [isAsking, setAsking] = useState(false);
  if (!useDependants().data) return null;
  return (
    <>
      <Button
        variant="link"
        label={t('record.pending.choosePerson')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <PersonSheet
          options={people}
          onChange={person => redirectUpload(upload, dependantIdOf(person))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function PendingUpload({ upload }) {
  const { id, details, file, sentBytes, refusal } = upload;
  const hasFailed = refusal && !needsPerson(upload);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const percent = Math.floor((100 * sentBytes) / file.sizeBytes);
  const progress = t(useOnline() ? 'record.pending.sending' : 'record.pending.queued', { percent });

  return (
    <Row gap="xs">
      <Stack grow>
        <ListRow
          icon={hasFailed ? mdiAlertCircleOutline : mdiTrayArrowUp}
          tone={hasFailed ? 'danger' : 'waiting'}
          title={details.title}
          detail={refusal?.message ?? progress}
          onPress={() => navigation.navigate('UnsentFile', { itemId: id })}
          end={null}
        />
        {needsPerson(upload) && <OwnerQuestion upload={upload} />}
      </Stack>
      {refusal && canRetry(refusal) && (
        <IconButton
          variant="tinted"
          icon={mdiRefresh}
          label={t('common.retry')}
          onPress={() => retryUnsent(id)}
        />
      )}
      <IconButton
        icon={mdiClose}
        label={t('record.pending.cancel')}
        onPress={() => discardUnsent(id)}
      />
    </Row>
  );
}

/** The thread or the task that the pages were for may have closed, and the record never does. */
function UnsentScan({ scanKey, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={mdiLineScan}
      tone="waiting"
      title={t('record.pending.pages', { count })}
      detail={t('record.pending.keepPages')}
      onPress={() => navigation.navigate('Scan', { preset: { scanKey } })}
    />
  );
}

export default function PendingUploads({ person }) {
  const allScans = useUnsentScans();
  const scans = person ? [] : allScans;
  const uploads = usePendingUploads().filter(
    upload =>
      !person || (!needsPerson(upload) && (upload.details.dependantId ?? 'self') === person),
  );
  if (uploads.length + scans.length === 0) return null;
  return (
    <RowGroup>
      {uploads.map(upload => (
        <PendingUpload key={upload.id} upload={upload} />
      ))}
      {scans.map(scan => (
        <UnsentScan key={scan.scanKey} {...scan} />
      ))}
    </RowGroup>
  );
}
