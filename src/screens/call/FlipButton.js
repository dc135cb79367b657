import { mdiCameraFlipOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@components/ui';
import { showToast } from '@services/navigation/toast';
import { COLORS, CORNERS, GAPS } from '@theme';

/** Lies on the corner of the patient's own picture. */
export default function FlipButton({ call }) {
  const { t } = useTranslation();
  const flip = () =>
    call.flip().catch(() => showToast(t('call.control.cannotFlip'), { tone: 'waiting' }));
  return (
    <Touchable label={t('call.control.flip')} onPress={flip} style={styles.target}>
      <View style={styles.disc}>
        <Icon path={mdiCameraFlipOutline} size={20} color="inverse" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: 0, bottom: 0, padding: GAPS.sm },
  disc: { padding: 6, borderRadius: CORNERS.pill, backgroundColor: COLORS.tray },
});
