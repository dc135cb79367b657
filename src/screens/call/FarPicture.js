import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { VideoView } from '@device/webrtc';

function whyNoPicture({ phase, choices, far, farStream, hasPicture, quality }) {
  if (phase !== 'live') return phase;
  if (choices.interrupted) return 'interrupted';
  if (far.interrupted) return 'farInterrupted';
  if (choices.soundOnly) return 'soundOnly';
  if (far.camera === 'weak_link') return 'weakLink';
  if (far.camera !== 'on') return 'farCameraOff';
  if (farStream && hasPicture) return null;
  return quality === 'weak' ? 'weakLink' : 'noPictureYet';
}

/** Why the doctor's picture is not on screen, or null when it is. */
export const useWhyNoPicture = call => useStore(call.store, whyNoPicture);

/** Fills its parent with the doctor's picture, when there is one. */
export default function FarPicture({ call, ...props }) {
  const { t } = useTranslation();
  const stream = useStore(call.store, state => !whyNoPicture(state) && state.farStream);
  if (!stream) return null;
  return (
    <View accessible role="img" aria-label={t('call.farPicture')} style={StyleSheet.absoluteFill}>
      <VideoView stream={stream} style={styles.fill} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
