import { mdiCheck, mdiClose, mdiFilePdfBox } from '@mdi/js';
import { PDF } from '@nogoya/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rememberDocument } from '@api/documents';
import FilePicture from '@components/FilePicture';
import ProgressRing from '@components/ProgressRing';
import { Icon, Row, Stack, Text, Touchable } from '@components/ui';
import { formatFile, formatSize } from '@i18n/formatFile';
import { discardUnsent, unsentFilePath } from '@services/outbox';
import { canDiscard } from '@services/outbox/openOutbox';
import { useOnline } from '@store/connection';
import { COLORS, CORNERS, GAPS, SIZES } from '@theme';

export const PHOTO_WIDTH = 220;

const photoHeight = ({ width = 4, height = 3 }) =>
  Math.round(Math.min(260, Math.max(132, (PHOTO_WIDTH * height) / width)));

const shareSent = ({ sentBytes, file }) => Math.min(1, sentBytes / file.sizeBytes);

function Cancel({ upload }) {
  const canCancel = canDiscard(upload);
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('chat.upload.cancel')}
      disabled={!canCancel}
      onPress={() => discardUnsent(upload.id)}
      style={styles.cancel}
    >
      <ProgressRing share={shareSent(upload)}>
        <Icon path={canCancel ? mdiClose : mdiCheck} size={20} color="inverse" />
      </ProgressRing>
    </Touchable>
  );
}

function Progress({ upload }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const percent = Math.floor(100 * shareSent(upload));
  const size = formatSize(upload.file.sizeBytes);
  return (
    <Text variant="caption" color="inverse">
      {percent > 0
        ? t(`chat.upload.${isOnline ? 'progress' : 'resumes'}`, { percent, size })
        : formatFile(upload.file)}
    </Text>
  );
}

const Pdf = ({ file, upload, ink }) => (
  <Row gap="sm" style={styles.pdf}>
    {upload ? (
      <Cancel upload={upload} />
    ) : (
      <Icon path={mdiFilePdfBox} size={36} color={ink === 'text' ? 'action' : ink} />
    )}
    <Stack style={styles.words}>
      <Text variant="smallStrong" color={ink}>
        {file.title}
      </Text>
      {upload ? (
        <Progress upload={upload} />
      ) : (
        <Text variant="caption" color={ink}>
          {formatFile(file)}
        </Text>
      )}
    </Stack>
  </Row>
);

const Photo = ({ file, upload }) => (
  <FilePicture file={file} style={[styles.photo, { height: photoHeight(file) }]}>
    {upload ? (
      <Stack gap="xs" center style={[StyleSheet.absoluteFill, styles.veil]}>
        <Cancel upload={upload} />
        <View style={styles.pill}>
          <Progress upload={upload} />
        </View>
      </Stack>
    ) : (
      <View style={[styles.pill, styles.size]}>
        <Text variant="captionStrong" color="inverse">
          {formatSize(file.sizeBytes)}
        </Text>
      </View>
    )}
  </FilePicture>
);

/** A bubble's file: a document, which opens on tap, or a file on its way up. */
export default function Attachment({ file, unsent, ink }) {
  const navigation = useNavigation();
  const Tile = file.mimeType === PDF ? Pdf : Photo;
  if (!file.id) {
    const local = { ...file, path: unsentFilePath(unsent) };
    return <Tile file={local} upload={!unsent.refusal && unsent} ink={ink} />;
  }

  function open() {
    rememberDocument(file);
    navigation.navigate('Document', { documentId: file.id });
  }

  return (
    <Touchable label={`${file.title}, ${formatFile(file)}`} onPress={open}>
      <Tile file={file} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pdf: { minHeight: SIZES.target, padding: GAPS.xs, paddingRight: GAPS.sm },
  words: { flexShrink: 1 },
  photo: { width: '100%', marginBottom: GAPS.xs },
  veil: { justifyContent: 'center', backgroundColor: COLORS.scrim },
  size: {
    position: 'absolute',
    left: GAPS.sm,
    bottom: GAPS.sm,
  },
  cancel: { borderRadius: CORNERS.pill, backgroundColor: COLORS.scrim },
  pill: {
    paddingHorizontal: GAPS.sm,
    paddingVertical: 2,
    borderRadius: CORNERS.pill,
    backgroundColor: COLORS.scrim,
  },
});
