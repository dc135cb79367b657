import { mdiAlertCircleOutline, mdiClose, mdiRefresh, mdiTrayArrowUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row, RowGroup, Stack } from '@components/ui';
import { discardUnsent, retryUnsent, usePendingUploads } from '@services/outbox';
import { canRetry } from '@services/outbox/failures';
import { useOnline } from '@store/connection';

function PendingUpload({ upload: { id, details, file, sentBytes, refusal } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const percent = Math.floor((100 * sentBytes) / file.sizeBytes);
  const progress = t(useOnline() ? 'record.pending.sending' : 'record.pending.queued', { percent });

  return (
    <Row gap="xs">
      <Stack grow>
        <ListRow
          icon={refusal ? mdiAlertCircleOutline : mdiTrayArrowUp}
          tone={refusal ? 'danger' : 'waiting'}
          title={details.title}
          detail={refusal?.message ?? progress}
          onPress={() => navigation.navigate('UnsentFile', { itemId: id })}
          end={null}
        />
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

export default function PendingUploads() {
  const uploads = usePendingUploads();
  if (uploads.length === 0) return null;
  return (
    <RowGroup>
      {uploads.map(upload => (
        <PendingUpload key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
}
