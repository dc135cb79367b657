import {
  mdiCameraOutline,
  mdiFilePdfBox,
  mdiFolderHeartOutline,
  mdiImageOutline,
  mdiLineScan,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { pickPdf, pickPhotos, takePhoto } from '@services/files/pick';
import { usePages } from '@services/files/scans';
import { COLORS } from '@theme';
import FailureNotice from './FailureNotice';
import { ListRow, Sheet } from './ui';

const LOOKS = {
  scan: { icon: mdiLineScan, tone: 'teal' },
  camera: { icon: mdiCameraOutline, tone: 'sun' },
  library: { icon: mdiImageOutline, tone: 'plum' },
  pdf: { icon: mdiFilePdfBox, tone: 'rose' },
  record: { icon: mdiFolderHeartOutline, tone: 'leaf' },
};

/**
 * Offers the camera, the library and PDFs: `onPicked(files, source)` gets up to `limit` files that
 * are ready to send. A document on paper goes by its own screens to where `preset` says. With
 * `onFromRecord` it offers the record too.
 */
export default function AttachSheet({
  open,
  title,
  preset,
  limit = 1,
  onClose,
  onPicked,
  onFromRecord,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageCount = usePages(preset).length;

  function close() {
    picking.reset();
    onClose();
  }

  // The sheet stays open under the system's picker: iOS shows none over a sheet that is closing.
  const picking = useMutation({
    mutationFn: source => (source === 'pdf' ? pickPdf() : pickPhotos(limit)),
    onSuccess(files, source) {
      if (files.length === 0) return;
      onClose();
      onPicked(files, source);
    },
  });

  async function openCamera() {
    const photos = await takePhoto();
    if (photos.length > 0) onPicked(photos, 'camera');
  }

  const row = (source, openScreen, detail) => {
    const isBusy = picking.isPending && picking.variables === source;
    return (
      <ListRow
        {...LOOKS[source]}
        label={t(`documents.attach.${source}`)}
        title={t(`documents.attach.${source}`)}
        detail={detail || t(`documents.attach.${source}Hint`, { count: limit })}
        end={isBusy ? <ActivityIndicator color={COLORS.action} /> : undefined}
        disabled={picking.isPending}
        aria-busy={isBusy}
        onPress={() => {
          if (!openScreen) return picking.mutate(source);
          close();
          openScreen();
        }}
      />
    );
  };

  return (
    <Sheet open={open} title={title ?? t('documents.attach.title')} onClose={close}>
      <FailureNotice error={picking.error} />
      <View>
        {row(
          'scan',
          () => navigation.navigate('Scan', { preset }),
          pageCount > 0 && t('documents.attach.resume', { count: pageCount }),
        )}
        {row('camera', openCamera)}
        {row('library')}
        {row('pdf')}
        {onFromRecord && row('record', onFromRecord)}
      </View>
    </Sheet>
  );
}
