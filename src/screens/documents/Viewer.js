import { mdiDownload, mdiOpenInNew, mdiRefresh, mdiShareVariantOutline } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import FailureNotice from '@components/FailureNotice';
import FileCover from '@components/FileCover';
import ProgressRing from '@components/ProgressRing';
import { Button, Icon, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import ZoomablePhoto from '@components/ZoomablePhoto';
import { openInReader } from '@device/files';
import { useThumbnail } from '@hooks/useThumbnail';
import { formatDate } from '@i18n/format';
import { formatSize } from '@i18n/formatFile';
import { fetchDocumentFile, shareDocument } from '@services/files/downloads';
import { showFailure, showToast } from '@services/navigation/toast';
import OwnerActions from './OwnerActions';

/** Fetches the file while the screen is open. Leaving stops it, and spares the rest of the data. */
function useDownload(document) {
  const [receivedBytes, onProgress] = useState(0);
  const download = useQuery({
    queryKey: ['download', document.id],
    queryFn: ({ signal }) => fetchDocumentFile(document, { signal, onProgress }),
    staleTime: Infinity,
    gcTime: 0,
    meta: { saved: false },
  });
  return [download, receivedBytes / document.sizeBytes];
}

export default function Viewer({ document }) {
  const { title, mimeType, sizeBytes, uploadedBy, createdAt, canChange } = document;
  const { t } = useTranslation();
  const [{ data: path, error, isFetching, refetch }, share] = useDownload(document);
  const thumbnail = useThumbnail(document);
  const isPdf = mimeType === PDF;
  const picture = !isPdf && (path ?? thumbnail);

  const open = () =>
    openInReader(path, mimeType).catch(() =>
      showToast(t('documents.viewer.noReader'), { tone: 'waiting' }),
    );

  const head = (
    <TopBar dark>
      <Stack grow>
        <Text
          role="heading"
          variant="strong"
          color="inverse"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {picture ? title : t('documents.title')}
        </Text>
        <Text variant="caption" color="stageSoft" maxFontSizeMultiplier={1.4}>
          {t(`documents.viewer.by.${uploadedBy}`, { date: formatDate(createdAt) })}
        </Text>
      </Stack>
    </TopBar>
  );

  const footer = (
    <>
      {isFetching && (
        <Row accessible role="progressbar" aria-valuenow={Math.floor(100 * share)}>
          <ProgressRing share={share}>
            <Icon path={mdiDownload} color="inverse" />
          </ProgressRing>
          <Text variant="small" color="stageSoft" grow>
            {t('documents.viewer.downloading', { size: formatSize(sizeBytes) })}
          </Text>
        </Row>
      )}
      <FailureNotice error={error} />
      {error && <Button icon={mdiRefresh} label={t('common.retry')} onPress={() => refetch()} />}
      {path && isPdf && (
        <Button icon={mdiOpenInNew} label={t('documents.viewer.open')} onPress={open} />
      )}
      <Row gap="sm" wrap>
        {path && (
          <Button
            grow
            variant="onDark"
            icon={mdiShareVariantOutline}
            label={t('documents.viewer.share')}
            onPress={() => shareDocument(document).catch(showFailure)}
          />
        )}
        {canChange && <OwnerActions document={document} />}
      </Row>
    </>
  );

  return (
    <Screen dark scroll={false} head={head} footer={footer}>
      <StatusBar barStyle="light-content" />
      {picture ? <ZoomablePhoto photo={document} path={picture} /> : <FileCover file={document} />}
    </Screen>
  );
}
