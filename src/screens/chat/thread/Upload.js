import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ProgressRing from '@components/ProgressRing';
import { Icon, Touchable } from '@components/ui';
import { formatFile, formatSize } from '@i18n/formatFile';
import { discardUnsent } from '@services/outbox';
import { useOnline } from '@store/connection';
import { COLORS, CORNERS } from '@theme';

const shareSent = ({ sentBytes, file }) => Math.min(1, sentBytes / file.sizeBytes);

export const uploadOf = ({ unsent }) =>
  unsent?.file && !unsent.attachment && !unsent.refusal && unsent;

/** Lies over the picture of a file that is on its way up: how far it is, and the way to cancel it. */
export function CancelRing({ upload, style }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.over, style]}>
      <Touchable
        label={t('chat.upload.cancel')}
        onPress={() => discardUnsent(upload.id)}
        style={styles.ring}
      >
        <ProgressRing share={shareSent(upload)}>
          <Icon path={mdiClose} size={20} color="inverse" />
        </ProgressRing>
      </Touchable>
    </View>
  );
}

/** The same in words, for inside a Text. */
export function Progress({ upload }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const percent = Math.floor(100 * shareSent(upload));
  const size = formatSize(upload.file.sizeBytes);
  if (percent === 0) return formatFile(upload.file);
  return t(`chat.upload.${isOnline ? 'progress' : 'resumes'}`, { percent, size });
}

const styles = StyleSheet.create({
  over: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  ring: { borderRadius: CORNERS.pill, backgroundColor: COLORS.scrim },
});
