import { mdiVideoOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui';
import { VideoView } from '@device/webrtc';
import { COLORS, CORNERS } from '@theme';

/** The patient's own picture. Only the front camera's is mirrored, so that labels stay readable. */
export default function OwnPicture({ stream, facing, layer = 1, isWhole, style }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('call.ownPicture')} style={[styles.frame, style]}>
      {stream ? (
        <VideoView
          stream={stream}
          isMirrored={facing === 'user'}
          layer={layer}
          isWhole={isWhole}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon path={mdiVideoOffOutline} size={36} color="stageSoft" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNERS.xxl,
    backgroundColor: COLORS.glass,
  },
});
