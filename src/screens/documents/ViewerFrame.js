import { mdiDownload, mdiRefresh, mdiShareVariantOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { fileQuery } from '@api/documents';
import FailureNotice from '@components/FailureNotice';
import ProgressRing from '@components/ProgressRing';
import { Button, Icon, IconButton, Row, Screen, Stack, Text, TopBar } from '@components/ui';
import { formatSize } from '@i18n/formatFile';
import { fetchDocumentFile, shareDocument } from '@services/files/downloads';
import { showFailure } from '@services/navigation/toast';
import { GAPS } from '@theme';

/** Fetches a document while it is shown. Leaving stops it, and spares the rest of the data. */
function useDownload(file) {
  const [received, setReceived] = useState({});
  const onProgress = bytes => setReceived({ [file.id]: bytes });
  const download = useQuery({
    ...fileQuery(file.id, 'whole', ({ signal }) => fetchDocumentFile(file, { signal, onProgress })),
    enabled: Boolean(file.id),
    gcTime: 0,
  });
  return [download, (received[file.id] ?? 0) / file.sizeBytes];
}

/** The screen around a document or an unsent file. `children(path)` draws it, at first with no path. */
export default function ViewerFrame({ file, detail, actions, dark, foot, children }) {
  const { t } = useTranslation();
  const [{ data: downloaded, error, isFetching, refetch }, share] = useDownload(file);
  const [ink, softInk] = dark ? ['inverse', 'stageSoft'] : ['text', 'soft'];

  const head = (
    <TopBar dark={dark}>
      <Stack grow>
        <Text
          role="heading"
          variant="strong"
          color={ink}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {file.title}
        </Text>
        {detail ? (
          <Text variant="caption" color={softInk} maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Row style={styles.actions}>
        {downloaded && (
          <IconButton
            icon={mdiShareVariantOutline}
            variant={dark ? 'plainOnDark' : 'plain'}
            label={t('documents.viewer.share')}
            onPress={() => shareDocument(file).catch(showFailure)}
          />
        )}
        {actions}
      </Row>
    </TopBar>
  );

  const footer = (isFetching || error || foot) && (
    <>
      {isFetching && (
        <Row
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          aria-valuenow={Math.floor(100 * share)}
        >
          <ProgressRing share={share} color={ink}>
            <Icon path={mdiDownload} color={ink} />
          </ProgressRing>
          <Text variant="small" color={softInk} grow>
            {t('documents.viewer.downloading', { size: formatSize(file.sizeBytes) })}
          </Text>
        </Row>
      )}
      <FailureNotice error={error} />
      {error && <Button icon={mdiRefresh} label={t('common.retry')} onPress={() => refetch()} />}
      {foot}
    </>
  );

  return (
    <Screen dark={dark} scroll={false} head={head} footer={footer}>
      {dark && <StatusBar barStyle="light-content" />}
      {children(file.path ?? downloaded)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, marginRight: -GAPS.md },
});
