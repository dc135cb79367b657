import { mdiTrayArrowDown } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '@api/ApiError';
import { ConfirmSheet, ListRow } from '@components/ui';
import { formatDecimal } from '@i18n/format';
import { exportRecord } from '@services/record/exportRecord';

const MEGABYTE = 1024 * 1024;

export default function ExportRow() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [bytes, setBytes] = useState(0);
  const download = useRef(null);
  const task = useMutation({ mutationFn: exportRecord });

  function start() {
    download.current = new AbortController();
    setBytes(0);
    task.mutate({ onProgress: setBytes, signal: download.current.signal }, { onSuccess: close });
  }

  function close() {
    download.current?.abort();
    task.reset();
    setAsking(false);
  }

  return (
    <>
      <ListRow
        icon={mdiTrayArrowDown}
        title={t('profile.export.title')}
        detail={t('profile.export.summary')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={isAsking}
        title={t('profile.export.title')}
        text={t('profile.export.text')}
        error={task.error && explain(task.error)}
        variant="main"
        confirmLabel={
          task.isPending
            ? t('profile.export.progress', { size: formatDecimal((bytes / MEGABYTE).toFixed(1)) })
            : t('profile.export.confirm')
        }
        busy={task.isPending}
        onConfirm={start}
        onClose={close}
      />
    </>
  );
}
