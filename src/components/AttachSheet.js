import { mdiCameraOutline, mdiFilePdfBox, mdiFolderHeartOutline, mdiImageOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { pickPdf, pickPhotos, takePhoto } from '@services/files/pick';
import { COLORS } from '@theme';
import FailureNotice from './FailureNotice';
import { ListRow, Sheet } from './ui';

/**
 * Offers the camera, the library and PDFs. `onPicked(files, source)` gets up to `limit` files that
 * are ready to send. With `onFromRecord` it offers the record too.
 */
export default function AttachSheet({ open, title, limit = 1, onClose, onPicked, onFromRecord }) {
  const { t } = useTranslation();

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
    close();
    const photos = await takePhoto();
    if (photos.length > 0) onPicked(photos, 'camera');
  }

  function openRecord() {
    close();
    onFromRecord();
  }

  const row = (source, icon, onPress = () => picking.mutate(source)) => {
    const isBusy = picking.isPending && picking.variables === source;
    return (
      <ListRow
        icon={icon}
        label={t(`documents.attach.${source}`)}
        title={t(`documents.attach.${source}`)}
        detail={t(`documents.attach.${source}Hint`, { count: limit })}
        end={isBusy ? <ActivityIndicator color={COLORS.action} /> : undefined}
        disabled={picking.isPending}
        aria-busy={isBusy}
        onPress={onPress}
      />
    );
  };

  return (
    <Sheet open={open} title={title ?? t('documents.attach.title')} onClose={close}>
      <FailureNotice error={picking.error} />
      <View>
        {row('camera', mdiCameraOutline, openCamera)}
        {row('library', mdiImageOutline)}
        {row('pdf', mdiFilePdfBox)}
        {onFromRecord && row('record', mdiFolderHeartOutline, openRecord)}
      </View>
    </Sheet>
  );
}
